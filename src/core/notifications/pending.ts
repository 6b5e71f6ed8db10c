import { minutesIntoDay, readClock, type Clock } from '../clock';
import type { Alert } from './alert';
import { plannedAlerts, type AlertSources } from './plan';
import { shiftDay, weekdayOf } from '../days';

// How late Android may deliver an alarm that is not exact.
const LATEST_MINUTES = 60;
const MINUTES_A_DAY = 24 * 60;

export function includesAlert(alerts: Alert[], wanted: Alert): boolean {
  return JSON.stringify(alerts.find(({ id }) => id === wanted.id)) === JSON.stringify(wanted);
}

/** An overdue alert stays pending if the records still called for it when it was due. */
export function isRunningLate(alert: Alert, sources: AlertSources, clock: Clock): boolean {
  const { trigger } = alert;
  if (trigger.type !== 'date' || trigger.at > clock.now().getTime()) return false;
  const justBefore = { ...clock, now: () => new Date(trigger.at - 1) };
  return includesAlert(plannedAlerts(sources, justBefore), alert);
}

/** Scheduling a repeating alert again just after its time would drop a firing that is late. */
export function mayBeRepeatingLate({ trigger }: Alert, clock: Clock): boolean {
  if (trigger.type === 'date') return false;
  const { today, time } = readClock(clock);
  const lastDueOn = time >= trigger.time ? today : shiftDay(today, -1);
  if (trigger.type === 'weekly' && trigger.weekday !== weekdayOf(lastDueOn)) return false;

  const since = minutesIntoDay(time) - minutesIntoDay(trigger.time);
  return (since + MINUTES_A_DAY) % MINUTES_A_DAY < LATEST_MINUTES;
}
