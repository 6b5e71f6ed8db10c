import { invalid, valid, type Parsed } from '../input/parsed';

export const MAX_HOME_HOURS = 24;

const MS_AN_HOUR = 3_600_000;

/** Rounded half up to two decimals. It adds whole milliseconds, which floating point keeps exact. */
export function sumHours(hours: number[]): number {
  const ms = hours.reduce((sum, each) => sum + Math.round(each * MS_AN_HOUR), 0);
  return Math.round(ms / (MS_AN_HOUR / 100)) / 100;
}

/** Reads 7.6, 7,6 or 7:36. Nothing typed is null. */
export function parseHours(text: string): Parsed<number | null> {
  const typed = text.trim();
  if (typed === '') return valid(null);

  const clock = /^(\d+):([0-5]\d)$/.exec(typed);
  if (!clock && !/^(\d+[.,]?|\d*[.,]\d+)$/.test(typed))
    return invalid('Enter hours such as 7.6 or 7:36.');

  const hours = clock
    ? (Number(clock[1]) * 60 + Number(clock[2])) / 60
    : Number(typed.replace(',', '.'));
  return hours <= MAX_HOME_HOURS ? valid(hours) : invalid(`Enter at most ${MAX_HOME_HOURS} hours.`);
}

export function parseUsualHours(text: string): Parsed<number> {
  const hours = parseHours(text);
  if (!hours.ok) return hours;
  return hours.value ? valid(hours.value) : invalid('Enter the hours of your usual day at home.');
}

/** "7.6", or "7:20" for a time that no short decimal holds. */
export function hoursText(hours: number): string {
  const decimal = Number(hours.toFixed(3));
  const minutes = Math.round(hours * 60);
  if (decimal === hours || minutes / 60 !== hours) return String(decimal);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}
