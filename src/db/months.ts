import { between, type SQL } from 'drizzle-orm/sql';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';
import { entries, holidays, pastWeekends, plans } from './schema';
import { readSettings } from './settings';
import { readTargets } from './targets';
import { calendarDays, type CalendarDay } from '../core/calendar';
import { dayIn, monthOf, monthsBetween, type Day, type Month } from '../core/days';
import type { MonthRecords } from '../core/records';
import { Refusal } from '../core/refusal';

function byMonth<Row extends { date: Day }>(rows: Row[]): Record<Month, Row[]> {
  const groups: Record<Month, Row[]> = {};
  for (const row of rows) (groups[monthOf(row.date)] ??= []).push(row);
  return groups;
}

/**
 * Reads a run of months with one query a table, and returns the way to look each one up.
 * Every query is a range on a primary key, so its cost ignores the rest of the history.
 */
function readRange(db: Database, first: Month, last: Month): (month: Month) => MonthRecords {
  const inRange = (date: SQLiteColumn): SQL => between(date, dayIn(first, 1), dayIn(last, 31));
  const entriesIn = byMonth(db.select().from(entries).where(inRange(entries.date)).all());
  const plansIn = byMonth(db.select().from(plans).where(inRange(plans.date)).all());
  const holidaysIn = byMonth(db.select().from(holidays).where(inRange(holidays.date)).all());
  const kept = db
    .select()
    .from(pastWeekends)
    .where(between(pastWeekends.month, first, last))
    .all();
  const settings = readSettings(db);
  const targetOf = readTargets(db, first, last);

  return (month) => ({
    month,
    weekendDays: (kept.find((row) => row.month === month) ?? settings).weekendDays,
    entries: entriesIn[month] ?? [],
    plans: plansIn[month] ?? [],
    holidays: holidaysIn[month] ?? [],
    target: targetOf(month),
  });
}

export function readMonth(db: Database, month: Month): MonthRecords {
  return readRange(db, month, month)(month);
}

export function readMonths(db: Database, first: Month, last: Month): MonthRecords[] {
  return monthsBetween(first, last).map(readRange(db, first, last));
}

/** The given dates, in calendar order. */
export function readDays(db: Database, dates: Day[], today: Day): CalendarDay[] {
  const months = [...new Set(dates.map(monthOf))].sort();
  const days = months
    .flatMap((month) => calendarDays(readMonth(db, month), today))
    .filter((day) => dates.includes(day.date));
  if (days.length !== dates.length) throw new Refusal('That is not a date.');
  return days;
}
