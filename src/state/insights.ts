import { createQueryHook } from './query';
import { readAttendance } from '../actions/attendance';
import { insightsFor } from '../core/insights/insights';
import { readClock } from '../core/time/clock';
import { monthOf, type Month } from '../core/time/days';
import { periodAround, type PeriodType } from '../core/time/periods';
import { firstEntryDate } from '../db/entries';

/** With no month, it follows today. There are no insights until the first entry. */
export const useInsights = createQueryHook(
  ['attendance', 'settings'],
  ({ db, clock }, type: PeriodType, month: Month | null) => {
    const { today } = readClock(clock);
    const period = periodAround(month ?? monthOf(today), type);
    const firstEntry = firstEntryDate(db);
    const insights =
      firstEntry === null
        ? null
        : insightsFor(period, firstEntry, today, (range, shown) =>
            readAttendance(db, range, today, shown),
          );
    return { today, period, insights };
  },
);
