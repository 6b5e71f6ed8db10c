import { readAlertSources, readCheckInSources, type StoredSources } from './alertSources';
import { tryBookkeeping } from './bookkeeping';
import { inTurn } from './inTurn';
import type { Services } from './services';
import {
  CHECK_IN_OWNER,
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
import { stoppedClock } from '../core/time/clock';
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
  if (Object.keys({ ...stored, ...times }).every((id) => stored[id] === times[id])) return;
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

/** Pending alerts that the sources don't cover stay as they are, and keep their slots. */
async function matchPhone(
  services: Services,
  sources: StoredSources,
  mode: SyncMode,
  isCovered: (alert: Alert) => boolean = () => true,
): Promise<Outcome> {
  const { db, notifier } = services;
  const [isAllowed, allPending, tray] = await Promise.all([
    notifier.isAllowed(),
    notifier.pending(),
    notifier.tray(),
  ]);
  const pending = allPending.filter(isCovered);
  const others = allPending.filter((alert) => !isCovered(alert));
  const phone = { pending, tray, repeatsFollowZone: notifier.repeatsFollowZone };
  // One reading, or a firing could fall between the overdue and the planned.
  const clock = stoppedClock(services.clock);
  const times = readMemo(db, 'firingTimes') ?? {};

  const travel = repeatsAfterTravel(phone, sources, clock);
  const fired = recentlyFired(
    { ...times, ...firingTimesOf(pending), ...travel.fired },
    clock.now(),
  );
  const { essential, later } = plannedAlerts(sources, clock, Object.keys(fired));
  const all = [...overdueAlerts(pending, sources, clock), ...travel.owed, ...essential, ...later];
  const wanted = isAllowed ? all.slice(0, MOST_PENDING - others.length) : [];

  const held = await replacePending(services, pending, wanted, mode);
  const unscheduled = essential.filter((alert) => !held.includes(alert)).map(({ owner }) => owner);
  const scheduled = essential.filter(({ owner }) => !unscheduled.includes(owner));

  storeFiringTimes(services, times, { ...fired, ...firingTimesOf([...others, ...held]) });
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
  return inTurn(services.notifier, () => matchPhone(services, readAlertSources(services), mode));
}

/** The part of the sync that attendance bears on. Null while the check-in is off. */
export function syncCheckIn(services: Services): Promise<Outcome | null> {
  return inTurn(services.notifier, async () => {
    const sources = readCheckInSources(services);
    if (!sources.checkIn) return null;
    return matchPhone(services, sources, 'changes', ({ owner }) => owner === CHECK_IN_OWNER);
  });
}

export function wantsNotifications(services: Services): boolean {
  return plannedAlerts(readAlertSources(services), services.clock, []).essential.length > 0;
}
