import type { Services } from './services';
import { readClock, wallTime } from '../core/clock';
import { daysFrom, shiftDay } from '../core/days';
import { reminderOwner, SALARY_OWNER, type Alert } from '../core/notifications/alert';
import {
  includesAlert,
  isRunningLate,
  plannedAlerts,
  type AlertSources,
} from '../core/notifications/plan';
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

/** Makes the phone's pending notifications match the records. */
export async function syncNotifications(services: Services): Promise<void> {
  const { notifier, clock, logError } = services;
  const [isAllowed, pending] = await Promise.all([notifier.isAllowed(), notifier.pending()]);
  const sources = readSources(services);
  const wanted = isAllowed ? plannedAlerts(sources, clock) : [];

  for (const alert of pending) {
    if (!includesAlert(wanted, alert) && !isRunningLate(alert, sources, clock))
      await notifier.cancel(alert.id);
  }

  // One refusal doesn't stop the rest. Its item shows as not scheduled, and is tried next time.
  const refused: Alert[] = [];
  for (const alert of wanted.filter((each) => !includesAlert(pending, each))) {
    await notifier.schedule(alert).catch((error: unknown) => {
      logError(error);
      refused.push(alert);
    });
  }

  storeIds(services, sources, (owner) => {
    const next = wanted.find((alert) => alert.owner === owner);
    return next && !refused.includes(next) ? next.id : null;
  });
}
