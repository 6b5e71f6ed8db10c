import { inArray } from 'drizzle-orm/sql';

import type { Database } from './database';
import { entries, plans } from './schema';
import type { Day } from '../core/days';
import type { DayEntry, Plan } from '../core/records';

/** Everything stored for some dates. */
export type DayRows = { dates: Day[]; entries: DayEntry[]; plans: Plan[] };

export function readDayRows(db: Database, dates: Day[]): DayRows {
  return {
    dates,
    entries: db.select().from(entries).where(inArray(entries.date, dates)).all(),
    plans: db.select().from(plans).where(inArray(plans.date, dates)).all(),
  };
}

export function clearDays(db: Database, dates: Day[]): void {
  db.delete(entries).where(inArray(entries.date, dates)).run();
  db.delete(plans).where(inArray(plans.date, dates)).run();
}

/** For undo. It skips the date checks, because the rows were legal when they were stored. */
export function restoreDayRows(db: Database, rows: DayRows): void {
  db.transaction((tx) => {
    clearDays(tx, rows.dates);
    if (rows.entries.length > 0) tx.insert(entries).values(rows.entries).run();
    if (rows.plans.length > 0) tx.insert(plans).values(rows.plans).run();
  });
}
