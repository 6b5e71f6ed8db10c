import { readAttendance } from '../actions/attendance';
import type { Services } from '../actions/services';
import { countDays, type DayCounts } from '../core/attendance/counts';
import type { CalendarDay } from '../core/calendar';
import { dayToCatchUp } from '../core/catchUp';
import { readClock } from '../core/clock';
import { monthOf, shiftDay, shiftMonth, type Day } from '../core/days';
import type { JudgedPeriod } from '../core/targets/judge';
import { isInRange, monthRange, rangeAround, sliceDays } from '../core/time/ranges';
import { weekAround } from '../core/weeks';
import { firstEntryDate } from '../db/entries';
import { readSettings, updateSettings } from '../db/settings';
import { defineStore, type StoreDefinition } from './base/defineStore';
import { liveView, type LiveView } from './base/liveView';
import { write } from './base/write';

type TodayView = {
  today: CalendarDay;
  week: CalendarDay[];
  period: JudgedPeriod | null;
  monthCounts: DayCounts;
  missedDay: Day | null;
};

function readToday({ db, clock, readLocale }: Services, askedAbout: Day | null): TodayView {
  const { today: date } = readClock(clock);
  const weekDates = weekAround(date, readLocale().firstWeekday);
  const thisMonth = monthRange(monthOf(date));
  // Last month is read too, for catching up.
  const lastMonth = monthRange(shiftMonth(monthOf(date), -1));
  const { days, periods } = readAttendance(
    db,
    rangeAround([lastMonth.first, thisMonth.last, ...weekDates]),
    date,
  );

  const today = days.find((day) => day.date === date);
  if (!today) throw new Error(`The days around ${date} lack that day.`);

  const asked = days.find((day) => day.date === askedAbout && day.kind === 'unlogged');
  return {
    today,
    period: periods.find(({ range }) => isInRange(date, range)) ?? null,
    monthCounts: countDays(sliceDays(days, thisMonth)),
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
