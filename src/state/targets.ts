import { useEffect } from 'react';

import { useSave } from './mutation';
import { createQueryHook } from './query';
import { useServices } from './services';
import { readSummary } from '../actions/attendance';
import { changeTarget, markHolidayHintSeen } from '../actions/targets';
import type { TargetChange } from '../core/targets/carryForward';
import type { Summary } from '../core/targets/summary';
import { readClock } from '../core/time/clock';
import { monthOf, type Day, type Month } from '../core/time/days';
import { monthRange } from '../core/time/ranges';
import { monthName } from '../core/wording/dates';
import { readMetadata } from '../db/metadata';
import { readSettings } from '../db/settings';
import { nextMonthWithOwnTarget } from '../db/targets';

export type TargetsData = {
  today: Day;
  month: Month;
  summary: Summary;
  carriesUntil: Month | null;
  hintsAtHolidays: boolean;
};

/** Null follows today. */
export const useTargets = createQueryHook(
  ['attendance', 'settings', 'hints'],
  ({ db, clock }, chosen: Month | null): TargetsData => {
    const { today } = readClock(clock);
    const month = chosen ?? monthOf(today);
    return {
      today,
      month,
      summary: readSummary(db, monthRange(month), today),
      carriesUntil: nextMonthWithOwnTarget(db, month),
      hintsAtHolidays: !readSettings(db).holidayList && !readMetadata(db, 'holidayHintSeen'),
    };
  },
);

/** The hint about holidays shows on one visit only. */
export function useMarkHolidayHintSeen(): void {
  const services = useServices();
  useEffect(() => () => markHolidayHintSeen(services), [services]);
}

export function useSaveTarget(): (change: TargetChange) => boolean {
  const save = useSave();
  return (change) =>
    save((services) => {
      changeTarget(services, change);
      return {
        message: `${monthName(change.month)}’s target ${change.target ? 'saved' : 'removed'}`,
      };
    });
}
