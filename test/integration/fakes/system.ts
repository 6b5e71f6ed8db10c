import { EventEmitter } from 'node:events';
import { AppState, Platform } from 'react-native';

async function iosOnly() {
  if (Platform.OS !== 'ios') throw new Error('This is not available on Android.');
}

/** The app's state and the small modules, on a British phone. */
export function fakeSystem() {
  const appEvents = new EventEmitter().setMaxListeners(0);
  const flags = new Map<string, string>();

  const system = {
    isExpoGo: false,
    appState: 'background',
    splash: 'automatic',
    allowsScreenshots: true,
    bootedAt: Date.parse('2026-09-01T08:00Z'),
    appUpdatedAt: Date.parse('2026-08-01T08:00Z'),
    setAppState(state: 'active' | 'background') {
      // iOS passes through this state both ways. Android never has it.
      if (Platform.OS === 'ios') appEvents.emit('change', 'inactive');
      system.appState = state;
      AppState.currentState = state;
      appEvents.emit('change', state);
    },
    /** Each process has an AppState of its own. */
    connectAppState() {
      AppState.currentState = system.appState;
      jest.spyOn(AppState, 'addEventListener').mockImplementation((event, listener) => {
        appEvents.on(event, listener);
        return { remove: () => appEvents.off(event, listener) };
      });
    },
    listenerCount: () => appEvents.listenerCount('change'),
    forgetListeners: () => appEvents.removeAllListeners(),
    modules: {
      '@react-native-async-storage/async-storage': {
        getItem: async (key: string) => flags.get(key) ?? null,
        setItem: async (key: string, value: string) => void flags.set(key, value),
        multiRemove: async (keys: string[]) => keys.forEach((key) => flags.delete(key)),
      },
      'expo-application': {
        async getLastUpdateTimeAsync() {
          if (Platform.OS !== 'android') throw new Error('This is not available on iOS.');
          return new Date(system.appUpdatedAt);
        },
      },
      'expo-haptics': { selectionAsync: async () => {} },
      'expo-localization': {
        Weekday: { MONDAY: 2 },
        getCalendars: () => [{ timeZone: 'Europe/London', firstWeekday: 2, uses24hourClock: true }],
        getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }],
      },
      'expo-screen-capture': {
        preventScreenCaptureAsync: async () => void (system.allowsScreenshots = false),
        allowScreenCaptureAsync: async () => void (system.allowsScreenshots = true),
        enableAppSwitcherProtectionAsync: iosOnly,
        disableAppSwitcherProtectionAsync: iosOnly,
      },
      'expo-splash-screen': {
        preventAutoHideAsync: async () => void (system.splash = 'held'),
        hide: () => void (system.splash = 'hidden'),
      },
      'expo-system-ui': { setBackgroundColorAsync: async () => {} },
    },
  };
  // This clock starts at boot and stops in deep sleep, where a phone spends most of its time.
  jest.spyOn(performance, 'now').mockImplementation(() => (Date.now() - system.bootedAt) / 4);
  return system;
}
