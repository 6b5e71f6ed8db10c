import { inArray } from 'drizzle-orm/sql';

import type { Database } from './database';
import { coffeeDays } from './schema';
import type { Day } from '../core/time/days';
import type { CoffeeDay } from '../core/tools/types';

/** A day with no row has had no coffee. */
export function readCoffeeDays(db: Database, dates: Day[]): CoffeeDay[] {
  const rows = db.select().from(coffeeDays).where(inArray(coffeeDays.date, dates)).all();
  return dates.map((date) => rows.find((row) => row.date === date) ?? { date, count: 0 });
}

export function cupsOn(db: Database, date: Day): number {
  return readCoffeeDays(db, [date])[0]?.count ?? 0;
}

export function addCups(db: Database, date: Day, change: number): void {
  const count = Math.max(0, cupsOn(db, date) + change);
  db.insert(coffeeDays)
    .values({ date, count })
    .onConflictDoUpdate({ target: coffeeDays.date, set: { count } })
    .run();
}
