import { useSave } from './mutation';
import { createQueryHook } from './query';
import { useSessionStore } from './stores';
import { readAttendance } from '../actions/attendance';
import type { Services } from '../actions/services';
import { saveSettings } from '../actions/settings';
import type { CalendarDay } from '../core/attendance/calendar';
import { dayToCatchUp } from '../core/attendance/catchUp';
import { countDays, type DayCounts } from '../core/attendance/counts';
import type { JudgedPeriod } from '../core/targets/judge';
import { readClock } from '../core/time/clock';
import { monthOf, shiftDay, shiftMonth, type Day } from '../core/time/days';
import { isInRange, monthRange, rangeAround, sliceDays } from '../core/time/ranges';
import { weekAround } from '../core/time/weeks';
import { firstEntryDate } from '../db/entries';
import { readSettings } from '../db/settings';

type TodayData = {
  today: CalendarDay;
  week: CalendarDay[];
  period: JudgedPeriod | null;
  monthCounts: DayCounts;
  missedDay: Day | null;
};

function readToday({ db, clock, readLocale }: Services, checkInDay: Day | null): TodayData {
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

  const asked = days.find((day) => day.date === checkInDay && day.kind === 'unlogged');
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

export const useToday = createQueryHook(['attendance', 'settings'], readToday);

export function useDismissCatchUp(): () => void {
  const save = useSave();
  const setCheckInDay = useSessionStore((state) => state.setCheckInDay);
  return () => {
    setCheckInDay(null);
    save((services) => {
      const yesterday = shiftDay(readClock(services.clock).today, -1);
      saveSettings(services, { catchUpDismissedAt: yesterday });
    });
  };
}
