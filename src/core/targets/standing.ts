import { canBeMet, wouldBeMet, type JudgedPeriod } from './judge';
import { intervalAround } from './periods';
import type { CountedInterval } from './score';
import type { Attendance } from './summary';
import type { Target } from './types';
import { isAvailable, toDates } from '../attendance/calendar';
import { countDays, type DayCounts } from '../attendance/counts';
import { monthOf, shiftDay, type Day } from '../time/days';
import { isInRange, monthRange, rangeAround, sliceDays, type DayRange } from '../time/ranges';

// An imported file can hold a plan centuries ahead.
const MAX_DAYS_AHEAD = 2 * 366;

/** Where the user stands today, and what lies ahead. */
export type Standing = {
  today: Day;
  period: JudgedPeriod | null;
  /** The days of the running period or, with no target, of this month. */
  range: DayRange;
  counts: DayCounts;
  /** The periods that get a verdict, from today's to the first that holds the last plan. */
  checkedPeriods: JudgedPeriod[];
  /** The first of those that fails even if every available day is an office day. */
  firstShortfall: JudgedPeriod | null;
  /** Under a rolling target, the first available day that can't be spent at home. */
  backBy: Day | null;
};

/** The days whose periods `standingOf` needs. */
export function rangeAhead(target: Target | null, today: Day, lastPlan: Day | null): DayRange {
  const limit = shiftDay(today, MAX_DAYS_AHEAD);
  const ends = [today];
  if (lastPlan) ends.push(lastPlan < limit ? lastPlan : limit);
  if (target?.rolling) ends.push(intervalAround(target, today, target.length).last);
  return { first: today, last: rangeAround(ends).last };
}

function findBackBy(periods: JudgedPeriod[], available: Day[]): Day | null {
  const achievable = periods.filter((period) => !period.isCutShort && canBeMet(period));

  function canStayHomeUntil(day: Day): boolean {
    function officeDays({ first, last, counts }: CountedInterval): number {
      if (last <= day) return 0;
      if (first > day) return counts.available;
      return available.filter((date) => date > day && date <= last).length;
    }
    return achievable.every((period) => wouldBeMet(period, officeDays));
  }

  // A binary search: once a day is too late, so is every day after it.
  let low = 0;
  let high = available.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const day = available[middle];
    if (day && canStayHomeUntil(day)) low = middle + 1;
    else high = middle;
  }
  return available[low] ?? null;
}

export function standingOf({ today, days, periods }: Attendance, lastPlan: Day | null): Standing {
  const coming = periods.filter(({ interval }) => interval.last >= today);
  const period = coming.find(({ interval }) => isInRange(today, interval)) ?? null;
  const range = period?.range ?? monthRange(monthOf(today));

  const checkedUntil = lastPlan !== null && lastPlan > today ? lastPlan : today;
  const checkedPeriods = coming.filter(
    ({ interval, isCutShort }) => interval.first <= checkedUntil && !isCutShort,
  );
  const firstShortfall = checkedPeriods.find((each) => !canBeMet(each)) ?? null;

  const backBy =
    period?.target.rolling && !firstShortfall
      ? findBackBy(coming.slice(0, period.target.length + 1), toDates(days.filter(isAvailable)))
      : null;

  return {
    today,
    period,
    range,
    counts: countDays(sliceDays(days, range)),
    checkedPeriods,
    firstShortfall,
    backBy,
  };
}
