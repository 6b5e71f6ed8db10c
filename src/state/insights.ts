import { createQueryHook } from './query';
import { readAttendance } from '../actions/attendance';
import { readClock } from '../core/clock';
import { monthOf, type Month } from '../core/days';
import { insightsFor } from '../core/insights';
import { periodAround, type PeriodType } from '../core/periods';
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
        : insightsFor(period, firstEntry, today, (range) => readAttendance(db, range, today));
    return { today, period, insights };
  },
);
