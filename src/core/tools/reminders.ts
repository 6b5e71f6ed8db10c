import type { Reminder } from './types';
import { splitWallTime, wallTime, type Moment, type WallTime } from '../time/clock';
import {
  dayOfMonth,
  dayOrLastIn,
  monthOf,
  shiftDay,
  shiftMonth,
  weekdayOf,
  type Day,
  type Weekday,
} from '../time/days';
import { weekOrder } from '../time/weeks';

type Schedule = Pick<Reminder, 'at' | 'repeat'>;

export const REPEATS = [
  { value: 'none', label: 'Once' },
  { value: 'daily', label: 'Daily' },
  { value: 'weekdays', label: 'Weekdays' },
  { value: 'weekly', label: 'Weekly' },
  { value: 'monthly', label: 'Monthly' },
] as const;

/** The weekdays that it fires on, or null if it doesn't repeat by the week. */
function weekdaysOf({ at, repeat }: Schedule, weekendDays: Weekday[]): Weekday[] | null {
  if (repeat === 'daily') return weekOrder(0);
  if (repeat === 'weekdays') return weekOrder(0).filter((day) => !weekendDays.includes(day));
  return repeat === 'weekly' ? [weekdayOf(splitWallTime(at).day)] : null;
}

function nextOfWeekdays(from: Day, weekdays: Weekday[]): Day {
  const start = weekdayOf(from);
  return shiftDay(from, Math.min(...weekdays.map((weekday) => (weekday - start + 7) % 7)));
}

function firingDayFrom(from: Day, schedule: Schedule, weekendDays: Weekday[]): Day | null {
  const weekdays = weekdaysOf(schedule, weekendDays);
  if (weekdays) return nextOfWeekdays(from, weekdays);

  const start = splitWallTime(schedule.at).day;
  if (schedule.repeat === 'none') return start >= from ? start : null;
  const inMonth = dayOrLastIn(monthOf(from), dayOfMonth(start));
  return inMonth >= from ? inMonth : dayOrLastIn(shiftMonth(monthOf(from), 1), dayOfMonth(start));
}

/** Up to `count` firings from the given day on, none before the reminder's start. */
export function nextFirings(
  schedule: Schedule,
  weekendDays: Weekday[],
  from: Day,
  count: number,
): WallTime[] {
  const { day: start, time } = splitWallTime(schedule.at);
  const firings: WallTime[] = [];

  let day = firingDayFrom(start > from ? start : from, schedule, weekendDays);
  while (day !== null && firings.length < count) {
    firings.push(wallTime(day, time));
    day = firingDayFrom(shiftDay(day, 1), schedule, weekendDays);
  }
  return firings;
}

/** The phone's repeating triggers have no start date, so they fit only if none would fire early. */
export function fitsRepeatingTrigger(
  schedule: Schedule,
  weekendDays: Weekday[],
  from: Day,
): boolean {
  const weekdays = weekdaysOf(schedule, weekendDays);
  return weekdays !== null && nextOfWeekdays(from, weekdays) >= splitWallTime(schedule.at).day;
}

export function whyNotSchedule({ at, repeat }: Schedule, now: Moment): string | null {
  const hasPassed = repeat === 'none' && at <= wallTime(now.today, now.time);
  return hasPassed ? 'Pick a time in the future.' : null;
}

export function nextFullHour({ today, time }: Moment): WallTime {
  const hour = (Number(time.slice(0, 2)) + 1) % 24;
  return wallTime(hour === 0 ? shiftDay(today, 1) : today, `${String(hour).padStart(2, '0')}:00`);
}
