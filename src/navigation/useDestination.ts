import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSessionStore } from '../state/stores';

/** Opens the screens that onboarding or a tapped notification asked for. */
export function useDestination(): void {
  const navigation = useNavigation();
  const destinations = useSessionStore((state) => state.destinations);
  const setDestinations = useSessionStore((state) => state.setDestinations);

  useEffect(() => {
    if (destinations.length === 0) return;
    for (const destination of destinations) {
      if (destination === 'Today') navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
      else navigation.navigate(destination, undefined, { pop: true });
    }
    setDestinations([]);
  }, [destinations, setDestinations, navigation]);
}
