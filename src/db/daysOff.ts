import { between, lte, max, sql } from 'drizzle-orm';

import type { Database } from './database';
import { daysOff } from './schema';
import type { DaysOffPattern } from '../core/attendance/types';
import type { DayRange } from '../core/time/ranges';

/** The patterns that hold on any day of the range, in order. */
export function readDaysOffPatterns(db: Database, { first, last }: DayRange): DaysOffPattern[] {
  const inForce = db
    .select({ from: max(daysOff.from) })
    .from(daysOff)
    .where(lte(daysOff.from, first));
  return db
    .select()
    .from(daysOff)
    .where(between(daysOff.from, sql`coalesce((${inForce}), ${first})`, last))
    .orderBy(daysOff.from)
    .all();
}
