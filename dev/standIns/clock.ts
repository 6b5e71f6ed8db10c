import type { Clock } from '../../src/core/time/clock';

export type ClockStandIn = Clock & {
  setTime: (instant: string) => void;
  setZone: (zone: string) => void;
};

/** Runs from the given instant at the pace of Date.now, which a test's fake timers control. */
export function createClock(start: string, startZone: string): ClockStandIn {
  let offset = Date.parse(start) - Date.now();
  let zone = startZone;
  return {
    now: () => new Date(Date.now() + offset),
    timeZone: () => zone,
    setTime(instant) {
      offset = Date.parse(instant) - Date.now();
    },
    setZone(next) {
      zone = next;
    },
  };
}
