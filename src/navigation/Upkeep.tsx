import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useOnForeground } from '../hooks/useOnForeground';
import { useAutoMode } from '../state/autoMode';
import { useServices } from '../state/base/defineStore';
import { useClipboard } from '../state/clipboard';
import { useNotifications } from '../state/notifications';
import { useSession } from '../state/session';

/** Work that goes on whichever screen is open. It draws nothing, so it re-renders nothing. */
export function Upkeep(): null {
  const navigation = useNavigation();
  const { destination, setDestination } = useSession();
  const { notifier } = useServices();
  const { sync } = useNotifications();

  useOnForeground(useAutoMode().sync);
  useOnForeground(useClipboard().clearWhenDue);
  useEffect(() => void sync(), [sync]);
  useEffect(
    () => notifier.onResponse(({ alert }) => setDestination(alert.opens)),
    [notifier, setDestination],
  );

  useEffect(() => {
    if (destination === null) return;
    navigation.navigate(destination);
    setDestination(null);
  }, [destination, setDestination, navigation]);

  return null;
}
