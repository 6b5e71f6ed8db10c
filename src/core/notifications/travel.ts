import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';

import { repeatsAround, firingAt, type NotificationSources } from './firings';
import { datedId } from './ids';
import { MIN_DELAY_MS } from './pending';
import { datedNotification } from './plan';
import type { AppNotification, DeliveredNotification } from './types';
import { readClock, type Clock } from '../time/clock';
import { instantOf } from '../time/wallTime';

// A change of zone skips some hours of the wall clock, or repeats them. A firing in those hours
// must still come exactly once.
/** The most days by which the dates in two time zones can differ. */
export const ZONE_GAP_DAYS = 2;

/** When each firing came, or is set to come, by its dated id. The phone keeps no such record. */
export type FiringTimes = Record<string, number>;

export function firingTimesOf(notifications: AppNotification[]): FiringTimes {
  return Object.fromEntries(
    notifications.flatMap(({ id, trigger }) => (trigger.type === 'date' ? [[id, trigger.at]] : [])),
  );
}

/** The firings that came so recently that, after a flight west, their time could come again. */
export function recentlyFired(times: FiringTimes, now: Date): FiringTimes {
  const earliest = now.getTime() - ZONE_GAP_DAYS * millisecondsInDay;
  return Object.fromEntries(
    Object.entries(times).filter(([, at]) => at > earliest && at <= now.getTime()),
  );
}

export type PhoneNotifications = {
  pending: AppNotification[];
  /** All that the phone still knows of what it has delivered. */
  delivered: DeliveredNotification[];
  repeatsFollowZone: boolean;
};

/**
 * Works out what a change of zone did to the repeating notifications. `fired` has the firings known
 * to have come. `skipped` has a one-off notification for each firing whose time was jumped over.
 * The phone doesn't say when its zone changed, so a firing in doubt counts as skipped.
 */
export function repeatsAfterTravel(
  { pending, delivered, repeatsFollowZone }: PhoneNotifications,
  sources: NotificationSources,
  clock: Clock,
): { fired: FiringTimes; skipped: AppNotification[] } {
  const now = clock.now().getTime();
  const zoneHere = clock.timeZone();
  const fired: FiringTimes = {};
  const skipped: AppNotification[] = [];

  for (const { id, owner, trigger, zone = zoneHere, setAt = 0 } of pending) {
    if (trigger.type === 'date') continue;
    const period = trigger.type === 'daily' ? millisecondsInDay : millisecondsInWeek;
    // The phone moves it to a new zone at once on iOS, and only after its next firing on Android.
    const earliestMove = repeatsFollowZone ? setAt : setAt + period;
    const inOldZoneUntil = zone === zoneHere ? now : Math.min(now, earliestMove);

    for (const at of repeatsAround(trigger, readClock(clock).today, ZONE_GAP_DAYS)) {
      const firing = firingAt(sources, owner, at);
      if (!firing) continue;
      const dueInOldZone = instantOf(at, zone);
      const dueHere = instantOf(at, zoneHere);
      const firstDue = Math.min(dueInOldZone, dueHere);
      const hasCome =
        dueInOldZone <= inOldZoneUntil ||
        delivered.some((shown) => shown.notification.id === id && shown.at.getTime() >= firstDue);

      if (hasCome) fired[datedId(owner, at)] = firstDue;
      else if (dueHere <= now && dueInOldZone > now)
        skipped.push(datedNotification(firing, now + MIN_DELAY_MS));
    }
  }
  return { fired, skipped };
}
