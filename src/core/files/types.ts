import type { DayEntry, Status } from '../attendance/types';
import type { Day } from '../time/days';
import type { DayRange } from '../time/ranges';

/** What a file can say that a day is. */
export type FileStatus = Status | 'holiday' | 'dayOff';

/** What a row or an event says of its days. */
export type DayContent = Partial<Pick<DayEntry, 'kind' | 'otherHalf' | 'homeHours'>> & {
  status: FileStatus;
  /** The day's note, or a holiday's name. */
  note?: string;
  /** The file calls it a plan, so it never becomes an entry. */
  isPlan?: boolean;
  /** Its days or hours are below 0. Beside a row whose are not, it takes that one back. */
  isNegative?: boolean;
};

/** A row of a table, or one occurrence of an event. */
export type FileRow = {
  line: number;
  range: DayRange;
  content: DayContent;
  /** Its days were given as a run or a repeat, not one by one. */
  isRun: boolean;
};

export type FileDay = Omit<FileRow, 'range'> & { date: Day };

/** Likely mistakes come first, and routine causes last. */
export const SKIP_CAUSES = [
  'notADate',
  'noDate',
  'endsBeforeStart',
  'disagrees',
  'notAMark',
  'tooManyMarks',
  'extraCells',
  'notHours',
  'partDay',
  'unknownRepeat',
  'aboveHeader',
  'notApproved',
  'pastPlan',
  'halfPlan',
  'differsFromPhone',
  'holiday',
  'dayOff',
  'weekend',
  'skippedWord',
  'timed',
  'cancelled',
  'noStatus',
] as const;
export type SkipCause = (typeof SKIP_CAUSES)[number];

/** Something in the file that will not be stored. `text` is the cell or title that it concerns. */
export type Skipped = { line: number; cause: SkipCause; date?: Day; text?: string };

export type FileDays = { days: FileDay[]; skipped: Skipped[] };
export type FileRows = { rows: FileRow[]; skipped: Skipped[] };

export function isStatus(status: FileStatus): status is Status {
  return status !== 'holiday' && status !== 'dayOff';
}
