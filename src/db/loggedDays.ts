import { inArray, sql } from 'drizzle-orm/sql';

import type { Database } from './database';
import { entries } from './schema';
import type { Day } from '../core/time/days';

// Entries have no index on their creation, so only the newest rows are looked at.
const NEWEST_ROWS = 100;

/** Those of the dates that have an entry. */
export function loggedAmong(db: Database, dates: Day[]): Day[] {
  if (dates.length === 0) return [];
  const rows = db.select({ date: entries.date }).from(entries).where(inArray(entries.date, dates));
  return rows.all().map(({ date }) => date);
}

/** How many entries were made after the timestamp, or at all if it is null. It stops at 100. */
export function countLoggedSince(db: Database, timestamp: string | null): number {
  const newest = db
    .select({ createdAt: entries.createdAt })
    .from(entries)
    .orderBy(sql`rowid desc`)
    .limit(NEWEST_ROWS)
    .as('newest');
  const total = sql<number | null>`sum(${newest.createdAt} > ${timestamp ?? ''})`;
  return db.select({ total }).from(newest).get()?.total ?? 0;
}
