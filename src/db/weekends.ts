import { gte } from 'drizzle-orm/sql';

import type { Database } from './database';
import { firstEntryDate } from './entries';
import { pastWeekends } from './schema';
import { readSettings, updateSettings } from './settings';
import { whyNotWeekend } from '../core/attendance/dayRules';
import { UserError } from '../core/input/errors';
import {
  monthOf,
  eachMonth,
  shiftMonth,
  yearOf,
  type Month,
  type Weekday,
} from '../core/time/days';

export function hasKeptWeekends(db: Database): boolean {
  return db.select().from(pastWeekends).limit(1).get() !== undefined;
}

// From January of the first entry's year, so that quarter and year reports stand too.
function keepWeekendBefore(db: Database, from: Month): void {
  const firstEntry = firstEntryDate(db);
  if (firstEntry === null || monthOf(firstEntry) >= from) return;

  const { weekendDays } = readSettings(db);
  const months = eachMonth(`${yearOf(firstEntry)}-01`, shiftMonth(from, -1));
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
