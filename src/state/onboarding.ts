import { useSave } from './mutation';
import { createQueryHook } from './query';
import { useSessionStore } from './stores';
import type { Destination } from './stores/session';
import { completeOnboarding } from '../actions/onboarding';
import type { Settings } from '../core/settings/settings';
import type { TargetRule } from '../core/targets/types';
import type { Day } from '../core/time/days';
import { firstEntryDate } from '../db/entries';

/** `other` leads to the full form. */
export type FirstTargetChoice = TargetRule | 'other' | 'none';

/** Before onboarding ends, only an import can have stored an entry. */
export const useFirstImportedDay = createQueryHook(['attendance'], ({ db }) => firstEntryDate(db));

type Finish = (mode: Settings['mode'], choice: FirstTargetChoice, since?: Day | null) => void;

export function useFinishOnboarding(): Finish {
  const save = useSave();
  const leaveOnboarding = useSessionStore((state) => state.leaveOnboarding);
  return (mode, choice, since) => {
    const rule = typeof choice === 'string' ? null : choice;
    if (!save((services) => completeOnboarding(services, mode, rule, since))) return;

    const destinations: Destination[] = [];
    if (mode === 'auto') destinations.push('Office');
    if (choice === 'other') destinations.push('Targets');
    leaveOnboarding(destinations);
  };
}
