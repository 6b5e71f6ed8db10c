import { inArray } from 'drizzle-orm/sql';

import type { Database } from './database';
import { readDates } from './days';
import { entries, plans } from './schema';
import type { Moment } from '../core/clock';
import { monthOf, type Day, type Month } from '../core/days';
import { refuseIfAny, whyNotLog } from '../core/logging';
import type { DayEntry } from '../core/records';

type EntryFields = Pick<DayEntry, 'status' | 'source'> &
  Partial<Pick<DayEntry, 'note' | 'officeName' | 'arrivedAt' | 'leftAt'>>;

export function firstEntryDate(db: Database): Day | null {
  const dates = db.select({ date: entries.date }).from(entries);
  return dates.orderBy(entries.date).limit(1).get()?.date ?? null;
}

export function hasEntriesBefore(db: Database, month: Month): boolean {
  const first = firstEntryDate(db);
  return first !== null && monthOf(first) < month;
}

/** Logs the days and removes their plans. Refuses a weekend, a future day and a second entry. */
export function addEntries(db: Database, dates: Day[], fields: EntryFields, now: Moment): void {
  if (dates.length === 0) return;
  refuseIfAny(readDates(db, dates, now.today).map((day) => whyNotLog(day, now.today)));

  const stamps = { createdAt: now.timestamp, updatedAt: now.timestamp };
  const rows = dates.map((date) => ({ date, ...fields, ...stamps }));
  db.transaction((tx) => {
    tx.insert(entries).values(rows).run();
    tx.delete(plans).where(inArray(plans.date, dates)).run();
  });
}

/** A field that is undefined keeps its value. */
export function amendEntries(
  db: Database,
  dates: Day[],
  fields: Partial<EntryFields>,
  now: Moment,
): void {
  if (dates.length === 0) return;
  db.update(entries)
    .set({ ...fields, updatedAt: now.timestamp })
    .where(inArray(entries.date, dates))
    .run();
}
