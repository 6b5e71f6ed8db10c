import { getCalendars, getLocales, Weekday, type Locale as PhoneLocale } from 'expo-localization';
import { Platform } from 'react-native';

import type { Locale } from '../core/time/locale';

/** `isKnown` is false if Intl has no data for the exact tag, and fell back to its language. */
type DateOrder = { dayFirst: boolean; isKnown: boolean };

// Making a formatter is slow on a phone, and the locale is read at each log tap.
const dateOrders = new Map<string, DateOrder>();

function readDateOrder(tag: string): DateOrder {
  const format = new Intl.DateTimeFormat(tag, { day: 'numeric', month: 'numeric' });
  const parts = format.formatToParts(0).map((part) => part.type);
  return {
    dayFirst: parts.indexOf('day') < parts.indexOf('month'),
    isKnown: format.resolvedOptions().locale === tag,
  };
}

function dateOrderOf(tag: string): DateOrder {
  const order = dateOrders.get(tag) ?? readDateOrder(tag);
  dateOrders.set(tag, order);
  return order;
}

function putsDayFirst({ languageTag, languageCode, regionCode }: PhoneLocale): boolean {
  // On iOS the tag ignores the Region setting: American English in Britain is still "en-US".
  if (Platform.OS === 'ios' && languageCode && regionCode) {
    const regional = dateOrderOf(`${languageCode}-${regionCode}`);
    if (regional.isKnown) return regional.dayFirst;
  }
  return dateOrderOf(languageTag).dayFirst;
}

export function readPhoneLocale(): Locale {
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  const [locale] = getLocales();
  return {
    // The phone counts from 1 for Sunday.
    firstWeekday: (firstWeekday ?? Weekday.MONDAY) - 1,
    dayFirst: putsDayFirst(locale),
    uses24HourClock: uses24hourClock ?? true,
    region: locale.regionCode,
  };
}
