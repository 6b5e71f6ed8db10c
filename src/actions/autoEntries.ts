import { commit } from './commit';
import type { Services } from './services';
import { hasJustArrived, resultOfArrival, type ArrivalResult } from '../core/auto/detection';
import type { Moment } from '../core/time/clock';
import { restoreDays } from '../db/dayRows';
import { readDates } from '../db/days';
import { insertEntries, updateEntries } from '../db/entries';
import { readMetadata, writeMetadata } from '../db/metadata';
import { wasOverruled } from '../db/overruledDays';

/** `isCrossing` is true if the user came in just now, and false if they were found there. */
type Sighting = { officeName: string; at: Moment; isCrossing: boolean };

export function logArrival(
  services: Services,
  { officeName, at, isCrossing }: Sighting,
): ArrivalResult {
  const { db, logError } = services;
  const [day] = readDates(db, [at.today], at.today);
  if (!day) return 'notSaved';

  // Back from lunch: the earlier Exit was not the end of the day.
  if (day.entry?.source === 'auto' && day.entry.leftAt) {
    commit(services, 'attendance', (tx) => updateEntries(tx, [day.date], { leftAt: null }, at));
  }

  const result = resultOfArrival(day, wasOverruled(db, day.date));
  if (result !== 'logged') return result;

  const arrivedAt = isCrossing ? at.time : null;
  const enteredAt = isCrossing ? at.timestamp : undefined;
  try {
    commit(services, 'attendance', (tx) => {
      insertEntries(tx, [day], { status: 'office', source: 'auto', officeName, arrivedAt }, at);
      writeMetadata(tx, 'lastArrival', { day: day.date, time: at.time, enteredAt, plan: day.plan });
    });
  } catch (error) {
    logError(error);
    return 'notSaved';
  }
  return 'logged';
}

/** Takes back an entry made minutes ago that the user has not touched. Returns whether it did. */
export function withdrawArrival(services: Services, at: Moment): boolean {
  const { db } = services;
  const arrival = readMetadata(db, 'lastArrival');
  if (!arrival || wasOverruled(db, arrival.day)) return false;
  const [day] = readDates(db, [arrival.day], at.today);
  if (!day || !hasJustArrived(day, arrival, at)) return false;

  commit(services, 'attendance', (tx) =>
    restoreDays(tx, [{ ...day, entry: undefined, plan: arrival.plan }]),
  );
  return true;
}

/** Stores the time of leaving on the day's automatic entry. Returns whether there was one. */
export function logDeparture(services: Services, at: Moment): boolean {
  const { db } = services;
  const [day] = readDates(db, [at.today], at.today);
  if (day?.entry?.source !== 'auto') return false;

  commit(services, 'attendance', (tx) => updateEntries(tx, [day.date], { leftAt: at.time }, at));
  return true;
}
