import { getDistance } from 'geolib';

import type { CalendarDay } from '../calendar';
import type { Time } from '../clock';
import type { Day } from '../days';
import type { OfficeLocation } from '../records';
import type { Point } from './coordinates';

const COARSEST_M = 100;
// A fence works from coarser positions, so it can fire early, and it won't fire again.
const FENCE_SLACK_M = 200;
const OLDEST_MS = 2 * 60_000;

export type Position = Point & { accuracyM: number; takenAt: number };

export type LocationAccess =
  'granted' | 'unasked' | 'denied' | 'whileInUse' | 'approximate' | 'unsupported';

/** What Today must tell the user. `granted` is a permission that came back after a fallback. */
export type AutoNotice = LocationAccess | 'locationOff' | 'fenceRefused';

export type Detection = {
  day: Day;
  time: Time;
  result:
    | 'logged'
    | 'alreadyLogged'
    | 'weekend'
    | 'holiday'
    | 'deleted'
    | 'outside'
    | 'unconfirmed'
    | 'notSaved';
};

/** The detection that logged a day. */
export type Arrival = { day: Day; time: Time; replacedLeave: boolean };

export function isAccurate({ accuracyM }: Position): boolean {
  // iOS marks an invalid position with a negative accuracy.
  return accuracyM >= 0 && accuracyM <= COARSEST_M;
}

/** `edge` is outside the radius, but not clearly. */
export function whereabouts(
  position: Position | null,
  office: OfficeLocation,
  now: Date,
): 'inside' | 'edge' | 'outside' | 'unknown' {
  if (!position || !isAccurate(position)) return 'unknown';
  if (now.getTime() - position.takenAt > OLDEST_MS) return 'unknown';

  const distance = getDistance(position, office);
  if (distance <= office.radiusM) return 'inside';
  return distance - position.accuracyM > office.radiusM + FENCE_SLACK_M ? 'outside' : 'edge';
}

/** What being at the office does to the day. */
export function resultOfArrival(day: CalendarDay, wasOverruled: boolean): Detection['result'] {
  if (day.entry) return 'alreadyLogged';
  if (day.kind === 'weekend' || day.kind === 'holiday') return day.kind;
  return wasOverruled ? 'deleted' : 'logged';
}
