import type { Services } from '../actions/services';
import type { CalendarDay } from '../core/calendar';
import { dayToCatchUp } from '../core/catchUp';
import { readClock } from '../core/clock';
import { monthOf, shiftDay, shiftMonth, type Day } from '../core/days';
import { monthFigures, type MonthFigures } from '../core/figures';
import { weekAround } from '../core/weeks';
import { firstEntryDate } from '../db/entries';
import { readMonths } from '../db/months';
import { readSettings, updateSettings } from '../db/settings';
import { defineStore, type StoreDefinition } from './base/defineStore';
import { liveView, type LiveView } from './base/liveView';
import { write } from './base/write';

type TodayView = {
  today: CalendarDay;
  week: CalendarDay[];
  figures: MonthFigures;
  missedDay: Day | null;
};

function readToday({ db, clock, readLocale }: Services, askedAbout: Day | null): TodayView {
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

  const asked = days.find((day) => day.date === askedAbout && day.kind === 'unlogged');
  return {
    today,
    figures,
    week: days.filter((day) => weekDates.includes(day.date)),
    missedDay:
      asked?.date ??
      dayToCatchUp(days, date, firstEntryDate(db), readSettings(db).catchUpDismissedAt),
  };
}

type TodayState = LiveView<TodayView> & {
  /** Puts a check-in's day on the catch-up line, if it has passed unlogged. */
  askAbout: (date: Day) => void;
  dismissCatchUp: () => void;
};

export const todayStore: StoreDefinition<TodayState> = (tools) => {
  let askedAbout: Day | null = null;

  return {
    ...liveView(tools, ['attendance', 'settings'], () => readToday(tools.services, askedAbout)),
    askAbout(date) {
      askedAbout = date;
      tools.get().reload();
    },
    dismissCatchUp() {
      const yesterday = shiftDay(readClock(tools.services.clock).today, -1);
      askedAbout = null;
      write(tools, 'settings', () =>
        updateSettings(tools.services.db, { catchUpDismissedAt: yesterday }),
      );
    },
  };
};

export const useToday = defineStore(todayStore);
