import { useSave } from './mutation';
import { createQueryHook } from './query';
import { saveWeekend } from '../actions/settings';
import { weekendChangesAfter, weekendIn, type WeekendScope } from '../core/attendance/weekends';
import { readClock } from '../core/time/clock';
import { monthOf, type Weekday } from '../core/time/days';
import { firstRecordBefore, hasKeptWeekends, readWeekends } from '../db/weekends';

/** This month's weekend, and next month's if it is to change then. */
export const useCurrentWeekend = createQueryHook(['settings'], ({ db, clock }) => {
  const { today } = readClock(clock);
  const weekends = readWeekends(db, today);
  return {
    thisMonth: weekendIn(monthOf(today), weekends),
    nextMonth: weekendChangesAfter(today, weekends) ? weekends.weekendDays : null,
  };
});

export const useWeekend = createQueryHook(['attendance', 'settings'], ({ db, clock }) => {
  const { today } = readClock(clock);
  const weekends = readWeekends(db, today);
  return {
    weekendDays: weekends.weekendDays,
    startsNextMonth: weekendChangesAfter(today, weekends),
    hasEarlierRecords: firstRecordBefore(db, monthOf(today)) !== null,
    hasKeptWeekends: hasKeptWeekends(db),
  };
});

export function useSaveWeekend(): (weekendDays: Weekday[], scope: WeekendScope) => boolean {
  const save = useSave();
  return (weekendDays, scope) => save((services) => saveWeekend(services, weekendDays, scope));
}
