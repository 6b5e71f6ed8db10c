import * as fc from 'fast-check';

import { nextFirings, nextFullHour, REPEATS } from './reminders';
import { consecutiveDays, shiftDay } from '../time/days';
import { firstDayAhead } from '../time/wallTime';

const NOW = { today: '2026-09-16', time: '09:41' };
const COMING_DAYS = consecutiveDays(NOW.today, 300);
const anyWeekend = fc.subarray([0, 1, 2, 3, 4, 5, 6], { maxLength: 6 });

/** The definition, asked of one day at a time. */
function firesOn(day, start, repeat, weekendDays) {
  const [date, first] = [new Date(day), new Date(start)];
  const isMonthEnd = new Date(date.getTime() + 86_400_000).getUTCDate() === 1;
  return {
    none: day === start,
    daily: true,
    weekdays: !weekendDays.includes(date.getUTCDay()),
    weekly: date.getUTCDay() === first.getUTCDay(),
    monthly:
      date.getUTCDate() === first.getUTCDate() ||
      (isMonthEnd && date.getUTCDate() < first.getUTCDate()),
  }[repeat];
}

test('the next firings equal a plain day-by-day search', () => {
  return fc.assert(
    fc.property(
      fc.integer({ min: -100, max: 100 }).map((offset) => shiftDay(NOW.today, offset)),
      fc.constantFrom('09:40', '09:41', '09:42'),
      fc.constantFrom(...REPEATS.map(({ value }) => value)),
      anyWeekend,
      anyWeekend,
      (start, time, repeat, thisMonth, later) => {
        const weekends = {
          weekendDays: later,
          pastWeekends: [{ month: '2026-09', weekendDays: thisMonth }],
        };
        const plain = COMING_DAYS.filter(
          (day) =>
            day >= start && firesOn(day, start, repeat, day < '2026-10-01' ? thisMonth : later),
        )
          .map((day) => `${day}T${time}`)
          .filter((at) => at > `${NOW.today}T${NOW.time}`);

        const from = firstDayAhead(time, new Date(`${NOW.today}T${NOW.time}Z`), 'UTC');
        expect(nextFirings({ at: `${start}T${time}`, repeat }, weekends, from, 6)).toEqual(
          plain.slice(0, 6),
        );
      },
    ),
    { numRuns: 300 },
  );
});

test('late at night, a new reminder starts at midnight', () => {
  expect(nextFullHour({ today: '2026-12-31', time: '23:10' })).toBe('2027-01-01T00:00');
});
