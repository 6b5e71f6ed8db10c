import type { Day } from '../time/days';

/** How a target divides time into periods. */
export type TargetSchedule = {
  /** Its first day. That also fixes the weekday or the month on which its periods start. */
  from: Day;
  unit: 'week' | 'month';
  length: number;
  /** Each week or month is judged together with the `length − 1` before it. */
  rolling: boolean;
};

export type TargetAmount = {
  type: 'days' | 'percent';
  /** Days are for the whole period or, when rolling, the average for one week or month. */
  value: number;
  /** For a rolling days target: only that many of the best weeks or months count. */
  best: number | null;
  /** For a days target: leave and holidays count as office days. */
  timeOffCounts: boolean;
};

export type Target = TargetSchedule & TargetAmount;

/** What an employer asks, whenever it starts. */
export type TargetRule = Omit<Target, 'from'>;

/** Each one holds until the next. Lists of them are in order of `from`. */
export type StoredTarget = (Target | { from: Day; type: 'none' }) & {
  /** Set by a change to one period: on that period's target, and on the one that resumes after it. */
  oneOff: boolean;
};

export const MAX_LENGTH = { week: 53, month: 12 };
export const MAX_DAYS_IN = { week: 7, month: 31 };

export const MONTHLY = { unit: 'month', length: 1, rolling: false } as const;

export function isMonthly({ unit, length, rolling }: Omit<TargetSchedule, 'from'>): boolean {
  return unit === 'month' && length === 1 && !rolling;
}
