import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import App from './App';
import type { Services } from './src/actions/services';
import { createChanges } from './src/core/changes';
import { phoneClock } from './src/device/clock';
import { phoneFiles } from './src/device/files';
import { phoneHaptics } from './src/device/haptics';
import { phoneLifecycle } from './src/device/lifecycle';
import { readPhoneLocale } from './src/device/locale';
import { phonePrinter } from './src/device/printer';
import { connectDatabase } from './src/device/sqlite';
import { phoneSystemUi } from './src/device/systemUi';

const services: Services = {
  db: connectDatabase(),
  flags: AsyncStorage,
  changes: createChanges(),
  clock: phoneClock,
  readLocale: readPhoneLocale,
  lifecycle: phoneLifecycle,
  haptics: phoneHaptics,
  systemUi: phoneSystemUi,
  printer: phonePrinter,
  files: phoneFiles,
  logError: (error) => console.error(error),
};

preventAutoHideAsync().catch(services.logError);
registerRootComponent(() => createElement(App, { services }));
