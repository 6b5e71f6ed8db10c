import { isExists } from 'date-fns/isExists';

import { dayIn, type Day } from '../time/days';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

/** The day that a written date is in each order, or null where it is none. */
export type DateReadings = Record<DateOrder, Day | null>;

const MONTHS = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const WEEKDAY = '(?:(?:mon|tues?|wed(?:nes|s)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?)';
const CLOCK = String.raw`\d\d?(?:(?:[:.]\d\d){1,2}(?:[.,]\d+)?(?: ?[ap]\.?m\.?)?| ?[ap]m)`;
const ZONE = String.raw`(?: ?[a-z]{1,5}(?:/[a-z_]+)?| [a-z]+/[a-z_]+)?(?: ?[+-]\d\d?(?::?\d\d)?)?(?: ?[([].+[)\]])?`;

const WEEKDAY_ALONE = new RegExp(`^${WEEKDAY}$`, 'i');
const WEEKDAY_IN_FRONT = new RegExp(String.raw`^${WEEKDAY}\b[ .,-]*`);
const TIME_OR_WEEKDAY_BEHIND = String.raw`(?:(?:t|,? (?:at )?)${CLOCK}${ZONE}|z|,? \(?${WEEKDAY}\)?)?`;

const form = (date: string): RegExp => new RegExp(`^${date}${TIME_OR_WEEKDAY_BEHIND}$`);
const YEAR = String.raw`'?(\d{4}|\d\d)`;
const DAY = String.raw`(\d\d?)(?:st|nd|rd|th)?`;

const YEAR_FIRST = form(String.raw`(\d{4})[-/. ](\d\d?|[a-z]+)[-/. ](\d\d?)`);
const DIGITS_ONLY = form(String.raw`(20\d\d)(\d\d)(\d\d)`);
const DAY_THEN_NAME = form(String.raw`${DAY}(?: of)?[-/. ]*([a-z]+)[-/., ]*${YEAR}`);
const NAME_THEN_DAY = form(String.raw`([a-z]+)[-/. ]*${DAY}[-/., ]+${YEAR}`);
const EITHER_ORDER = form(String.raw`(\d\d?)[-/.] ?(\d\d?)[-/.] ?${YEAR}`);

export function isWeekdayName(text: string): boolean {
  return WEEKDAY_ALONE.test(text);
}

/** From 1, for digits or an English name of three letters or more. 0 for anything else. */
function monthNumber(text: string): number {
  if (text.length < 3) return Number(text) || 0;
  return MONTHS.findIndex((name) => name.startsWith(text)) + 1;
}

function fullYear(text: string): number {
  const year = Number(text);
  if (text.length !== 2) return year;
  return year + (year < 70 ? 2000 : 1900);
}

/** Null unless the date exists, in the years that a backup can hold. */
export function dayFromParts(yearText = '', monthText = '', dayText = ''): Day | null {
  const year = fullYear(yearText);
  const month = monthNumber(monthText);
  const day = Number(dayText);
  const isInRange = year >= 1900 && year <= 2999 && month >= 1 && month <= 12 && day >= 1;
  if (!isInRange || (day > 28 && !isExists(year, month - 1, day))) return null;
  return dayIn(`${year}-${String(month).padStart(2, '0')}`, day);
}

function inAnyOrder(day: Day | null): DateReadings | null {
  return day === null ? null : { dmy: day, mdy: day, ymd: day };
}

/** Null if the cell is no date. A time and its zone are dropped: the date counts as written. */
export function readDate(cell: string): DateReadings | null {
  if (cell.length < 6 || cell.length > 90 || !/\d\d/.test(cell)) return null;
  const text = cell.toLowerCase().replace(/\s+/g, ' ').replace(WEEKDAY_IN_FRONT, '');

  let parts = YEAR_FIRST.exec(text) ?? DIGITS_ONLY.exec(text);
  if (parts) return inAnyOrder(dayFromParts(parts[1], parts[2], parts[3]));
  parts = DAY_THEN_NAME.exec(text);
  if (parts) return inAnyOrder(dayFromParts(parts[3], parts[2], parts[1]));
  parts = NAME_THEN_DAY.exec(text);
  if (parts) return inAnyOrder(dayFromParts(parts[3], parts[1], parts[2]));
  parts = EITHER_ORDER.exec(text);
  if (!parts) return null;

  const dmy = dayFromParts(parts[3], parts[2], parts[1]);
  const mdy = dayFromParts(parts[3], parts[1], parts[2]);
  return dmy || mdy ? { dmy, mdy, ymd: dayFromParts(parts[1], parts[2], parts[3]) } : null;
}
