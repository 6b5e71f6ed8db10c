import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { phoneNotifier } from './notifications';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date', DAILY: 'daily', WEEKLY: 'weekly' },
  AndroidImportance: { HIGH: 6 },
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const native = jest.mocked(Notifications);
const ALERT = {
  id: 'a',
  owner: 'focus',
  title: 'Title',
  body: 'Body',
  opens: 'Focus',
  trigger: { type: 'weekly', weekday: 0, time: '09:05' },
};

async function requestFor(alert) {
  await phoneNotifier.schedule(alert);
  return native.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('Sunday is weekday 1 to the phone', async () => {
  expect((await requestFor(ALERT)).trigger).toEqual({
    type: 'weekly',
    weekday: 1,
    hour: 9,
    minute: 5,
    channelId: 'reminders',
  });
});

test('a date is scheduled at least 2 s ahead', async () => {
  const now = Date.now();

  const { trigger } = await requestFor({ ...ALERT, trigger: { type: 'date', at: now + 100 } });

  expect(trigger.date).toBeGreaterThanOrEqual(now + 2000);
});

test('a pending alert reads back as it was scheduled', async () => {
  native.getAllScheduledNotificationsAsync.mockResolvedValue([await requestFor(ALERT)]);

  await expect(phoneNotifier.pending()).resolves.toEqual([ALERT]);
});

test('permission is asked even if Android says “denied” beforehand, once a channel exists', async () => {
  native.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: true,
  });

  await phoneNotifier.requestPermission();

  expect(native.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
  expect(native.requestPermissionsAsync).toHaveBeenCalled();
});

test('the response that launched the app is delivered, then forgotten', async () => {
  const notification = { request: await requestFor(ALERT) };
  native.getLastNotificationResponse.mockReturnValue({ notification, actionIdentifier: 'office' });
  const listener = jest.fn();

  phoneNotifier.onResponse(listener);

  expect(listener).toHaveBeenCalledWith({ alert: ALERT, button: 'office' });
  expect(native.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a check-in has three buttons, each of which opens the app', async () => {
  const { content } = await requestFor({ ...ALERT, asksAbout: '2026-09-16' });

  expect(native.setNotificationCategoryAsync.mock.lastCall).toMatchObject([
    content.categoryIdentifier,
    ['Office', 'WFH', 'Leave'].map((buttonTitle) => ({
      buttonTitle,
      options: { opensAppToForeground: true },
    })),
  ]);
});
