import type { CalendarDay } from '../attendance/calendar';
import { STATUS_OF_ENTRY_KIND } from '../attendance/details';
import type { EntryKind } from '../attendance/types';
import type { Day } from '../time/days';

/** The private details that one export includes. */
export type ReportChoices = {
  /** The days whose notes are included. */
  noteDates: Day[];
  showsLeaveKinds: boolean;
};

export const DEFAULT_CHOICES: ReportChoices = { noteDates: [], showsLeaveKinds: false };

/** The day's note, if the user ticked it. */
export function chosenNote({ date, entry }: CalendarDay, choices: ReportChoices): string | null {
  return entry?.note && choices.noteDates.includes(date) ? entry.note : null;
}

/** A kind of leave, such as sick, is private unless the user chose to include it. */
export function isKindShown(kind: EntryKind, { showsLeaveKinds }: ReportChoices): boolean {
  return showsLeaveKinds || STATUS_OF_ENTRY_KIND[kind] !== 'leave';
}
