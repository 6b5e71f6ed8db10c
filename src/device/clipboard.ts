import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

export type Clipboard = {
  /** iOS drops the text at its expiry. On Android the app has to, and can't while it sleeps. */
  expiresByItself: boolean;
  copySecret: (text: string, expiresAt: Date) => Promise<unknown>;
  /** Not for iOS, where it prompts. Android gives no text unless the app's window has focus. */
  read: () => Promise<string>;
  clear: () => Promise<unknown>;
};

export const phoneClipboard: Clipboard = {
  expiresByItself: Platform.OS === 'ios',
  copySecret: (text, expiresAt) =>
    setStringAsync(text, { ios: { expiresAt, localOnly: true }, android: { isSensitive: true } }),
  read: () => getStringAsync(),
  clear: () => setStringAsync(''),
};
