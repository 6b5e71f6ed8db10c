import { startAutoSetup } from './autoMode';
import type { Services } from './services';
import { currentMonth } from '../core/clock';
import type { Settings, Target } from '../core/records';
import { updateSettings } from '../db/settings';
import { saveTarget } from '../db/targets';
import { writeFlag } from '../kv/flags';

export function completeOnboarding(
  { db, flags, clock, logError }: Services,
  mode: Settings['mode'],
  target: Target | null,
): void {
  const month = currentMonth(clock);
  db.transaction((tx) => {
    updateSettings(tx, { mode: 'manual' });
    if (mode === 'auto') startAutoSetup(tx);
    if (target) saveTarget(tx, { month, target, carryForward: true }, month);
  });
  writeFlag(flags, 'onboarded', true).catch(logError);
}
