import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSessionStore } from '../state/stores';

/** Opens the screen that onboarding or a tapped notification asked for. */
export function useDestination(): void {
  const navigation = useNavigation();
  const destination = useSessionStore((state) => state.destination);
  const setDestination = useSessionStore((state) => state.setDestination);

  useEffect(() => {
    if (destination === null) return;
    if (destination === 'Today') navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    else navigation.navigate(destination, undefined, { pop: true });
    setDestination(null);
  }, [destination, setDestination, navigation]);
}
