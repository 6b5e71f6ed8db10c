import { and, between, eq, gte, inArray, type SQL } from 'drizzle-orm/sql';

import type { Database } from './database';
import { holidays } from './schema';
import { readSettings, updateSettings } from './settings';
import type { Holiday, NamedDay } from '../core/holidays/types';
import { UserError } from '../core/input/errors';
import type { Day } from '../core/time/days';
import { yearRange, type DayRange } from '../core/time/ranges';

/** Includes the single days off, which share this table. */
export function holidaysIn(db: Database, { first, last }: DayRange): Holiday[] {
  return db
    .select()
    .from(holidays)
    .where(between(holidays.date, first, last))
    .orderBy(holidays.date)
    .all();
}

export function holidaysInYear(db: Database, year: string): Holiday[] {
  return holidaysIn(db, yearRange(year)).filter(({ dayOff }) => !dayOff);
}

export function firstListedHoliday(db: Database): Day | null {
  const dates = db
    .select({ date: holidays.date })
    .from(holidays)
    .where(eq(holidays.fromList, true));
  return dates.orderBy(holidays.date).limit(1).get()?.date ?? null;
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
  if (existing?.dayOff) throw new UserError('That day is already marked as a day off.');
  if (existing) throw new UserError(`That day is already a holiday: ${existing.name}`);
  setHoliday(db, date, { date, name, fromList: false, dayOff: false });
}

/** A date that is a holiday already keeps its name. */
export function insertListedHolidays(db: Database, days: NamedDay[]): void {
  if (days.length === 0) return;
  db.insert(holidays)
    .values(days.map(({ date, name }) => ({ date, name, fromList: true })))
    .onConflictDoNothing()
    .run();
}

export function deleteListedHolidaysFrom(db: Database, from: Day): void {
  db.delete(holidays)
    .where(and(gte(holidays.date, from), eq(holidays.fromList, true)))
    .run();
}

function listedOn(days: NamedDay[]): SQL | undefined {
  const dates = days.map(({ date }) => date);
  return and(inArray(holidays.date, dates), eq(holidays.fromList, true));
}

export function deleteListedHolidays(db: Database, days: NamedDay[]): void {
  db.delete(holidays).where(listedOn(days)).run();
}

/** From now on the days count as marked by hand. */
export function detachFromList(db: Database, days: NamedDay[]): void {
  db.update(holidays).set({ fromList: false }).where(listedOn(days)).run();
}
