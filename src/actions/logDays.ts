import { extendHolidayListForLog } from './earlierHolidays';
import { editDays, type Edit, type EditSteps } from './editDays';
import type { Services } from './services';
import type { CalendarDay } from '../core/attendance/calendar';
import { whyNotLog, whyNotPlan, whyNotSetStatus, whyNotWorked } from '../core/attendance/dayRules';
import { hasStatus, stampedHours, withStatuses } from '../core/attendance/details';
import { STATUSES, type DayEntry, type DayStatus, type Status } from '../core/attendance/types';
import type { Settings } from '../core/settings/settings';
import { readClock } from '../core/time/clock';
import type { Day } from '../core/time/days';
import { insertEntries, updateEntries, type EntryFields } from '../db/entries';
import { upsertPlans } from '../db/plans';

function manualEntry(status: Status, { usualHomeHours }: Settings): EntryFields {
  const homeHours = stampedHours({ status, otherHalf: null }, usualHomeHours);
  return { status, source: 'manual', homeHours };
}

function loggingSteps(dates: Day[], status: Status, note?: string | null): Required<EditSteps> {
  // Logging several days skips holidays and days off, and keeps half days as they are, since the
  // user only dragged across them. Logging such a day on its own does change it.
  const isAlone = dates.length === 1;
  const differs = (entry: DayEntry): boolean =>
    entry.status !== status || (isAlone && entry.otherHalf !== null);

  function corrected(entry: DayEntry, { usualHomeHours }: Settings): DayEntry {
    const otherHalf = hasStatus(entry, status) ? null : entry.otherHalf;
    return withStatuses(entry, { status, otherHalf }, usualHomeHours);
  }

  return {
    whyNot: (day, today) => (isAlone ? null : whyNotWorked(day)) ?? whyNotSetStatus(day, today),
    isNeeded: ({ entry }) =>
      !entry || differs(entry) || (note !== undefined && note !== entry.note),
    statusOf: () => status,
    apply(tx, days, now, settings) {
      for (const entry of days.flatMap((day) => day.entry ?? [])) {
        // The same status again keeps its source: a detected day is better evidence.
        const fields = differs(entry) ? corrected(entry, settings) : {};
        updateEntries(tx, [entry.date], { ...fields, note }, now);
      }
      const unlogged = days.filter(({ entry }) => !entry);
      insertEntries(tx, unlogged, { ...manualEntry(status, settings), note }, now);
    },
  };
}

/** Logs by hand. Each day keeps its note unless one is given. */
export function logDays(
  services: Services,
  dates: Day[],
  status: Status,
  note?: string | null,
): Edit {
  extendHolidayListForLog(services, dates);
  return editDays(services, dates, loggingSteps(dates, status, note));
}

/** Logs each day with a status of its own. It never replaces an entry. */
export function fillDays(services: Services, statuses: DayStatus[]): Edit {
  const byDate = new Map(statuses.map(({ date, status }) => [date, status]));
  const dates = [...byDate.keys()];
  const statusOf = ({ date }: CalendarDay): Status | null => byDate.get(date) ?? null;

  extendHolidayListForLog(services, dates);
  return editDays(services, dates, {
    whyNot: (day, today) => whyNotWorked(day) ?? whyNotLog(day, today),
    isNeeded: () => true,
    statusOf,
    apply(tx, days, now, settings) {
      for (const status of STATUSES) {
        const own = days.filter((day) => statusOf(day) === status);
        insertEntries(tx, own, manualEntry(status, settings), now);
      }
    },
  });
}

/** For leave that has begun: logs the days up to today, and books those to come. */
export function takeLeave(services: Services, dates: Day[], entries: 'keep' | 'replace'): Edit {
  const { today } = readClock(services.clock);
  const logging = loggingSteps(dates, 'leave');
  const isComing = ({ date, entry }: CalendarDay): boolean => date > today && !entry;

  extendHolidayListForLog(services, dates);
  return editDays(services, dates, {
    whyNot(day) {
      if (isComing(day)) return whyNotPlan(day, today);
      const isKept = entries === 'keep' && day.entry && day.kind !== 'leave';
      return isKept ? 'already logged' : logging.whyNot(day, today);
    },
    isNeeded: ({ kind }) => kind !== 'leave' && kind !== 'bookedLeave',
    apply(tx, days, now, settings) {
      const begun = days.filter((day) => !isComing(day));
      logging.apply(tx, begun, now, settings);
      upsertPlans(tx, days.filter(isComing), 'leave', now);
    },
  });
}

/** Unlike logging by hand, an answer to the check-in never replaces an entry. */
export function answerCheckIn(services: Services, date: Day, status: Status): Edit {
  return editDays(services, [date], {
    isNeeded: () => true,
    statusOf: () => status,
    apply: (tx, days, now, settings) => insertEntries(tx, days, manualEntry(status, settings), now),
  });
}
