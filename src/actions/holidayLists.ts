import type { Services } from './services';
import { readClock } from '../core/clock';
import { shiftDay, type Day } from '../core/days';
import {
  fillHorizon,
  observedHolidays,
  type HolidayChoice,
  type HolidayData,
} from '../core/holidays';
import { addListedHolidays, removeListedHolidaysFrom } from '../db/holidays';
import { readSettings, updateSettings } from '../db/settings';

/** Loaded on first use, not at launch. */
export function holidayData(): HolidayData {
  return require('../assets/data/holidays.json');
}

/** Replaces any list's days from the given day on. Days marked by hand stay. */
export function chooseHolidayList({ db, clock }: Services, choice: HolidayChoice, from: Day): void {
  const earlier = readSettings(db).holidayList;
  const isSameArea = earlier?.country === choice.country && earlier.region === choice.region;
  // An earlier day is not put back, so it must go on showing as removed.
  const outOfReach = isSameArea ? earlier.unmarked.filter((date) => date < from) : [];
  const unmarked = [...new Set([...outOfReach, ...choice.unmarked])];
  const list = { ...choice, unmarked, filledTo: fillHorizon(readClock(clock).today) };

  db.transaction((tx) => {
    removeListedHolidaysFrom(tx, from);
    addListedHolidays(tx, observedHolidays(holidayData(), list, from));
    updateSettings(tx, { holidayList: list });
  });
}

/** Drops the list, and its days from the given day on. Days marked by hand stay. */
export function removeHolidayList({ db }: Services, from: Day): void {
  db.transaction((tx) => {
    removeListedHolidaysFrom(tx, from);
    updateSettings(tx, { holidayList: null });
  });
}

/** Once a year, adds the next year with the same ticks. Stored days are never rewritten. */
export function fillLaterHolidays({ db, clock, changes }: Services): void {
  const earlier = readSettings(db).holidayList;
  const filledTo = fillHorizon(readClock(clock).today);
  if (!earlier || earlier.filledTo >= filledTo) return;

  const list = { ...earlier, filledTo };
  db.transaction((tx) => {
    addListedHolidays(tx, observedHolidays(holidayData(), list, shiftDay(earlier.filledTo, 1)));
    updateSettings(tx, { holidayList: list });
  });
  changes.announce('settings');
}
