import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

/** Keeps the whole window out of screenshots and the app switcher. */
export type ScreenGuard = { enable: () => Promise<void>; disable: () => Promise<void> };

const FULL_BLUR = 1;

// On Android the first call hides the switcher's picture too, and the second would throw.
export const phoneScreenGuard: ScreenGuard = {
  async enable() {
    await preventScreenCaptureAsync();
    if (Platform.OS === 'ios') await enableAppSwitcherProtectionAsync(FULL_BLUR);
  },
  async disable() {
    await allowScreenCaptureAsync();
    if (Platform.OS === 'ios') await disableAppSwitcherProtectionAsync();
  },
};
