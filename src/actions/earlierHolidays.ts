import { commit } from './commit';
import { holidayData, holidayListStart, readHolidayList } from './holidayList';
import type { Services } from './services';
import { chosenDays } from '../core/holidays/lists';
import type { NamedDay } from '../core/holidays/types';
import { readClock } from '../core/time/clock';
import { monthOf, shiftDay, shiftMonth, yearOf, yearStart, type Day } from '../core/time/days';
import type { Database } from '../db/database';
import { hasEntriesBefore } from '../db/entries';
import { deleteListedHolidays, insertListedHolidays } from '../db/holidays';

/** What `extendHolidayList` would add. If that is nothing, there is nothing to offer. */
export function earlierHolidays(db: Database, day: Day): NamedDay[] {
  const start = holidayListStart(db);
  if (start === null || day >= start) return [];
  const list = readHolidayList(db);
  // From January, so that quarter and year reports are right too.
  const range = { first: yearStart(day), last: shiftDay(start, -1) };
  return list ? chosenDays(holidayData(), list, range) : [];
}

/**
 * Extends the chosen list back to cover the day, inside the caller's transaction. So does its undo.
 * The caller announces 'settings'.
 */
export function extendHolidayList(tx: Database, day: Day): { undo: (tx: Database) => void } {
  const added = earlierHolidays(tx, day);
  insertListedHolidays(tx, added);
  return { undo: (later) => deleteListedHolidays(later, added) };
}

/** Extends the list to an earlier year that is being logged, unless a logged month would change. */
export function extendHolidayListForLog(services: Services, dates: Day[]): void {
  const { db, clock } = services;
  const [day] = [...dates].sort();
  if (!day || yearOf(day) >= yearOf(readClock(clock).today)) return;

  const last = earlierHolidays(db, day).at(-1);
  if (!last || hasEntriesBefore(db, shiftMonth(monthOf(last.date), 1))) return;
  commit(services, 'settings', (tx) => extendHolidayList(tx, day));
}
