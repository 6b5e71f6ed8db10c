import { baseName, coversYear, areaHolidays } from './data';
import data from '../../assets/data/holidays.json';
import { LINE_LIMIT } from '../input/parsed';

function listedOn(code, day) {
  const [country, region = null] = code.split('-');
  return areaHolidays(data, { country, region }, { first: day, last: day });
}

test.each([
  ['IN', '2027-03-22', 'Holi (estimated)'],
  ['IN', '2027-10-29', 'Diwali (Deepavali) (estimated)'],
  ['IN-KA', '2027-10-29', 'Diwali (Deepavali) (estimated)'],
  ['IN-KA', '2027-11-01', 'Karnataka Rajyotsava'],
  ['IN-TS', '2027-06-02', 'Telangana Formation Day'],
  ['IN', '2027-04-15', 'Ram Navami'],
  ['IN', '2027-05-20', 'Buddha Purnima'],
  ['IN', '2027-08-25', 'Janmashtami (Vaishnava)'],
  ['IN', '2027-03-10', 'Id-ul-Fitr (estimated)'],
  ['IN', '2027-05-17', 'Id-ul-Zuha (Bakrid) (estimated)'],
  ['IN', '2027-06-16', 'Muharram (estimated)'],
  ['CA-ON', '2027-12-27', 'Christmas Day (observed)'],
  ['CA-ON', '2027-12-28', 'Boxing Day (observed)'],
  ['SG', '2027-03-10', 'Hari Raya Puasa'],
  ['SG', '2027-05-17', 'Hari Raya Haji'],
  ['SG', '2027-05-20', 'Vesak Day'],
  ['SG', '2027-10-28', 'Deepavali (estimated)'],
  ['GB-ENG', '2027-08-30', 'Late Summer Bank Holiday'],
  ['GB-ENG', '2026-12-28', 'Boxing Day (observed)'],
  ['DE-BY', '2026-01-06', 'Epiphany'],
  ['US', '2027-12-31', 'New Year’s Day (observed)'],
  ['US-CA', '2027-10-11', 'Columbus Day'],
  ['KR', '2027-05-03', 'Labor Day (observed)'],
  ['KR', '2027-08-16', 'Liberation Day (observed)'],
  ['SE', '2027-06-25', 'Midsummer Eve'],
  ['HK', '2027-03-26', 'Good Friday'],
  ['MO', '2026-12-25', 'Christmas Day'],
])('in %s, %s is the public holiday %s', (code, date, name) => {
  expect(listedOn(code, date)).toEqual([{ date, name, isPublic: true }]);
});

test.each([
  ['CA-ON', '2027-09-30', 'National Day for Truth and Reconciliation'],
  ['CA-ON', '2027-11-11', 'Remembrance Day'],
  ['US-TX', '2027-03-02', 'Texas Independence Day'],
  ['AT', '2027-12-24', 'Christmas Eve'],
  ['IE', '2027-03-26', 'Good Friday'],
])('in %s, %s is the optional day %s', (code, date, name) => {
  expect(listedOn(code, date)).toEqual([{ date, name, isPublic: false }]);
});

test.each([
  ['AE', 'the first day of Ramadan', '2027-02-08'],
  ['GB-SCT', 'England’s Easter Monday', '2026-04-06'],
  ['HK', 'a second substitute for National Day', '2028-10-03'],
  ['US', 'Groundhog Day', '2027-02-02'],
  ['SE', 'an afternoon off', '2027-01-05'],
  ['SE', 'an ordinary Sunday', '2027-01-10'],
])('%s does not list %s', (code, _day, date) => {
  expect(listedOn(code, date)).toEqual([]);
});

test('India’s list ends with the source’s Hindu calendar', () => {
  const india = { country: 'IN', region: null };

  expect(['2035', '2036'].map((year) => coversYear(data, india, year))).toEqual([true, false]);
  expect(listedOn('IN', '2036-01-26')).toEqual([]);
});

test('Bangladesh, whose Durga Puja the source lacks, has no list', () => {
  expect(coversYear(data, { country: 'BD', region: null }, '2027')).toBe(false);
  expect(listedOn('BD', '2027-03-26')).toEqual([]);
});

test('no yearly public holiday stops before its list does', () => {
  const stopped = Object.entries(data.countries).flatMap(([country, { years }]) => {
    if (!years) return [];
    const namesIn = (first, last = first) =>
      areaHolidays(
        data,
        { country, region: null },
        { first: `${first}-01-01`, last: `${last}-12-31` },
      )
        .filter(({ isPublic }) => isPublic)
        .map(baseName);
    const [early, ...next] = [2027, 2028, 2029, 2030].map((year) => namesIn(year));
    const late = namesIn(years[1] - 1, years[1]);
    return early
      .filter((name) => next.every((names) => names.includes(name)) && !late.includes(name))
      .map((name) => `${country} ${name}`);
  });

  expect(stopped).toEqual([]);
});

describe('a backup can hold', () => {
  const countries = Object.values(data.countries);

  test('every region’s code', () => {
    const codes = countries.flatMap(({ regions }) => Object.keys(regions));

    expect(codes.filter((code) => !/^[A-Z0-9-]{1,20}$/.test(code))).toEqual([]);
  });

  test('every holiday’s name', () => {
    const names = countries
      .flatMap((country) => [country, ...Object.values(country.regions)])
      .flatMap((area) => Object.keys({ ...area.public, ...area.optional }));

    expect(names.filter((name) => name.length > LINE_LIMIT)).toEqual([]);
  });
});
