import { getLastUpdateTimeAsync } from 'expo-application';
import { GeofencingEventType, startGeofencingAsync } from 'expo-location';
import { defineTask, isTaskRegisteredAsync, unregisterTaskAsync } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import type { OfficeLocation } from '../core/auto/coordinates';
import type { FenceEvent } from '../core/auto/crossing';

const TASK = 'office-arrival';
const REPEAT_MS = 10_000;

export type Geofence = {
  /** Replaces any earlier fence. The phone answers with an Enter or an Exit. */
  start: (office: OfficeLocation) => Promise<void>;
  stop: () => Promise<void>;
};

type FenceHandlers = Record<'onEnter' | 'onExit', (event: FenceEvent) => Promise<void>>;

let registeredAt: number | null = null;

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

/** An app that the user opened is in front, or has registered its fence. */
function isHeadless(): boolean {
  return (
    Platform.OS === 'android' && AppState.currentState === 'background' && registeredAt === null
  );
}

/** The later of the phone's start and the app's last update. Android repeats an event after each. */
async function readLastRestart(): Promise<number> {
  // React Native counts from the phone's start. Deep sleep is left out, so this is never too early.
  const bootedAt = Date.now() - performance.now();
  return Math.max(bootedAt, (await getLastUpdateTimeAsync()).getTime());
}

/** Call it while the entry file loads: an event for an undefined task unregisters the fence. */
export function defineArrivalTask({ onEnter, onExit }: FenceHandlers): void {
  const launchedAt = Date.now();
  registeredAt = null;
  let lastRestart: Promise<number> | undefined;

  async function describeEvent(): Promise<FenceEvent> {
    if (isHeadless()) {
      // Events that come together await the same promise, and so stay in order.
      lastRestart ??= readLastRestart();
      return { mayBeRepeat: true, mayBeOld: false, noRestartSince: await lastRestart };
    }
    return {
      // The task manager registers a saved fence again as the process starts.
      mayBeRepeat: Date.now() - (registeredAt ?? launchedAt) < REPEAT_MS,
      mayBeOld: Platform.OS === 'ios' && Date.now() - launchedAt < REPEAT_MS,
    };
  }

  defineTask<{ eventType: GeofencingEventType }>(TASK, async ({ data, error }) => {
    // The task manager logs what a task throws.
    if (error) throw new Error(`The geofence failed: ${error.message}`);
    const event = await describeEvent();
    if (data.eventType === GeofencingEventType.Enter) await onEnter(event);
    if (data.eventType === GeofencingEventType.Exit) await onExit(event);
  });
}
