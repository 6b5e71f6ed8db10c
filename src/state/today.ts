import { useAutoMode } from './autoMode';
import { useShouldOfferBackup } from './backupStatus';
import { useShouldOfferHolidays } from './holidayOffer';
import { useSave } from './mutation';
import { createQueryHook } from './query';
import { useSessionStore } from './stores';
import { readStanding } from '../actions/attendance';
import type { Services } from '../actions/services';
import { saveSettings } from '../actions/settings';
import { toDates, type CalendarDay } from '../core/attendance/calendar';
import { catchUpStart, daysBeforeFirstEntry, missedDays } from '../core/attendance/catchUp';
import { homeDayUse, type HomeDayUse } from '../core/attendance/homeDayLimit';
import type { DayStatus } from '../core/attendance/types';
import { usualStatuses, workedUsualDays } from '../core/attendance/usualDays';
import type { Standing } from '../core/targets/standing';
import { readClock } from '../core/time/clock';
import { monthOf, shiftDay, yearOf, type Day } from '../core/time/days';
import { joinRanges, monthRange, rangeAround, sliceDays } from '../core/time/ranges';
import { weekAround } from '../core/time/weeks';
import { choosePrompt, type Prompt } from '../core/today/prompts';
import { readHomeDays } from '../db/homeDays';
import { readSettings } from '../db/settings';

export type CatchUpData = {
  /** The day to ask about. */
  date: Day;
  /** The run of missed days, and what "As usual" would log for it. */
  missed: Day[];
  asUsual: DayStatus[];
};

export type TodayData = {
  today: CalendarDay;
  week: CalendarDay[];
  standing: Standing;
  catchUp: CatchUpData | null;
  /** The running period's unlogged days from before the first entry. */
  earlierDates: Day[];
  /** This year's. Null while there is no limit. */
  homeDays: HomeDayUse | null;
};

function readToday({ db, clock, readLocale }: Services, checkInDay: Day | null): TodayData {
  const { today: date } = readClock(clock);
  const settings = readSettings(db);
  const week = rangeAround(weekAround(date, readLocale().firstWeekday));
  const limit = settings.homeDayLimit;
  const homeDays = limit === null ? null : readHomeDays(db, yearOf(date), limit, date);
  const homePlans = rangeAround([date, ...(homeDays?.planDates ?? [])]);
  const catchUp = rangeAround([catchUpStart(date), checkInDay ?? date]);
  const month = monthRange(monthOf(date));
  const standing = readStanding(db, date, joinRanges([month, week, homePlans, catchUp]));
  const { days, firstEntry } = standing;

  const today = days.find((day) => day.date === date);
  if (!today) throw new Error(`The days around ${date} lack that day.`);

  const bounds = { today: date, firstEntry, dismissedAt: settings.catchUpDismissedAt };
  const missed = missedDays(days, bounds);
  const asked =
    days.find((day) => day.date === checkInDay && day.kind === 'unlogged') ?? missed.at(-1);
  const lastFortnight = sliceDays(days, { first: shiftDay(date, -13), last: date });
  const asUsual = usualStatuses(missed, workedUsualDays(settings.usualDays, lastFortnight));

  return {
    today,
    standing,
    week: sliceDays(days, week),
    catchUp: asked ? { date: asked.date, missed: toDates(missed), asUsual } : null,
    earlierDates: toDates(daysBeforeFirstEntry(sliceDays(days, standing.range), bounds)),
    homeDays: homeDays && homeDayUse(homeDays, days),
  };
}

export const useToday = createQueryHook(['attendance', 'settings'], readToday);

/** None of these queries watches attendance, so a log tap runs none of them. */
export function usePrompt(data: TodayData | null): Prompt | null {
  const autoNotice = useAutoMode().data?.notice;
  const offersHolidays = useShouldOfferHolidays().data;
  const offersBackup = useShouldOfferBackup().data;
  return choosePrompt({
    autoNotice: Boolean(autoNotice),
    catchUp: Boolean(data?.catchUp),
    fill: Boolean(data?.earlierDates.length),
    holidays: Boolean(offersHolidays),
    backup: Boolean(offersBackup),
  });
}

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
