// ical.js's own iterator hangs on a rule that matches no date, and moves a yearly 29 February to
// 1 March. So ical.js only parses the rule, and this file tests each day against it.
import type ICAL from 'ical.js';

import {
  datesOf,
  dayIn,
  dayOfMonth,
  daysBetween,
  monthsIntoYear,
  weekdayOf,
  yearOf,
  type Day,
} from '../../time/days';

type Rule = Pick<ICAL.Recur, 'freq' | 'interval' | 'count' | 'wkst' | 'parts'>;

const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const ALL_MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** The rules that calendar apps write for whole days. */
export function isKnownRule({ freq, parts }: Rule): boolean {
  const { BYDAY = [], BYMONTH, BYMONTHDAY, BYSETPOS, ...others } = parts;
  const hasPositions = BYSETPOS !== undefined || BYDAY.some((day) => day.length > 2);
  const countsInOneMonth = freq === 'MONTHLY' || (freq === 'YEARLY' && BYMONTH?.length === 1);
  return (
    ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'].includes(freq) &&
    Object.keys(others).length === 0 &&
    (countsInOneMonth || !hasPositions)
  );
}

/** What a rule leaves unsaid comes from the event's first day. */
function withDefaults({ freq, parts }: Rule, start: Day): Rule['parts'] {
  if (parts.BYDAY) return { ...parts, BYDAY: parts.BYDAY.map((day) => day.replace('+', '')) };
  if (freq === 'DAILY' || parts.BYMONTHDAY) return parts;
  if (freq === 'WEEKLY') return { ...parts, BYDAY: [WEEKDAYS[weekdayOf(start)] ?? ''] };
  const BYMONTH = parts.BYMONTH ?? (freq === 'YEARLY' ? [monthsIntoYear(start) + 1] : undefined);
  return { ...parts, BYMONTH, BYMONTHDAY: [dayOfMonth(start)] };
}

/** The days of one month that fit the rule. `month` is 1 for January. */
function matchesIn(year: number, month: number, rule: Rule, start: Day): Day[] {
  const {
    freq,
    interval,
    wkst,
    parts: { BYDAY, BYMONTHDAY, BYSETPOS },
  } = rule;
  const yearsSinceStart = year - Number(yearOf(start));
  const monthsSinceStart = yearsSinceStart * 12 + month - 1 - monthsIntoYear(start);
  const monthKey = `${year}-${String(month).padStart(2, '0')}`;
  const daysSinceStart = daysBetween(start, dayIn(monthKey, 1));
  // ical.js numbers Sunday as 1.
  const daysIntoWeek = (weekdayOf(start) - (wkst - 1) + 7) % 7;

  function periodsSinceStart(index: number): number {
    if (freq === 'DAILY') return daysSinceStart + index;
    if (freq === 'WEEKLY') return Math.floor((daysIntoWeek + daysSinceStart + index) / 7);
    return freq === 'MONTHLY' ? monthsSinceStart : yearsSinceStart;
  }

  return datesOf(monthKey)
    .filter(({ weekday }, index, { length }) => {
      if (periodsSinceStart(index) % interval !== 0) return false;
      if (BYMONTHDAY && !hasPosition(BYMONTHDAY, index, length)) return false;
      // Any Monday, the second Monday, or the last but two: MO, 2MO, -3MO.
      const ordinals = ['', Math.ceil((index + 1) / 7), -Math.ceil((length - index) / 7)];
      return !BYDAY || ordinals.some((ordinal) => BYDAY.includes(`${ordinal}${WEEKDAYS[weekday]}`));
    })
    .filter((_, index, { length }) => !BYSETPOS || hasPosition(BYSETPOS, index, length))
    .map(({ date }) => date);
}

/** A rule counts from 1 at the start, or from -1 at the end. */
function hasPosition(positions: number[], index: number, length: number): boolean {
  return positions.includes(index + 1) || positions.includes(index - length);
}

/** The event's first day and its repeats up to `last`. `onMonth` is told of each month searched. */
export function expandRule(given: Rule, start: Day, last: Day, onMonth: () => void): Day[] {
  const rule = { ...given, parts: withDefaults(given, start) };
  const months = ALL_MONTHS.filter((month) => rule.parts.BYMONTH?.includes(month) ?? true);
  const count = Math.max(1, rule.count ?? Infinity);

  const days = [start];
  for (let year = Number(yearOf(start)); year <= Number(yearOf(last)); year += 1) {
    for (const month of months) {
      if (days.length >= count) return days.slice(0, count);
      onMonth();
      days.push(...matchesIn(year, month, rule, start).filter((day) => day > start && day <= last));
    }
  }
  return days.slice(0, count);
}
