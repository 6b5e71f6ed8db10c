import { inTurn } from './inTurn';
import type { Services } from './services';
import { readClock, wallTime } from '../core/clock';
import { daysFrom, shiftDay } from '../core/days';
import {
  CHECK_IN_OWNER,
  datedId,
  reminderOwner,
  SALARY_OWNER,
  type Alert,
} from '../core/notifications/alert';
import { includesAlert, isRunningLate, mayBeRepeatingLate } from '../core/notifications/pending';
import { plannedAlerts, type AlertSources } from '../core/notifications/plan';
import { latestFocusSessions, openFocusSession } from '../db/focus';
import { readDays } from '../db/months';
import { remindersAfter, setReminderNotification, type StoredReminder } from '../db/reminders';
import { readSalary, setSalaryNotification, type StoredSalary } from '../db/salary';
import { readSettings } from '../db/settings';

// Long enough to reach past a month of leave with the app closed.
const CHECK_IN_DAYS = 42;

type StoredSources = Omit<AlertSources, 'reminders' | 'salary'> & {
  reminders: StoredReminder[];
  salary: StoredSalary | null;
};

function readSources({ db, clock, readLocale }: Services): StoredSources {
  const { weekendDays, checkIn, checkInTime } = readSettings(db);
  const { today } = readClock(clock);
  return {
    weekendDays,
    checkIn: checkIn
      ? {
          time: checkInTime,
          comingDays: readDays(db, daysFrom(today, CHECK_IN_DAYS), today),
          locale: readLocale(),
        }
      : null,
    // From yesterday, to know a reminder that Android has yet to deliver.
    reminders: remindersAfter(db, wallTime(shiftDay(today, -1), '00:00')),
    salary: readSalary(db),
    latestFocus: openFocusSession(db) ?? latestFocusSessions(db, 1)[0] ?? null,
  };
}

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

/**
 * `renew` also schedules what seems to be pending. Android's list outlives its alarms after a
 * force stop, and an alarm keeps the zone and the exactness that it was set with.
 */
export type SyncMode = 'changes' | 'renew';

type Outcome = { isAllowed: boolean; unscheduled: string[] };

/** Returns those that the phone refused. One refusal doesn't stop the rest. */
async function scheduleEach({ notifier, logError }: Services, alerts: Alert[]): Promise<Alert[]> {
  const refused: Alert[] = [];
  for (const alert of alerts) {
    await notifier.schedule(alert).catch((error: unknown) => {
      logError(error);
      refused.push(alert);
    });
  }
  return refused;
}

async function dismissAnsweredCheckIn(
  { notifier }: Services,
  { checkIn }: AlertSources,
): Promise<void> {
  const today = checkIn?.comingDays[0];
  if (checkIn && today?.entry)
    await notifier.dismiss(datedId(CHECK_IN_OWNER, wallTime(today.date, checkIn.time)));
}

async function matchPhone(services: Services, mode: SyncMode): Promise<Outcome> {
  const { notifier, clock } = services;
  const [isAllowed, pending] = await Promise.all([notifier.isAllowed(), notifier.pending()]);
  const sources = readSources(services);
  const planned = plannedAlerts(sources, clock);
  const wanted = isAllowed ? planned : [];

  const isOutdated = (alert: Alert): boolean =>
    !includesAlert(wanted, alert) && !isRunningLate(alert, sources, clock);
  for (const { id } of pending.filter(isOutdated)) await notifier.cancel(id);

  const isNeeded = (alert: Alert): boolean =>
    !includesAlert(pending, alert) || (mode === 'renew' && !mayBeRepeatingLate(alert, clock));
  const refused = isAllowed ? await scheduleEach(services, wanted.filter(isNeeded)) : planned;

  function nextIdOf(owner: string): string | null {
    const next = planned.find((alert) => alert.owner === owner);
    return next && !refused.includes(next) ? next.id : null;
  }

  storeIds(services, sources, nextIdOf);
  await dismissAnsweredCheckIn(services, sources);
  return {
    isAllowed,
    unscheduled: refused.map(({ owner }) => owner).filter((owner) => nextIdOf(owner) === null),
  };
}

/** Makes the phone's pending notifications match the records. */
export function syncNotifications(
  services: Services,
  mode: SyncMode = 'changes',
): Promise<Outcome> {
  return inTurn(services.notifier, () => matchPhone(services, mode));
}

export function wantsNotifications(services: Services): boolean {
  return plannedAlerts(readSources(services), services.clock).length > 0;
}
