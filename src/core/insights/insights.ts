import { summarize, type Attendance, type Summary } from '../targets/summary';
import { monthOf, eachMonth, shiftMonth, type Day, type Month } from '../time/days';
import { lastMonthOf, periodRange, shiftPeriod, type Period } from '../time/periods';
import { monthRange, type DayRange } from '../time/ranges';

const TREND_LENGTH = 6;

export type TrendPoint = { period: Period; summary: Summary; isRunning: boolean };

export type Insights = {
  summary: Summary;
  /** The months for the bar chart. */
  bars: Summary[];
  /** Ends with the chosen period. */
  trend: TrendPoint[];
};

/** Charts start at the first entry's month: months before tracking began are not zeros. */
export function insightsFor(
  period: Period,
  firstEntry: Day,
  today: Day,
  readAttendance: (range: DayRange) => Attendance,
): Insights {
  const thisMonth = monthOf(today);
  const firstTracked = monthOf(firstEntry < today ? firstEntry : today);
  const trackedFrom = (month: Month): Month => (month > firstTracked ? month : firstTracked);
  const periods = Array.from({ length: TREND_LENGTH }, (_, index) =>
    shiftPeriod(period, index + 1 - TREND_LENGTH),
  ).filter((each) => lastMonthOf(each) >= firstTracked);

  const attendance = readAttendance(monthRange((periods[0] ?? period).first, lastMonthOf(period)));
  const firstBar =
    period.type === 'month' ? shiftMonth(period.first, 1 - TREND_LENGTH) : period.first;

  return {
    summary: summarize(attendance, periodRange(period)),
    bars: eachMonth(trackedFrom(firstBar), lastMonthOf(period))
      .filter((month) => month <= thisMonth)
      .map((month) => summarize(attendance, monthRange(month))),
    trend: periods.map((each) => ({
      period: each,
      summary: summarize(attendance, monthRange(trackedFrom(each.first), lastMonthOf(each))),
      isRunning: lastMonthOf(each) >= thisMonth,
    })),
  };
}
