import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { getDay } from 'date-fns/getDay';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';

/** A date on the wall calendar, `YYYY-MM-DD`. It has no zone, and it sorts as text. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;
/** 0 is Sunday, 6 is Saturday. */
export type Weekday = number;

const TWO_DIGITS = Array.from({ length: 31 }, (_, index) => String(index + 1).padStart(2, '0'));

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function yearOf(dayOrMonth: Day | Month): string {
  return dayOrMonth.slice(0, 4);
}

/** 0 for January. */
export function monthsIntoYear(dayOrMonth: Day | Month): number {
  return Number(dayOrMonth.slice(5, 7)) - 1;
}

export function dayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

export function dayIn(month: Month, number: number): Day {
  return `${month}-${TWO_DIGITS[number - 1]}`;
}

export function monthStart(day: Day): Day {
  return dayIn(monthOf(day), 1);
}

export function yearStart(day: Day): Day {
  return `${yearOf(day)}-01-01`;
}

export function endOfNextYear(day: Day): Day {
  return `${Number(yearOf(day)) + 1}-12-31`;
}

// For date-fns, which counts on local Dates. The format is fixed, so parseISO's cost buys nothing.
function localDate(dayOrMonth: Day | Month): Date {
  return new Date(
    Number(yearOf(dayOrMonth)),
    monthsIntoYear(dayOrMonth),
    dayOfMonth(dayOrMonth) || 1,
  );
}

export function weekdayOf(day: Day): Weekday {
  return getDay(localDate(day));
}

export function shiftDay(day: Day, count: number): Day {
  return lightFormat(addDays(localDate(day), count), 'yyyy-MM-dd');
}

/** The first date, from the given one on, that falls on the weekday. */
export function weekdayOnOrAfter(day: Day, weekday: Weekday): Day {
  return shiftDay(day, (weekday - weekdayOf(day) + 7) % 7);
}

export function shiftMonth(month: Month, count: number): Month {
  return lightFormat(addMonths(localDate(month), count), 'yyyy-MM');
}

export function monthsBetween(from: Day | Month, to: Day | Month): number {
  return differenceInCalendarMonths(localDate(to), localDate(from));
}

/** Both ends included. */
export function eachMonth(first: Month, last: Month): Month[] {
  const length = monthsBetween(first, last) + 1;
  return Array.from({ length }, (_, index) => shiftMonth(first, index));
}

/** Makes one Date for the month, not one a day: the phone's engine has no JIT. */
export function datesOf(month: Month): { date: Day; weekday: Weekday }[] {
  const first = localDate(month);
  const firstWeekday = getDay(first);
  return TWO_DIGITS.slice(0, getDaysInMonth(first)).map((digits, index) => ({
    date: `${month}-${digits}`,
    weekday: (firstWeekday + index) % 7,
  }));
}

/** That day of the month, or a shorter month's last day. */
export function dayOrLastIn(month: Month, number: number): Day {
  return dayIn(month, Math.min(number, getDaysInMonth(localDate(month))));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(localDate(to), localDate(from));
}

/** That many days in a row. */
export function consecutiveDays(first: Day, count: number): Day[] {
  return Array.from({ length: count }, (_, index) => shiftDay(first, index));
}

/** Sorts days, months or wall times, earliest first. */
export function compareDates(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}
