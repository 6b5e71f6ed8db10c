import { commit } from './commit';
import type { Services } from './services';
import type { Settings } from '../core/settings/settings';
import { extendedBackTo } from '../core/targets/extend';
import { startingNow } from '../core/targets/presets';
import type { TargetRule } from '../core/targets/types';
import { readClock } from '../core/time/clock';
import type { Day } from '../core/time/days';
import { writeMetadata } from '../db/metadata';
import { updateSettings } from '../db/settings';
import { replaceTargets } from '../db/targets';
import { writeFlag } from '../kv/flags';

export function completeOnboarding(
  services: Services,
  mode: Settings['mode'],
  rule: TargetRule | null,
  /** The target then reaches back to this imported day. */
  since: Day | null = null,
): void {
  const { flags, clock, readLocale, logError } = services;
  const target = rule && startingNow(rule, readClock(clock).today, readLocale().firstWeekday);
  commit(services, 'settings', (tx) => {
    // Auto needs an office and permission, so the app starts in Manual and opens the set-up.
    updateSettings(tx, { mode: 'manual' });
    if (mode === 'auto') writeMetadata(tx, 'autoNotice', 'setupUnfinished');
    if (!target) return;
    const targets = [{ ...target, oneOff: false }];
    replaceTargets(tx, extendedBackTo(targets, since ?? target.from) ?? targets);
  });
  writeFlag(flags, 'onboarded', true).catch(logError);
}
