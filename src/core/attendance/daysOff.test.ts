import { targetFrom } from '../../../dev/sample/targets';
import { entryOn, planOn } from '../../../test/helpers/records';
import { summaryOf } from '../../../test/helpers/targets';
import { monthRange } from '../time/ranges';

const weekly = (from, ...weekdays) => ({ from, weekdays, everyOtherWeek: null });
const monthWith = (month, records) => summaryOf(monthRange(month), records, '2027-01-08');
const datesOff = ({ days }) =>
  days.filter(({ kind }) => kind === 'dayOff').map(({ date }) => Number(date.slice(8)));

const FRIDAYS = [weekly('2027-01-01', 5)];
const EASTER = [
  { date: '2027-03-26', name: 'Good Friday' },
  { date: '2027-03-29', name: 'Easter Monday' },
];

test('March 2027, with Fridays off and two holidays, has 18 working days', () => {
  expect(monthWith('2027-03', { daysOff: FRIDAYS, holidays: EASTER }).counts.workingDays).toBe(18);
});

test('a holiday on a day off counts as a day off', () => {
  expect(monthWith('2027-03', { daysOff: FRIDAYS, holidays: EASTER }).counts.holidays).toBe(1);
});

test('April 2027, with every other Friday off from 8 January, has 19 working days', () => {
  const april = monthWith('2027-04', {
    daysOff: [{ ...weekly('2027-01-08'), everyOtherWeek: '2027-01-08' }],
  });

  expect(datesOff(april)).toEqual([2, 16, 30]);
  expect(april.counts.workingDays).toBe(19);
});

test('a pattern holds from its first day until the next begins', () => {
  const daysOff = [weekly('2027-03-12', 5), weekly('2027-03-22', 1), weekly('2027-03-29')];

  expect(datesOff(monthWith('2027-03', { daysOff }))).toEqual([12, 19, 22]);
});

test('a day off that is logged is a working day', () => {
  const entries = [entryOn('2027-03-05', 'office')];

  expect(monthWith('2027-03', { daysOff: FRIDAYS, entries }).counts.workingDays).toBe(20);
});

test('leave that was booked on what is now a day off is no leave', () => {
  const plans = [planOn('2027-03-05', 'leave')];

  expect(monthWith('2027-03', { daysOff: FRIDAYS, plans }).counts.leave).toBe(0);
});

test('a day off never counts toward a target, even one that counts time off', () => {
  const { total } = monthWith('2027-03', {
    daysOff: FRIDAYS,
    holidays: [...EASTER, { date: '2027-03-10', name: 'Day off', dayOff: true }],
    targets: [targetFrom('2027-03-01', 'days', 8, { timeOffCounts: true })],
  });

  expect(total.done).toBe(1);
});
