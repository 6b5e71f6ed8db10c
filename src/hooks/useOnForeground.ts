import { useEffect } from 'react';

import { useServices } from '../state/base/defineStore';

/** Runs the work now, and on each return to the foreground. */
export function useOnForeground(work: () => unknown): void {
  const { lifecycle } = useServices();
  useEffect(() => {
    work();
    return lifecycle.onForeground(work);
  }, [lifecycle, work]);
}
