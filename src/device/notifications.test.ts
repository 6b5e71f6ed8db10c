import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { phoneNotifier } from './notifications';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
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
const NOTIFICATION = {
  id: 'a',
  owner: 'focus',
  title: 'Title',
  body: 'Body',
  opens: 'Focus',
  trigger: { type: 'weekly', weekday: 0, time: '09:05' },
};

const UNASKED = { status: 'denied', granted: false, canAskAgain: true };

async function requestFor(notification) {
  await phoneNotifier.schedule(notification);
  return native.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(isRunningInExpoGo).mockReturnValue(false);
  native.setNotificationChannelAsync.mockResolvedValue(null);
});

test('Sunday is weekday 1 to the phone', async () => {
  expect((await requestFor(NOTIFICATION)).trigger).toMatchObject({
    type: 'weekly',
    weekday: 1,
    hour: 9,
    minute: 5,
  });
});

test('on Android a notification goes to the Reminders channel', async () => {
  const { trigger } = await requestFor(NOTIFICATION);

  expect(trigger.channelId).toBe(Platform.select({ android: 'reminders' }));
});

test('a date is scheduled at least 2 s ahead', async () => {
  const now = Date.now();

  const { trigger } = await requestFor({
    ...NOTIFICATION,
    trigger: { type: 'date', at: now + 100 },
  });

  expect(trigger.date).toBeGreaterThanOrEqual(now + 2000);
});

test('a pending notification reads back as it was scheduled', async () => {
  native.getAllScheduledNotificationsAsync.mockResolvedValue([await requestFor(NOTIFICATION)]);

  await expect(phoneNotifier.pending()).resolves.toEqual([NOTIFICATION]);
});

test('a notification that version 1 left pending reads back', async () => {
  const request = { content: { data: { alert: JSON.stringify(NOTIFICATION) } } };
  native.getAllScheduledNotificationsAsync.mockResolvedValue([request]);

  await expect(phoneNotifier.pending()).resolves.toEqual([NOTIFICATION]);
});

describe('before the user has been asked', () => {
  beforeEach(() => {
    native.getPermissionsAsync.mockResolvedValue(UNASKED);
  });

  test('permission is asked even if Android says “denied”', async () => {
    await phoneNotifier.requestPermission();

    expect(native.requestPermissionsAsync).toHaveBeenCalled();
  });

  test('Android has its channel by the time that it asks', async () => {
    let channels;
    native.requestPermissionsAsync.mockImplementation(async () => {
      channels = native.setNotificationChannelAsync.mock.calls.length;
    });

    await phoneNotifier.requestPermission();

    expect(channels).toBe(Platform.OS === 'android' ? 1 : 0);
  });
});

describe('in Expo Go, which rejects a new channel', () => {
  beforeEach(() => {
    jest.mocked(isRunningInExpoGo).mockReturnValue(true);
    native.setNotificationChannelAsync.mockRejectedValue(new Error('No channel provider'));
  });

  test('permission is still asked', async () => {
    native.getPermissionsAsync.mockResolvedValue(UNASKED);

    await phoneNotifier.requestPermission();

    expect(native.requestPermissionsAsync).toHaveBeenCalled();
  });

  test('a notification is scheduled on the default channel', async () => {
    expect((await requestFor(NOTIFICATION)).trigger.channelId).toBeUndefined();
  });
});

describe('the response that launched the app', () => {
  beforeEach(async () => {
    const notification = { request: await requestFor(NOTIFICATION), date: 5000 };
    native.getLastNotificationResponse.mockReturnValue({
      notification,
      actionIdentifier: 'office',
    });
  });

  test('is delivered', () => {
    const listener = jest.fn();

    phoneNotifier.onResponse(listener);

    expect(listener).toHaveBeenCalledWith({ notification: NOTIFICATION, button: 'office' });
  });

  test('still counts as the last one tapped once the library has forgotten it', () => {
    phoneNotifier.onResponse(jest.fn());
    native.getLastNotificationResponse.mockReturnValue(null);

    expect(phoneNotifier.lastTapped()).toEqual({ notification: NOTIFICATION, at: new Date(5000) });
  });

  test('is forgotten once delivered', () => {
    phoneNotifier.onResponse(jest.fn());

    expect(native.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('a check-in', () => {
  async function buttons() {
    const { content } = await requestFor({ ...NOTIFICATION, asksAbout: '2026-09-16' });
    const categories = new Map(native.setNotificationCategoryAsync.mock.calls);
    return categories.get(content.categoryIdentifier);
  }

  test('has a button for each status', async () => {
    expect((await buttons()).map(({ buttonTitle }) => buttonTitle)).toEqual([
      'Office',
      'WFH',
      'Leave',
    ]);
  });

  test('opens the app from each button', async () => {
    expect((await buttons()).map(({ options }) => options.opensAppToForeground)).toEqual([
      true,
      true,
      true,
    ]);
  });
});
