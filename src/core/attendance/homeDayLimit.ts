import type { CalendarDay } from './calendar';
import { parseWholeNumber, type Parsed } from '../input/parsed';
import type { Day } from '../time/days';

export const MAX_HOME_DAY_LIMIT = 366;

/** One calendar year's logged home days and coming WFH plans, beside the user's limit. */
export type HomeDays = { year: string; used: number; planDates: Day[]; limit: number };

export type HomeDayUse = { year: string; used: number; planned: number; limit: number };

/** A plan counts for nothing on a holiday or a day off. The days must cover the plans. */
export function homeDayUse({ planDates, ...rest }: HomeDays, days: CalendarDay[]): HomeDayUse {
  const planned = days.filter(
    ({ kind, date }) => kind === 'plannedWfh' && planDates.includes(date),
  );
  return { ...rest, planned: planned.length };
}

export function passesLimit({ used, planned, limit }: HomeDayUse): boolean {
  return used + planned > limit;
}

export function parseHomeDayLimit(text: string): Parsed<number> {
  return parseWholeNumber(
    text,
    { min: 1, max: MAX_HOME_DAY_LIMIT },
    `Enter a whole number from 1 to ${MAX_HOME_DAY_LIMIT}.`,
  );
}
