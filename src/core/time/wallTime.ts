import { millisecondsInDay } from 'date-fns/constants';

import { wallClockAt, type Time } from './clock';
import { shiftDay, type Day } from './days';

/** `YYYY-MM-DDTHH:mm` on the wall clock. It has no zone, and it sorts as text. */
export type WallTime = string;

export function wallTime(day: Day, time: Time): WallTime {
  return `${day}T${time}`;
}

export function splitWallTime(at: WallTime): { day: Day; time: Time } {
  return { day: at.slice(0, 10), time: at.slice(11) };
}

/** A time that the clocks repeat gives its first instant, and one they skip comes an hour later. */
export function instantOf(at: WallTime, timeZone: string): number {
  const offsetAt = (instant: number): number => {
    const { day, time } = wallClockAt(new Date(instant), timeZone);
    return Date.parse(`${wallTime(day, time)}:00Z`) - instant;
  };
  const asUtc = Date.parse(`${at}:00Z`);
  const before = offsetAt(asUtc - millisecondsInDay);
  const after = offsetAt(asUtc + millisecondsInDay);
  const holds = (offset: number): boolean => offsetAt(asUtc - offset) === offset;
  return asUtc - (before !== after && !holds(before) && holds(after) ? after : before);
}

/** The first day on which that time has yet to come. It holds on the days that the clocks change. */
export function firstDayAhead(time: Time, now: Date, timeZone: string): Day {
  const { day } = wallClockAt(now, timeZone);
  return instantOf(wallTime(day, time), timeZone) > now.getTime() ? day : shiftDay(day, 1);
}
