import { dayAt } from './hitTest';
import { datesOf } from '../../core/time/days';
import { inWeeks } from '../../core/time/weeks';

test.each([
  ['the middle', 0.5, 0.5, '2026-09-17'],
  ['the blank before the 1st', 0.05, 0.05, '2026-09-01'],
  ['a blank after the last day', 0.9, 0.9, '2026-09-30'],
  ['a point outside the grid', 1.4, -0.3, '2026-09-06'],
])('a drag to %s (%d, %d) reaches %s', (_place, across, down, date) => {
  expect(dayAt(inWeeks(datesOf('2026-09'), 1), across, down).date).toBe(date);
});
