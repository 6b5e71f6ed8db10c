import { handleEnter, handleExit } from '../../src/actions/detectArrival';
import type { Services } from '../../src/actions/services';
import type { OfficeLocation } from '../../src/core/auto/coordinates';
import type { FenceEvent } from '../../src/core/auto/crossing';
import type { LocationAccess, Position } from '../../src/core/auto/detection';
import type { Clock } from '../../src/core/time/clock';
import type { Geofence } from '../../src/device/geofence';
import type { Locator } from '../../src/device/location';

export type LocatorStandIn = Locator & {
  switchedOn: boolean;
  permission: LocationAccess;
  /** What the user picks when the system asks. */
  answer: LocationAccess;
  /** With none, a request for the position never settles. */
  fix: Omit<Position, 'takenAt'> | null;
  /** How long the phone takes to find itself. */
  delayMs: number;
};

export type GeofenceStandIn = Geofence & { region: OfficeLocation | null };

export function createLocator(clock: Clock): LocatorStandIn {
  const locator: LocatorStandIn = {
    switchedOn: true,
    permission: 'granted',
    answer: 'granted',
    fix: null,
    delayMs: 0,
    isSwitchedOn: async () => locator.switchedOn,
    // As on iOS, where switching location off hides the app's own permission.
    access: async () => (locator.switchedOn ? locator.permission : 'denied'),
    requestAccess() {
      locator.permission = locator.answer;
      return locator.access();
    },
    requestWhileInUse: async () => (await locator.requestAccess()) !== 'denied',
    async position() {
      if ((await locator.access()) === 'denied') throw new Error('Location is not available.');
      if (locator.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, locator.delayMs));
      if (!locator.fix) return new Promise(() => {});
      return { takenAt: clock.now().getTime(), ...locator.fix };
    },
  };
  return locator;
}

export function createGeofence(locator: LocatorStandIn): GeofenceStandIn {
  const geofence: GeofenceStandIn = {
    region: null,
    async start(office) {
      if (locator.permission !== 'granted') throw new Error('Background location is not allowed.');
      geofence.region = office;
    },
    async stop() {
      geofence.region = null;
    },
  };
  return geofence;
}

type FencedPhone = Services & { geofence: GeofenceStandIn };

const CROSSING: FenceEvent = { mayBeRepeat: false, mayBeOld: false };

/** Walks into the office. As on a phone, nothing happens unless a fence is registered. */
export async function simulateEnter(phone: FencedPhone, event = CROSSING): Promise<void> {
  if (phone.geofence.region) await handleEnter(phone, event);
}

export async function simulateExit(phone: FencedPhone, event = CROSSING): Promise<void> {
  if (phone.geofence.region) await handleExit(phone, event);
}
