import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';

import type { LocationAccess, Position } from '../core/auto/detection';

export type Locator = {
  isSwitchedOn: () => Promise<boolean>;
  /** Whether a geofence is allowed, without asking. */
  access: () => Promise<LocationAccess>;
  requestAccess: () => Promise<LocationAccess>;
  /** Asks only for what placing a pin needs. */
  requestWhileInUse: () => Promise<boolean>;
  /** May never settle: indoors, a phone can wait for a fix without end. */
  position: () => Promise<Position>;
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
  async position() {
    const { coords, timestamp } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    });
    return {
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: coords.accuracy ?? Infinity,
      takenAt: timestamp,
    };
  },
};
