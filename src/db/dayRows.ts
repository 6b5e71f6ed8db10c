import { inArray } from 'drizzle-orm/sql';

import type { Database } from './database';
import { entries, plans } from './schema';
import { toDates, type CalendarDay } from '../core/attendance/calendar';
import type { Day } from '../core/time/days';

export function deleteDays(db: Database, dates: Day[]): void {
  db.delete(entries).where(inArray(entries.date, dates)).run();
  db.delete(plans).where(inArray(plans.date, dates)).run();
}

/** For undo. It skips the date checks, because the rows were legal when they were stored. */
export function restoreDays(tx: Database, days: CalendarDay[]): void {
  deleteDays(tx, toDates(days));
  for (const { entry, plan } of days) {
    if (entry) tx.insert(entries).values(entry).run();
    if (plan) tx.insert(plans).values(plan).run();
  }
}
