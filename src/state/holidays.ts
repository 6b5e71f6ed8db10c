import { useSave } from './mutation';
import { createQueryHook } from './query';
import {
  addHoliday,
  chooseHolidayList,
  holidayData,
  removeHoliday,
  removeHolidayList,
} from '../actions/holidays';
import type { HolidayChoice, HolidayData } from '../core/holidays/lists';
import type { Holiday, HolidayList } from '../core/holidays/types';
import { readClock } from '../core/time/clock';
import { monthOf, yearOf, type Day } from '../core/time/days';
import type { ChangeScope } from '../core/time/periods';
import { hasEntriesBefore } from '../db/entries';
import { holidaysInYear } from '../db/holidays';
import { readSettings } from '../db/settings';

/** Null follows today. */
export const useHolidays = createQueryHook(['settings'], ({ db, clock }, chosen: string | null) => {
  const { today } = readClock(clock);
  const year = chosen ?? yearOf(today);
  return { today, year, holidays: holidaysInYear(db, year) };
});

export type HolidayListData = {
  today: Day;
  list: HolidayList | null;
  countries: HolidayData;
  hasEarlierEntries: boolean;
};

export const useHolidayList = createQueryHook(
  ['attendance', 'settings'],
  ({ db, clock }): HolidayListData => {
    const { today } = readClock(clock);
    return {
      today,
      list: readSettings(db).holidayList,
      countries: holidayData(),
      hasEarlierEntries: hasEntriesBefore(db, monthOf(today)),
    };
  },
);

type HolidayActions = {
  markHoliday: (date: Day, name: string) => boolean;
  unmarkHoliday: (holiday: Holiday) => boolean;
  chooseList: (choice: HolidayChoice, scope: ChangeScope) => boolean;
  removeList: (scope: ChangeScope) => boolean;
};

export function useHolidayActions(): HolidayActions {
  const save = useSave();
  return {
    markHoliday: (date, name) => save((services) => addHoliday(services, { date, name })),
    unmarkHoliday: (holiday) =>
      save((services) => ({
        ...removeHoliday(services, holiday),
        message: `${holiday.name} removed`,
      })),
    chooseList: (choice, scope) => save((services) => chooseHolidayList(services, choice, scope)),
    removeList: (scope) => save((services) => removeHolidayList(services, scope)),
  };
}
