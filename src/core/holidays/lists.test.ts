import { chosenDays, DEFAULT_TICKS, ticksFor, toggleTick } from './lists';
import data from '../../assets/data/holidays.json';
import { monthRange } from '../time/ranges';

const ENGLAND = { country: 'GB', region: 'ENG', ...DEFAULT_TICKS };
const NETHERLANDS = { country: 'NL', region: null, ...DEFAULT_TICKS };

const chosenIn = (choice, month) =>
  chosenDays(data, choice, monthRange(month)).map(({ date }) => date);

function toggled(choice, name) {
  const tick = ticksFor(data, choice, '2027-01-08').find((row) => row.name === name);
  return toggleTick(choice, tick);
}

test('one tick covers a holiday and its substitute day', () => {
  expect(chosenIn(toggled(ENGLAND, 'Boxing Day'), '2027-12')).toEqual(['2027-12-25', '2027-12-27']);
});

test('one tick covers a holiday’s known and estimated dates', () => {
  const singapore = toggled({ country: 'SG', region: null, ...DEFAULT_TICKS }, 'Hari Raya Puasa');

  expect([...chosenIn(singapore, '2025-03'), ...chosenIn(singapore, '2028-02')]).toEqual([]);
});

test('an earlier year’s one-off holiday needs no tick', () => {
  expect(chosenIn(ENGLAND, '2023-05')).toContain('2023-05-08');
});

test('a day that is public only in some years is a holiday only in those', () => {
  expect(chosenIn(NETHERLANDS, '2025-05')).toContain('2025-05-05');
  expect(chosenIn(NETHERLANDS, '2027-05')).not.toContain('2027-05-05');
});

test('a ticked optional day is a holiday', () => {
  expect(chosenIn(toggled(NETHERLANDS, 'Liberation Day'), '2027-05')).toContain('2027-05-05');
});

test.each(['King’s Day', 'Liberation Day'])('a second tap on %s undoes the first', (name) => {
  expect(toggled(toggled(NETHERLANDS, name), name)).toEqual(NETHERLANDS);
});

test('ticking a holiday puts back a date of it that was removed', () => {
  const choice = { ...ENGLAND, unmarked: ['2027-03-26'] };

  expect(chosenIn(toggled(choice, 'Good Friday'), '2027-03')).toContain('2027-03-26');
});
