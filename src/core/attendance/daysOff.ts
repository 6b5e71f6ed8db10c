import type { DaysOffPattern } from './types';
import {
  daysBetween,
  shiftDay,
  weekdayOf,
  weekdayOnOrAfter,
  type Day,
  type Weekday,
} from '../time/days';

export function areFortnightsApart(a: Day, b: Day): boolean {
  return daysBetween(a, b) % 14 === 0;
}

/** Returns a function that says whether a date is off. The patterns must be in order. */
export function createDayOffCheck(
  patterns: DaysOffPattern[],
): (date: Day, weekday: Weekday) => boolean {
  // Comparing weekdays first skips the slower date arithmetic for most dates.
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
    return areFortnightsApart(everyOtherWeek, date);
  };
}

/** The pattern as it would begin on that date. With none, no day is off. */
export function patternFrom(from: Day, pattern: DaysOffPattern | undefined): DaysOffPattern {
  return { weekdays: [], everyOtherWeek: null, ...pattern, from };
}

/** What holds on that date, as a pattern that begins there. The patterns must be in order. */
export function patternOn(patterns: DaysOffPattern[], from: Day): DaysOffPattern {
  const inForce = patterns.findLast((pattern) => pattern.from <= from);
  return patternFrom(from, inForce);
}

export function hasDaysOff({ weekdays, everyOtherWeek }: DaysOffPattern): boolean {
  return weekdays.length > 0 || everyOtherWeek !== null;
}

/** The weekday's first two dates from a day on. Every other week starts with one of them. */
export function firstTwoDates(weekday: Weekday, from: Day): [Day, Day] {
  const first = weekdayOnOrAfter(from, weekday);
  return [first, shiftDay(first, 7)];
}
