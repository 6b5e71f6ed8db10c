import { OFFICE } from '.';
import { historyUpTo } from './attendance';
import type { Stored } from './store';
import { BEST_8_OF_12, targetFrom, WEEKLY } from './targets';

const TARGETS = {
  monthly: targetFrom('2026-04-01', 'percent', 50),
  weekly: targetFrom('2026-04-06', 'days', 3, WEEKLY),
  rolling: targetFrom('2026-04-06', 'days', 3, BEST_8_OF_12),
};

/** Someone with usual days who has logged nothing since 8 September 2026. */
export function missedWeek(target: string | null, isAuto: boolean): Stored {
  return {
    settings: { mode: isAuto ? 'auto' : 'manual', usualDays: [2, 3, 4], repeatUsualDays: true },
    offices: [OFFICE],
    targets: [target === 'weekly' || target === 'rolling' ? TARGETS[target] : TARGETS.monthly],
    entries: historyUpTo('2026-09-09', 5),
  };
}
