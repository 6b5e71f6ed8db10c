import isEqual from 'fast-deep-equal';

import { tryBookkeeping } from './bookkeeping';
import type { StoredSources } from './notificationSources';
import type { Services } from './services';
import { reminderOwner, SALARY_OWNER } from '../core/notifications/ids';
import {
  includesNotification,
  mayBeDelayed,
  overdueNotifications,
} from '../core/notifications/pending';
import { MAX_PENDING, plannedNotifications } from '../core/notifications/plan';
import {
  firingTimesOf,
  recentlyFired,
  repeatsAfterTravel,
  type FiringTimes,
} from '../core/notifications/travel';
import type { AppNotification, DeliveredNotification } from '../core/notifications/types';
import { stoppedClock } from '../core/time/clock';
import { loggedAmong } from '../db/loggedDays';
import { readMetadata, writeMetadata } from '../db/metadata';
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
  if (isEqual(stored, times)) return;
  tryBookkeeping(services, () => writeMetadata(services.db, 'firingTimes', times));
}

/**
 * `renew` also schedules what seems to be pending. Android's list outlives its alarms after a
 * force stop, and an alarm keeps the zone and the exactness that it was set with.
 */
export type SyncMode = 'changes' | 'renew';

export type SyncOutcome = { isAllowed: boolean; unscheduled: string[] };

/** Returns the wanted notifications that the phone now holds. One refusal doesn't stop the rest. */
async function replacePending(
  { notifier, clock, logError }: Services,
  pending: AppNotification[],
  wanted: AppNotification[],
  mode: SyncMode,
): Promise<AppNotification[]> {
  for (const notification of pending) {
    if (!includesNotification(wanted, notification)) await notifier.cancel(notification.id);
  }

  const held: AppNotification[] = [];
  for (const notification of wanted) {
    const canStay =
      includesNotification(pending, notification) &&
      (mode === 'changes' || mayBeDelayed(notification, clock));
    try {
      if (!canStay) await notifier.schedule({ ...notification, setAt: clock.now().getTime() });
      held.push(notification);
    } catch (error) {
      logError(error);
    }
  }
  return held;
}

async function dismissAnsweredCheckIns(
  { db, notifier }: Services,
  tray: DeliveredNotification[],
): Promise<void> {
  const logged = loggedAmong(
    db,
    tray.flatMap(({ notification }) => notification.asksAbout ?? []),
  );
  for (const { notification } of tray) {
    if (notification.asksAbout && logged.includes(notification.asksAbout))
      await notifier.dismiss(notification.id);
  }
}

/** Pending notifications that the sources don't cover stay as they are, and keep their slots. */
export async function reconcilePending(
  services: Services,
  sources: StoredSources,
  mode: SyncMode,
  isCovered: (notification: AppNotification) => boolean = () => true,
): Promise<SyncOutcome> {
  const { db, notifier } = services;
  const [isAllowed, allPending, tray] = await Promise.all([
    notifier.isAllowed(),
    notifier.pending(),
    notifier.tray(),
  ]);
  const pending = allPending.filter(isCovered);
  const others = allPending.filter((notification) => !isCovered(notification));
  const delivered = tray.concat(notifier.lastTapped() ?? []);
  const phone = { pending, delivered, repeatsFollowZone: notifier.repeatsFollowZone };
  // The clock is read once. If it moved on, a firing could be neither overdue nor still to come.
  const clock = stoppedClock(services.clock);
  const times = readMetadata(db, 'firingTimes') ?? {};

  const travel = repeatsAfterTravel(phone, sources, clock);
  const fired = recentlyFired(
    { ...times, ...firingTimesOf(pending), ...travel.fired },
    clock.now(),
  );
  const { essential, later } = plannedNotifications(sources, clock, Object.keys(fired));
  const all = [
    ...overdueNotifications(pending, sources, clock),
    ...travel.skipped,
    ...essential,
    ...later,
  ];
  const wanted = isAllowed ? all.slice(0, MAX_PENDING - others.length) : [];

  const held = await replacePending(services, pending, wanted, mode);
  const unscheduled = new Set(
    essential.filter((notification) => !held.includes(notification)).map(({ owner }) => owner),
  );
  const scheduled = essential.filter(({ owner }) => !unscheduled.has(owner));

  storeFiringTimes(services, times, { ...fired, ...firingTimesOf([...others, ...held]) });
  storeIds(
    services,
    sources,
    (owner) => scheduled.find((notification) => notification.owner === owner)?.id ?? null,
  );
  await dismissAnsweredCheckIns(services, tray);
  return { isAllowed, unscheduled: [...unscheduled] };
}
