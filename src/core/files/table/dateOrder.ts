import { yearOf } from '../../time/days';
import type { Locale } from '../../time/locale';
import { rangeAround } from '../../time/ranges';
import { fullDate } from '../../wording/dates';
import type { DateOrder, DateReadings } from '../dates';
import type { Ask } from '../questions';
import { quote } from '../text';

export type WrittenDate = { text: string; readings: DateReadings };

const ORDER_NAMES = { dmy: 'Day first', mdy: 'Month first', ymd: 'Year first' };

function yearsSpanned(dates: WrittenDate[], order: DateOrder): number {
  const { first, last } = rangeAround(dates.flatMap(({ readings }) => readings[order] ?? []));
  return Number(yearOf(last)) - Number(yearOf(first));
}

/** The orders in which every date can be read. */
function possibleOrders(dates: WrittenDate[]): DateOrder[] {
  const fits = (order: DateOrder): boolean => dates.every(({ readings }) => readings[order]);
  const orders = (['dmy', 'mdy'] as const).filter(fits);
  // 27-01-04, 27-01-05 and 27-01-06 could be one day of three years, but are likelier one week.
  const mayBeYearFirst =
    orders[0] && fits('ymd') && yearsSpanned(dates, orders[0]) > yearsSpanned(dates, 'ymd') + 1;
  return mayBeYearFirst ? [...orders, 'ymd'] : orders;
}

function askAboutMixedOrders(dates: WrittenDate[], ask: Ask): DateOrder | undefined {
  const notReadable = (order: DateOrder): string =>
    quote(dates.find(({ readings }) => !readings[order])?.text ?? '');
  return ask({
    id: 'order',
    text: `${notReadable('mdy')} has the day first, and ${notReadable('dmy')} the month. Which is right?`,
    options: (['dmy', 'mdy'] as const).map((value) => ({ value, label: ORDER_NAMES[value] })),
  });
}

/** Picks day-first or month-first once, for the whole file. There must be at least one date. */
export function chooseDateOrder(
  dates: WrittenDate[],
  ask: Ask,
  locale: Locale,
): DateOrder | undefined {
  const orders = possibleOrders(dates);
  const [one, another] = orders;
  if (!one) return askAboutMixedOrders(dates, ask);
  if (!another) return one;

  const example = dates.find(({ readings }) => readings[one] !== readings[another]);
  if (!example) return one;
  return ask({
    id: 'order',
    text: `Which date is ${quote(example.text)}?`,
    options: orders.flatMap((value) => {
      const day = example.readings[value];
      return day ? { value, label: fullDate(day, locale) } : [];
    }),
  });
}
