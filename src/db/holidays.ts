import { and, between, eq } from 'drizzle-orm/sql';

import type { Database } from './database';
import { holidays } from './schema';
import type { Holiday } from '../core/records';

export function holidaysInYear(db: Database, year: string): Holiday[] {
  return db
    .select()
    .from(holidays)
    .where(between(holidays.date, `${year}-01-01`, `${year}-12-31`))
    .orderBy(holidays.date)
    .all();
}

export function putHoliday(db: Database, holiday: Holiday): void {
  db.insert(holidays)
    .values(holiday)
    .onConflictDoUpdate({ target: holidays.date, set: holiday })
    .run();
}

/** A date that is a holiday already keeps its name. */
export function addHolidays(db: Database, rows: Holiday[]): void {
  for (const row of rows) db.insert(holidays).values(row).onConflictDoNothing().run();
}

/** Matches the name too, so that a list never removes a holiday that the user added. */
export function removeHoliday(db: Database, { date, name }: Holiday): void {
  db.delete(holidays)
    .where(and(eq(holidays.date, date), eq(holidays.name, name)))
    .run();
}
