import { monthOf, shiftMonth, type Day, type Month } from './days';
import { monthFigures, periodFigures, type MonthFigures, type PeriodFigures } from './figures';
import { lastMonthOf, shiftPeriod, type Period } from './periods';
import type { MonthRecords } from './records';

const TREND_LENGTH = 6;

export type TrendPoint = { period: Period; figures: PeriodFigures; isRunning: boolean };

export type Insights = {
  figures: PeriodFigures;
  /** The months for the bar chart. */
  bars: MonthFigures[];
  /** Ends with the chosen period. */
  trend: TrendPoint[];
};

/** Charts start at the first entry's month: months before tracking began are not zeros. */
export function insightsFor(
  period: Period,
  firstEntry: Day,
  today: Day,
  readMonths: (first: Month, last: Month) => MonthRecords[],
): Insights {
  const thisMonth = monthOf(today);
  const trackedFrom = monthOf(firstEntry < today ? firstEntry : today);
  const periods = Array.from({ length: TREND_LENGTH }, (_, index) =>
    shiftPeriod(period, index + 1 - TREND_LENGTH),
  ).filter((each) => lastMonthOf(each) >= trackedFrom);

  const months = readMonths((periods[0] ?? period).first, lastMonthOf(period)).map((records) =>
    monthFigures(records, today),
  );
  const tracked = months.filter(({ month }) => month >= trackedFrom);
  const firstBar =
    period.type === 'month' ? shiftMonth(period.first, 1 - TREND_LENGTH) : period.first;

  return {
    figures: periodFigures(
      months.filter(({ month }) => month >= period.first),
      today,
    ),
    bars: tracked.filter(({ month }) => month >= firstBar && month <= thisMonth),
    trend: periods.map((each) => {
      const last = lastMonthOf(each);
      const within = tracked.filter(({ month }) => month >= each.first && month <= last);
      return { period: each, figures: periodFigures(within, today), isRunning: last >= thisMonth };
    }),
  };
}
