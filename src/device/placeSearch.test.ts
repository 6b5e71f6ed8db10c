import { bundledPlaceSearch } from './placeSearch';
import list from '../assets/data/places.json';

const labelsFor = (query) =>
  bundledPlaceSearch.search(query).map(({ name, region }) => `${name}, ${region}`);

test.each([
  ['sao paulo', 'São Paulo, Brazil'],
  [' ZÜRICH', 'Zürich, Switzerland'],
  ['lodz', 'Łódź, Poland'],
  ['new   york', 'New York City, NY, United States'],
  ['london, canada', 'London, Canada'],
  ['London UK', 'London, United Kingdom'],
  ['Austin Texas', 'Austin, TX, United States'],
  ['Portland, Maine, USA', 'Portland, ME, United States'],
  ['Cambridge England', 'Cambridge, United Kingdom'],
  ['London Ontario', 'London, Canada'],
  ['Newcastle NSW', 'Newcastle, Australia'],
  ['springfield il', 'Springfield, IL, United States'],
])('“%s” finds %s first', (query, label) => {
  expect(labelsFor(query)[0]).toBe(label);
});

test('larger places come first', () => {
  expect(labelsFor('london').filter((label) => label.startsWith('London,'))).toEqual([
    'London, United Kingdom',
    'London, Canada',
  ]);
});

test('no two places look the same', () => {
  const labels = list.places.map(([name, , region]) => `${name}, ${list.regions[region]}`);

  expect(new Set(labels).size).toBe(labels.length);
});

test.each(['', '  ', '.*', 'qqqq'])('“%s” finds nothing', (query) => {
  expect(labelsFor(query)).toEqual([]);
});
