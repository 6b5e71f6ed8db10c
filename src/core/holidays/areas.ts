import type { HolidayData } from './data';
import type { Area } from './types';
import { normalizeForSearch } from '../input/normalize';

type Named = { name: string; aliases?: string[]; regions?: Areas };
/** Countries or regions, by code. */
export type Areas = Record<string, Named>;

export type AreaMatch = {
  code: string;
  name: string;
  /** The region that the query names, where that is how its country was found. */
  region?: AreaMatch;
};

/** Fewer letters than this would match a region of nearly every country. */
const SHORTEST_REGION_QUERY = 4;

export function areaName({ countries }: HolidayData, { country, region }: Area): string {
  return countries[country]?.regions[region ?? '']?.name ?? countries[country]?.name ?? country;
}

/** An exact name or code comes first, so "UK" is not Ukraine. A match by region comes last. */
export function findAreas(areas: Areas, query: string): AreaMatch[] {
  const wanted = normalizeForSearch(query);

  const ranked = Object.entries(areas).flatMap(([code, { name, aliases = [], regions = {} }]) => {
    const keys = [name, ...aliases].map(normalizeForSearch);
    if ([...keys, code.toLowerCase()].includes(wanted))
      return { order: `0${keys[0]}`, match: { code, name } };
    if (keys.some((key) => key.includes(wanted)))
      return { order: `1${keys[0]}`, match: { code, name } };

    const [region] = wanted.length < SHORTEST_REGION_QUERY ? [] : findAreas(regions, query);
    return region ? { order: `2${keys[0]}`, match: { code, name, region } } : [];
  });
  return ranked.sort((a, b) => (a.order < b.order ? -1 : 1)).map(({ match }) => match);
}
