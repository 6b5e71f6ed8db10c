import { currentMonth, readClock } from '../core/clock';
import { monthOf, type Day, type Month } from '../core/days';
import { monthFigures, type MonthFigures } from '../core/figures';
import { readMonth } from '../db/months';
import { defineStore } from './base/defineStore';
import { liveView, type LiveView } from './base/liveView';

type CalendarState = LiveView<{ today: Day; figures: MonthFigures }> & {
  /** Null follows today, also into a new month. */
  showMonth: (month: Month | null) => void;
};

export const useCalendar = defineStore<CalendarState>((tools) => {
  const { db, clock } = tools.services;
  let wanted: Month | null = null;

  return {
    ...liveView(tools, ['attendance', 'settings'], () => {
      const { today } = readClock(clock);
      return { today, figures: monthFigures(readMonth(db, wanted ?? monthOf(today)), today) };
    }),
    showMonth(month) {
      wanted = month === currentMonth(clock) ? null : month;
      tools.get().reload();
    },
  };
});
