import type { Point } from './coordinates';
import { normalizeForSearch } from '../input/normalize';

const MAX_MATCHES = 5;

export type Place = Point & { name: string; region: string };

/** The bundled list, largest place first. A place's key is its name as `placeKey` gives it. */
export type PlaceList = {
  regions: string[];
  /** For each region, every word that may name it, such as "uk" and "texas". */
  regionKeys: string[];
  places: [name: string, key: string, region: number, lat: number, lon: number][];
};

export function placeKey(text: string): string {
  return normalizeForSearch(text.replace(/[-,.()]/g, ' ')).replaceAll("'", '');
}

function hasWordStarting(key: string, word: string): boolean {
  return key.startsWith(word) || key.includes(` ${word}`);
}

/** The first word must start a word of the name. Later words may also name the region. */
export function findPlaces({ regions, regionKeys, places }: PlaceList, query: string): Place[] {
  const [first, ...rest] = placeKey(query).split(' ');
  if (!first) return [];

  const matches: Place[] = [];
  for (const place of places) {
    // The cheap test comes first, since it runs on every place at each keystroke.
    if (!place[1].includes(first)) continue;
    const [name, key, regionIndex, lat, lon] = place;
    const region = regions[regionIndex] ?? '';
    const regionKey = regionKeys[regionIndex] ?? '';
    const fits =
      hasWordStarting(key, first) &&
      rest.every((word) => hasWordStarting(key, word) || hasWordStarting(regionKey, word));
    if (fits) matches.push({ name, region, lat, lon });
    if (matches.length === MAX_MATCHES) break;
  }
  return matches;
}
