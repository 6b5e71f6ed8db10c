import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

export type Clipboard = {
  /** iOS drops the text at its expiry. On Android the app has to, and can't while it sleeps. */
  expiresByItself: boolean;
  copySecret: (text: string, expiresAt: Date) => Promise<unknown>;
  clear: () => Promise<unknown>;
};

export const phoneClipboard: Clipboard = {
  expiresByItself: Platform.OS === 'ios',
  copySecret: (text, expiresAt) =>
    setStringAsync(text, { ios: { expiresAt, localOnly: true }, android: { isSensitive: true } }),
  clear: () => setStringAsync(''),
};
