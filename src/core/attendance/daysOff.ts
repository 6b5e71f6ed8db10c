import type { DaysOffPattern } from './types';
import { daysBetween, weekdayOf, type Day, type Weekday } from '../time/days';

/** Makes a test of whether a date is off. The patterns must be in order. */
export function isOffUnder(patterns: DaysOffPattern[]): (date: Day, weekday: Weekday) => boolean {
  // Knowing the weekday spares the date arithmetic on six days in seven.
  const prepared = patterns.map((pattern) => ({
    ...pattern,
    alternateWeekday: pattern.everyOtherWeek && weekdayOf(pattern.everyOtherWeek),
  }));

  return (date, weekday) => {
    const pattern = prepared.findLast(({ from }) => from <= date);
    if (!pattern) return false;
    const { weekdays, everyOtherWeek, alternateWeekday } = pattern;
    if (weekdays.includes(weekday)) return true;
    if (everyOtherWeek === null || weekday !== alternateWeekday) return false;
    return daysBetween(everyOtherWeek, date) % 14 === 0;
  };
}
