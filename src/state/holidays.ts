import { useSave } from './mutation';
import { createQueryHook } from './query';
import {
  chooseHolidayList,
  holidayData,
  holidayListUpdates,
  readHolidayList,
  removeHolidayList,
  reviewHolidayList,
} from '../actions/holidayList';
import { addHoliday, removeHoliday } from '../actions/holidays';
import { areaName } from '../core/holidays/areas';
import type { HolidayData } from '../core/holidays/data';
import type { Holiday, HolidayChoice, HolidayList } from '../core/holidays/types';
import type { ListUpdate } from '../core/holidays/updates';
import { readClock } from '../core/time/clock';
import { monthOf, yearOf, type Day } from '../core/time/days';
import type { ChangeScope } from '../core/time/periods';
import { hasEntriesBefore } from '../db/entries';
import { holidaysInYear } from '../db/holidays';

/** Null follows today. */
export const useHolidays = createQueryHook(['settings'], ({ db, clock }, chosen: string | null) => {
  const { today } = readClock(clock);
  const year = chosen ?? yearOf(today);
  return { today, year, holidays: holidaysInYear(db, year) };
});

/** Null while no list is chosen, and then the bundled lists are not loaded. */
export const useChosenList = createQueryHook(['settings'], ({ db, clock }) => {
  const list = readHolidayList(db);
  if (!list) return null;
  return {
    name: areaName(holidayData(), list),
    years: holidayData().countries[list.country]?.years,
    updates: holidayListUpdates(db, list, readClock(clock).today),
  };
});

export type HolidayListData = {
  today: Day;
  list: HolidayList | null;
  data: HolidayData;
  hasEarlierEntries: boolean;
};

export const useHolidayList = createQueryHook(
  ['attendance', 'settings'],
  ({ db, clock }): HolidayListData => {
    const { today } = readClock(clock);
    return {
      today,
      list: readHolidayList(db),
      data: holidayData(),
      hasEarlierEntries: hasEntriesBefore(db, monthOf(today)),
    };
  },
);

type HolidayActions = {
  markHoliday: (date: Day, name: string) => boolean;
  unmarkHoliday: (holiday: Holiday) => boolean;
  chooseList: (choice: HolidayChoice, scope: ChangeScope) => boolean;
  removeList: (scope: ChangeScope) => boolean;
  reviewList: (accepted: ListUpdate[], declined: ListUpdate[]) => boolean;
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
    reviewList: (accepted, declined) =>
      save((services) => reviewHolidayList(services, accepted, declined)),
  };
}
