import type { Services } from './services';
import { readClock } from '../core/clock';
import { shiftDay } from '../core/days';
import { fillHorizon, observedHolidays, type HolidayData } from '../core/holidays';
import type { Holiday, HolidayList } from '../core/records';
import { addHolidays, removeHoliday } from '../db/holidays';
import { readSettings, updateSettings } from '../db/settings';

/** Loaded on first use, not at launch. */
export function holidayData(): HolidayData {
  return require('../assets/data/holidays.json');
}

function withoutDatesOf(rows: Holiday[], others: Holiday[]): Holiday[] {
  return rows.filter((row) => !others.some(({ date }) => date === row.date));
}

/** Stores only what differs from the earlier choice, so days marked or unmarked by hand stay so. */
export function chooseHolidayList(
  { db, clock }: Services,
  choice: Omit<HolidayList, 'filledTo'>,
): void {
  const earlier = readSettings(db).holidayList;
  const list = { ...choice, filledTo: fillHorizon(readClock(clock).today) };
  const wanted = observedHolidays(holidayData(), list);
  const had = earlier ? observedHolidays(holidayData(), earlier, list.from) : [];
  const isWanted = (row: Holiday): boolean =>
    wanted.some(({ date, name }) => date === row.date && name === row.name);
  const settled = had.filter(
    (row) => isWanted(row) && earlier !== null && row.date >= earlier.from,
  );

  db.transaction((tx) => {
    const dropped = had.filter((row) => !isWanted(row));
    for (const row of dropped) removeHoliday(tx, row);
    addHolidays(tx, withoutDatesOf(wanted, withoutDatesOf(settled, dropped)));
    updateSettings(tx, { holidayList: list });
  });
}

/** Once a year, adds the next year with the same ticks. Stored days are never rewritten. */
export function fillLaterHolidays({ db, clock, changes }: Services): void {
  const earlier = readSettings(db).holidayList;
  const filledTo = fillHorizon(readClock(clock).today);
  if (!earlier || earlier.filledTo >= filledTo) return;

  const list = { ...earlier, filledTo };
  db.transaction((tx) => {
    addHolidays(tx, observedHolidays(holidayData(), list, shiftDay(earlier.filledTo, 1)));
    updateSettings(tx, { holidayList: list });
  });
  changes.announce('settings');
}
