import { commit, type Undoable } from './commit';
import type { Services } from './services';
import { shareOf, toDates, type CalendarDay } from '../core/attendance/calendar';
import { assertAllowed, type SkipReason } from '../core/attendance/dayRules';
import type { HomeDayUse } from '../core/attendance/homeDayLimit';
import type { Status } from '../core/attendance/types';
import type { Settings } from '../core/settings/settings';
import { readClock, type Moment } from '../core/time/clock';
import { yearOf, type Day } from '../core/time/days';
import type { Database } from '../db/database';
import { deleteDays, restoreDays } from '../db/dayRows';
import { readDates } from '../db/days';
import { readOverLimit } from '../db/homeDays';
import { markOverruled } from '../db/overruledDays';
import { readSettings } from '../db/settings';

export type Edit = Undoable & {
  changed: Day[];
  skipped: SkipReason[];
  /** Set if the edit added a home day to a year that is now over the user's limit. */
  overLimit: HomeDayUse | undefined;
};

export type EditSteps = {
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
  return years.map((year) => readOverLimit(db, year, limit, today)).find(Boolean);
}

/** One transaction with one undo. It skips forbidden days, and refuses if that is all of them. */
export function editDays(services: Services, dates: Day[], steps: EditSteps): Edit {
  const { whyNot, isNeeded, statusOf, apply } = steps;
  const { db, clock } = services;
  const now = readClock(clock);
  const settings = readSettings(db);
  const days = readDates(db, dates, now.today);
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

export function clearDays(services: Services, dates: Day[]): Edit {
  return editDays(services, dates, {
    whyNot: ({ isRepeated }) => (isRepeated ? 'repeats every week' : null),
    isNeeded: ({ entry, plan }) => entry !== undefined || plan !== undefined,
    apply: (tx, days) => deleteDays(tx, toDates(days)),
  });
}
