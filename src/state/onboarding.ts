import { useSave } from './mutation';
import { useSessionStore } from './stores';
import { completeOnboarding } from '../actions/onboarding';
import type { Settings } from '../core/settings/settings';
import type { Target } from '../core/targets/types';

export function useFinishOnboarding(): (mode: Settings['mode'], target: Target | null) => void {
  const save = useSave();
  const leaveOnboarding = useSessionStore((state) => state.leaveOnboarding);
  return (mode, target) => {
    const isSaved = save((services) => completeOnboarding(services, mode, target));
    if (isSaved) leaveOnboarding(mode === 'auto' ? 'Office' : null);
  };
}
