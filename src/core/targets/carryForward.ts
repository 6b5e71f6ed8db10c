import type { Target } from './types';
import { shiftMonth, type Month } from '../time/days';

/** A null target removes the month's target. */
export type TargetChange = { month: Month; target: Target | null; carryForward: boolean };

/** The month in which the earlier target resumes, or null if the change carries forward. */
export function resumeMonth(change: TargetChange, thisMonth: Month): Month | null {
  const carries = change.carryForward && change.month >= thisMonth;
  return carries ? null : shiftMonth(change.month, 1);
}
