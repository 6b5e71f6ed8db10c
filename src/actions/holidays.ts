import { commit } from './commit';
import type { Services } from './services';
import {
  EPOCH,
  lastStoredDay,
  listStart,
  observedHolidays,
  type HolidayChoice,
  type HolidayData,
  type NamedDay,
} from '../core/holidays/lists';
import type { Holiday } from '../core/holidays/types';
import { readClock } from '../core/time/clock';
import { shiftDay } from '../core/time/days';
import type { ChangeScope } from '../core/time/periods';
import { firstEntryDate } from '../db/entries';
import {
  insertListedHolidays,
  insertHoliday,
  deleteListedHolidaysFrom,
  setHoliday,
} from '../db/holidays';
import { readSettings, updateSettings } from '../db/settings';

/** Loaded on first use, not at launch. */
export function holidayData(): HolidayData {
  return require('../assets/data/holidays.json');
}

/** Replaces any list's days. Days marked by hand stay. */
export function chooseHolidayList(
  services: Services,
  choice: HolidayChoice,
  scope: ChangeScope,
): void {
  const { db, clock } = services;
  const { today } = readClock(clock);
  const from = listStart(scope, today, firstEntryDate(db));
  const earlier = readSettings(db).holidayList;
  const isSameArea = earlier?.country === choice.country && earlier.region === choice.region;
  // An earlier day is not put back, so it must go on showing as removed.
  const outOfReach = isSameArea ? earlier.unmarked.filter((date) => date < from) : [];
  const unmarked = [...new Set([...outOfReach, ...choice.unmarked])];
  const list = { ...choice, unmarked, filledTo: lastStoredDay(today) };

  commit(services, 'settings', (tx) => {
    deleteListedHolidaysFrom(tx, from);
    insertListedHolidays(tx, observedHolidays(holidayData(), list, from));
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

  const list = { ...earlier, filledTo };
  commit(services, 'settings', (tx) => {
    insertListedHolidays(tx, observedHolidays(holidayData(), list, shiftDay(earlier.filledTo, 1)));
    updateSettings(tx, { holidayList: list });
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
