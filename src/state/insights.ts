import { createQueryHook } from './query';
import { readClock } from '../core/clock';
import { monthOf, type Month } from '../core/days';
import { insightsFor } from '../core/insights';
import { periodAround, type PeriodType } from '../core/periods';
import { firstEntryDate } from '../db/entries';
import { readMonths } from '../db/months';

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
        : insightsFor(period, firstEntry, today, (first, last) => readMonths(db, first, last));
    return { today, period, insights };
  },
);
