import { GeofencingEventType, startGeofencingAsync } from 'expo-location';
import { defineTask, isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { OfficeLocation } from '../core/auto/coordinates';

const TASK = 'office-arrival';
const REPEAT_MS = 10_000;

export type Geofence = {
  /** Replaces any earlier fence. The phone answers with an Enter or an Exit. */
  start: (office: OfficeLocation) => Promise<void>;
  stop: () => Promise<void>;
};

export type FenceEvent = {
  /** At each registration and cold start, the phone reports where it is as if it had just moved. */
  mayBeRepeat: boolean;
  /** iOS holds a closed app's events until it is opened, so one that comes then may be days old. */
  mayBeOld: boolean;
};

type FenceHandlers = Record<'onEnter' | 'onExit', (event: FenceEvent) => Promise<void>>;

let registeredAt = 0;

export const phoneGeofence: Geofence = {
  start({ id, lat, lon, radiusM }) {
    registeredAt = Date.now();
    return startGeofencingAsync(TASK, [
      // iOS drops an Enter unless it saw an Exit since the last one.
      {
        identifier: id,
        latitude: lat,
        longitude: lon,
        radius: radiusM,
        notifyOnEnter: true,
        notifyOnExit: true,
      },
    ]);
  },
  // Not stopGeofencingAsync, which throws on Android once permission is revoked.
  async stop() {
    if (await isTaskRegisteredAsync(TASK)) await unregisterTaskAsync(TASK);
  },
};

/** Call it while the entry file loads: an event for an undefined task unregisters the fence. */
export function defineArrivalTask({ onEnter, onExit }: FenceHandlers): void {
  const launchedAt = Date.now();
  // The task manager registers a saved fence again as the process starts.
  registeredAt = launchedAt;
  defineTask<{ eventType: GeofencingEventType }>(TASK, async ({ data, error }) => {
    // The task manager logs what a task throws.
    if (error) throw new Error(`The geofence failed: ${error.message}`);
    const event = {
      mayBeRepeat: Date.now() - registeredAt < REPEAT_MS,
      mayBeOld: Platform.OS === 'ios' && Date.now() - launchedAt < REPEAT_MS,
    };
    if (data.eventType === GeofencingEventType.Enter) await onEnter(event);
    if (data.eventType === GeofencingEventType.Exit) await onExit(event);
  });
}
