import { nextPaydays } from './payday';

test.each([
  [31, false, [0, 6], '2026-02-01', '2026-02-28'],
  [31, true, [0, 6], '2026-02-01', '2026-02-27'],
  [31, true, [5, 6], '2026-02-01', '2026-02-26'],
  [1, true, [0, 6], '2026-07-02', '2026-07-31'],
  [1, true, [0, 6], '2026-08-01', '2026-09-01'],
  [16, false, [0, 6], '2026-09-16', '2026-09-16'],
])(
  'payday %i, shifted %s, weekend %j, on %s is next on %s',
  (payday, shiftWeekend, weekend, today, next) => {
    expect(nextPaydays({ payday, shiftWeekend }, weekend, today, 1)).toEqual([next]);
  },
);
