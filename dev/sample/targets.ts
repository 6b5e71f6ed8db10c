import { MONTHLY, type StoredTarget, type Target } from '../../src/core/targets/types';
import type { Day } from '../../src/core/time/days';

export const WEEKLY = { unit: 'week' } as const;
export const QUARTERLY = { length: 3 } as const;
export const BEST_8_OF_12 = { unit: 'week', length: 12, rolling: true, best: 8 } as const;

/** Monthly, unless the fields say otherwise. */
export function targetFrom(
  from: Day,
  type: Target['type'],
  value: number,
  fields: Partial<Target> = {},
): StoredTarget {
  return {
    from,
    type,
    value,
    ...MONTHLY,
    best: null,
    timeOffCounts: false,
    oneOff: false,
    ...fields,
  };
}

/** Targets to lay over the sample records. */
export const SAMPLE_TARGETS: Record<string, StoredTarget[]> = {
  weekly: [targetFrom('2026-01-05', 'days', 3, { ...WEEKLY, timeOffCounts: true })],
  quarterly: [targetFrom('2026-02-01', 'days', 39, QUARTERLY)],
  rolling: [targetFrom('2026-01-05', 'days', 2, BEST_8_OF_12)],
};

export function noTargetFrom(from: Day): StoredTarget {
  return { from, type: 'none', oneOff: false };
}
