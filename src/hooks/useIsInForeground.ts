import { useEffect, useState } from 'react';

import { useServices } from '../state/base/defineStore';

export function useIsInForeground(): boolean {
  const { lifecycle } = useServices();
  const [isInForeground, setInForeground] = useState(true);
  useEffect(() => lifecycle.onBackground(() => setInForeground(false)), [lifecycle]);
  useEffect(() => lifecycle.onForeground(() => setInForeground(true)), [lifecycle]);
  return isInForeground;
}
