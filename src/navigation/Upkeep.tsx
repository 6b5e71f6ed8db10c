import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useOnForeground } from '../hooks/useOnForeground';
import { useAutoMode } from '../state/autoMode';
import { useSession } from '../state/session';

/** Work that goes on whichever screen is open. It draws nothing, so it re-renders nothing. */
export function Upkeep(): null {
  const navigation = useNavigation();
  const { destination, setDestination } = useSession();
  useOnForeground(useAutoMode().sync);

  useEffect(() => {
    if (destination === null) return;
    navigation.navigate(destination);
    setDestination(null);
  }, [destination, setDestination, navigation]);

  return null;
}
