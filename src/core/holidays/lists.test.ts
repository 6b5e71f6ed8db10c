import { holidaysOf, observedHolidays } from './lists';
import data from '../../assets/data/holidays.json';

test.each([
  ['GB', 'ENG', '2026-12-28', ['Boxing Day (substitute day)']],
  ['DE', 'BY', '2026-01-06', ['Epiphany']],
  ['DE', 'BE', '2026-01-06', []],
  ['US', null, '2026-07-03', ['Independence Day (substitute day)']],
  ['GB', 'SCT', '2026-04-06', []],
])('in %s, region %s, %s is %j', (country, region, day, names) => {
  expect(holidaysOf(data, { country, region }, day, day).map(({ name }) => name)).toEqual(names);
});

test('one tick covers a holiday and its substitute day', () => {
  const list = {
    country: 'GB',
    region: 'ENG',
    observed: ['Boxing Day'],
    unmarked: [],
    filledTo: '2026-12-31',
  };

  expect(observedHolidays(data, list, '2026-01-01').map(({ date }) => date)).toEqual([
    '2026-12-26',
    '2026-12-28',
  ]);
});
