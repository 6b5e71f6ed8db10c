import type { ReportPeriod } from './period';
import type { JudgedPeriod } from '../targets/judge';
import type { Summary } from '../targets/summary';
import type { Day } from '../time/days';

/** What the preview, the PDF and the spreadsheet are all made from, so that they can't disagree. */
export type Report = {
  period: ReportPeriod;
  today: Day;
  firstEntry: Day | null;
  summary: Summary;
  /** Each calendar month, or the part of it that the report covers. */
  months: Summary[];
  /** Each of the target's periods that runs on any of the report's days. */
  overlapping: JudgedPeriod[];
  /** The summary's periods. Only a plan lists those that have not begun. */
  listedPeriods: JudgedPeriod[];
  hasEntries: boolean;
  /** The whole period lies ahead. */
  isPlan: boolean;
  showsHomeDays: boolean;
};
