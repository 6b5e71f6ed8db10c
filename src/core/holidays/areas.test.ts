import { findAreas } from './areas';
import { countries } from '../../assets/data/holidays.json';

test.each([
  ['UK', 'United Kingdom'],
  ['England', 'United Kingdom'],
  ['britain', 'United Kingdom'],
  ['USA', 'United States'],
  ['US', 'United States'],
  [' uae ', 'United Arab Emirates'],
  ['Holland', 'Netherlands'],
  ['France', 'France'],
  ['India', 'India'],
  ['Ontario', 'Canada'],
])('“%s” finds %s first', (query, name) => {
  expect(findAreas(countries, query)[0].name).toBe(name);
});

test.each(['Bavaria', 'Bayern'])('a region is found as “%s”', (query) => {
  expect(findAreas(countries.DE.regions, query)).toEqual([{ code: 'BY', name: 'Bavaria' }]);
});

test('an empty search lists every area by name', () => {
  expect(findAreas(countries.GB.regions, '').map(({ name }) => name)).toEqual([
    'England',
    'Northern Ireland',
    'Scotland',
    'Wales',
  ]);
});
