import { commit } from './commit';
import type { Services } from './services';
import { EPOCH, type HolidayData } from '../core/holidays/data';
import { chosenDays, listStart } from '../core/holidays/lists';
import type { HolidayChoice, HolidayList, StoredHolidayList } from '../core/holidays/types';
import { daysTo, findUpdates, reviewedList, type ListUpdate } from '../core/holidays/updates';
import { isVersion1, upgradeList } from '../core/holidays/version1';
import { readClock } from '../core/time/clock';
import { endOfNextYear, monthStart, shiftDay, yearOf, type Day } from '../core/time/days';
import type { ChangeScope } from '../core/time/periods';
import { isInRange } from '../core/time/ranges';
import type { Database } from '../db/database';
import { firstEntryDate } from '../db/entries';
import {
  deleteListedHolidays,
  deleteListedHolidaysFrom,
  detachFromList,
  firstListedHoliday,
  holidaysIn,
  holidaysInYear,
  insertListedHolidays,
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
  const range = { first: listStart(scope, today, firstEntryDate(db)), last: endOfNextYear(today) };
  const earlier = readHolidayList(db);
  const isSameArea = earlier?.country === choice.country && earlier.region === choice.region;
  // Days removed before the range stay removed, since this save doesn't rewrite those months.
  const removedEarlier = isSameArea ? earlier.unmarked.filter((date) => date < range.first) : [];
  const unmarked = [...new Set([...removedEarlier, ...choice.unmarked])];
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
  const filledTo = endOfNextYear(readClock(clock).today);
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
  return first && monthStart(first);
}

/** A single day off replaces the list's holiday on its date. This puts the holiday back. */
export function restoreListedHoliday(tx: Database, date: Day): void {
  const start = holidayListStart(tx);
  const list = readHolidayList(tx);
  if (!list || start === null || !isInRange(date, { first: start, last: list.filledTo })) return;
  insertListedHolidays(tx, chosenDays(holidayData(), list, { first: date, last: date }));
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
