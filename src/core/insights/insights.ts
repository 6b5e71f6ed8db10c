import { officeShare, type OfficeShare } from '../attendance/share';
import type { JudgedPeriod } from '../targets/judge';
import { summarize, type Attendance, type Summary } from '../targets/summary';
import { targetWeeks, weeksOf, type TargetWeek } from '../targets/weeks';
import { eachMonth, monthOf, shiftMonth, type Day } from '../time/days';
import { lastMonthOf, periodRange, shiftPeriod, type Period } from '../time/periods';
import { isInRange, joinRanges, monthRange, sliceDays, type DayRange } from '../time/ranges';

const TREND_LENGTH = 6;

export type TrendPoint = { period: Period; share: OfficeShare; isRunning: boolean };

export type WeekBar = TargetWeek & { isCounted: boolean };

export type Insights = {
  summary: Summary;
  /** The summary's target periods or, if none ends in its range, the one that runs through it. */
  periods: JudgedPeriod[];
  months: Summary[];
  /** Empty unless the target is in weeks. */
  weeks: WeekBar[];
  /** Ends with the chosen period. */
  trend: TrendPoint[];
};

/** Each week of the periods. Under a rolling target, the latest period says which ones count. */
function weekBars(attendance: Attendance, periods: JudgedPeriod[]): WeekBar[] {
  const latest = periods.findLast(({ target }) => target.unit === 'week');
  if (!latest) return [];

  const earlier = targetWeeks({ ...attendance, periods }).filter(
    ({ range }) => range.last < latest.range.first,
  );
  return [...earlier, ...weeksOf(attendance, latest, latest.range)].map((week) => ({
    ...week,
    isCounted:
      !latest.target.rolling || latest.counted.some(({ first }) => first === week.range.first),
  }));
}

/** Charts start at the first entry's month: months before tracking began are not zeros. */
export function insightsFor(
  period: Period,
  firstEntry: Day,
  today: Day,
  readAttendance: (judged: DayRange, shown: DayRange) => Attendance,
): Insights {
  const thisMonth = monthOf(today);
  const firstTracked = monthOf(firstEntry < today ? firstEntry : today);
  const trendPeriods = Array.from({ length: TREND_LENGTH }, (_, index) =>
    shiftPeriod(period, index + 1 - TREND_LENGTH),
  ).filter((each) => lastMonthOf(each) >= firstTracked);
  const firstBar =
    period.type === 'month' ? shiftMonth(period.first, 1 - TREND_LENGTH) : period.first;

  const barRange = monthRange(firstBar, lastMonthOf(period));
  const attendance = readAttendance(
    barRange,
    joinRanges([barRange, ...trendPeriods.map(periodRange)]),
  );
  const summary = summarize(attendance, periodRange(period));
  const periods =
    summary.periods.length > 0
      ? summary.periods
      : attendance.periods.filter(({ interval }) => isInRange(summary.range.last, interval));

  return {
    summary,
    periods,
    months: eachMonth(firstBar, lastMonthOf(period))
      .filter((month) => month >= firstTracked && month <= thisMonth)
      .map((month) => summarize(attendance, monthRange(month))),
    weeks: weekBars(
      attendance,
      periods.filter(({ interval }) => interval.first <= today),
    ),
    trend: trendPeriods.map((each) => ({
      period: each,
      share: officeShare(sliceDays(attendance.days, periodRange(each)), firstEntry, today),
      isRunning: lastMonthOf(each) >= thisMonth,
    })),
  };
}
