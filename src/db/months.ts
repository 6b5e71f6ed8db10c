import { between, eq, type SQL } from 'drizzle-orm/sql';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';
import { entries, holidays, pastWeekends, plans } from './schema';
import { readSettings } from './settings';
import { targetFor } from './targets';
import { calendarDays, type CalendarDay } from '../core/calendar';
import { dayIn, monthOf, type Day, type Month } from '../core/days';
import type { MonthRecords } from '../core/records';
import { Refusal } from '../core/refusal';

/** Every query here is a range on a primary key, so its cost ignores the rest of the history. */
export function readMonth(db: Database, month: Month): MonthRecords {
  const inMonth = (date: SQLiteColumn): SQL => between(date, dayIn(month, 1), dayIn(month, 31));
  const kept = db.select().from(pastWeekends).where(eq(pastWeekends.month, month)).get();
  return {
    month,
    weekendDays: (kept ?? readSettings(db)).weekendDays,
    entries: db.select().from(entries).where(inMonth(entries.date)).all(),
    plans: db.select().from(plans).where(inMonth(plans.date)).all(),
    holidays: db.select().from(holidays).where(inMonth(holidays.date)).all(),
    target: targetFor(db, month),
  };
}

/** The given dates in calendar order, reading each of their months once. */
export function readDays(db: Database, dates: Day[], today: Day): CalendarDay[] {
  const months = [...new Set(dates.map(monthOf))].sort();
  const days = months
    .flatMap((month) => calendarDays(readMonth(db, month), today))
    .filter((day) => dates.includes(day.date));
  if (days.length !== dates.length) throw new Refusal('That is not a date.');
  return days;
}
