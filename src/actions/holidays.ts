import { commit } from './commit';
import type { Services } from './services';
import { EPOCH, type HolidayData } from '../core/holidays/data';
import { chosenDays, lastStoredDay, listStart, yearStart } from '../core/holidays/lists';
import type {
  Holiday,
  HolidayChoice,
  HolidayList,
  NamedDay,
  StoredHolidayList,
} from '../core/holidays/types';
import { daysTo, findUpdates, reviewedList, type ListUpdate } from '../core/holidays/updates';
import { isVersion1, upgradeList } from '../core/holidays/version1';
import { readClock } from '../core/time/clock';
import { dayIn, monthOf, shiftDay, shiftMonth, yearOf, type Day } from '../core/time/days';
import type { ChangeScope } from '../core/time/periods';
import { isInRange } from '../core/time/ranges';
import type { Database } from '../db/database';
import { firstEntryDate, hasEntriesBefore } from '../db/entries';
import {
  deleteListedHolidays,
  deleteListedHolidaysFrom,
  detachFromList,
  firstListedHoliday,
  holidaysIn,
  holidaysInYear,
  insertHoliday,
  insertListedHolidays,
  setHoliday,
} from '../db/holidays';
import { readSettings, updateSettings } from '../db/settings';

/** Loaded on first use, not at launch. */
export function holidayData(): HolidayData {
  return require('../assets/data/holidays.json');
}

function inCurrentForm(db: Database, list: StoredHolidayList): HolidayList {
  if (!isVersion1(list)) return list;
  const lastYear = holidaysInYear(db, yearOf(list.filledTo)).filter(({ fromList }) => fromList);
  return upgradeList(holidayData(), list, lastYear);
}

export function readHolidayList(db: Database): HolidayList | null {
  const list = readSettings(db).holidayList;
  return list && inCurrentForm(db, list);
}

/** Replaces any list's days. Days marked by hand stay. */
export function chooseHolidayList(
  services: Services,
  choice: HolidayChoice,
  scope: ChangeScope,
): void {
  const { db, clock } = services;
  const { today } = readClock(clock);
  const range = { first: listStart(scope, today, firstEntryDate(db)), last: lastStoredDay(today) };
  const earlier = readHolidayList(db);
  const isSameArea = earlier?.country === choice.country && earlier.region === choice.region;
  // An earlier day is not put back, so it must go on showing as removed.
  const outOfReach = isSameArea ? earlier.unmarked.filter((date) => date < range.first) : [];
  const unmarked = [...new Set([...outOfReach, ...choice.unmarked])];
  const list = { ...choice, unmarked, filledTo: range.last };

  commit(services, 'settings', (tx) => {
    deleteListedHolidaysFrom(tx, listStart(scope, today, EPOCH));
    insertListedHolidays(tx, chosenDays(holidayData(), list, range));
    updateSettings(tx, { holidayList: list });
  });
}

/** Drops the list, and its days. Days marked by hand stay. */
export function removeHolidayList(services: Services, scope: ChangeScope): void {
  const from = listStart(scope, readClock(services.clock).today, EPOCH);
  commit(services, 'settings', (tx) => {
    deleteListedHolidaysFrom(tx, from);
    updateSettings(tx, { holidayList: null });
  });
}

/** Once a year, adds the next year with the same ticks. Stored days are never rewritten. */
export function fillLaterHolidays(services: Services): void {
  const { db, clock } = services;
  const earlier = readSettings(db).holidayList;
  const filledTo = lastStoredDay(readClock(clock).today);
  if (!earlier || earlier.filledTo >= filledTo) return;

  const list = { ...inCurrentForm(db, earlier), filledTo };
  const range = { first: shiftDay(earlier.filledTo, 1), last: filledTo };
  commit(services, 'settings', (tx) => {
    insertListedHolidays(tx, chosenDays(holidayData(), list, range));
    updateSettings(tx, { holidayList: list });
  });
}

/** The chosen list applies from the month of its first stored day. Null if there is no list. */
export function holidayListStart(db: Database): Day | null {
  const first = readSettings(db).holidayList && firstListedHoliday(db);
  return first && dayIn(monthOf(first), 1);
}

/** Stores the chosen list's holiday on that date, if it has one that a day off was hiding. */
export function restoreListedHoliday(tx: Database, date: Day): void {
  const start = holidayListStart(tx);
  const list = readHolidayList(tx);
  if (!list || start === null || !isInRange(date, { first: start, last: list.filledTo })) return;
  insertListedHolidays(tx, chosenDays(holidayData(), list, { first: date, last: date }));
}

/** What `extendHolidayList` would add. If that is nothing, there is nothing to offer. */
export function earlierHolidays(db: Database, day: Day): NamedDay[] {
  const start = holidayListStart(db);
  if (start === null || day >= start) return [];
  const list = readHolidayList(db);
  // From January, so that quarter and year reports are right too.
  const range = { first: yearStart(day), last: shiftDay(start, -1) };
  return list ? chosenDays(holidayData(), list, range) : [];
}

/**
 * Extends the chosen list back to cover the day, inside the caller's transaction. So does its undo.
 * The caller announces 'settings'.
 */
export function extendHolidayList(tx: Database, day: Day): { undo: (tx: Database) => void } {
  const added = earlierHolidays(tx, day);
  insertListedHolidays(tx, added);
  return { undo: (later) => deleteListedHolidays(later, added) };
}

/** Extends the list to an earlier year that is being logged, unless a logged month would change. */
export function extendHolidayListForLog(services: Services, dates: Day[]): void {
  const { db, clock } = services;
  const [day] = [...dates].sort();
  if (!day || yearOf(day) >= yearOf(readClock(clock).today)) return;

  const last = earlierHolidays(db, day).at(-1);
  if (!last || hasEntriesBefore(db, shiftMonth(monthOf(last.date), 1))) return;
  commit(services, 'settings', (tx) => extendHolidayList(tx, day));
}

export function holidayListUpdates(db: Database, list: HolidayList, today: Day): ListUpdate[] {
  const stored = holidaysIn(db, { first: today, last: list.filledTo });
  return findUpdates(holidayData(), list, stored, today);
}

/** Applies the accepted updates. A stored day that the user keeps becomes their own. */
export function reviewHolidayList(
  services: Services,
  accepted: ListUpdate[],
  declined: ListUpdate[],
): void {
  const list = readHolidayList(services.db);
  commit(services, 'settings', (tx) => {
    deleteListedHolidays(tx, daysTo('remove', accepted));
    detachFromList(tx, daysTo('remove', declined));
    insertListedHolidays(tx, daysTo('add', accepted));
    updateSettings(tx, { holidayList: list && reviewedList(list, accepted, declined) });
  });
}

export function addHoliday(services: Services, holiday: NamedDay): void {
  commit(services, 'settings', (tx) => insertHoliday(tx, holiday));
}

export function removeHoliday(services: Services, holiday: Holiday): { undo: () => void } {
  commit(services, 'settings', (tx) => setHoliday(tx, holiday.date, null));
  return {
    undo: () => commit(services, 'settings', (tx) => setHoliday(tx, holiday.date, holiday)),
  };
}
