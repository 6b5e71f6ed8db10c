import type { Reminder } from './types';
import { isWeekend, weekendChangesAfter, type Weekends } from '../attendance/weekends';
import type { Moment } from '../time/clock';
import {
  dayOfMonth,
  dayOrLastIn,
  monthOf,
  shiftDay,
  shiftMonth,
  weekdayOf,
  weekdayOnOrAfter,
  type Day,
} from '../time/days';
import { splitWallTime, wallTime, type WallTime } from '../time/wallTime';

type Schedule = Pick<Reminder, 'at' | 'repeat'>;

export const REPEATS = [
  { value: 'none', label: 'Once' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekdays', label: 'Weekdays' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
] as const;

function workdayFrom(from: Day, weekends: Weekends): Day {
  return isWeekend(from, weekends) ? workdayFrom(shiftDay(from, 1), weekends) : from;
}

/** The first day from the given one on that fits the repeat, even before the reminder's start. */
function firingDayFrom(from: Day, { at, repeat }: Schedule, weekends: Weekends): Day | null {
  const start = splitWallTime(at).day;
  switch (repeat) {
    case 'none':
      return start >= from ? start : null;
    case 'daily':
      return from;
    case 'weekdays':
      return workdayFrom(from, weekends);
    case 'weekly':
      return weekdayOnOrAfter(from, weekdayOf(start));
    case 'monthly': {
      const inMonth = dayOrLastIn(monthOf(from), dayOfMonth(start));
      return inMonth >= from
        ? inMonth
        : dayOrLastIn(shiftMonth(monthOf(from), 1), dayOfMonth(start));
    }
  }
}

/** Up to `count` firings from the given day on, none before the reminder's start. */
export function nextFirings(
  schedule: Schedule,
  weekends: Weekends,
  from: Day,
  count: number,
): WallTime[] {
  const { day: start, time } = splitWallTime(schedule.at);
  const firings: WallTime[] = [];

  let day = firingDayFrom(start > from ? start : from, schedule, weekends);
  while (day !== null && firings.length < count) {
    firings.push(wallTime(day, time));
    day = firingDayFrom(shiftDay(day, 1), schedule, weekends);
  }
  return firings;
}

/**
 * How many of the phone's repeating triggers it takes, or 0 if they don't fit. They have no start
 * or end date, so none may fire before the reminder's start or outlast a change of weekend.
 */
export function repeatingTriggerCount(schedule: Schedule, weekends: Weekends, from: Day): number {
  const first = firingDayFrom(from, schedule, weekends);
  if (first === null || first < splitWallTime(schedule.at).day) return 0;

  const weekdays = weekendChangesAfter(from, weekends) ? 0 : 7 - weekends.weekendDays.length;
  return { none: 0, daily: 1, weekdays, weekly: 1, monthly: 0 }[schedule.repeat];
}

export function whyNotSchedule({ at, repeat }: Schedule, now: Moment): string | null {
  const hasPassed = repeat === 'none' && at <= wallTime(now.today, now.time);
  return hasPassed ? 'Pick a time in the future.' : null;
}

export function nextFullHour({ today, time }: Moment): WallTime {
  const hour = (Number(time.slice(0, 2)) + 1) % 24;
  return wallTime(hour === 0 ? shiftDay(today, 1) : today, `${String(hour).padStart(2, '0')}:00`);
}
