import { intervalAround } from './periods';
import type { StoredTarget } from './types';
import type { Day } from '../time/days';

/** Moves the first target back by whole periods until it covers the day. Null if there is no need. */
export function extendedBackTo(targets: StoredTarget[], day: Day): StoredTarget[] | null {
  const first = targets.find((target) => target.type !== 'none');
  if (!first || first.from <= day) return null;
  const later = targets.filter(({ from }) => from > first.from);
  return [{ ...first, from: intervalAround(first, day).first }, ...later];
}
