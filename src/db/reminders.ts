import { and, desc, eq, gt, inArray, lte, or } from 'drizzle-orm/sql';

import type { Database } from './database';
import { reminders } from './schema';
import type { WallTime } from '../core/time/wallTime';
import type { Reminder } from '../core/tools/types';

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
export function remindersUpTo(db: Database, time: WallTime, limit: number): StoredReminder[] {
  return db
    .select()
    .from(reminders)
    .where(and(isOneOff, lte(reminders.at, time)))
    .orderBy(desc(reminders.at))
    .limit(limit)
    .all();
}

export function upsertReminder(db: Database, reminder: Reminder): void {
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
