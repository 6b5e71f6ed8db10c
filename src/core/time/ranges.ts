import {
  datesOf,
  dayIn,
  dayOrLastIn,
  daysBetween,
  monthOf,
  eachMonth,
  type Day,
  type Month,
  type Weekday,
} from './days';

/** A run of days, both ends included. */
export type DayRange = { first: Day; last: Day };

export function monthRange(first: Month, last = first): DayRange {
  return { first: dayIn(first, 1), last: dayOrLastIn(last, 31) };
}

export function yearRange(year: string): DayRange {
  return { first: `${year}-01-01`, last: `${year}-12-31` };
}

/** The shortest range that holds all the dates. There must be at least one. */
export function rangeAround(dates: Day[]): DayRange {
  return {
    first: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    last: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}

/** The shortest range that holds all the ranges. There must be at least one. */
export function joinRanges(ranges: DayRange[]): DayRange {
  return rangeAround(ranges.flatMap(({ first, last }) => [first, last]));
}

export function isInRange(date: Day, { first, last }: DayRange): boolean {
  return date >= first && date <= last;
}

/** The part of the range that lies within the bounds. The two must overlap. */
export function clampRange({ first, last }: DayRange, bounds: DayRange): DayRange {
  return { first: nearestDayIn(bounds, first), last: nearestDayIn(bounds, last) };
}

export function datesIn({ first, last }: DayRange): { date: Day; weekday: Weekday }[] {
  return eachMonth(monthOf(first), monthOf(last))
    .flatMap(datesOf)
    .filter(({ date }) => date >= first && date <= last);
}

/** The part of an unbroken run of days that lies in the range. */
export function sliceDays<Dated extends { date: Day }>(days: Dated[], range: DayRange): Dated[] {
  const start = days[0]?.date ?? range.first;
  return days.slice(
    Math.max(0, daysBetween(start, range.first)),
    Math.max(0, daysBetween(start, range.last) + 1),
  );
}

/** The day itself if the range holds it, or else the range's nearer end. */
export function nearestDayIn({ first, last }: DayRange, day: Day): Day {
  if (day < first) return first;
  return day > last ? last : day;
}

export function isWithin({ first, last }: DayRange, outer: DayRange): boolean {
  return isInRange(first, outer) && isInRange(last, outer);
}
