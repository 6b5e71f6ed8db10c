import { monthsIntoYear, shiftMonth, yearOf, type Month } from './days';
import { monthRange, type DayRange } from './ranges';

export type PeriodType = 'month' | 'quarter' | 'year';

/** A calendar month, quarter or year. */
export type Period = { type: PeriodType; first: Month };

/** How far back a change to the weekend or the holidays goes. */
export type ChangeScope = 'fromThisMonth' | 'allMonths';

const LENGTH: Record<PeriodType, number> = { month: 1, quarter: 3, year: 12 };

export function periodAround(month: Month, type: PeriodType): Period {
  return { type, first: shiftMonth(month, -(monthsIntoYear(month) % LENGTH[type])) };
}

export function shiftPeriod({ type, first }: Period, count: number): Period {
  return { type, first: shiftMonth(first, count * LENGTH[type]) };
}

export function lastMonthOf({ type, first }: Period): Month {
  return shiftMonth(first, LENGTH[type] - 1);
}

export function periodRange(period: Period): DayRange {
  return monthRange(period.first, lastMonthOf(period));
}

export function quarterOf(month: Month): number {
  return Math.floor(monthsIntoYear(month) / 3) + 1;
}

/** The same stretch of time at another size. Going smaller lands on its latest part so far. */
export function changePeriodType(period: Period, type: PeriodType, thisMonth: Month): Period {
  const last = lastMonthOf(period);
  return periodAround(last < thisMonth ? last : thisMonth, type);
}

/** `2026-09`, `2026-Q3` or `2026`. */
export function periodKey({ type, first }: Period): string {
  if (type === 'month') return first;
  return type === 'year' ? yearOf(first) : `${yearOf(first)}-Q${quarterOf(first)}`;
}
