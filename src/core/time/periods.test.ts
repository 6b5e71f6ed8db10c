import { periodAround, periodKey, changePeriodType, shiftPeriod } from './periods';

test.each([
  ['2026-01', '2026-Q1'],
  ['2026-03', '2026-Q1'],
  ['2026-04', '2026-Q2'],
  ['2026-12', '2026-Q4'],
])('%s is in %s', (month, key) => {
  expect(periodKey(periodAround(month, 'quarter'))).toBe(key);
});

test('the quarter before Q1 is last year’s Q4', () => {
  expect(periodKey(shiftPeriod(periodAround('2026-02', 'quarter'), -1))).toBe('2025-Q4');
});

test.each([
  ['2026-01', '2026-09'],
  ['2025-01', '2025-12'],
])('the year from %s narrows to the month %s', (first, key) => {
  expect(periodKey(changePeriodType({ type: 'year', first }, 'month', '2026-09'))).toBe(key);
});
