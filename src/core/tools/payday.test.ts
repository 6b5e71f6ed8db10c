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
  (payday, shiftWeekend, weekendDays, today, next) => {
    const weekends = { weekendDays, pastWeekends: [] };

    expect(nextPaydays({ payday, shiftWeekend }, weekends, today, 1)).toEqual([next]);
  },
);

test('a payday that moves into the month before avoids that month’s weekend', () => {
  // 1 November 2026 is a Sunday, and Saturday is a working day from November on.
  const weekends = { weekendDays: [0], pastWeekends: [{ month: '2026-10', weekendDays: [0, 6] }] };

  expect(nextPaydays({ payday: 1, shiftWeekend: true }, weekends, '2026-10-16', 1)).toEqual([
    '2026-10-30',
  ]);
});
