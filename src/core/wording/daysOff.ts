import { listText } from './amounts';
import { fullDate, weekdayName } from './dates';
import { hasDaysOff, patternOn } from '../attendance/daysOff';
import type { DaysOffPattern } from '../attendance/types';
import { shiftDay, weekdayOf, type Day } from '../time/days';
import type { Locale } from '../time/locale';
import { weekOrder } from '../time/weeks';

/** "Mondays and every other Friday" */
export function patternText({ weekdays, everyOtherWeek }: DaysOffPattern, locale: Locale): string {
  const weekly = weekOrder(locale.firstWeekday)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => `${weekdayName(weekday)}s`);
  if (everyOtherWeek === null) return listText(weekly) || 'No days off';

  const every = weekly.length === 0 ? 'Every' : 'every';
  return listText([...weekly, `${every} other ${weekdayName(weekdayOf(everyOtherWeek))}`]);
}

/** "From 1 Sep 2026", or "1 Jan 2026 to 31 Aug 2026" if another pattern follows. */
export function patternDatesText(
  { from }: DaysOffPattern,
  next: DaysOffPattern | undefined,
  locale: Locale,
): string {
  const first = fullDate(from, locale, 'abbreviated');
  if (!next) return `From ${first}`;
  return `${first} to ${fullDate(shiftDay(next.from, -1), locale, 'abbreviated')}`;
}

/** The days off as they stand today, or when they begin. */
export function daysOffSummary(patterns: DaysOffPattern[], today: Day, locale: Locale): string {
  const current = patternOn(patterns, today);
  if (hasDaysOff(current)) return patternText(current, locale);
  const coming = patterns.find((pattern) => pattern.from > today && hasDaysOff(pattern));
  return coming ? patternDatesText(coming, undefined, locale) : 'None';
}
