import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import App from './App';
import { createChanges } from './src/actions/changes';
import { handleEnter, handleExit } from './src/actions/detectArrival';
import type { Services } from './src/actions/services';
import { phoneClipboard } from './src/device/clipboard';
import { phoneClock } from './src/device/clock';
import { phoneCrypto } from './src/device/crypto';
import { phoneFiles } from './src/device/files';
import { defineArrivalTask, phoneGeofence } from './src/device/geofence';
import { phoneHaptics } from './src/device/haptics';
import { phoneLifecycle } from './src/device/lifecycle';
import { readPhoneLocale } from './src/device/locale';
import { phoneLocator } from './src/device/location';
import { phoneNetwork } from './src/device/network';
import { phoneNotifier } from './src/device/notifications';
import { bundledPlaceSearch } from './src/device/placeSearch';
import { phonePrinter } from './src/device/printer';
import { phoneScreenGuard } from './src/device/screenGuard';
import { phoneSecureStore } from './src/device/secureStore';
import { connectDatabase } from './src/device/sqlite';
import { phoneSystemUi } from './src/device/systemUi';
import { phoneViews } from './src/device/views';

const services: Services = {
  db: connectDatabase(),
  flags: AsyncStorage,
  changes: createChanges(),
  clock: phoneClock,
  readLocale: readPhoneLocale,
  lifecycle: phoneLifecycle,
  haptics: phoneHaptics,
  systemUi: phoneSystemUi,
  screenGuard: phoneScreenGuard,
  clipboard: phoneClipboard,
  crypto: phoneCrypto,
  secureStore: phoneSecureStore,
  notifier: phoneNotifier,
  places: bundledPlaceSearch,
  network: phoneNetwork,
  geofence: phoneGeofence,
  locator: phoneLocator,
  printer: phonePrinter,
  files: phoneFiles,
  logError: (error) => console.error(error),
};

const views = phoneViews();

defineArrivalTask({
  onEnter: (event) => handleEnter(services, event),
  onExit: (event) => handleExit(services, event),
});
preventAutoHideAsync().catch(services.logError);
registerRootComponent(() => createElement(App, { services, views }));
