import { checkPeriod, runningPeriod, shiftTargetPeriod } from './period';
import { BEST_8_OF_12, noTargetFrom, targetFrom, WEEKLY } from '../../../dev/sample/targets';

const historyOf = (...targets) => ({ targets, firstEntry: '2026-01-05', today: '2026-09-16' });
const weeklyFrom = (from) => targetFrom(from, 'days', 3, WEEKLY);

test.each([
  ['2026-09-16', '2026-09-16', true],
  ['2026-09-16', '2026-09-15', false],
  ['2021-09-16', '2026-09-16', true],
  ['2021-09-16', '2026-09-17', false],
  ['2024-02-29', '2029-02-28', true],
  ['2024-02-29', '2029-03-01', false],
])('%s to %s is allowed: %p', (first, last, ok) => {
  expect(checkPeriod({ type: 'dates', first, last }).ok).toBe(ok);
});

test.each([
  ['no target', noTargetFrom('2026-01-01'), { type: 'month', first: '2026-09' }],
  ['a monthly target', targetFrom('2026-01-01', 'days', 8), { type: 'month', first: '2026-09' }],
  [
    'a rolling target',
    targetFrom('2026-01-05', 'days', 3, BEST_8_OF_12),
    { type: 'target', first: '2026-06-29', last: '2026-09-20' },
  ],
])('the running period under %s', (_name, target, period) => {
  expect(runningPeriod(historyOf(target))).toEqual(period);
});

describe('stepping through the target’s periods', () => {
  const history = historyOf(
    weeklyFrom('2026-06-01'),
    noTargetFrom('2026-06-08'),
    weeklyFrom('2026-09-07'),
  );

  test('goes forward over time with no target', () => {
    expect(shiftTargetPeriod(history, '2026-06-07', 1)).toMatchObject({ first: '2026-09-07' });
  });

  test('goes back over it', () => {
    expect(shiftTargetPeriod(history, '2026-09-13', -1)).toMatchObject({ first: '2026-06-01' });
  });

  test('stops at the first', () => {
    expect(shiftTargetPeriod(history, '2026-06-07', -1)).toBeNull();
  });
});
