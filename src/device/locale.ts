import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { Locale } from '../core/locale';

function putsDayFirst(languageTag: string): boolean {
  const format = new Intl.DateTimeFormat(languageTag, { day: 'numeric', month: 'numeric' });
  const order = format.formatToParts(0).map((part) => part.type);
  return order.indexOf('day') < order.indexOf('month');
}

export function readPhoneLocale(): Locale {
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  const [{ languageTag, regionCode }] = getLocales();
  return {
    // The phone counts from 1 for Sunday.
    firstWeekday: (firstWeekday ?? Weekday.MONDAY) - 1,
    dayFirst: putsDayFirst(languageTag),
    uses24HourClock: uses24hourClock ?? true,
    region: regionCode,
  };
}
