import { invalid, valid, type Parsed } from '../input/parsed';
import { periodsIn, targetOn, type TargetPeriod } from '../targets/periods';
import { isMonthly, type StoredTarget } from '../targets/types';
import {
  dayOfMonth,
  eachMonth,
  monthOf,
  monthsBetween,
  monthsIntoYear,
  shiftDay,
  shiftMonth,
  type Month,
  type Day,
} from '../time/days';
import type { Locale } from '../time/locale';
import { periodAround, periodKey, periodRange, type Period } from '../time/periods';
import { monthRange, type DayRange } from '../time/ranges';
import { fullRangeText } from '../wording/dates';
import { periodTitle } from '../wording/periods';
import { intervalTitle } from '../wording/targets';

/** A month, a quarter, a year from any month, one of the target's periods, or any two dates. */
export type ReportPeriod =
  Period | ({ type: 'target' } & DayRange) | ({ type: 'dates' } & DayRange);

/** What it takes to find the target's periods. */
export type TargetHistory = { targets: StoredTarget[]; firstEntry: Day | null; today: Day };

const MAX_YEARS = 5;

export function reportRange(period: ReportPeriod): DayRange {
  return 'last' in period ? { first: period.first, last: period.last } : periodRange(period);
}

/** Refuses two dates that are out of order or too far apart. */
export function checkPeriod(period: ReportPeriod): Parsed<ReportPeriod> {
  const { first, last } = reportRange(period);
  if (last < first) return invalid('Choose a last day on or after the first day.');
  const monthsOver = monthsBetween(first, last) - 12 * MAX_YEARS;
  return monthsOver > 0 || (monthsOver === 0 && dayOfMonth(last) > dayOfMonth(first))
    ? invalid(`Choose two dates at most ${MAX_YEARS} years apart.`)
    : valid(period);
}

/** The twelve years that hold the month: the one from January, the one from February, and so on. */
export function yearsHolding(month: Month): Period[] {
  return eachMonth(shiftMonth(month, -11), month)
    .sort((a, b) => monthsIntoYear(a) - monthsIntoYear(b))
    .map((first) => ({ type: 'year', first }));
}

function periodHolding(history: TargetHistory, day: Day): TargetPeriod | undefined {
  const { targets, firstEntry, today } = history;
  return periodsIn(targets, { first: day, last: day }, firstEntry ?? today)[0];
}

/** The period of the first of these days that has a target. */
function firstTargetPeriod(history: TargetHistory, days: Day[]): ReportPeriod | null {
  const day = days.find((each) => targetOn(history.targets, each));
  const period = day && periodHolding(history, day);
  return period ? { type: 'target', ...period.range } : null;
}

function targetPeriodFrom(history: TargetHistory, day: Day): ReportPeriod | null {
  const laterStarts = history.targets.map(({ from }) => from).filter((from) => from > day);
  return firstTargetPeriod(history, [day, ...laterStarts]);
}

function targetPeriodUpTo(history: TargetHistory, day: Day): ReportPeriod | null {
  const earlierEnds = history.targets
    .filter(({ from }) => from <= day)
    .map(({ from }) => shiftDay(from, -1));
  return firstTargetPeriod(history, [day, ...earlierEnds.reverse()]);
}

/** The target's period that holds the day or, where no target does, the nearest one. */
export function targetPeriodNear(history: TargetHistory, day: Day): ReportPeriod | null {
  return targetPeriodUpTo(history, day) ?? targetPeriodFrom(history, day);
}

/** The target's period before or after the one that ends on `last`. It steps over time with no target. */
export function shiftTargetPeriod(
  history: TargetHistory,
  last: Day,
  direction: 1 | -1,
): ReportPeriod | null {
  if (direction === 1) return targetPeriodFrom(history, shiftDay(last, 1));
  const first = periodHolding(history, last)?.interval.first ?? last;
  return targetPeriodUpTo(history, shiftDay(first, -1));
}

/** The target's running period, or this month if there is no target. */
export function runningPeriod(history: TargetHistory): ReportPeriod {
  const period = periodHolding(history, history.today);
  return period && !isMonthly(period.target)
    ? { type: 'target', ...period.range }
    : periodAround(monthOf(history.today), 'month');
}

function isCalendarPeriod(period: ReportPeriod): period is Period {
  return !('last' in period) && periodAround(period.first, period.type).first === period.first;
}

/** "September 2026" or "Jul 2026 to Jun 2027" for whole months, and else "14 to 20 Sep 2026". */
export function rangeTitle(range: DayRange, locale: Locale): string {
  const months = monthRange(monthOf(range.first), monthOf(range.last));
  return months.first === range.first && months.last === range.last
    ? intervalTitle('month', range, locale)
    : fullRangeText(range, locale);
}

export function reportTitle(period: ReportPeriod, locale: Locale): string {
  return isCalendarPeriod(period) ? periodTitle(period) : rangeTitle(reportRange(period), locale);
}

/** `lanyard-2026-Q3` or `lanyard-2026-07-01-to-2027-06-30`. */
export function reportFileName(period: ReportPeriod): string {
  const { first, last } = reportRange(period);
  return `lanyard-${isCalendarPeriod(period) ? periodKey(period) : `${first}-to-${last}`}`;
}
