import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { EmptyState } from '../../../components/UI/feedback/EmptyState';
import { useServices } from '../../../state/services';

/** Shows its children only while the window is hidden from screenshots and the app switcher. */
export function ScreenCaptureGuard({ children }: { children: ReactNode }): ReactNode {
  const { screenGuard, logError } = useServices();
  const [status, setStatus] = useState<'pending' | 'enabled' | 'failed'>('pending');

  const enable = useCallback(() => {
    screenGuard.enable().then(
      () => setStatus('enabled'),
      (error: unknown) => {
        logError(error);
        setStatus('failed');
      },
    );
  }, [screenGuard, logError]);

  useEffect(() => {
    enable();
    return () => void screenGuard.disable().catch(logError);
  }, [enable, screenGuard, logError]);

  if (status !== 'failed') return status === 'enabled' && children;
  return (
    <EmptyState
      icon="eye-off-outline"
      hue="danger"
      message="Couldn’t hide this screen from screenshots."
      action={{ label: 'Retry', onPress: enable }}
    />
  );
}
