import { createQueryHook } from './query';
import { readClock } from '../core/time/clock';
import { yearOf } from '../core/time/days';
import { readHomeDayUse } from '../db/homeDays';

/** This year's home days. Null while there is no limit. */
export const useHomeDayUse = createQueryHook(
  ['attendance', 'settings'],
  ({ db, clock }, limit: number | null) => {
    const { today } = readClock(clock);
    return limit === null ? null : readHomeDayUse(db, yearOf(today), limit, today);
  },
);
