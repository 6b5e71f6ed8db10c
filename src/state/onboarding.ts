import { useSave } from './mutation';
import { useSessionStore } from './stores';
import { completeOnboarding } from '../actions/onboarding';
import type { Destination } from './stores/session';
import type { Settings } from '../core/settings/settings';
import type { TargetRule } from '../core/targets/types';

/** `other` leads to the full form. */
export type FirstTargetChoice = TargetRule | 'other' | 'none';

export function useFinishOnboarding(): (mode: Settings['mode'], choice: FirstTargetChoice) => void {
  const save = useSave();
  const leaveOnboarding = useSessionStore((state) => state.leaveOnboarding);
  return (mode, choice) => {
    const rule = typeof choice === 'string' ? null : choice;
    if (!save((services) => completeOnboarding(services, mode, rule))) return;

    const destinations: Destination[] = [];
    if (mode === 'auto') destinations.push('Office');
    if (choice === 'other') destinations.push('Targets');
    leaveOnboarding(destinations);
  };
}
