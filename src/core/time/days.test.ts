import * as fc from 'fast-check';

import { datesOf, eachMonth, shiftDay } from './days';
import { anyDayIn, anyMonth } from '../../../test/helpers/records';

test.each([
  ['2026-02', 28],
  ['2028-02', 29],
  ['2026-04', 30],
  ['2026-12', 31],
])('%s has %i dates', (month, count) => {
  expect(datesOf(month)).toHaveLength(count);
});

test('every date gets the weekday that the calendar gives it, in any zone', () => {
  return fc.assert(
    fc.property(anyMonth, (month) => {
      for (const { date, weekday } of datesOf(month))
        expect(weekday).toBe(new Date(date).getUTCDay());
    }),
  );
});

test('shifting a day counts calendar days, whatever the clocks do', () => {
  return fc.assert(
    fc.property(anyMonth.chain(anyDayIn), fc.integer({ min: -400, max: 400 }), (day, count) => {
      expect(Date.parse(shiftDay(day, count)) - Date.parse(day)).toBe(count * 86_400_000);
    }),
  );
});

test('a run of months crosses the new year', () => {
  expect(eachMonth('2026-11', '2027-01')).toEqual(['2026-11', '2026-12', '2027-01']);
});
