import { chooseHolidayList, holidayData, removeHolidayList } from '../actions/holidayLists';
import { readClock } from '../core/clock';
import { monthOf, yearOf, type Day } from '../core/days';
import { EPOCH, listStart, type HolidayChoice, type HolidayData } from '../core/holidays';
import type { Holiday, HolidayList } from '../core/records';
import { firstEntryDate, hasEntriesBefore } from '../db/entries';
import { holidaysInYear } from '../db/holidays';
import { readSettings } from '../db/settings';
import { defineStore } from './base/defineStore';
import { liveView, type LiveView } from './base/liveView';
import { write } from './base/write';
import type { Reach } from '../core/periods';

export type HolidaysView = {
  today: Day;
  year: string;
  holidays: Holiday[];
  list: HolidayList | null;
  hasEarlierEntries: boolean;
};

type HolidaysState = LiveView<HolidaysView> & {
  loadData: () => HolidayData;
  /** Null follows today. */
  showYear: (year: string | null) => void;
  chooseList: (choice: HolidayChoice, reach: Reach) => boolean;
  removeList: (reach: Reach) => boolean;
};

export const useHolidays = defineStore<HolidaysState>((tools) => {
  const { db, clock } = tools.services;
  let wanted: string | null = null;

  return {
    ...liveView(tools, ['attendance', 'settings'], () => {
      const { today } = readClock(clock);
      const year = wanted ?? yearOf(today);
      return {
        today,
        year,
        holidays: holidaysInYear(db, year),
        list: readSettings(db).holidayList,
        hasEarlierEntries: hasEntriesBefore(db, monthOf(today)),
      };
    }),
    loadData: holidayData,
    showYear(year) {
      wanted = year;
      tools.get().reload();
    },
    chooseList: (choice, reach) =>
      write(tools, 'settings', () => {
        const from = listStart(reach, readClock(clock).today, firstEntryDate(db));
        chooseHolidayList(tools.services, choice, from);
      }),
    removeList: (reach) =>
      write(tools, 'settings', () => {
        removeHolidayList(tools.services, listStart(reach, readClock(clock).today, EPOCH));
      }),
  };
});
