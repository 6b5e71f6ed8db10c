import { createQueryHook } from './query';
import type { Day } from '../core/time/days';
import type { DayRange } from '../core/time/ranges';
import { datesWithNotes, notesLinkedTo } from '../db/notes';

export const useLinkedNotes = createQueryHook(['notes'], ({ db }, date: Day) =>
  notesLinkedTo(db, date),
);

export const useDatesWithNotes = createQueryHook(['notes'], ({ db }, range: DayRange) =>
  datesWithNotes(db, range),
);
