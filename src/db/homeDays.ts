import { and, between, count, eq, or } from 'drizzle-orm/sql';

import type { Database } from './database';
import { readDates } from './days';
import { entries, plans } from './schema';
import type { HomeDayUse } from '../core/attendance/homeDayLimit';
import type { Day } from '../core/time/days';
import { monthRange, type DayRange } from '../core/time/ranges';

/** SQLite does the counting, so that a tap never reads a whole year's entries. */
function countHomeDays(db: Database, { first, last }: DayRange): number {
  const hasWfh = or(eq(entries.status, 'wfh'), eq(entries.otherHalf, 'wfh'));
  const rows = db.select({ total: count() }).from(entries);
  return rows.where(and(between(entries.date, first, last), hasWfh)).get()?.total ?? 0;
}

/** A plan counts for nothing once its day has passed, or has become a holiday or a day off. */
function countPlannedHomeDays(db: Database, { first, last }: DayRange, today: Day): number {
  const isComing = between(plans.date, first > today ? first : today, last);
  const dates = db
    .select({ date: plans.date })
    .from(plans)
    .where(and(isComing, eq(plans.plannedStatus, 'wfh')))
    .all()
    .map(({ date }) => date);
  return readDates(db, dates, today).filter(({ kind }) => kind === 'plannedWfh').length;
}

export function readHomeDayUse(db: Database, year: string, limit: number, today: Day): HomeDayUse {
  const range = monthRange(`${year}-01`, `${year}-12`);
  return {
    year,
    limit,
    used: countHomeDays(db, range),
    planned: countPlannedHomeDays(db, range, today),
  };
}
