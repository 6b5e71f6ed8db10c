import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { useServices } from '../state/services';
import { DISPLAY_FONT, ICON_FONT } from '../theme/tokens';

const FONTS = {
  [DISPLAY_FONT]: require('../assets/fonts/Fredoka-Medium.ttf'),
  [ICON_FONT]: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
};

/**
 * True at once in a build, which embeds both fonts. Expo Go has to load them first. If that fails,
 * the app runs on in the system font.
 */
export function useAppFonts(): boolean {
  const { logError } = useServices();
  const [loaded, error] = useFonts(FONTS);

  useEffect(() => {
    if (error) logError(error);
  }, [error, logError]);

  return loaded || error !== null;
}
