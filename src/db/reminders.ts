import { and, desc, eq, gt, inArray, lte, or } from 'drizzle-orm/sql';

import type { Database } from './database';
import { readMemo } from './memos';
import { reminders } from './schema';
import { readSettings } from './settings';
import {
  compareWallTimes,
  firstDayAhead,
  readClock,
  splitWallTime,
  wallTime,
  type Clock,
  type WallTime,
} from '../core/clock';
import { shiftDay } from '../core/days';
import { datedId, reminderOwner } from '../core/notifications/alert';
import { recentlyFired, ZONE_GAP_DAYS } from '../core/notifications/travel';
import type { Reminder } from '../core/records';
import { nextFirings } from '../core/tools/reminders';

/** The id is that of its next notification, or null when none is scheduled. */
export type StoredReminder = Reminder & { notificationId: string | null };

const isOneOff = eq(reminders.repeat, 'none');
// Listed rather than negated, so that the index serves it.
const repeats = inArray(reminders.repeat, ['daily', 'weekdays', 'weekly', 'monthly']);

/** Those that can still fire after the given time. */
export function remindersAfter(db: Database, time: WallTime): StoredReminder[] {
  return db
    .select()
    .from(reminders)
    .where(or(repeats, and(isOneOff, gt(reminders.at, time))))
    .all();
}

/** One-off reminders whose time has come, latest first. */
function remindersUpTo(db: Database, time: WallTime, limit: number): StoredReminder[] {
  return db
    .select()
    .from(reminders)
    .where(and(isOneOff, lte(reminders.at, time)))
    .orderBy(desc(reminders.at))
    .limit(limit)
    .all();
}

export function putReminder(db: Database, reminder: Reminder): void {
  db.insert(reminders)
    .values(reminder)
    .onConflictDoUpdate({ target: reminders.id, set: reminder })
    .run();
}

export function setReminderNotification(
  db: Database,
  id: string,
  notificationId: string | null,
): void {
  db.update(reminders).set({ notificationId }).where(eq(reminders.id, id)).run();
}

export function deleteReminder(db: Database, id: string): void {
  db.delete(reminders).where(eq(reminders.id, id)).run();
}

/** `next` is null once a one-off has come. */
export type ReminderLine = { reminder: StoredReminder; next: WallTime | null };

/** Those to come, soonest first and whether on or off, then those that have passed, latest first. */
export function listReminders(db: Database, clock: Clock, earlierLimit: number): ReminderLine[] {
  const { weekendDays } = readSettings(db);
  const now = clock.now();
  const zone = clock.timeZone();
  const fired = recentlyFired(readMemo(db, 'firingTimes') ?? {}, now);
  const lastNight = wallTime(shiftDay(readClock(clock).today, -1), '23:59');

  const upcoming: { reminder: StoredReminder; next: WallTime }[] = [];
  const passed = remindersUpTo(db, lastNight, earlierLimit);
  for (const reminder of remindersAfter(db, lastNight)) {
    const from = firstDayAhead(splitWallTime(reminder.at).time, now, zone);
    const next = nextFirings(reminder, weekendDays, from, ZONE_GAP_DAYS + 1).find(
      (at) => !(datedId(reminderOwner(reminder.id), at) in fired),
    );
    if (next) upcoming.push({ reminder, next });
    else passed.push(reminder);
  }

  upcoming.sort((a, b) => compareWallTimes(a.next, b.next));
  passed.sort((a, b) => compareWallTimes(b.at, a.at));
  return [...upcoming, ...passed.map((reminder) => ({ reminder, next: null }))];
}
