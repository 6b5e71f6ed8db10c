import { millisecondsInHour } from 'date-fns/constants';

import { FOCUS_OWNER, repeatsAround, wallTimeOf, type Alert } from './alert';
import { firingAt, type AlertSources } from './firings';
import { datedAlert, focusAlert } from './plan';
import { instantOf, readClock, splitWallTime, type Clock } from '../time/clock';

/** The phone takes no date that is too near, so this is what "at once" means. */
export const AT_ONCE_MS = 5000;
// How late Android may deliver an alarm that is not exact.
const LATEST_MS = millisecondsInHour;

function isSameAlert(a: Alert, b: Alert): boolean {
  const textOf = ({ setAt, ...alert }: Alert): string => JSON.stringify(alert);
  return a.id === b.id && textOf(a) === textOf(b);
}

export function includesAlert(alerts: Alert[], wanted: Alert): boolean {
  return alerts.some((alert) => isSameAlert(alert, wanted));
}

/**
 * The pending alerts whose time has passed, and that the records still call for. One that Android
 * is late with stays as it is. One whose time a flight east skipped is brought forward.
 */
export function overdueAlerts(pending: Alert[], sources: AlertSources, clock: Clock): Alert[] {
  const now = clock.now().getTime();
  const { today } = readClock(clock);

  return pending.flatMap((alert) => {
    const { owner, trigger } = alert;
    if (trigger.type !== 'date') return [];
    const isLate = trigger.at <= now;
    if (owner === FOCUS_OWNER) {
      const wanted = focusAlert(sources.latestFocus);
      return isLate && wanted && isSameAlert(alert, wanted) ? alert : [];
    }

    const at = wallTimeOf(alert);
    const isSkipped = splitWallTime(at).day <= today && instantOf(at, clock.timeZone()) <= now;
    const firing = (isLate || isSkipped) && firingAt(sources, owner, at);
    return firing ? datedAlert(firing, Math.min(trigger.at, now + AT_ONCE_MS)) : [];
  });
}

/** Scheduling such an alert again could drop its firing, or double it. */
export function mayBeOnItsWay({ trigger }: Alert, clock: Clock): boolean {
  const now = clock.now().getTime();
  if (trigger.type === 'date') return trigger.at <= now + AT_ONCE_MS;
  return repeatsAround(trigger, readClock(clock).today, 1)
    .map((at) => instantOf(at, clock.timeZone()))
    .some((due) => due > now - LATEST_MS && due <= now + AT_ONCE_MS);
}
