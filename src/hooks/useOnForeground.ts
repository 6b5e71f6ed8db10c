import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../state/services';

/** Calls back on mounting, and on each return to the foreground. */
export function useOnForeground(callback: () => unknown): void {
  const { lifecycle } = useServices();
  const handleForeground = useEffectEvent(callback);
  useEffect(() => {
    handleForeground();
    return lifecycle.onForeground(() => handleForeground());
  }, [lifecycle]);
}
