import { useSave } from './mutation';
import { createQueryHook } from './query';
import { useSessionStore } from './stores';
import { readStanding } from '../actions/attendance';
import type { Services } from '../actions/services';
import { saveSettings } from '../actions/settings';
import type { CalendarDay } from '../core/attendance/calendar';
import { dayToCatchUp } from '../core/attendance/catchUp';
import type { Standing } from '../core/targets/standing';
import { readClock } from '../core/time/clock';
import { monthOf, shiftDay, shiftMonth, type Day } from '../core/time/days';
import { joinRanges, monthRange, rangeAround, sliceDays } from '../core/time/ranges';
import { weekAround } from '../core/time/weeks';
import { readSettings } from '../db/settings';

type TodayData = {
  today: CalendarDay;
  week: CalendarDay[];
  standing: Standing;
  missedDay: Day | null;
};

function readToday({ db, clock, readLocale }: Services, checkInDay: Day | null): TodayData {
  const { today: date } = readClock(clock);
  const weekDates = weekAround(date, readLocale().firstWeekday);
  // Last month is read too, for catching up.
  const months = monthRange(shiftMonth(monthOf(date), -1), monthOf(date));
  const standing = readStanding(db, date, joinRanges([months, rangeAround(weekDates)]));
  const { days, firstEntry } = standing;

  const today = days.find((day) => day.date === date);
  if (!today) throw new Error(`The days around ${date} lack that day.`);

  const asked = days.find((day) => day.date === checkInDay && day.kind === 'unlogged');
  return {
    today,
    standing,
    week: sliceDays(days, rangeAround(weekDates)),
    missedDay:
      asked?.date ?? dayToCatchUp(days, date, firstEntry, readSettings(db).catchUpDismissedAt),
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
