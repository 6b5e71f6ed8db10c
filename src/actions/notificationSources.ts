import type { Services } from './services';
import type { NotificationSources } from '../core/notifications/firings';
import { ZONE_GAP_DAYS } from '../core/notifications/travel';
import { readClock } from '../core/time/clock';
import { shiftDay, type Day } from '../core/time/days';
import { wallTime } from '../core/time/wallTime';
import { readDays } from '../db/days';
import { latestFocusSessions, readOpenFocusSession } from '../db/focus';
import { remindersAfter, type StoredReminder } from '../db/reminders';
import { readSalary, type StoredSalary } from '../db/salary';
import { readSettings } from '../db/settings';
import { readWeekends } from '../db/weekends';

// Long enough to reach past a month of leave with the app closed.
const CHECK_IN_DAYS = 42;

export type StoredSources = Omit<NotificationSources, 'reminders' | 'salary'> & {
  reminders: StoredReminder[];
  salary: StoredSalary | null;
};

/** Starts before today, since a flight east may have skipped a firing on an earlier date. */
function firstDayToCheck(today: Day): Day {
  return shiftDay(today, -ZONE_GAP_DAYS);
}

/** What the check-in depends on, with the other items left out. */
export function readCheckInSources({ db, clock, readLocale }: Services): StoredSources {
  const { weekendDays, checkIn, checkInTime } = readSettings(db);
  const { today } = readClock(clock);
  const range = { first: firstDayToCheck(today), last: shiftDay(today, CHECK_IN_DAYS - 1) };
  return {
    weekends: { weekendDays, pastWeekends: [] },
    checkIn: checkIn
      ? { time: checkInTime, days: readDays(db, range, today), locale: readLocale() }
      : null,
    reminders: [],
    salary: null,
    latestFocus: null,
  };
}

export function readNotificationSources(services: Services): StoredSources {
  const { db, clock } = services;
  const from = firstDayToCheck(readClock(clock).today);
  return {
    ...readCheckInSources(services),
    weekends: readWeekends(db, from),
    reminders: remindersAfter(db, wallTime(from, '00:00')),
    salary: readSalary(db),
    latestFocus: readOpenFocusSession(db) ?? latestFocusSessions(db, 1)[0] ?? null,
  };
}
