import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '../state/services';

/** Whether this screen is on top with the app in front. An entered PIN lasts only that long. */
export function useIsScreenActive(): boolean {
  const { lifecycle } = useServices();
  const [isInForeground, setInForeground] = useState(true);
  useEffect(() => lifecycle.onBackground(() => setInForeground(false)), [lifecycle]);
  useEffect(() => lifecycle.onForeground(() => setInForeground(true)), [lifecycle]);
  return useIsFocused() && isInForeground;
}
