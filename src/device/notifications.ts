import { isRunningInExpoGo } from 'expo';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { STATUSES } from '../core/attendance/types';
import type { AppNotification, DeliveredNotification, Trigger } from '../core/notifications/types';
import { KIND_NAMES } from '../core/wording/days';

const CHANNEL = 'reminders';
const CHECK_IN = 'checkIn';

/** A tap on a notification, or on one of its buttons. */
export type NotificationResponse = { notification: AppNotification; button: string };

export type Notifier = {
  isAllowed: () => Promise<boolean>;
  /** Shows the system's permission prompt, if the phone still allows one. Returns whether it did. */
  requestPermission: () => Promise<boolean>;
  /** False on an Android phone that may deliver late. */
  isExact: () => Promise<boolean>;
  requestExact: () => Promise<unknown>;
  /** iOS moves a repeating notification to a new zone at once. Android does after its next firing. */
  repeatsFollowZone: boolean;
  pending: () => Promise<AppNotification[]>;
  /** The delivered ones that the phone still shows. */
  tray: () => Promise<DeliveredNotification[]>;
  /** The one last tapped since launch. The tap took it out of the tray. */
  lastTapped: () => DeliveredNotification | null;
  /** Replaces a pending one with the same id, and returns that id. */
  schedule: (notification: AppNotification) => Promise<string>;
  cancel: (id: string) => Promise<void>;
  /** Removes a delivered one. Android leaves it up after a press on one of its buttons. */
  dismiss: (id: string) => Promise<void>;
  /** Cancels what is pending, and removes what has been delivered. */
  clearAll: () => Promise<void>;
  /** Also delivers the response that launched the app, once. */
  onResponse: (listener: (response: NotificationResponse) => void) => () => void;
};

function nativeTrigger(trigger: Trigger): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, DAILY, WEEKLY } = Notifications.SchedulableTriggerInputTypes;
  // iOS rejects a date that has passed by the time it is asked, and Android drops it.
  if (trigger.type === 'date') return { type: DATE, date: Math.max(trigger.at, Date.now() + 2000) };

  const time = { hour: Number(trigger.time.slice(0, 2)), minute: Number(trigger.time.slice(3)) };
  // The phone counts weekdays from 1 for Sunday.
  return trigger.type === 'daily'
    ? { type: DAILY, ...time }
    : { type: WEEKLY, weekday: trigger.weekday + 1, ...time };
}

// Each platform reports triggers in its own shape, so the notification travels whole in the data.
// Pending notifications outlive an update of the app, so the key must not change.
function notificationIn({ content }: Notifications.NotificationRequest): AppNotification {
  return JSON.parse(String(content.data?.alert)) as AppNotification;
}

function deliveredIn({ request, date }: Notifications.Notification): DeliveredNotification {
  return { notification: notificationIn(request), at: new Date(date) };
}

/** Returns the channel's id. Expo Go rejects a new channel, and has a default one instead. */
async function ensureChannel(): Promise<string | undefined> {
  if (Platform.OS !== 'android' || isRunningInExpoGo()) return undefined;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  return CHANNEL;
}

async function ensureCheckInButtons(): Promise<void> {
  // A killed app misses a button that doesn't open it.
  const buttons = STATUSES.map((status) => ({
    identifier: status,
    buttonTitle: KIND_NAMES[status],
    options: { opensAppToForeground: true },
  }));
  await Notifications.setNotificationCategoryAsync(CHECK_IN, buttons);
}

let handledResponse: Notifications.NotificationResponse | null = null;

export const phoneNotifier: Notifier = {
  isAllowed: async () => (await Notifications.getPermissionsAsync()).granted,
  async requestPermission() {
    // Android asks only once a channel exists.
    await ensureChannel();
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted || !canAskAgain) return false;
    await Notifications.requestPermissionsAsync();
    return true;
  },
  isExact: async () => (await Notifications.getExactAlarmPermissionsAsync()).granted,
  requestExact: Notifications.requestExactAlarmPermissionsAsync,
  repeatsFollowZone: Platform.OS === 'ios',
  async tray() {
    const shown = await Notifications.getPresentedNotificationsAsync();
    // Android also lists the summary that it adds to a group of notifications.
    return shown.filter(({ request }) => request.content.data?.alert).map(deliveredIn);
  },
  lastTapped() {
    const response = Notifications.getLastNotificationResponse() ?? handledResponse;
    return response && deliveredIn(response.notification);
  },
  pending: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(notificationIn),
  async schedule(notification) {
    const { id, title, body, trigger, asksAbout } = notification;
    const channelId = await ensureChannel();
    if (asksAbout) await ensureCheckInButtons();
    return Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        ...(asksAbout && { categoryIdentifier: CHECK_IN }),
        data: { alert: JSON.stringify(notification) },
      },
      trigger: { ...nativeTrigger(trigger), channelId },
    });
  },
  cancel: Notifications.cancelScheduledNotificationAsync,
  dismiss: Notifications.dismissNotificationAsync,
  async clearAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  onResponse(listener) {
    function deliver(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      handledResponse = response;
      Notifications.clearLastNotificationResponse();
      listener({
        notification: notificationIn(response.notification.request),
        button: response.actionIdentifier,
      });
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(deliver);
    deliver(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
