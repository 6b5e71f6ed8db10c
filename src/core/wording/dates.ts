import type { Month as MonthIndex, Day as WeekdayIndex } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';

import type { Time } from '../time/clock';
import {
  monthOf,
  dayOfMonth,
  daysBetween,
  monthsIntoYear,
  weekdayOf,
  yearOf,
  type Day,
  type Month,
  type Weekday,
} from '../time/days';
import type { Locale } from '../time/locale';
import type { DayRange } from '../time/ranges';
import { weekOrder } from '../time/weeks';

type Width = 'wide' | 'abbreviated' | 'narrow';

export function weekdayName(weekday: Weekday, width: Width = 'wide'): string {
  return enUS.localize.day(weekday as WeekdayIndex, { width });
}

export function monthName(dayOrMonth: Day | Month, width: Width = 'wide'): string {
  return enUS.localize.month(monthsIntoYear(dayOrMonth) as MonthIndex, { width });
}

/** "September 2026" */
export function monthTitle(month: Month): string {
  return `${monthName(month)} ${yearOf(month)}`;
}

/** "16 September" or "September 16" */
export function dayAndMonth(day: Day, locale: Locale, width: Width = 'wide'): string {
  const month = monthName(day, width);
  return locale.dayFirst ? `${dayOfMonth(day)} ${month}` : `${month} ${dayOfMonth(day)}`;
}

/** "Wednesday 16 September" or "Wednesday, September 16" */
export function dayTitle(day: Day, locale: Locale, width: Width = 'wide'): string {
  const separator = locale.dayFirst ? ' ' : ', ';
  return weekdayName(weekdayOf(day), width) + separator + dayAndMonth(day, locale, width);
}

/** "Sat, Sun" */
export function weekdayList(weekdays: Weekday[], locale: Locale): string {
  const ordered = weekOrder(locale.firstWeekday).filter((weekday) => weekdays.includes(weekday));
  return ordered.map((weekday) => weekdayName(weekday, 'abbreviated')).join(', ') || 'None';
}

/** "16 September 2026" or "September 16, 2026" */
export function fullDate(day: Day, locale: Locale, width: Width = 'wide'): string {
  return dayAndMonth(day, locale, width) + (locale.dayFirst ? ' ' : ', ') + yearOf(day);
}

/** "16 Sep" in the given year, and "16 Sep 2027" in any other. */
export function shortDate(day: Day, year: string, locale: Locale): string {
  return yearOf(day) === year
    ? dayAndMonth(day, locale, 'abbreviated')
    : fullDate(day, locale, 'abbreviated');
}

/** "16:05" or "4:05 PM" */
export function timeText(time: Time, locale: Locale): string {
  if (locale.uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** As short as stays clear: "today", "tomorrow", "Fri", "25 Sep", "25 Sep 2027". */
function nearDayText(day: Day, today: Day, locale: Locale): string {
  const ahead = daysBetween(today, day);
  const word = ['yesterday', 'today', 'tomorrow'][ahead + 1];
  if (word) return word;
  if (ahead > 0 && ahead < 7) return weekdayName(weekdayOf(day), 'abbreviated');
  return shortDate(day, yearOf(today), locale);
}

/** "Fri 16:00" */
export function nearTimeText(
  { day, time }: { day: Day; time: Time },
  today: Day,
  locale: Locale,
): string {
  return `${nearDayText(day, today, locale)} ${timeText(time, locale)}`;
}

/** "14 to 20 Sep", "28 Sep to 4 Oct", "Sep 14 to 20" or, for one day, "14 Sep" */
export function dayRangeText({ first, last }: DayRange, locale: Locale): string {
  if (first === last) return dayAndMonth(first, locale, 'abbreviated');
  const [from, to] = [first, last].map((day) => dayAndMonth(day, locale, 'abbreviated'));
  if (monthOf(first) !== monthOf(last)) return `${from} to ${to}`;
  return locale.dayFirst ? `${dayOfMonth(first)} to ${to}` : `${from} to ${dayOfMonth(last)}`;
}

/** "14 to 20 Sep 2026" or "28 Dec 2026 to 3 Jan 2027" */
export function fullRangeText(range: DayRange, locale: Locale): string {
  const { first, last } = range;
  return yearOf(first) === yearOf(last)
    ? dayRangeText(range, locale) + (locale.dayFirst ? ' ' : ', ') + yearOf(last)
    : `${fullDate(first, locale, 'abbreviated')} to ${fullDate(last, locale, 'abbreviated')}`;
}
