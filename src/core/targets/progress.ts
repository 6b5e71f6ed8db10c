import type { TargetResult } from './judge';
import type { DayCounts } from '../attendance/counts';

type Amounts = Pick<TargetResult, 'required' | 'done' | 'planned'>;

/** The required days, split into three parts that add up to them. */
export type Progress = { done: number; planned: number; unplanned: number };

export function progressOf(amounts: Amounts): Progress {
  const done = Math.min(amounts.done, amounts.required);
  const planned = Math.min(amounts.planned, amounts.required - done);
  return { done, planned, unplanned: amounts.required - done - planned };
}

/** How far round the ring the logged days reach, and how far with the plans, from 0 to 1. */
export function ringShares(
  period: TargetResult | null,
  { countedDays, office, plannedOffice }: DayCounts,
): { filled: number; projected: number } {
  if (period?.verdict === 'met') return { filled: 1, projected: 1 };
  // With no target, the ring is every day that counts.
  const amounts = period ?? { required: countedDays, done: office, planned: plannedOffice };
  if (amounts.required === 0) return { filled: 0, projected: 0 };
  const { done, planned } = progressOf(amounts);
  return { filled: done / amounts.required, projected: (done + planned) / amounts.required };
}
