import type { Services } from '../actions/services';
import type { CalendarDay } from '../core/calendar';
import { readClock } from '../core/clock';
import { monthOf, shiftDay, shiftMonth, type Day } from '../core/days';
import { monthFigures, type MonthFigures } from '../core/figures';
import { weekAround } from '../core/weeks';
import { firstEntryDate } from '../db/entries';
import { readMemo, writeMemo } from '../db/memos';
import { readMonths } from '../db/months';
import { defineStore } from './base/defineStore';
import { liveView, type LiveView } from './base/liveView';
import { write } from './base/write';
import { dayToCatchUp } from '../core/catchUp';

type TodayView = {
  today: CalendarDay;
  week: CalendarDay[];
  figures: MonthFigures;
  missedDay: Day | null;
};

function readToday({ db, clock, readLocale }: Services): TodayView {
  const { today: date } = readClock(clock);
  const weekDates = weekAround(date, readLocale().firstWeekday);
  // From last month, for catching up, to wherever this week ends.
  const months = readMonths(db, shiftMonth(monthOf(date), -1), monthOf(shiftDay(date, 6))).map(
    (records) => monthFigures(records, date),
  );
  const days = months.flatMap((month) => month.days);

  const today = days.find((day) => day.date === date);
  const figures = months.find(({ month }) => month === monthOf(date));
  if (!today || !figures) throw new Error(`The months around ${date} lack that day.`);

  return {
    today,
    figures,
    week: days.filter((day) => weekDates.includes(day.date)),
    missedDay: dayToCatchUp(days, date, firstEntryDate(db), readMemo(db, 'catchUpDismissedAt')),
  };
}

type TodayState = LiveView<TodayView> & { dismissCatchUp: (date: Day) => void };

export const useToday = defineStore<TodayState>((tools) => ({
  ...liveView(tools, ['attendance', 'settings'], () => readToday(tools.services)),
  dismissCatchUp: (date) =>
    write(tools, 'attendance', () => writeMemo(tools.services.db, 'catchUpDismissedAt', date)),
}));
