import { checkPresence, watchedOffice } from './detectArrival';
import type { Services } from './services';
import type { AutoNotice } from '../core/auto/detection';
import type { OfficeLocation, Settings } from '../core/records';
import { Refusal } from '../core/refusal';
import type { Database } from '../db/database';
import { readMemo, writeMemo } from '../db/memos';
import { readOffice, replaceOffice } from '../db/office';
import { updateSettings } from '../db/settings';

export function setMode(
  db: Database,
  mode: Settings['mode'],
  notice: AutoNotice | null = null,
): void {
  if (mode === 'auto' && !readOffice(db)) throw new Refusal('Save an office location first.');
  db.transaction((tx) => {
    updateSettings(tx, { mode });
    writeMemo(tx, 'autoNotice', notice);
  });
}

export function removeOffice({ db }: Services): void {
  db.transaction((tx) => {
    replaceOffice(tx, null);
    setMode(tx, 'manual');
  });
}

/** Has the system ask. Anything short of precise, all-the-time access leaves Manual on. */
export async function requestAutoMode({ db, locator, changes }: Services): Promise<void> {
  const access = await locator.requestAccess();
  if (access === 'granted') setMode(db, 'auto');
  else setMode(db, 'manual', access);
  changes.announce('settings');
}

async function watchOffice(
  { db, locator, geofence, changes, logError }: Services,
  office: OfficeLocation,
): Promise<AutoNotice | null> {
  // First, because iOS reports every permission as denied while location is off.
  if (!(await locator.isSwitchedOn())) return 'locationOff';

  const access = await locator.access();
  if (access !== 'granted') {
    setMode(db, 'manual', access);
    changes.announce('settings');
    return access;
  }
  try {
    await geofence.start(office);
    return null;
  } catch (error) {
    logError(error);
    return 'fenceRefused';
  }
}

/** Makes the phone's geofence match the stored mode and office, as far as permission allows. */
export async function syncGeofence(services: Services): Promise<void> {
  const { db, locator, geofence, changes, logError } = services;
  const office = watchedOffice(db);
  const earlier = readMemo(db, 'autoNotice');
  const notice = office ? await watchOffice(services, office) : earlier && (await locator.access());

  if (notice !== earlier) {
    writeMemo(db, 'autoNotice', notice);
    changes.announce('auto');
  }
  if (!watchedOffice(db)) await geofence.stop();
  // Not awaited: a position can take seconds, and nothing here depends on it.
  else if (notice !== 'locationOff') checkPresence(services).catch(logError);
}
