import type { TargetPeriod } from './periods';
import type { Target } from './types';
import type { CalendarDay } from '../attendance/calendar';
import { countDays, type DayCounts } from '../attendance/counts';
import type { Day } from '../time/days';
import { sliceDays } from '../time/ranges';

export type TargetResult = {
  required: number;
  done: number;
  /** How much `done` would grow if every office plan were kept. */
  planned: number;
  stillNeeded: number;
  verdict: 'met' | 'inProgress' | 'notMet';
};

export type JudgedPeriod = TargetPeriod & TargetResult & { counts: DayCounts };

export function requiredDays(target: Target, workingDays: number, leave: number): number {
  if (target.type === 'days') return Math.min(target.value, workingDays);
  // Whole hundredths of a percent: in floating point, 28% of 25 is a little over 7.
  const hundredths = Math.round(target.value * 100);
  return Math.ceil((hundredths * (workingDays - leave)) / 10_000);
}

export function withVerdict(
  amounts: Pick<TargetResult, 'required' | 'done' | 'planned'>,
  isOver: boolean,
): TargetResult {
  const stillNeeded = Math.max(0, amounts.required - amounts.done);
  const unmet = isOver ? 'notMet' : 'inProgress';
  return { ...amounts, stillNeeded, verdict: stillNeeded === 0 ? 'met' : unmet };
}

export function judgePeriod(period: TargetPeriod, counts: DayCounts, today: Day): JudgedPeriod {
  const amounts = {
    required: requiredDays(period.target, counts.workingDays, counts.leave),
    done: counts.office,
    planned: counts.plannedOffice,
  };
  return { ...period, counts, ...withVerdict(amounts, period.range.last < today) };
}

/** The days must cover every period. */
export function judgePeriods(
  periods: TargetPeriod[],
  days: CalendarDay[],
  today: Day,
): JudgedPeriod[] {
  return periods.map((period) =>
    judgePeriod(period, countDays(sliceDays(days, period.range)), today),
  );
}
