import type { PlaceSearch } from '../../src/device/placeSearch';

export const fakePlaceSearch: PlaceSearch = {
  search: () => [
    { name: 'London', region: 'United Kingdom', lat: 51.509, lon: -0.126 },
    { name: 'London', region: 'Canada', lat: 42.983, lon: -81.233 },
  ],
};
