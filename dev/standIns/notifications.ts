import type {
  AppNotification,
  DeliveredNotification,
  Trigger,
} from '../../src/core/notifications/types';
import { wallClockAt, type Time, type Clock } from '../../src/core/time/clock';
import { weekdayOf } from '../../src/core/time/days';
import type { NotificationResponse, Notifier } from '../../src/device/notifications';

const IOS_LIMIT = 64;
const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

export type NotifierStandIn = Notifier & {
  permission: 'unasked' | 'granted' | 'denied';
  /** What the user picks when the system asks. */
  answer: 'granted' | 'denied';
  exact: boolean;
  /** Everything that has fired up to the clock's time, in order. */
  delivered: () => DeliveredNotification[];
  /** Taps a notification or one of its buttons. A closed app gets it at launch. */
  respond: (notification: AppNotification, button?: string) => void;
};

function minutesIntoDay(time: Time): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/**
 * Watches the wall clock as a phone does, and shares no date rules with the app's planner. A time
 * that the clocks repeat fires once, and one that they skip fires an hour later.
 */
function firingsOf(trigger: Trigger, from: number, to: number, zone: string): number[] {
  if (trigger.type === 'date') return trigger.at <= to ? [trigger.at] : [];

  const wanted = minutesIntoDay(trigger.time);
  const minutesAt = (at: number): number => minutesIntoDay(wallClockAt(new Date(at), zone).time);
  const firings: number[] = [];
  for (let at = from - (from % MINUTE_MS) + MINUTE_MS; at <= to; at += MINUTE_MS) {
    // Zones differ by whole quarter hours, so most minutes need no look at the wall clock.
    if ((at / MINUTE_MS) % 15 !== wanted % 15) continue;
    const shown = minutesAt(at);
    const isDue = shown === wanted && minutesAt(at - HOUR_MS) !== wanted;
    const wasSkipped = shown === wanted + 60 && minutesAt(at - HOUR_MS) === wanted - 60;
    if (!isDue && !wasSkipped) continue;
    const { day } = wallClockAt(new Date(at), zone);
    if (trigger.type === 'daily' || weekdayOf(day) === trigger.weekday) firings.push(at);
  }
  return firings;
}

export function createNotifier(clock: Clock): NotifierStandIn {
  const pending = new Map<string, AppNotification>();
  // As on Android, an alarm keeps the zone that it was set in until it next fires.
  const zones = new Map<string, string>();
  const delivered: DeliveredNotification[] = [];
  const tray = new Map<string, DeliveredNotification>();
  let firedUpTo = clock.now().getTime();
  let listener: ((response: NotificationResponse) => void) | null = null;
  let launchResponse: NotificationResponse | null = null;
  let lastTapped: DeliveredNotification | null = null;

  function newFirings({ id, trigger }: AppNotification, now: number): number[] {
    const here = clock.timeZone();
    if (notifier.repeatsFollowZone || trigger.type === 'date')
      return firingsOf(trigger, firedUpTo, now, here);

    const [first] = firingsOf(trigger, firedUpTo, now, zones.get(id) ?? here);
    if (first === undefined) return [];
    zones.set(id, here);
    return [first, ...firingsOf(trigger, first, now, here)];
  }

  /** Fires what has come due since the last look, and returns what is still pending. */
  function stillPending(): Map<string, AppNotification> {
    const now = clock.now().getTime();
    for (const notification of pending.values()) {
      for (const at of newFirings(notification, now)) {
        delivered.push({ notification, at: new Date(at) });
        tray.set(notification.id, { notification, at: new Date(at) });
        if (notification.trigger.type === 'date') pending.delete(notification.id);
      }
    }
    firedUpTo = now;
    return pending;
  }

  const notifier: NotifierStandIn = {
    permission: 'granted',
    answer: 'granted',
    exact: true,
    repeatsFollowZone: false,
    isAllowed: async () => notifier.permission === 'granted',
    async requestPermission() {
      if (notifier.permission !== 'unasked') return false;
      notifier.permission = notifier.answer;
      return true;
    },
    isExact: async () => notifier.exact,
    async requestExact() {
      notifier.exact = true;
    },
    pending: async () => [...stillPending().values()],
    async schedule(notification) {
      if (notification.trigger.type === 'date' && notification.trigger.at <= clock.now().getTime())
        throw new Error('iOS rejects a date that has passed.');
      if (stillPending().set(notification.id, notification).size > IOS_LIMIT) pending.clear();
      zones.set(notification.id, clock.timeZone());
      return notification.id;
    },
    async cancel(id) {
      stillPending().delete(id);
    },
    async tray() {
      stillPending();
      return [...tray.values()];
    },
    lastTapped: () => lastTapped,
    async dismiss(id) {
      stillPending();
      tray.delete(id);
    },
    async clearAll() {
      pending.clear();
      tray.clear();
      delivered.length = 0;
    },
    onResponse(next) {
      listener = next;
      if (launchResponse) next(launchResponse);
      launchResponse = null;
      return () => {
        listener = null;
      };
    },
    delivered() {
      stillPending();
      return [...delivered].sort((a, b) => a.at.getTime() - b.at.getTime());
    },
    respond(notification, button = 'default') {
      lastTapped = tray.get(notification.id) ?? null;
      if (button === 'default') tray.delete(notification.id);
      if (listener) listener({ notification, button });
      else launchResponse = { notification, button };
    },
  };
  return notifier;
}
