import { commit } from './commit';
import type { Services } from './services';
import type { Settings } from '../core/settings/settings';
import type { Target } from '../core/targets/types';
import { currentMonth } from '../core/time/clock';
import { writeMetadata } from '../db/metadata';
import { updateSettings } from '../db/settings';
import { saveTarget } from '../db/targets';
import { writeFlag } from '../kv/flags';

export function completeOnboarding(
  services: Services,
  mode: Settings['mode'],
  target: Target | null,
): void {
  const { flags, clock, logError } = services;
  const month = currentMonth(clock);
  commit(services, 'settings', (tx) => {
    // Auto needs an office and permission, so the app starts in Manual and leads there.
    updateSettings(tx, { mode: 'manual' });
    if (mode === 'auto') writeMetadata(tx, 'autoNotice', 'setupUnfinished');
    if (target) saveTarget(tx, { month, target, carryForward: true }, month);
  });
  writeFlag(flags, 'onboarded', true).catch(logError);
}
