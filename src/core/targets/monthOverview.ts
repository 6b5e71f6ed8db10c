import { autoPlanRange, periodsToPlan } from './autoPlan';
import type { JudgedPeriod } from './judge';
import type { Attendance } from './summary';
import { targetWeeks, type TargetWeek } from './weeks';
import type { CalendarDay } from '../attendance/calendar';
import { countDays, type DayCounts } from '../attendance/counts';
import { monthOf, type Day, type Month } from '../time/days';
import { isInRange, joinRanges, monthRange, sliceDays, type DayRange } from '../time/ranges';

/** What the Calendar shows of a month. */
export type MonthOverview = {
  today: Day;
  month: Month;
  days: CalendarDay[];
  /** The period that its summary follows, or null if that is just the month. */
  period: JudgedPeriod | null;
  /** Of that period, or else of the month. */
  counts: DayCounts;
  weeks: TargetWeek[];
  needsPlans: boolean;
};

/** The days whose periods `overviewOf` needs. */
export function overviewRange(month: Month, today: Day): DayRange {
  const range = monthRange(month);
  return month === monthOf(today) ? joinRanges([range, autoPlanRange(today)]) : range;
}

export function overviewOf(attendance: Attendance, month: Month): MonthOverview {
  const { today, days, periods } = attendance;
  const range = monthRange(month);
  const isRunning = month === monthOf(today);
  // Another month is summed up by a period only if that period holds all of it.
  const held = isRunning ? [today] : [range.first, range.last];
  const period =
    periods.find(({ interval }) => held.every((day) => isInRange(day, interval))) ?? null;

  return {
    today,
    month,
    days: sliceDays(days, range),
    period,
    counts: countDays(sliceDays(days, period?.range ?? range)),
    weeks: targetWeeks(attendance),
    needsPlans: isRunning && periodsToPlan(attendance).length > 0,
  };
}
