import { fullDate } from './dates';
import { quote } from '../files/text';
import type { SkipCause, Skipped } from '../files/types';
import type { Locale } from '../time/locale';

export const SKIP_REASONS: Record<SkipCause, string> = {
  notADate: 'Not a date',
  noDate: 'No date',
  endsBeforeStart: 'Ends before it starts',
  disagrees: 'Another row for this date disagrees',
  notAMark: 'Not a mark such as x, 1 or hours',
  tooManyMarks: 'Its statuses don’t fit in one day',
  extraCells: 'More cells than the header has',
  notHours: 'Not a number of hours',
  partDay: 'A half day, with no status for its other half',
  unknownRepeat: 'Repeats in a way that Lanyard can’t follow',
  aboveHeader: 'Above the header',
  notApproved: 'Not approved',
  pastPlan: 'Only a plan, and its day has come',
  halfPlan: 'A day to come can’t be planned in halves',
  differsFromPhone: 'Already logged or planned differently',
  holiday: 'Public holiday',
  dayOff: 'Day off',
  weekend: 'Weekend',
  skippedWord: 'You chose to skip it',
  timed: 'Not an all-day event',
  cancelled: 'Cancelled',
  noStatus: 'No status',
};

/** Line 12 · 9 Jan 2027 · “Pending” */
export function skippedPlace({ line, date, text }: Skipped, locale: Locale): string {
  return [`Line ${line}`, date && fullDate(date, locale, 'abbreviated'), text && quote(text)]
    .filter(Boolean)
    .join(' · ');
}
