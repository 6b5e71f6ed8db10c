import { dayIn, dayOrLastIn, type Day, type Month } from '../days';

/** A run of days, both ends included. */
export type DayRange = { first: Day; last: Day };

export function monthRange(first: Month, last = first): DayRange {
  return { first: dayIn(first, 1), last: dayOrLastIn(last, 31) };
}

/** The shortest range that holds all the dates. There must be at least one. */
export function rangeAround(dates: Day[]): DayRange {
  return {
    first: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    last: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}
