import { sql, type SQL } from 'drizzle-orm/sql';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Database } from './database';
import { jsonRows } from './jsonRows';
import { prepareOnce } from './prepared';
import { daysOff, entries, holidays, pastWeekends, plans, settings } from './schema';
import { calendarDays, type CalendarDay } from '../core/attendance/calendar';
import { UserError } from '../core/input/errors';
import { DEFAULT_SETTINGS } from '../core/settings/settings';
import { compareDates, type Day } from '../core/time/days';
import { rangeAround, type DayRange } from '../core/time/ranges';

const recordsQuery = prepareOnce((db) => {
  const range = sql`(select ${sql.placeholder('first')} as first, ${sql.placeholder('last')} as last)`;
  const inRange = (date: SQLiteColumn): SQL => sql`${date} between first and last`;
  const { from } = daysOff;
  // The pattern of days off that holds on the first day may have begun long before it.
  const patternStart = sql`(select coalesce(max(${from}), first) from ${daysOff} where ${from} <= first)`;
  return db
    .select({
      entries: jsonRows(entries, inRange(entries.date)),
      plans: jsonRows(plans, inRange(plans.date)),
      holidays: jsonRows(holidays, inRange(holidays.date)),
      daysOff: jsonRows(daysOff, sql`${from} between ${patternStart} and last`),
      pastWeekends: jsonRows(
        pastWeekends,
        sql`${pastWeekends.month} between substr(first, 1, 7) and last`,
      ),
      settings: jsonRows(settings, sql`${settings.id} = 1`),
    })
    .from(range)
    .prepare();
});

/** Each table is read by a range on its primary key, so the cost ignores the rest of the history. */
export function readDays(db: Database, range: DayRange, today: Day): CalendarDay[] {
  const records = recordsQuery(db).get(range);
  if (!records) throw new Error('The query for the days returned no row.');

  const { weekendDays, repeatUsualDays, usualDays } = records.settings[0] ?? DEFAULT_SETTINGS;
  return calendarDays(
    {
      ...records,
      range,
      weekendDays,
      daysOff: records.daysOff.sort((a, b) => compareDates(a.from, b.from)),
      repeatedWeekdays: repeatUsualDays ? usualDays : [],
    },
    today,
  );
}

/** The given dates, in calendar order. */
export function readDates(db: Database, dates: Day[], today: Day): CalendarDay[] {
  if (dates.length === 0) return [];
  const wanted = new Set(dates);
  const days = readDays(db, rangeAround(dates), today).filter(({ date }) => wanted.has(date));
  if (days.length !== wanted.size) throw new UserError('That is not a date.');
  return days;
}
