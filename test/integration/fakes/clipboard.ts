import { Platform } from 'react-native';

/** iOS expires a text by itself, and prompts on a read. Android lets only the app in front read. */
export function fakeClipboard(system: { appState: string }) {
  let held = { text: '', expiresAt: Infinity };
  const text = () => (Date.now() < held.expiresAt ? held.text : '');

  return {
    text,
    modules: {
      'expo-clipboard': {
        async setStringAsync(copied: string, options?) {
          const expiry = Platform.select({ ios: options?.ios?.expiresAt });
          held = { text: copied, expiresAt: expiry?.getTime() ?? Infinity };
          return true;
        },
        async getStringAsync() {
          if (Platform.OS === 'ios') throw new Error('iOS would ask the user to allow a paste.');
          return system.appState === 'active' ? text() : '';
        },
      },
    },
  };
}
