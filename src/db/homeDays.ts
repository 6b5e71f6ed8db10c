import { and, between, eq, gte, or, sql } from 'drizzle-orm/sql';

import type { Database } from './database';
import { readDates } from './days';
import { prepareOnce } from './prepared';
import { entries, plans } from './schema';
import {
  homeDayUse,
  passesLimit,
  type HomeDays,
  type HomeDayUse,
} from '../core/attendance/homeDayLimit';
import type { Day } from '../core/time/days';
import { monthRange } from '../core/time/ranges';

// SQLite does the counting, so that a tap never reads a whole year's entries.
const homeDaysQuery = prepareOnce((db) => {
  const [first, last] = [sql.placeholder('first'), sql.placeholder('last')];
  const hasWfh = or(eq(entries.status, 'wfh'), eq(entries.otherHalf, 'wfh'));
  const isComing = gte(plans.date, sql.placeholder('today'));
  return db
    .select({
      used: db.$count(entries, and(between(entries.date, first, last), hasWfh)),
      planDates: sql<string | null>`group_concat(${plans.date})`,
    })
    .from(plans)
    .where(and(between(plans.date, first, last), isComing, eq(plans.plannedStatus, 'wfh')))
    .prepare();
});

export function readHomeDays(db: Database, year: string, limit: number, today: Day): HomeDays {
  const row = homeDaysQuery(db).get({ ...monthRange(`${year}-01`, `${year}-12`), today });
  return { year, limit, used: row?.used ?? 0, planDates: row?.planDates?.split(',') ?? [] };
}

/** The year's home days, if with the planned ones they pass the limit. */
export function readOverLimit(
  db: Database,
  year: string,
  limit: number,
  today: Day,
): HomeDayUse | undefined {
  const homeDays = readHomeDays(db, year, limit, today);
  if (homeDays.used + homeDays.planDates.length <= limit) return undefined;
  const use = homeDayUse(homeDays, readDates(db, homeDays.planDates, today));
  return passesLimit(use) ? use : undefined;
}
