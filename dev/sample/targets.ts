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

export function noTargetFrom(from: Day): StoredTarget {
  return { from, type: 'none', oneOff: false };
}
