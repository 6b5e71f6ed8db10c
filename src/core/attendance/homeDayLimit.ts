import { parseWholeNumber, type Parsed } from '../input/parsed';

export const MAX_HOME_DAY_LIMIT = 366;

/** One calendar year's home days, beside the user's limit. */
export type HomeDayUse = { year: string; used: number; planned: number; limit: number };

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
