import { createQueryHook } from './query';
import { readAttendance } from '../actions/attendance';
import { overviewOf, overviewRange } from '../core/targets/monthOverview';
import { readClock } from '../core/time/clock';
import { monthOf, type Month } from '../core/time/days';

/** Null follows today, also into a new month. */
export const useMonth = createQueryHook(
  ['attendance', 'settings'],
  ({ db, clock }, chosen: Month | null) => {
    const { today } = readClock(clock);
    const month = chosen ?? monthOf(today);
    return overviewOf(readAttendance(db, overviewRange(month, today), today), month);
  },
);
