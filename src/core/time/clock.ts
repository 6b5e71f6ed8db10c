import { monthOf, type Day, type Month } from './days';

export type Clock = {
  now: () => Date;
  /** An IANA name, read afresh on each call because phones travel. */
  timeZone: () => string;
};

/** `HH:mm` on the 24-hour wall clock. */
export type Time = string;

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
