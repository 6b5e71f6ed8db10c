import { millisecondsInDay } from 'date-fns/constants';

import { monthOf, shiftDay, type Day, type Month } from './days';

export type Clock = {
  now: () => Date;
  /** An IANA name, read afresh on each call because phones travel. */
  timeZone: () => string;
};

/** `HH:mm` on the 24-hour wall clock. */
export type Time = string;

export function minutesIntoDay(time: Time): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** One reading of the clock, so that a write's day and its timestamp always agree. */
export type Moment = { today: Day; time: Time; timestamp: string };

// Making a formatter is slow on a phone; using one is not.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

/** Asks Intl rather than Date, which keeps the old zone on a phone that has changed zone. */
export function wallClockAt(instant: Date, timeZone: string): { day: Day; time: Time } {
  const [month, day, year, hour, minute] = formatterFor(timeZone).format(instant).split(/\D+/);
  return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function readClock(clock: Clock): Moment {
  const now = clock.now();
  const { day, time } = wallClockAt(now, clock.timeZone());
  return { today: day, time, timestamp: now.toISOString() };
}

/** A clock that stays at this instant and in this zone. */
export function stoppedClock(clock: Clock): Clock {
  const now = clock.now();
  const timeZone = clock.timeZone();
  return { now: () => now, timeZone: () => timeZone };
}

export function currentMonth(clock: Clock): Month {
  return monthOf(readClock(clock).today);
}

/** `YYYY-MM-DDTHH:mm` on the wall clock. It has no zone, and it sorts as text. */
export type WallTime = string;

export function wallTime(day: Day, time: Time): WallTime {
  return `${day}T${time}`;
}

export function splitWallTime(at: WallTime): { day: Day; time: Time } {
  return { day: at.slice(0, 10), time: at.slice(11) };
}

export function compareWallTimes(a: WallTime, b: WallTime): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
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
