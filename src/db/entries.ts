import { inArray, min } from 'drizzle-orm/sql';

import type { Database } from './database';
import { prepareOnce } from './prepared';
import { entries, plans } from './schema';
import type { CalendarDay } from '../core/attendance/calendar';
import { assertAllowed, whyNotLog } from '../core/attendance/dayRules';
import type { DayEntry } from '../core/attendance/types';
import type { Moment } from '../core/time/clock';
import { monthOf, type Day, type Month } from '../core/time/days';

export type EntryFields = Pick<DayEntry, 'status' | 'source'> &
  Partial<Omit<DayEntry, 'date' | 'createdAt' | 'updatedAt' | 'recordedOn'>>;

const firstDateQuery = prepareOnce((db) =>
  db
    .select({ date: min(entries.date) })
    .from(entries)
    .prepare(),
);

export function firstEntryDate(db: Database): Day | null {
  return firstDateQuery(db).get()?.date ?? null;
}

export function hasEntriesBefore(db: Database, month: Month): boolean {
  const first = firstEntryDate(db);
  return first !== null && monthOf(first) < month;
}

/** Logs the days and removes their plans. Refuses a weekend, a future day and a second entry. */
export function insertEntries(
  tx: Database,
  days: CalendarDay[],
  fields: EntryFields,
  now: Moment,
): void {
  if (days.length === 0) return;
  assertAllowed(days.map((day) => whyNotLog(day, now.today)));

  const stamps = { createdAt: now.timestamp, updatedAt: now.timestamp, recordedOn: now.today };
  tx.insert(entries)
    .values(days.map(({ date }) => ({ date, ...fields, ...stamps })))
    .run();

  const planned = days.flatMap(({ plan }) => plan?.date ?? []);
  if (planned.length > 0) tx.delete(plans).where(inArray(plans.date, planned)).run();
}

/** A field that is undefined keeps its value. Setting the status records the day anew. */
export function updateEntries(
  db: Database,
  dates: Day[],
  fields: Partial<EntryFields>,
  now: Moment,
): void {
  if (dates.length === 0) return;
  db.update(entries)
    .set({ ...fields, updatedAt: now.timestamp, recordedOn: fields.status && now.today })
    .where(inArray(entries.date, dates))
    .run();
}
