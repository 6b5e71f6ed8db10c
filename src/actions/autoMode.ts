import { checkPresence, watchedOffice } from './detectArrival';
import { inTurn } from './inTurn';
import type { Services } from './services';
import type { AutoNotice, LocationAccess } from '../core/auto/detection';
import type { Settings } from '../core/records';
import { Refusal } from '../core/refusal';
import type { Database } from '../db/database';
import { readMemo, writeMemo } from '../db/memos';
import { readOffice, replaceOffice } from '../db/office';
import { updateSettings } from '../db/settings';
import type { Locator } from '../device/location';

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

/** Manual stays on until set-up ends, and Today says so if the user never gets there. */
export function startAutoSetup(db: Database): void {
  setMode(db, 'manual', 'setupUnfinished');
}

export function removeOffice({ db }: Services): void {
  db.transaction((tx) => {
    replaceOffice(tx, null);
    setMode(tx, 'manual');
  });
}

// The switch comes first, because iOS reports every permission as denied while location is off.
async function unlessOff(
  locator: Locator,
  access: () => Promise<LocationAccess>,
): Promise<AutoNotice> {
  return (await locator.isSwitchedOn()) ? access() : 'locationOff';
}

/** Has the system ask. Anything short of precise, all-the-time access leaves Manual on. */
export function requestAutoMode({ db, locator, geofence, changes }: Services): Promise<void> {
  return inTurn(geofence, async () => {
    const access = await unlessOff(locator, locator.requestAccess);
    if (access === 'granted') setMode(db, 'auto');
    else setMode(db, 'manual', access);
    changes.announce('settings');
  });
}

function showNotice({ db, changes }: Services, notice: AutoNotice | null): void {
  writeMemo(db, 'autoNotice', notice);
  changes.announce('auto');
}

function hasAccessNotice(db: Database): boolean {
  const notice = readMemo(db, 'autoNotice');
  return notice !== null && notice !== 'setupUnfinished';
}

async function matchGeofence(services: Services): Promise<void> {
  const { db, locator, geofence, changes, logError } = services;
  if (!watchedOffice(db) && !hasAccessNotice(db)) return geofence.stop();

  const access = await unlessOff(locator, locator.access);
  const office = watchedOffice(db);
  if (!office) {
    // After a fallback, the banner follows what the user has since changed on the phone.
    if (hasAccessNotice(db)) showNotice(services, access);
    return geofence.stop();
  }
  if (access === 'locationOff') return showNotice(services, access);
  if (access !== 'granted') {
    setMode(db, 'manual', access);
    changes.announce('settings');
    return geofence.stop();
  }

  try {
    await geofence.start(office);
    showNotice(services, null);
  } catch (error) {
    logError(error);
    showNotice(services, 'fenceRefused');
  }
  // Not awaited: a position can take seconds, and nothing here depends on it.
  checkPresence(services).catch(logError);
}

/** Makes the phone's geofence match the stored mode and office, or falls back to Manual. */
export function syncGeofence(services: Services): Promise<void> {
  return inTurn(services.geofence, () => matchGeofence(services));
}
