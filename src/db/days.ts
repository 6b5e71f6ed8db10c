import { between, sql, type SQL } from 'drizzle-orm/sql';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';
import { readDaysOffPatterns } from './daysOff';
import { prepareOnce } from './prepared';
import { entries, holidays, pastWeekends, plans } from './schema';
import { readSettings } from './settings';
import { calendarDays, type CalendarDay } from '../core/attendance/calendar';
import { UserError } from '../core/input/errors';
import type { Settings } from '../core/settings/settings';
import { monthOf, type Day } from '../core/time/days';
import { rangeAround, type DayRange } from '../core/time/ranges';

function inRange(key: SQLiteColumn): SQL {
  return between(key, sql.placeholder('first'), sql.placeholder('last'));
}

const weekendsQuery = prepareOnce((db) =>
  db.select().from(pastWeekends).where(inRange(pastWeekends.month)).prepare(),
);
const entriesQuery = prepareOnce((db) =>
  db.select().from(entries).where(inRange(entries.date)).prepare(),
);
const plansQuery = prepareOnce((db) =>
  db.select().from(plans).where(inRange(plans.date)).prepare(),
);
const holidaysQuery = prepareOnce((db) =>
  db.select().from(holidays).where(inRange(holidays.date)).prepare(),
);

/** Every query is a range on a primary key, so its cost ignores the rest of the history. */
export function readDays(
  db: Database,
  range: DayRange,
  today: Day,
  settings: Settings = readSettings(db),
): CalendarDay[] {
  const { first, last } = range;
  const months = { first: monthOf(first), last: monthOf(last) };
  return calendarDays(
    {
      range,
      weekendDays: settings.weekendDays,
      pastWeekends: weekendsQuery(db).all(months),
      entries: entriesQuery(db).all(range),
      plans: plansQuery(db).all(range),
      holidays: holidaysQuery(db).all(range),
      daysOff: readDaysOffPatterns(db, range),
      repeatedWeekdays: settings.repeatUsualDays ? settings.usualDays : [],
    },
    today,
  );
}

/** The given dates, in calendar order. A caller that has read the settings can hand them in. */
export function readDates(
  db: Database,
  dates: Day[],
  today: Day,
  settings?: Settings,
): CalendarDay[] {
  if (dates.length === 0) return [];
  const wanted = new Set(dates);
  const days = readDays(db, rangeAround(dates), today, settings).filter(({ date }) =>
    wanted.has(date),
  );
  if (days.length !== wanted.size) throw new UserError('That is not a date.');
  return days;
}
