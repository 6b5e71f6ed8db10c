import { createQueryHook } from './query';
import { readClock } from '../core/time/clock';
import type { DayRange } from '../core/time/ranges';
import { readDays } from '../db/days';

export const useDaysToFill = createQueryHook(
  ['attendance', 'settings'],
  ({ db, clock }, range: DayRange) => {
    const { today } = readClock(clock);
    return { today, days: readDays(db, range, today) };
  },
);
