import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';

import type { LocationAccess, Position } from '../core/auto/detection';

// Short, because in a car an older position could rule out a real arrival.
const LAST_KNOWN = { maxAge: 10_000, requiredAccuracy: 100 };

export type Locator = {
  isSwitchedOn: () => Promise<boolean>;
  /** Whether a geofence is allowed, without asking. */
  access: () => Promise<LocationAccess>;
  requestAccess: () => Promise<LocationAccess>;
  /** Asks only for what placing a pin needs. */
  requestWhileInUse: () => Promise<boolean>;
  /** May never settle: indoors, a phone can wait for a fix without end. */
  position: (accuracy: 'balanced' | 'high') => Promise<Position>;
};

async function accessFrom(
  foreground: () => Promise<Location.LocationPermissionResponse>,
  background: () => Promise<Location.PermissionResponse>,
): Promise<LocationAccess> {
  if (isRunningInExpoGo()) return 'unsupported';
  const { granted, status, ios, android } = await foreground();
  if (!granted) return status === 'undetermined' ? 'unasked' : 'denied';
  // An approximate grant still says "granted", but gets no geofence events.
  if (ios?.accuracy !== 'full' && android?.accuracy !== 'fine') return 'approximate';
  return (await background()).granted ? 'granted' : 'whileInUse';
}

function currentFix(accuracy: Location.Accuracy): Promise<Location.LocationObject> {
  return Location.getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog: false });
}

/** Good to about 100 m. A finer fix takes an iPhone some 10 s. */
async function quickFix(): Promise<Location.LocationObject> {
  const known = await Location.getLastKnownPositionAsync(LAST_KNOWN);
  return known ?? currentFix(Location.Accuracy.Balanced);
}

export const phoneLocator: Locator = {
  isSwitchedOn: Location.hasServicesEnabledAsync,
  access: () =>
    accessFrom(Location.getForegroundPermissionsAsync, Location.getBackgroundPermissionsAsync),
  requestAccess: () =>
    accessFrom(
      Location.requestForegroundPermissionsAsync,
      Location.requestBackgroundPermissionsAsync,
    ),
  requestWhileInUse: async () => (await Location.requestForegroundPermissionsAsync()).granted,
  async position(accuracy) {
    const { coords, timestamp } =
      accuracy === 'high' ? await currentFix(Location.Accuracy.High) : await quickFix();
    return {
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: coords.accuracy ?? Infinity,
      takenAt: timestamp,
    };
  },
};
