import { GeofencingEventType, startGeofencingAsync } from 'expo-location';
import { defineTask, isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { OfficeLocation } from '../core/records';

const TASK = 'office-arrival';
const LAUNCH_MS = 10_000;

export type Geofence = {
  /** Replaces any earlier fence. The phone answers with an Enter or an Exit. */
  start: (office: OfficeLocation) => Promise<void>;
  stop: () => Promise<void>;
};

/** iOS holds a closed app's events until it is opened, so one that comes then may be days old. */
export type Enter = { mayBeOld: boolean };

export const phoneGeofence: Geofence = {
  start: ({ id, lat, lon, radiusM }) =>
    startGeofencingAsync(TASK, [
      // iOS drops an Enter unless it saw an Exit since the last one.
      {
        identifier: id,
        latitude: lat,
        longitude: lon,
        radius: radiusM,
        notifyOnEnter: true,
        notifyOnExit: true,
      },
    ]),
  // Not stopGeofencingAsync, which throws on Android once permission is revoked.
  async stop() {
    if (await isTaskRegisteredAsync(TASK)) await unregisterTaskAsync(TASK);
  },
};

/** Call it while the entry file loads: an event for an undefined task unregisters the fence. */
export function defineArrivalTask(onEnter: (enter: Enter) => Promise<void>): void {
  const launchedAt = Date.now();
  defineTask<{ eventType: GeofencingEventType }>(TASK, async ({ data, error }) => {
    // The task manager logs what a task throws.
    if (error) throw new Error(`The geofence failed: ${error.message}`);
    if (data.eventType !== GeofencingEventType.Enter) return;
    await onEnter({ mayBeOld: Platform.OS === 'ios' && Date.now() - launchedAt < LAUNCH_MS });
  });
}
