import { createClipboard, type ClipboardStandIn } from './clipboard';
import { createClock, type ClockStandIn } from './clock';
import { webCrypto } from './crypto';
import { createFiles, createPrinter, type FilesStandIn } from './files';
import { createFlags, type FlagsStandIn } from './flags';
import { createLifecycle, type LifecycleStandIn } from './lifecycle';
import {
  createGeofence,
  createLocator,
  type GeofenceStandIn,
  type LocatorStandIn,
} from './location';
import { createNotifier, type NotifierStandIn } from './notifications';
import { createSecureStore, type SecureStoreStandIn } from './secureStore';
import { createSqlite, type SqliteStandIn } from './sqlite';
import { createChanges } from '../../src/actions/changes';
import type { Services } from '../../src/actions/services';
import type { Locale } from '../../src/core/time/locale';
import { bundledPlaceSearch } from '../../src/device/placeSearch';

const BRITISH: Locale = { firstWeekday: 1, dayFirst: true, uses24HourClock: true, region: 'GB' };

/** The services, with the handles that let a test or the preview play the phone's part. */
export type Phone = Services & {
  sqlite: SqliteStandIn;
  flags: FlagsStandIn;
  clock: ClockStandIn;
  lifecycle: LifecycleStandIn;
  clipboard: ClipboardStandIn;
  secureStore: SecureStoreStandIn;
  notifier: NotifierStandIn;
  geofence: GeofenceStandIn;
  locator: LocatorStandIn;
  files: FilesStandIn;
};

export type PhoneOptions = {
  /** Whose clipboard and printer to imitate. */
  os?: 'ios' | 'android';
  now?: string;
  zone?: string;
  locale?: Partial<Locale>;
  database?: Uint8Array;
};

/** Unless told otherwise, it is 09:41 on Wednesday 16 September 2026 in London. */
export async function createPhone({
  os = 'android',
  now = '2026-09-16T09:41+01:00',
  zone = 'Europe/London',
  locale,
  database,
}: PhoneOptions = {}): Promise<Phone> {
  const clock = createClock(now, zone);
  const sqlite = await createSqlite(database, clock);
  const locator = createLocator(clock);
  const files = createFiles();
  return {
    sqlite,
    db: sqlite.db,
    flags: createFlags(),
    changes: createChanges(),
    clock,
    readLocale: () => ({ ...BRITISH, ...locale }),
    lifecycle: createLifecycle(),
    files,
    printer: createPrinter(files, os),
    locator,
    geofence: createGeofence(locator),
    network: { isOnline: async () => true, onChange: () => () => {} },
    places: bundledPlaceSearch,
    notifier: createNotifier(clock),
    secureStore: createSecureStore(),
    crypto: webCrypto,
    clipboard: createClipboard(clock, os),
    screenGuard: { enable: async () => {}, disable: async () => {} },
    haptics: { tick: async () => {} },
    systemUi: { hideSplash: () => {}, matchTheme: async () => {}, openSettings: async () => {} },
    logError: (error) => console.error(error),
  };
}
