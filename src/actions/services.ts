import type { Changes } from './changes';
import type { Clock } from '../core/time/clock';
import type { Locale } from '../core/time/locale';
import type { Database } from '../db/database';
import type { Clipboard } from '../device/clipboard';
import type { Crypto } from '../device/crypto';
import type { Files } from '../device/files';
import type { Geofence } from '../device/geofence';
import type { Haptics } from '../device/haptics';
import type { Lifecycle } from '../device/lifecycle';
import type { Locator } from '../device/location';
import type { Network } from '../device/network';
import type { Notifier } from '../device/notifications';
import type { PlaceSearch } from '../device/placeSearch';
import type { Printer } from '../device/printer';
import type { ScreenGuard } from '../device/screenGuard';
import type { SecureStore } from '../device/secureStore';
import type { SystemUi } from '../device/systemUi';
import type { FlagStore } from '../kv/flags';

/** Everything outside the app's own code. The entry point builds it and hands it in. */
export type Services = {
  db: Database;
  flags: FlagStore;
  changes: Changes;
  clock: Clock;
  readLocale: () => Locale;
  lifecycle: Lifecycle;
  haptics: Haptics;
  systemUi: SystemUi;
  screenGuard: ScreenGuard;
  clipboard: Clipboard;
  crypto: Crypto;
  secureStore: SecureStore;
  notifier: Notifier;
  places: PlaceSearch;
  network: Network;
  geofence: Geofence;
  locator: Locator;
  printer: Printer;
  files: Files;
  /** Writes to the phone's own log. Nothing is sent anywhere. */
  logError: (error: unknown) => void;
};
