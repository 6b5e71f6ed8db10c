import { commit } from './commit';
import { extendHolidayListForLog } from './holidays';
import type { Services } from './services';
import type { CalendarDay } from '../core/attendance/calendar';
import {
  assertAllowed,
  whyNotPlan,
  whyNotSetStatus,
  whyNotWorked,
  type SkipReason,
} from '../core/attendance/dayRules';
import type { Status } from '../core/attendance/types';
import { readClock, type Moment } from '../core/time/clock';
import type { Day } from '../core/time/days';
import type { Database } from '../db/database';
import { deleteDays, restoreDays } from '../db/dayRows';
import { readDates } from '../db/days';
import { insertEntries, updateEntries } from '../db/entries';
import { markOverruled } from '../db/overruledDays';
import { upsertPlans } from '../db/plans';

export type Edit = { changed: Day[]; skipped: SkipReason[]; undo: () => void };

type Steps = {
  whyNot?: (day: CalendarDay, today: Day) => SkipReason | null;
  isNeeded: (day: CalendarDay) => boolean;
  apply: (tx: Database, days: CalendarDay[], now: Moment) => void;
};

const NO_VISIT = { officeName: null, arrivedAt: null, leftAt: null };
const NO_DETAILS = { kind: null, otherHalf: null, homeHours: null };

const toDates = (days: CalendarDay[]): Day[] => days.map(({ date }) => date);

/** One transaction with one undo. It skips forbidden days, and refuses if that is all of them. */
function editDays(services: Services, dates: Day[], { whyNot, isNeeded, apply }: Steps): Edit {
  const { db, clock } = services;
  const now = readClock(clock);
  const days = readDates(db, dates, now.today);
  const skipped = days.flatMap((day) => whyNot?.(day, now.today) ?? []);
  if (skipped.length === days.length) assertAllowed(skipped);

  const allowed = days.filter((day) => !whyNot?.(day, now.today));
  const before = allowed.filter(isNeeded);
  commit(services, 'attendance', (tx) => {
    apply(tx, before, now);
    // Confirming a detected day changes nothing in it, but Auto mode must not withdraw it now.
    markOverruled(tx, toDates(allowed.filter(({ entry }) => entry?.source === 'auto')));
  });
  const undo = (): void => commit(services, 'attendance', (tx) => restoreDays(tx, before));
  return { changed: toDates(before), skipped, undo };
}

/** Logs by hand. Each day keeps its note unless one is given. */
export function logDays(
  services: Services,
  dates: Day[],
  status: Status,
  note?: string | null,
): Edit {
  const fields = { status, source: 'manual', note } as const;
  extendHolidayListForLog(services, dates);
  return editDays(services, dates, {
    // A drag across a holiday or a day off doesn't mean that it was worked. Alone, it can be logged.
    whyNot: (day, today) =>
      (dates.length > 1 ? whyNotWorked(day) : null) ?? whyNotSetStatus(day, today),
    isNeeded: ({ entry }) =>
      entry?.status !== status || (note !== undefined && note !== entry.note),
    apply(tx, days, now) {
      const unlogged = days.filter(({ entry }) => !entry);
      const corrected = days.filter(({ entry }) => entry && entry.status !== status);
      // The same status again keeps its source: a detected day is better evidence.
      const confirmed = days.filter(({ entry }) => entry?.status === status);
      updateEntries(tx, toDates(corrected), { ...fields, ...NO_VISIT, ...NO_DETAILS }, now);
      updateEntries(tx, toDates(confirmed), { note }, now);
      insertEntries(tx, unlogged, fields, now);
    },
  });
}

/** Unlike logging by hand, an answer to the check-in never replaces an entry. */
export function answerCheckIn(services: Services, date: Day, status: Status): Edit {
  return editDays(services, [date], {
    isNeeded: () => true,
    apply: (tx, days, now) => insertEntries(tx, days, { status, source: 'manual' }, now),
  });
}

export function setDayNote(services: Services, date: Day, note: string | null): Edit {
  return editDays(services, [date], {
    isNeeded: ({ entry }) => entry !== undefined,
    apply: (tx, days, now) => updateEntries(tx, toDates(days), { note }, now),
  });
}

export function planDays(services: Services, dates: Day[], plannedStatus: Status): Edit {
  // Planning a run of days goes round booked leave. On its own, such a day can be planned.
  const keepsLeave = plannedStatus !== 'leave' && dates.length > 1;
  return editDays(services, dates, {
    whyNot: (day, today) =>
      keepsLeave && day.kind === 'bookedLeave' ? 'on leave' : whyNotPlan(day, today),
    isNeeded: ({ plan }) => plan?.plannedStatus !== plannedStatus,
    apply: (tx, days, now) => upsertPlans(tx, days, plannedStatus, now),
  });
}

export function clearDays(services: Services, dates: Day[]): Edit {
  return editDays(services, dates, {
    isNeeded: ({ entry, plan }) => entry !== undefined || plan !== undefined,
    apply: (tx, days) => deleteDays(tx, toDates(days)),
  });
}
