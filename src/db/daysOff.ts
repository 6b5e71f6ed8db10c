import { and, eq } from 'drizzle-orm/sql';

import type { Database } from './database';
import { daysOff, holidays } from './schema';
import { readSettings } from './settings';
import { whyNotDaysOff } from '../core/attendance/dayRules';
import type { DaysOffPattern } from '../core/attendance/types';
import { UserError } from '../core/input/errors';
import type { Day } from '../core/time/days';
import { KIND_NAMES } from '../core/wording/days';

export function listDaysOffPatterns(db: Database): DaysOffPattern[] {
  return db.select().from(daysOff).orderBy(daysOff.from).all();
}

/** Replaces any pattern that begins on the same day. Refuses one that leaves no working day. */
export function upsertDaysOffPattern(db: Database, pattern: DaysOffPattern): void {
  const reason = whyNotDaysOff(pattern, readSettings(db).weekendDays);
  if (reason) throw new UserError(reason);
  db.insert(daysOff)
    .values(pattern)
    .onConflictDoUpdate({ target: daysOff.from, set: pattern })
    .run();
}

export function deleteDaysOffPattern(db: Database, from: Day): void {
  db.delete(daysOff).where(eq(daysOff.from, from)).run();
}

/** A single day off is a row among the holidays. It takes the place of one from a list. */
export function insertSingleDayOff(db: Database, date: Day): void {
  const row = { date, name: KIND_NAMES.dayOff, fromList: false, dayOff: true };
  db.insert(holidays)
    .values(row)
    .onConflictDoUpdate({ target: holidays.date, set: row, setWhere: eq(holidays.fromList, true) })
    .run();
}

export function deleteSingleDayOff(db: Database, date: Day): void {
  db.delete(holidays)
    .where(and(eq(holidays.date, date), eq(holidays.dayOff, true)))
    .run();
}
