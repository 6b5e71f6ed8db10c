import type { Services } from './services';
import { calendarDays, type CalendarDay } from '../core/calendar';
import { readClock, wallTime } from '../core/clock';
import { monthOf, shiftDay, type Day } from '../core/days';
import { FOCUS_OWNER, type Alert } from '../core/notifications/alert';
import type { AlertSources } from '../core/notifications/firings';
import { ZONE_GAP_DAYS } from '../core/notifications/travel';
import type { Database } from '../db/database';
import { latestFocusSessions, openFocusSession } from '../db/focus';
import { readMonths } from '../db/months';
import { remindersAfter, type StoredReminder } from '../db/reminders';
import { readSalary, type StoredSalary } from '../db/salary';
import { readSettings } from '../db/settings';

// Long enough to reach past a month of leave with the app closed.
const CHECK_IN_DAYS = 42;

export type StoredSources = Omit<AlertSources, 'reminders' | 'salary'> & {
  reminders: StoredReminder[];
  salary: StoredSalary | null;
};

function readCheckInDays(db: Database, first: Day, today: Day): CalendarDay[] {
  const last = shiftDay(today, CHECK_IN_DAYS - 1);
  return readMonths(db, monthOf(first), monthOf(last))
    .flatMap((records) => calendarDays(records, today))
    .filter(({ date }) => date >= first && date <= last);
}

export function readAlertSources(
  { db, clock, readLocale }: Services,
  pending: Alert[],
): StoredSources {
  const { weekendDays, checkIn, checkInTime } = readSettings(db);
  const { today } = readClock(clock);
  // A firing of the last days may still be owed.
  const first = shiftDay(today, -ZONE_GAP_DAYS);
  // A finished session matters only while the phone has yet to announce its end.
  const awaitsFocus = pending.some(({ owner }) => owner === FOCUS_OWNER);
  return {
    weekendDays,
    checkIn: checkIn
      ? { time: checkInTime, days: readCheckInDays(db, first, today), locale: readLocale() }
      : null,
    reminders: remindersAfter(db, wallTime(first, '00:00')),
    salary: readSalary(db),
    latestFocus:
      openFocusSession(db) ?? (awaitsFocus ? (latestFocusSessions(db, 1)[0] ?? null) : null),
  };
}
