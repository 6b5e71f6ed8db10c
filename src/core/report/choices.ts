import type { CalendarDay } from '../attendance/calendar';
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
