import { readAlertSources, type StoredSources } from './alertSources';
import { tryBookkeeping } from './bookkeeping';
import { inTurn } from './inTurn';
import type { Services } from './services';
import { stoppedClock } from '../core/clock';
import {
  reminderOwner,
  SALARY_OWNER,
  type Alert,
  type DeliveredAlert,
} from '../core/notifications/alert';
import { includesAlert, mayBeOnItsWay, overdueAlerts } from '../core/notifications/pending';
import { MOST_PENDING, plannedAlerts } from '../core/notifications/plan';
import {
  firingTimesOf,
  recentlyFired,
  repeatsAfterTravel,
  type FiringTimes,
} from '../core/notifications/travel';
import { loggedAmong } from '../db/loggedDays';
import { readMemo, writeMemo } from '../db/memos';
import { setReminderNotification } from '../db/reminders';
import { setSalaryNotification } from '../db/salary';

/** Stores the id of each item's next notification, or null for "not scheduled". */
function storeIds(
  { db, changes }: Services,
  { reminders, salary }: StoredSources,
  idOf: (owner: string) => string | null,
): void {
  const outdated = reminders.filter(
    ({ id, notificationId }) => notificationId !== idOf(reminderOwner(id)),
  );
  for (const { id } of outdated) setReminderNotification(db, id, idOf(reminderOwner(id)));

  const isSalaryOutdated = salary !== null && salary.notificationId !== idOf(SALARY_OWNER);
  if (isSalaryOutdated) setSalaryNotification(db, idOf(SALARY_OWNER));

  if (outdated.length > 0 || isSalaryOutdated) changes.announce('scheduling');
}

function storeFiringTimes(services: Services, stored: FiringTimes, times: FiringTimes): void {
  if (JSON.stringify(times) === JSON.stringify(stored)) return;
  tryBookkeeping(services, () => writeMemo(services.db, 'firingTimes', times));
}

/**
 * `renew` also schedules what seems to be pending. Android's list outlives its alarms after a
 * force stop, and an alarm keeps the zone and the exactness that it was set with.
 */
export type SyncMode = 'changes' | 'renew';

type Outcome = { isAllowed: boolean; unscheduled: string[] };

/** Returns the wanted alerts that the phone now holds. One refusal doesn't stop the rest. */
async function replacePending(
  { notifier, clock, logError }: Services,
  pending: Alert[],
  wanted: Alert[],
  mode: SyncMode,
): Promise<Alert[]> {
  for (const alert of pending) {
    if (!includesAlert(wanted, alert)) await notifier.cancel(alert.id);
  }

  const held: Alert[] = [];
  for (const alert of wanted) {
    const canStay =
      includesAlert(pending, alert) && (mode === 'changes' || mayBeOnItsWay(alert, clock));
    try {
      if (!canStay) await notifier.schedule({ ...alert, setAt: clock.now().getTime() });
      held.push(alert);
    } catch (error) {
      logError(error);
    }
  }
  return held;
}

async function dismissAnsweredCheckIns(
  { db, notifier }: Services,
  tray: DeliveredAlert[],
): Promise<void> {
  const logged = loggedAmong(
    db,
    tray.flatMap(({ alert }) => alert.asksAbout ?? []),
  );
  for (const { alert } of tray) {
    if (alert.asksAbout && logged.includes(alert.asksAbout)) await notifier.dismiss(alert.id);
  }
}

async function matchPhone(services: Services, mode: SyncMode): Promise<Outcome> {
  const { db, notifier } = services;
  const [isAllowed, pending, tray] = await Promise.all([
    notifier.isAllowed(),
    notifier.pending(),
    notifier.tray(),
  ]);
  const phone = { pending, tray, repeatsFollowZone: notifier.repeatsFollowZone };
  // One reading, or a firing could fall between the overdue and the planned.
  const clock = stoppedClock(services.clock);
  const sources = readAlertSources({ ...services, clock }, pending);
  const times = readMemo(db, 'firingTimes') ?? {};

  const travel = repeatsAfterTravel(phone, sources, clock);
  const fired = recentlyFired(
    { ...times, ...firingTimesOf(pending), ...travel.fired },
    clock.now(),
  );
  const { essential, later } = plannedAlerts(sources, clock, Object.keys(fired));
  const all = [...overdueAlerts(pending, sources, clock), ...travel.owed, ...essential, ...later];
  const wanted = isAllowed ? all.slice(0, MOST_PENDING) : [];

  const held = await replacePending(services, pending, wanted, mode);
  const unscheduled = essential.filter((alert) => !held.includes(alert)).map(({ owner }) => owner);
  const scheduled = essential.filter(({ owner }) => !unscheduled.includes(owner));

  storeFiringTimes(services, times, { ...fired, ...firingTimesOf(held) });
  storeIds(
    services,
    sources,
    (owner) => scheduled.find((alert) => alert.owner === owner)?.id ?? null,
  );
  await dismissAnsweredCheckIns(services, tray);
  return { isAllowed, unscheduled };
}

/** Makes the phone's pending notifications match the records. */
export function syncNotifications(
  services: Services,
  mode: SyncMode = 'changes',
): Promise<Outcome> {
  return inTurn(services.notifier, () => matchPhone(services, mode));
}

export function wantsNotifications(services: Services): boolean {
  return plannedAlerts(readAlertSources(services, []), services.clock, []).essential.length > 0;
}
