import { dayTitle, fullDate } from './dates';
import { isEstimated } from '../holidays/data';
import type { Tick } from '../holidays/lists';
import type { NamedDay } from '../holidays/types';
import { endOfNextYear, yearOf, type Day } from '../time/days';
import type { Locale } from '../time/locale';

/** "Sat 25 Dec, Mon 27 Dec 2027" or "Tue 9 Mar 2027 (estimated)", for each year that has a day. */
export function datesByYear(days: NamedDay[], locale: Locale): string[] {
  const years = new Set(days.map(({ date }) => yearOf(date)));
  return [...years].map((year) => {
    const own = days.filter(({ date }) => yearOf(date) === year);
    const titles = own.map(({ date }) => dayTitle(date, locale, 'abbreviated'));
    const dates = locale.dayFirst
      ? `${titles.join(', ')} ${year}`
      : `${titles.join('; ')}, ${year}`;
    return own.some(isEstimated) ? `${dates} (estimated)` : dates;
  });
}

/** A substitute day has a row of its own where it is optional and its holiday is public. */
export function tickLabel({ name, days }: Tick): string {
  return days.every((day) => day.name.includes('(observed')) ? `${name} (observed)` : name;
}

export function tickHint({ days, removed }: Tick, locale: Locale): string | undefined {
  if (removed.length === 0) return datesByYear(days, locale)[0];
  return `Removed: ${removed.map((date) => fullDate(date, locale)).join(', ')}`;
}

/** What to do about a year with no holidays. `years` are the list's first and last. */
export function emptyYearHint(
  year: string,
  today: Day,
  list: { years?: [number, number] } | null | undefined,
): string {
  if (!list) return 'Choose your country’s list, or add days yourself.';
  if (!list.years) return 'Lanyard has no list for this country. Add days yourself.';
  const [first, last] = list.years;
  if (Number(year) < first || Number(year) > last)
    return `This list covers ${first} to ${last}. Add other years’ days yourself.`;
  if (year > yearOf(endOfNextYear(today)))
    return `The list’s days will be added in January ${Number(year) - 1}.`;
  return 'Add days yourself, or check your country’s list.';
}
