import { tryBookkeeping } from './bookkeeping';
import { commit } from './commit';
import { checkPresence, watchedOffice } from './detectArrival';
import { enqueue } from './queue';
import type { Services } from './services';
import type { OfficeLocation } from '../core/auto/coordinates';
import type { AutoNotice, LocationAccess } from '../core/auto/detection';
import { UserError } from '../core/input/errors';
import { isModeAllowed, type Settings } from '../core/settings/settings';
import type { Database } from '../db/database';
import { readMetadata, writeMetadata } from '../db/metadata';
import { readOffice, replaceOffice } from '../db/office';
import { updateSettings } from '../db/settings';
import type { Locator } from '../device/location';

export function setMode(
  services: Services,
  mode: Settings['mode'],
  notice: AutoNotice | null = null,
): void {
  if (!isModeAllowed(mode, readOffice(services.db)))
    throw new UserError('Save an office location first.');
  commit(services, 'autoMode', (tx) => {
    updateSettings(tx, { mode });
    writeMetadata(tx, 'autoNotice', notice);
  });
}

export function saveOffice(services: Services, office: OfficeLocation): void {
  commit(services, 'autoMode', (tx) => replaceOffice(tx, office));
}

export function removeOffice(services: Services): void {
  commit(services, 'autoMode', (tx) => {
    replaceOffice(tx, null);
    updateSettings(tx, { mode: 'manual' });
    writeMetadata(tx, 'autoNotice', null);
  });
}

export function setAutoNotice(services: Services, notice: AutoNotice | null): void {
  if (readMetadata(services.db, 'autoNotice') === notice) return;
  commit(services, 'detection', (tx) => writeMetadata(tx, 'autoNotice', notice));
}

// Checks first that location is on: while it is off, iOS reports every permission as denied.
async function readAccess(
  locator: Locator,
  access: () => Promise<LocationAccess>,
): Promise<AutoNotice> {
  return (await locator.isSwitchedOn()) ? access() : 'locationOff';
}

/** Shows the system's permission prompts. Anything short of precise, all-the-time access leaves Manual on. */
export function requestAutoMode(services: Services): Promise<void> {
  const { locator, geofence } = services;
  return enqueue(geofence, async () => {
    const access = await readAccess(locator, locator.requestAccess);
    if (access === 'granted') setMode(services, 'auto');
    else setMode(services, 'manual', access);
  });
}

function hasAccessNotice(db: Database): boolean {
  const notice = readMetadata(db, 'autoNotice');
  return notice !== null && notice !== 'setupUnfinished';
}

async function reconcileGeofence(services: Services): Promise<void> {
  const { db, clock, locator, geofence, logError } = services;
  if (!watchedOffice(db) && !hasAccessNotice(db)) return geofence.stop();

  const access = await readAccess(locator, locator.access);
  const office = watchedOffice(db);
  if (!office) {
    // The app fell back to Manual earlier, so keep that banner in step with the permission.
    if (hasAccessNotice(db)) setAutoNotice(services, access);
    return geofence.stop();
  }
  if (access === 'locationOff') return setAutoNotice(services, access);
  if (access !== 'granted') {
    setMode(services, 'manual', access);
    return geofence.stop();
  }

  tryBookkeeping(services, () => writeMetadata(db, 'fenceRegisteredAt', clock.now().getTime()));
  try {
    await geofence.start(office);
    setAutoNotice(services, null);
  } catch (error) {
    logError(error);
    setAutoNotice(services, 'fenceRefused');
  }
  // Not awaited: a position can take seconds, and nothing here depends on it.
  checkPresence(services).catch(logError);
}

/** Makes the phone's geofence match the stored mode and office, or falls back to Manual. */
export function syncGeofence(services: Services): Promise<void> {
  return enqueue(services.geofence, () => reconcileGeofence(services));
}
