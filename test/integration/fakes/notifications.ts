import { Platform } from 'react-native';

const TRIGGERS = { DATE: 'date', DAILY: 'daily', WEEKLY: 'weekly' };

/** expo-notifications, on a phone whose user says yes when asked. Nothing is delivered. */
export function fakeNotifications(system: { isExpoGo: boolean }) {
  const scheduled = new Map();
  let granted = false;
  let hasChannel = false;

  return {
    scheduledTitles: () => [...scheduled.values()].map(({ content }) => content.title),
    modules: {
      'expo-notifications': {
        AndroidImportance: { HIGH: 6 },
        SchedulableTriggerInputTypes: TRIGGERS,
        getPermissionsAsync: async () => ({ granted, canAskAgain: true }),
        async requestPermissionsAsync() {
          // Android prompts only once a channel exists, and Expo Go has its own.
          granted = Platform.OS === 'ios' || hasChannel || system.isExpoGo;
        },
        getExactAlarmPermissionsAsync: async () => ({ granted: true }),
        async setNotificationChannelAsync() {
          if (system.isExpoGo) throw new Error('Expo Go has no channel provider.');
          hasChannel = true;
        },
        setNotificationCategoryAsync: async () => {},
        async scheduleNotificationAsync(request) {
          const { type, date } = request.trigger;
          if (!Object.values(TRIGGERS).includes(type)) throw new Error('It would fire at once.');
          if (date <= Date.now()) throw new Error('Its date has passed.');
          scheduled.set(request.identifier, request);
          return request.identifier;
        },
        getAllScheduledNotificationsAsync: async () => [...scheduled.values()],
        cancelScheduledNotificationAsync: async (id: string) => void scheduled.delete(id),
        cancelAllScheduledNotificationsAsync: async () => scheduled.clear(),
        getPresentedNotificationsAsync: async () => [],
        dismissAllNotificationsAsync: async () => {},
        addNotificationResponseReceivedListener: () => ({ remove() {} }),
        getLastNotificationResponse: () => null,
      },
    },
  };
}
