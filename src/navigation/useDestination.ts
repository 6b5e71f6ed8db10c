import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSession } from '../state/session';

/** Opens the screen that onboarding or a tapped notification asked for. */
export function useDestination(): void {
  const navigation = useNavigation();
  const { destination, setDestination } = useSession();

  useEffect(() => {
    if (destination === null) return;
    if (destination === 'Today') navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    else navigation.navigate(destination, undefined, { pop: true });
    setDestination(null);
  }, [destination, setDestination, navigation]);
}
