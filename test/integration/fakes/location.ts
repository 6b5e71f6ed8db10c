import { getDistance } from 'geolib';
import { Platform } from 'react-native';

import { delay } from './delay';

const EVENTS = { Enter: 1, Exit: 2 };
const GRANTED = {
  granted: true,
  status: 'granted',
  ...Platform.select({
    ios: { ios: { accuracy: 'full' } },
    android: { android: { accuracy: 'fine' } },
  }),
};

/** expo-location and expo-task-manager, with every permission granted. */
export function fakeLocation() {
  // Definitions die with the process. Fences, kept by task name, outlive it.
  const tasks = new Map();
  const fences = new Map();

  const coords = () => ({
    latitude: location.place.lat,
    longitude: location.place.lon,
    accuracy: location.place.accuracyM,
  });

  const location = {
    place: { lat: 0, lon: 0, accuracyM: 20 },
    fixTakesMs: 0,
    registeringTakesMs: 0,
    regions: () => [...fences.values()].flat(),
    forgetTasks: () => tasks.clear(),
    /** Tells each fence's task which side the phone is on, and waits for the task to end. */
    async sendEvents() {
      for (const [name, [region]] of fences) {
        const eventType =
          getDistance(coords(), region) <= region.radius ? EVENTS.Enter : EVENTS.Exit;
        if (tasks.has(name)) await tasks.get(name)({ data: { eventType, region }, error: null });
        else fences.delete(name);
      }
    },
    modules: {
      'expo-location': {
        Accuracy: { Balanced: 3, High: 4 },
        GeofencingEventType: EVENTS,
        hasServicesEnabledAsync: async () => true,
        getForegroundPermissionsAsync: async () => GRANTED,
        getBackgroundPermissionsAsync: async () => GRANTED,
        getLastKnownPositionAsync: async () => null,
        async getCurrentPositionAsync() {
          await delay(location.fixTakesMs);
          return { coords: coords(), timestamp: Date.now() };
        },
        async startGeofencingAsync(name: string, regions) {
          const numbers = regions.flatMap((each) => [each.latitude, each.longitude, each.radius]);
          if (!numbers.every(Number.isFinite)) throw new TypeError('A region takes numbers.');
          await delay(location.registeringTakesMs);
          fences.set(name, regions);
        },
      },
      'expo-task-manager': {
        defineTask: (name: string, task) => void tasks.set(name, task),
        isTaskRegisteredAsync: async (name: string) => fences.has(name),
        async unregisterTaskAsync(name: string) {
          if (!fences.delete(name)) throw new Error(`Task '${name}' not found.`);
        },
      },
    },
  };
  return location;
}
