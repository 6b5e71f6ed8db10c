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

  const sorted = Object.entries(areas)
    .map(([code, area]) => ({ ...area, code, key: normalizeForSearch(area.name) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1));

  const exact: AreaMatch[] = [];
  const partial: AreaMatch[] = [];
  const byRegion: AreaMatch[] = [];
  for (const { code, name, key, aliases = [], regions = {} } of sorted) {
    const keys = [key, ...aliases.map(normalizeForSearch)];
    if (keys.includes(wanted) || code.toLowerCase() === wanted) {
      exact.push({ code, name });
    } else if (keys.some((each) => each.includes(wanted))) {
      partial.push({ code, name });
    } else if (wanted.length >= SHORTEST_REGION_QUERY) {
      const [region] = findAreas(regions, query);
      if (region) byRegion.push({ code, name, region });
    }
  }
  return [...exact, ...partial, ...byRegion];
}
