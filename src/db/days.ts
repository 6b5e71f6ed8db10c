import { between } from 'drizzle-orm/sql';

import type { Database } from './database';
import { readDaysOffPatterns } from './daysOff';
import { entries, holidays, pastWeekends, plans } from './schema';
import { readSettings } from './settings';
import { calendarDays, type CalendarDay } from '../core/attendance/calendar';
import { UserError } from '../core/input/errors';
import type { Settings } from '../core/settings/settings';
import { monthOf, type Day } from '../core/time/days';
import { rangeAround, type DayRange } from '../core/time/ranges';

/** Every query is a range on a primary key, so its cost ignores the rest of the history. */
export function readDays(
  db: Database,
  range: DayRange,
  today: Day,
  settings: Settings = readSettings(db),
): CalendarDay[] {
  const { first, last } = range;
  const months = between(pastWeekends.month, monthOf(first), monthOf(last));
  return calendarDays(
    {
      range,
      weekendDays: settings.weekendDays,
      pastWeekends: db.select().from(pastWeekends).where(months).all(),
      entries: db
        .select()
        .from(entries)
        .where(between(entries.date, first, last))
        .all(),
      plans: db
        .select()
        .from(plans)
        .where(between(plans.date, first, last))
        .all(),
      holidays: db
        .select()
        .from(holidays)
        .where(between(holidays.date, first, last))
        .all(),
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
