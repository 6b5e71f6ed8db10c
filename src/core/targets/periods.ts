import type { MonthTarget, Target } from './types';
import { monthOf, eachMonth } from '../time/days';
import { monthRange, type DayRange } from '../time/ranges';

/** The days that a target judges together. */
export type TargetPeriod = { target: Target; range: DayRange };

/** The periods that overlap the range. The targets must be in order. */
export function periodsIn(targets: MonthTarget[], { first, last }: DayRange): TargetPeriod[] {
  return eachMonth(monthOf(first), monthOf(last)).flatMap((month) => {
    const target = targets.findLast((row) => row.month <= month);
    if (!target || target.type === 'none') return [];
    return { target: { type: target.type, value: target.value }, range: monthRange(month) };
  });
}
