import { upgradeList } from './version1';
import data from '../../assets/data/holidays.json';

function upgraded(country, region, dates = [], fields = {}) {
  const list = { country, region, observed: [], unmarked: [], filledTo: '2027-12-31', ...fields };
  return upgradeList(
    data,
    list,
    dates.map((date) => ({ date, name: 'An older name' })),
  );
}

test.each([
  ['GB', 'ENG', 'GB', 'ENG'],
  ['IN', 'TG', 'IN', 'TS'],
  ['IN', 'UT', 'IN', 'UK'],
  ['FR', '67', 'FR', '6AE'],
  ['FR', 'RE', 'FR', '974'],
  ['IT', '32', 'IT', 'BZ'],
  ['GB', 'ALD', 'GG', null],
  ['IC', null, 'ES', 'CN'],
  ['IC', 'TF', 'ES', 'CN'],
  ['NL', 'NH', 'NL', null],
])('%s, region %s, becomes %s, region %s', (oldCountry, oldRegion, country, region) => {
  expect(upgraded(oldCountry, oldRegion)).toMatchObject({ country, region });
});

test('a holiday is ticked if its date is stored, whatever its name was', () => {
  expect(upgraded('GB', 'ENG', ['2027-08-30']).unticked).not.toContain('Late Summer Bank Holiday');
});

test('a holiday with no stored date is unticked', () => {
  expect(upgraded('GB', 'ENG', ['2027-08-30']).unticked).toContain('Boxing Day');
});

test('a holiday stays ticked if only that year’s date was removed', () => {
  expect(upgraded('GB', 'ENG', [], { unmarked: ['2027-05-03'] }).unticked).not.toContain('May Day');
});

test('a stored day that is now optional stays ticked', () => {
  expect(upgraded('US', 'CA', ['2027-11-26']).extras).toEqual(['Day After Thanksgiving']);
});

test('a tick carries over to an estimate that is one day away', () => {
  expect(upgraded('AE', null, ['2027-08-15']).unticked).not.toContain('Prophet’s Birthday');
});

test('a tick carries over to a holiday of the same name on another date', () => {
  const untickedWith = (observed) => upgraded('SG', null, ['2027-03-09'], { observed }).unticked;

  expect(untickedWith([])).toContain('Hari Raya Puasa');
  expect(untickedWith(['Hari Raya Puasa'])).not.toContain('Hari Raya Puasa');
});
