import { useSave } from './mutation';
import { createQueryHook } from './query';
import { readStanding } from '../actions/attendance';
import type { Services } from '../actions/services';
import { changeTarget } from '../actions/targets';
import type { CalendarDay } from '../core/attendance/calendar';
import type { TargetChange } from '../core/targets/changes';
import { periodOn } from '../core/targets/periods';
import { shownPeriod, type ShownPeriod } from '../core/targets/shownPeriod';
import type { TargetSchedule } from '../core/targets/types';
import { readClock } from '../core/time/clock';
import type { Day } from '../core/time/days';
import { fullDate } from '../core/wording/dates';
import { readDays } from '../db/days';
import { firstEntryDate } from '../db/entries';
import { readTargets } from '../db/targets';

export type TargetsData = ShownPeriod & {
  today: Day;
  firstEntry: Day | null;
  /** The period's days, with all that a rolling one reaches back over. */
  days: CalendarDay[];
  /** The first logged day, if it lies before the period and no target has held since. */
  untargetedSince: Day | null;
};

export const useTargets = createQueryHook(
  ['attendance', 'settings'],
  ({ db, clock }, day: Day | null, chosen: TargetSchedule | null): TargetsData => {
    const { today } = readClock(clock);
    const targets = readTargets(db);
    const firstEntry = firstEntryDate(db);
    const shown = shownPeriod(targets, today, day, chosen);
    const { range } = periodOn(shown.schedule, shown.interval.first, firstEntry ?? today);
    const isFirst = targets.every(({ from, type }) => type === 'none' || from > shown.previous);
    return {
      ...shown,
      today,
      firstEntry,
      days: readDays(db, range, today),
      untargetedSince: isFirst && firstEntry && firstEntry <= shown.previous ? firstEntry : null,
    };
  },
);

export const useStanding = createQueryHook(['attendance', 'settings'], ({ db, clock }) =>
  readStanding(db, readClock(clock).today),
);

/** Today shows no sign of a target that starts later, so the message names its first day. */
function savedText(
  { clock, readLocale }: Services,
  { schedule: { from }, amount }: TargetChange,
): string {
  if (!amount) return 'Target removed';
  return from > readClock(clock).today
    ? `Target saved. It starts on ${fullDate(from, readLocale(), 'abbreviated')}`
    : 'Target saved';
}

export function useSaveTarget(): (change: TargetChange) => boolean {
  const save = useSave();
  return (change) =>
    save((services) => ({
      ...changeTarget(services, change),
      message: savedText(services, change),
    }));
}
