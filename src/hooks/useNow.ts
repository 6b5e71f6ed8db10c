import { useEffect, useReducer } from 'react';

import { useServices } from '../state/services';

/** The time now. While `ticking`, the calling component renders again each second. */
export function useNow(ticking: boolean): Date {
  const { clock } = useServices();
  const [, tick] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!ticking) return;
    const interval = setInterval(tick, 1000);
    return () => clearInterval(interval);
  }, [ticking]);

  return clock.now();
}
