import { createQueryHook } from './query';
import { readClock } from '../core/clock';
import { monthOf, type Month } from '../core/days';
import { monthFigures } from '../core/figures';
import { readMonth } from '../db/months';

/** Null follows today, also into a new month. */
export const useMonth = createQueryHook(
  ['attendance', 'settings'],
  ({ db, clock }, month: Month | null) => {
    const { today } = readClock(clock);
    return { today, figures: monthFigures(readMonth(db, month ?? monthOf(today)), today) };
  },
);
