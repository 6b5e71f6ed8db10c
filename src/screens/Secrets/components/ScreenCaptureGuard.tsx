import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { EmptyState } from '../../../components/UI/feedback/EmptyState';
import { useServices } from '../../../state/services';

/** Shows its children only while the window is hidden from screenshots and the app switcher. */
export function ScreenCaptureGuard({ children }: { children: ReactNode }): ReactNode {
  const { screenGuard, logError } = useServices();
  const [shield, setShield] = useState<'rising' | 'up' | 'failed'>('rising');

  const raise = useCallback(() => {
    screenGuard.raise().then(
      () => setShield('up'),
      (error: unknown) => {
        logError(error);
        setShield('failed');
      },
    );
  }, [screenGuard, logError]);

  useEffect(() => {
    raise();
    return () => void screenGuard.lower().catch(logError);
  }, [raise, screenGuard, logError]);

  if (shield !== 'failed') return shield === 'up' && children;
  return (
    <EmptyState
      icon="eye-off-outline"
      hue="danger"
      message="Couldn’t hide this screen from screenshots."
      action={{ label: 'Retry', onPress: raise }}
    />
  );
}
