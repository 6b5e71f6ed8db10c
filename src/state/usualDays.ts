import { useSave } from './mutation';
import { createQueryHook } from './query';
import { saveUsualDays } from '../actions/settings';
import { workedUsualDays, workingWeekdays } from '../core/attendance/usualDays';
import { readClock } from '../core/time/clock';
import { shiftDay, type Weekday } from '../core/time/days';
import { weekOrder } from '../core/time/weeks';
import { readDays } from '../db/days';
import { readSettings } from '../db/settings';

/** Far enough to see a whole week under a weekend that starts next month. */
const DAYS_AHEAD = 31 + 7;

export type UsualDays = {
  chosen: Weekday[];
  /** Weekend days and weekly days off, which can't be chosen. */
  notWorked: Weekday[];
  repeats: boolean;
};

export const useUsualDays = createQueryHook(['settings'], ({ db, clock }): UsualDays => {
  const { today } = readClock(clock);
  const settings = readSettings(db);
  const days = readDays(db, { first: today, last: shiftDay(today, DAYS_AHEAD) }, today);
  const working = workingWeekdays(days);
  return {
    chosen: workedUsualDays(settings.usualDays, days),
    notWorked: weekOrder(0).filter((weekday) => !working.includes(weekday)),
    repeats: settings.repeatUsualDays,
  };
});

export function useSaveUsualDays(): (usualDays: Weekday[]) => boolean {
  const save = useSave();
  return (usualDays) => save((services) => saveUsualDays(services, usualDays));
}
