import { inArray } from 'drizzle-orm/sql';

import type { Database } from './database';
import { entries } from './schema';
import type { Day } from '../core/days';

/** Those of the dates that have an entry. */
export function loggedAmong(db: Database, dates: Day[]): Day[] {
  if (dates.length === 0) return [];
  const rows = db.select({ date: entries.date }).from(entries).where(inArray(entries.date, dates));
  return rows.all().map(({ date }) => date);
}
