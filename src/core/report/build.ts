import { reportRange, type ReportPeriod } from './period';
import type { Report } from './types';
import type { Settings } from '../settings/settings';
import { summarize, type Attendance } from '../targets/summary';
import { eachMonth, monthOf } from '../time/days';
import { clampRange, monthRange, type DayRange } from '../time/ranges';

function monthsOf(range: DayRange): DayRange[] {
  const months = eachMonth(monthOf(range.first), monthOf(range.last));
  return months.map((month) => clampRange(monthRange(month), range));
}

export function buildReport(
  period: ReportPeriod,
  attendance: Attendance,
  { homeDayLimit }: Settings,
): Report {
  const { today, firstEntry } = attendance;
  const range = reportRange(period);
  // Earlier rolling periods end inside this one's dates. A report on one period leaves them out.
  const periods = attendance.periods.filter(
    (each) => period.type !== 'target' || each.range.last === range.last,
  );
  const summary = summarize({ ...attendance, periods }, range);
  const { wfh, homeDays, homeHours } = summary.counts;
  const hasEntries = summary.days.some((day) => day.entry);
  const isPlan = range.first > today && !hasEntries;

  return {
    period,
    today,
    firstEntry,
    summary,
    months: monthsOf(range).map((month) => summarize({ ...attendance, periods }, month)),
    overlapping: periods,
    listedPeriods: summary.periods.filter(({ interval }) => isPlan || interval.first <= today),
    hasEntries,
    isPlan,
    showsHomeDays: homeDayLimit !== null || homeHours > 0 || homeDays !== wfh,
  };
}
