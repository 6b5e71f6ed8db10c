import { and, between, eq, gte } from 'drizzle-orm/sql';

import type { Database } from './database';
import { holidays } from './schema';
import { readSettings, updateSettings } from './settings';
import type { NamedDay } from '../core/holidays/lists';
import type { Holiday } from '../core/holidays/types';
import { UserError } from '../core/input/errors';
import type { Day } from '../core/time/days';

export function holidaysInYear(db: Database, year: string): Holiday[] {
  return db
    .select()
    .from(holidays)
    .where(
      and(between(holidays.date, `${year}-01-01`, `${year}-12-31`), eq(holidays.dayOff, false)),
    )
    .orderBy(holidays.date)
    .all();
}

/** Marks a day by hand, or unmarks it. The chosen list remembers not to bring it back. */
export function setHoliday(db: Database, date: Day, holiday: Holiday | null): void {
  db.transaction((tx) => {
    tx.delete(holidays).where(eq(holidays.date, date)).run();
    if (holiday) tx.insert(holidays).values(holiday).run();

    const list = readSettings(tx).holidayList;
    if (!list) return;
    const others = list.unmarked.filter((other) => other !== date);
    updateSettings(tx, {
      holidayList: { ...list, unmarked: holiday ? others : [...others, date] },
    });
  });
}

/** Marks a day by hand, unless it is a holiday already. */
export function insertHoliday(db: Database, { date, name }: NamedDay): void {
  const existing = db.select().from(holidays).where(eq(holidays.date, date)).get();
  if (existing) throw new UserError(`That day is already a holiday: ${existing.name}`);
  setHoliday(db, date, { date, name, fromList: false, dayOff: false });
}

/** A date that is a holiday already keeps its name. */
export function insertListedHolidays(db: Database, days: NamedDay[]): void {
  if (days.length === 0) return;
  db.insert(holidays)
    .values(days.map((day) => ({ ...day, fromList: true })))
    .onConflictDoNothing()
    .run();
}

export function deleteListedHolidaysFrom(db: Database, from: Day): void {
  db.delete(holidays)
    .where(and(gte(holidays.date, from), eq(holidays.fromList, true)))
    .run();
}
