import { createQueryHook } from './query';
import { readSummary } from '../actions/attendance';
import { readClock } from '../core/time/clock';
import { monthOf, type Month } from '../core/time/days';
import { monthRange } from '../core/time/ranges';

/** Null follows today, also into a new month. */
export const useMonth = createQueryHook(
  ['attendance', 'settings'],
  ({ db, clock }, chosen: Month | null) => {
    const { today } = readClock(clock);
    const month = chosen ?? monthOf(today);
    return { today, month, summary: readSummary(db, monthRange(month), today) };
  },
);
