import isEqual from 'fast-deep-equal';

import { commit } from './commit';
import { extendHolidayListForLog } from './holidays';
import type { Services } from './services';
import { shareOf, toDates, type CalendarDay } from '../core/attendance/calendar';
import {
  assertAllowed,
  whyNotLog,
  whyNotPlan,
  whyNotSetStatus,
  whyNotWorked,
  type SkipReason,
} from '../core/attendance/dayRules';
import {
  hasStatus,
  stampedHours,
  withFittingDetails,
  withStatuses,
  type EntryDetails,
} from '../core/attendance/details';
import { passesLimit, type HomeDayUse } from '../core/attendance/homeDayLimit';
import { STATUSES, type DayEntry, type DayStatus, type Status } from '../core/attendance/types';
import type { Settings } from '../core/settings/settings';
import { readClock, type Moment } from '../core/time/clock';
import { yearOf, type Day } from '../core/time/days';
import type { Database } from '../db/database';
import { deleteDays, restoreDays } from '../db/dayRows';
import { readDates } from '../db/days';
import { insertEntries, updateEntries, type EntryFields } from '../db/entries';
import { readHomeDayUse } from '../db/homeDays';
import { markOverruled } from '../db/overruledDays';
import { upsertPlans } from '../db/plans';
import { readSettings } from '../db/settings';

export type Edit = {
  changed: Day[];
  skipped: SkipReason[];
  /** Set if the edit added a home day to a year that is now over the user's limit. */
  overLimit: HomeDayUse | undefined;
  undo: () => void;
};

type Steps = {
  whyNot?: (day: CalendarDay, today: Day) => SkipReason | null;
  isNeeded: (day: CalendarDay) => boolean;
  /** The status that the edit logs or plans on the day, if any. */
  statusOf?: (day: CalendarDay) => Status | null;
  apply: (tx: Database, days: CalendarDay[], now: Moment, settings: Settings) => void;
};

function findOverLimit(
  db: Database,
  homeDays: CalendarDay[],
  limit: number | null,
  today: Day,
): HomeDayUse | undefined {
  if (limit === null) return undefined;
  const added = homeDays.filter((day) => shareOf(day, 'wfh') === 0);
  const years = [...new Set(toDates(added).map(yearOf))];
  return years.map((year) => readHomeDayUse(db, year, limit, today)).find(passesLimit);
}

/** One transaction with one undo. It skips forbidden days, and refuses if that is all of them. */
function editDays(services: Services, dates: Day[], steps: Steps): Edit {
  const { whyNot, isNeeded, statusOf, apply } = steps;
  const { db, clock } = services;
  const now = readClock(clock);
  const settings = readSettings(db);
  const days = readDates(db, dates, now.today, settings);
  const skipped = days.flatMap((day) => whyNot?.(day, now.today) ?? []);
  if (skipped.length === days.length) assertAllowed(skipped);

  const allowed = days.filter((day) => !whyNot?.(day, now.today));
  const before = allowed.filter(isNeeded);
  let overLimit: Edit['overLimit'];
  commit(services, 'attendance', (tx) => {
    apply(tx, before, now, settings);
    // Confirming a detected day changes nothing in it, but Auto mode must not withdraw it now.
    markOverruled(tx, toDates(allowed.filter(({ entry }) => entry?.source === 'auto')));
    const homeDays = before.filter((day) => statusOf?.(day) === 'wfh');
    overLimit = findOverLimit(tx, homeDays, settings.homeDayLimit, now.today);
  });
  const undo = (): void => commit(services, 'attendance', (tx) => restoreDays(tx, before));
  return { changed: toDates(before), skipped, overLimit, undo };
}

function manualEntry(status: Status, { usualHomeHours }: Settings): EntryFields {
  const homeHours = stampedHours({ status, otherHalf: null }, usualHomeHours);
  return { status, source: 'manual', homeHours };
}

function loggingSteps(dates: Day[], status: Status, note?: string | null): Required<Steps> {
  // A drag across a holiday or a day off doesn't mean that it was worked, nor across a half day
  // that it was whole. On its own, such a day takes the status.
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

/** Gives a logged day a second status, or with null makes it whole again. */
export function setOtherHalf(services: Services, date: Day, otherHalf: Status | null): Edit {
  return editDays(services, [date], {
    isNeeded: ({ entry }) => entry !== undefined && entry.otherHalf !== otherHalf,
    statusOf: () => otherHalf,
    apply(tx, [day], now, { usualHomeHours }) {
      if (!day?.entry) return;
      updateEntries(tx, [date], withStatuses(day.entry, { otherHalf }, usualHomeHours), now);
    },
  });
}

/** The entry keeps its source, and the day on which it was recorded. */
export function setEntryDetails(services: Services, date: Day, details: EntryDetails): Edit {
  const edited = (entry: DayEntry): DayEntry => withFittingDetails({ ...entry, ...details });
  return editDays(services, [date], {
    isNeeded: ({ entry }) => entry !== undefined && !isEqual(edited(entry), entry),
    apply(tx, [day], now) {
      if (!day?.entry) return;
      const { note, kind, homeHours } = edited(day.entry);
      updateEntries(tx, [date], { note, kind, homeHours }, now);
    },
  });
}

export function planDays(services: Services, dates: Day[], plannedStatus: Status): Edit {
  // Planning a run of days goes round booked leave. On its own, such a day can be planned.
  const keepsLeave = plannedStatus !== 'leave' && dates.length > 1;
  return editDays(services, dates, {
    whyNot: (day, today) =>
      keepsLeave && day.kind === 'bookedLeave' ? 'on leave' : whyNotPlan(day, today),
    isNeeded: ({ plan }) => plan?.plannedStatus !== plannedStatus,
    statusOf: () => plannedStatus,
    apply: (tx, days, now) => upsertPlans(tx, days, plannedStatus, now),
  });
}

export function clearDays(services: Services, dates: Day[]): Edit {
  return editDays(services, dates, {
    whyNot: ({ isRepeated }) => (isRepeated ? 'repeats every week' : null),
    isNeeded: ({ entry, plan }) => entry !== undefined || plan !== undefined,
    apply: (tx, days) => deleteDays(tx, toDates(days)),
  });
}
