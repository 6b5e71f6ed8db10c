import { hide } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking } from 'react-native';

import type { Settings } from '../core/settings/settings';

/** What the system draws for the app: the splash, the keyboard, pickers and the window behind. */
export type SystemUi = {
  hideSplash: () => void;
  /** Opens the app's page in the phone's own settings. */
  openSettings: () => Promise<void>;
  matchTheme: (theme: Settings['theme'], background: string) => Promise<void>;
};

export const phoneSystemUi: SystemUi = {
  hideSplash: hide,
  openSettings: () => Linking.openSettings(),
  async matchTheme(theme, background) {
    Appearance.setColorScheme(theme === 'system' ? 'auto' : theme);
    await setBackgroundColorAsync(background);
  },
};
