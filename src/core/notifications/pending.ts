import { millisecondsInHour } from 'date-fns/constants';
import isEqual from 'fast-deep-equal';

import { repeatsAround, firingAt, type NotificationSources } from './firings';
import { FOCUS_OWNER, wallTimeOf } from './ids';
import { datedNotification, focusNotification } from './plan';
import type { AppNotification } from './types';
import { readClock, type Clock } from '../time/clock';
import { instantOf, splitWallTime } from '../time/wallTime';

/** The delay for a notification that is due now. The phone rejects a time that is any nearer. */
export const MIN_DELAY_MS = 5000;
// How late Android may deliver an alarm that is not exact.
const MAX_ALARM_DELAY_MS = millisecondsInHour;

function isSameNotification(a: AppNotification, b: AppNotification): boolean {
  return a.id === b.id && isEqual({ ...a, setAt: undefined }, { ...b, setAt: undefined });
}

export function includesNotification(
  notifications: AppNotification[],
  wanted: AppNotification,
): boolean {
  return notifications.some((notification) => isSameNotification(notification, wanted));
}

/**
 * The pending notifications whose time has passed, and that the records still call for. One that Android
 * is late with stays as it is. One whose time a flight east skipped is brought forward.
 */
export function overdueNotifications(
  pending: AppNotification[],
  sources: NotificationSources,
  clock: Clock,
): AppNotification[] {
  const now = clock.now().getTime();
  const { today } = readClock(clock);

  return pending.flatMap((notification) => {
    const { owner, trigger } = notification;
    if (trigger.type !== 'date') return [];
    const isLate = trigger.at <= now;
    if (owner === FOCUS_OWNER) {
      const wanted = focusNotification(sources.latestFocus);
      return isLate && wanted && isSameNotification(notification, wanted) ? notification : [];
    }

    const at = wallTimeOf(notification);
    const isSkipped = splitWallTime(at).day <= today && instantOf(at, clock.timeZone()) <= now;
    const firing = (isLate || isSkipped) && firingAt(sources, owner, at);
    return firing ? datedNotification(firing, Math.min(trigger.at, now + MIN_DELAY_MS)) : [];
  });
}

/** Whether it is due, but may not have fired yet. Rescheduling it could lose it or fire it twice. */
export function mayBeDelayed({ trigger }: AppNotification, clock: Clock): boolean {
  const now = clock.now().getTime();
  if (trigger.type === 'date') return trigger.at <= now + MIN_DELAY_MS;
  return repeatsAround(trigger, readClock(clock).today, 1)
    .map((at) => instantOf(at, clock.timeZone()))
    .some((due) => due > now - MAX_ALARM_DELAY_MS && due <= now + MIN_DELAY_MS);
}
