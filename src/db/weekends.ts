import { gte } from 'drizzle-orm/sql';

import type { Database } from './database';
import { firstEntryDate } from './entries';
import { firstBookedLeaveDate } from './plans';
import { pastWeekends } from './schema';
import { readSettings, updateSettings } from './settings';
import { whyNotWeekend } from '../core/attendance/dayRules';
import type { Weekends } from '../core/attendance/weekends';
import { UserError } from '../core/input/errors';
import {
  eachMonth,
  monthOf,
  shiftMonth,
  yearOf,
  type Day,
  type Month,
  type Weekday,
} from '../core/time/days';

export function hasKeptWeekends(db: Database): boolean {
  return db.select().from(pastWeekends).limit(1).get() !== undefined;
}

/** The weekend of every date from the given one on. */
export function readWeekends(db: Database, from: Day): Weekends {
  return {
    weekendDays: readSettings(db).weekendDays,
    pastWeekends: db
      .select()
      .from(pastWeekends)
      .where(gte(pastWeekends.month, monthOf(from)))
      .all(),
  };
}

/** The first entry or booked leave before the month. */
export function firstRecordBefore(db: Database, month: Month): Day | null {
  const dates = [firstEntryDate(db), firstBookedLeaveDate(db)];
  return dates.filter((date) => date !== null && monthOf(date) < month).sort()[0] ?? null;
}

// From January of the first record's year, so that quarter and year reports stand too.
function keepWeekendBefore(db: Database, from: Month): void {
  const first = firstRecordBefore(db, from);
  if (first === null) return;

  const { weekendDays } = readSettings(db);
  const months = eachMonth(`${yearOf(first)}-01`, shiftMonth(from, -1));
  db.insert(pastWeekends)
    .values(months.map((month) => ({ month, weekendDays })))
    .onConflictDoNothing()
    .run();
}

/** Changes the weekend from the given month on, or for all months when that is null. */
export function changeWeekend(db: Database, weekendDays: Weekday[], from: Month | null): void {
  const reason = whyNotWeekend(weekendDays);
  if (reason) throw new UserError(reason);

  db.transaction((tx) => {
    if (from === null) {
      tx.delete(pastWeekends).run();
    } else {
      tx.delete(pastWeekends).where(gte(pastWeekends.month, from)).run();
      keepWeekendBefore(tx, from);
    }
    updateSettings(tx, { weekendDays });
  });
}
