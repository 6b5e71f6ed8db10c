import type { Services } from '../actions/services';
import type { CalendarDay } from '../core/calendar';
import { readClock } from '../core/clock';
import { monthOf } from '../core/days';
import { monthFigures, type MonthFigures } from '../core/figures';
import { weekAround } from '../core/weeks';
import { readDays, readMonth } from '../db/months';
import { defineStore } from './base/defineStore';
import { liveView, type LiveView } from './base/liveView';

export type TodayView = { today: CalendarDay; week: CalendarDay[]; figures: MonthFigures };

function readToday({ db, clock, readLocale }: Services): TodayView {
  const { today: date } = readClock(clock);
  const week = readDays(db, weekAround(date, readLocale().firstWeekday), date);
  const today = week.find((day) => day.date === date);
  if (!today) throw new Error(`The week around ${date} lacks that day.`);
  return { today, week, figures: monthFigures(readMonth(db, monthOf(date)), date) };
}

export const useToday = defineStore<LiveView<TodayView>>((tools) =>
  liveView(tools, ['attendance', 'settings'], () => readToday(tools.services)),
);
