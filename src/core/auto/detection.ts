import { getDistance } from 'geolib';

import type { OfficeLocation, Point } from './coordinates';
import type { CalendarDay } from '../attendance/calendar';
import type { Plan } from '../attendance/types';
import type { Moment, Time } from '../time/clock';
import type { Day } from '../time/days';

const COARSEST_M = 100;
// A geofence can fire before the phone reaches the radius, and won't fire again once it does.
const FENCE_SLACK_M = 200;
const OLDEST_MS = 2 * 60_000;
const PASSING_BY_MS = 10 * 60_000;

export type Position = Point & { accuracyM: number; takenAt: number };

export type LocationAccess =
  'granted' | 'unasked' | 'denied' | 'whileInUse' | 'approximate' | 'unsupported';

/** What Today must tell the user. `granted` is a permission that came back after a fallback. */
export type AutoNotice = LocationAccess | 'locationOff' | 'fenceRefused' | 'setupUnfinished';

/** What seeing the user at the office did to the day. */
export type ArrivalResult =
  | 'logged'
  | 'alreadyLogged'
  | 'weekend'
  | 'dayOff'
  | 'holiday'
  | 'bookedLeave'
  | 'deleted'
  | 'notSaved';

export type Detection = {
  day: Day;
  time: Time;
  result: ArrivalResult | 'left' | 'passedBy' | 'outside' | 'unconfirmed';
};

/** The detection that logged a day. */
export type Arrival = {
  day: Day;
  time: Time;
  /** When the phone crossed the fence. Without it, the entry is never withdrawn. */
  enteredAt?: string;
  /** The plan that the entry replaced. */
  plan?: Plan;
};

export type Proximity = 'inside' | 'outside' | 'unknown';

export function isAccurate({ accuracyM }: Position): boolean {
  return accuracyM >= 0 && accuracyM <= COARSEST_M;
}

/** A coarse position can rule the office out, but only an accurate one puts the user in it. */
export function proximityOf(
  position: Position | null,
  office: OfficeLocation,
  now: Date,
): Proximity {
  // iOS marks an invalid position with a negative accuracy.
  if (!position || position.accuracyM < 0) return 'unknown';
  if (now.getTime() - position.takenAt > OLDEST_MS) return 'unknown';

  const distance = getDistance(position, office);
  if (distance > office.radiusM + position.accuracyM + FENCE_SLACK_M) return 'outside';
  return distance <= office.radiusM && isAccurate(position) ? 'inside' : 'unknown';
}

export function resultOfArrival(
  { entry, kind }: CalendarDay,
  wasOverruled: boolean,
): ArrivalResult {
  if (entry) return 'alreadyLogged';
  if (kind === 'weekend' || kind === 'dayOff' || kind === 'holiday' || kind === 'bookedLeave')
    return kind;
  return wasOverruled ? 'deleted' : 'logged';
}

/** Whether the day's entry came from an Enter so recent that the user may be passing by. */
export function hasJustArrived(
  { entry }: CalendarDay,
  { enteredAt }: Arrival,
  now: Moment,
): boolean {
  // An import may have put another entry in its place.
  if (entry?.source !== 'auto' || entry.createdAt !== enteredAt) return false;
  const stayMs = Date.parse(now.timestamp) - Date.parse(enteredAt);
  return stayMs >= 0 && stayMs <= PASSING_BY_MS;
}

/** Whether the user was seen at the office that day, and may want to log it by hand. */
export function isUnloggedVisit(detection: Detection | null, day: Day): boolean {
  return detection?.day === day && ['bookedLeave', 'notSaved'].includes(detection.result);
}
