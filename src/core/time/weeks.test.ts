import * as fc from 'fast-check';

import { datesOf } from './days';
import { inWeeks, weekAround } from './weeks';
import { anyMonth } from '../../../test/helpers/records';

test.each([
  ['Saturday', 6, 3],
  ['Sunday', 0, 2],
  ['Monday', 1, 1],
])(
  'in weeks that start on %s (%i), Tuesday 1 September is in column %i',
  (_name, first, column) => {
    expect(inWeeks(datesOf('2026-09'), first)[0][column]?.date).toBe('2026-09-01');
  },
);

test('a month’s grid holds each of its days once, in order', () => {
  return fc.assert(
    fc.property(anyMonth, fc.nat(6), (month, first) => {
      expect(inWeeks(datesOf(month), first).flat().filter(Boolean)).toEqual(datesOf(month));
    }),
  );
});

test('a week can span two years', () => {
  const week = weekAround('2027-01-01', 1);

  expect([week[0], week[6]]).toEqual(['2026-12-28', '2027-01-03']);
});
