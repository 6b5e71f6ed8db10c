import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';

import { repeatsAround, firingAt, type NotificationSources } from './firings';
import { datedId } from './ids';
import { AT_ONCE_MS } from './pending';
import { datedNotification } from './plan';
import type { AppNotification, DeliveredNotification } from './types';
import { readClock, type Clock } from '../time/clock';
import { instantOf } from '../time/wallTime';

// A change of zone skips some hours of the wall clock, or repeats them. A firing in those hours
// must still come exactly once.
/** The dates of two zones are never further apart. */
export const ZONE_GAP_DAYS = 2;

/** When each firing came, or is set to come, by its dated id. The phone keeps no such record. */
export type FiringTimes = Record<string, number>;

export function firingTimesOf(notifications: AppNotification[]): FiringTimes {
  return Object.fromEntries(
    notifications.flatMap(({ id, trigger }) => (trigger.type === 'date' ? [[id, trigger.at]] : [])),
  );
}

/** Those that have come, and whose time a flight west could still bring back. */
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
 * For the repeating notifications: the firings that are known to have come, and the notifications
 * owed for those whose time a change of zone skipped. Nothing says when the zone changed, so a
 * firing that may not have come is taken as still due.
 */
export function repeatsAfterTravel(
  { pending, delivered, repeatsFollowZone }: PhoneNotifications,
  sources: NotificationSources,
  clock: Clock,
): { fired: FiringTimes; owed: AppNotification[] } {
  const now = clock.now().getTime();
  const zoneHere = clock.timeZone();
  const fired: FiringTimes = {};
  const owed: AppNotification[] = [];

  for (const { id, owner, trigger, zone = zoneHere, setAt = 0 } of pending) {
    if (trigger.type === 'date') continue;
    const period = trigger.type === 'daily' ? millisecondsInDay : millisecondsInWeek;
    const earliestMove = repeatsFollowZone ? setAt : setAt + period;
    const keptZoneUntil = zone === zoneHere ? now : Math.min(now, earliestMove);

    for (const at of repeatsAround(trigger, readClock(clock).today, ZONE_GAP_DAYS)) {
      const firing = firingAt(sources, owner, at);
      if (!firing) continue;
      const there = instantOf(at, zone);
      const here = instantOf(at, zoneHere);
      const hasCome =
        there <= keptZoneUntil ||
        delivered.some(
          (shown) => shown.notification.id === id && shown.at.getTime() >= Math.min(there, here),
        );

      if (hasCome) fired[datedId(owner, at)] = Math.min(there, here);
      else if (here <= now && there > now) owed.push(datedNotification(firing, now + AT_ONCE_MS));
    }
  }
  return { fired, owed };
}
