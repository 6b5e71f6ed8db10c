import { eq } from 'drizzle-orm/sql';

import type { Database } from './database';
import { overruledDays } from './schema';
import type { Day } from '../core/time/days';

export function wasOverruled(db: Database, date: Day): boolean {
  return db.select().from(overruledDays).where(eq(overruledDays.date, date)).get() !== undefined;
}

export function markOverruled(db: Database, dates: Day[]): void {
  if (dates.length === 0) return;
  db.insert(overruledDays)
    .values(dates.map((date) => ({ date })))
    .onConflictDoNothing()
    .run();
}
