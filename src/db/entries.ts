import { eq } from 'drizzle-orm/sql';

import type { Database } from './database';
import { readDay } from './months';
import { entries, plans } from './schema';
import type { Moment } from '../core/clock';
import type { Day } from '../core/days';
import { whyNotLog } from '../core/logging';
import type { DayEntry } from '../core/records';
import { Refusal } from '../core/refusal';

type EntryFields = Pick<DayEntry, 'status' | 'source' | 'note'>;

export function firstEntryDate(db: Database): Day | null {
  const dates = db.select({ date: entries.date }).from(entries);
  return dates.orderBy(entries.date).limit(1).get()?.date ?? null;
}

/** Logs a day and removes its plan. Refuses a weekend, a future day and a second entry. */
export function addEntry(db: Database, date: Day, fields: EntryFields, now: Moment): void {
  db.transaction((tx) => {
    const reason = whyNotLog(readDay(tx, date, now.today), now.today);
    if (reason) throw new Refusal(reason);

    const stamps = { createdAt: now.timestamp, updatedAt: now.timestamp };
    tx.insert(entries)
      .values({ date, ...fields, ...stamps })
      .run();
    tx.delete(plans).where(eq(plans.date, date)).run();
  });
}

export function amendEntry(
  db: Database,
  date: Day,
  fields: Partial<EntryFields>,
  now: Moment,
): void {
  db.update(entries)
    .set({ ...fields, updatedAt: now.timestamp })
    .where(eq(entries.date, date))
    .run();
}
