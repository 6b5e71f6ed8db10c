import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { useServices } from '../state/services';
import { DISPLAY_FONT } from '../theme/tokens';

const FONTS = { [DISPLAY_FONT]: require('../assets/fonts/Fredoka-Medium.ttf'), ...Ionicons.font };

/** True once loading has ended. If it failed, the app runs on in the system font. */
export function useAppFonts(): boolean {
  const { logError } = useServices();
  const [loaded, error] = useFonts(FONTS);

  useEffect(() => {
    if (error) logError(error);
  }, [error, logError]);

  return loaded || error !== null;
}
