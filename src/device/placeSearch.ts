import { findPlaces, type Place } from '../core/auto/places';

export type PlaceSearch = { search: (query: string) => Place[] };

export const bundledPlaceSearch: PlaceSearch = {
  // The list is loaded by the first search, not at launch.
  search: (query) => findPlaces(require('../assets/data/places.json'), query),
};
