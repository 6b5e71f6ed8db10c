import type { Services } from './services';
import { hasJustArrived, resultOfArrival, type ArrivalResult } from '../core/auto/detection';
import type { Moment } from '../core/clock';
import { restoreDays } from '../db/dayRows';
import { readDates } from '../db/days';
import { addEntries, amendEntries } from '../db/entries';
import { readMemo, writeMemo } from '../db/memos';
import { wasOverruled } from '../db/overruledDays';

/** `isCrossing` is true if the user came in just now, and false if they were found there. */
type Sighting = { officeName: string; at: Moment; isCrossing: boolean };

export function logArrival(
  { db, changes, logError }: Services,
  { officeName, at, isCrossing }: Sighting,
): ArrivalResult {
  const [day] = readDates(db, [at.today], at.today);
  if (!day) return 'notSaved';

  // Back from lunch: the earlier Exit was not the end of the day.
  if (day.entry?.source === 'auto' && day.entry.leftAt) {
    amendEntries(db, [day.date], { leftAt: null }, at);
    changes.announce('attendance');
  }

  const result = resultOfArrival(day, wasOverruled(db, day.date));
  if (result !== 'logged') return result;

  const arrivedAt = isCrossing ? at.time : null;
  const enteredAt = isCrossing ? at.timestamp : undefined;
  try {
    db.transaction((tx) => {
      addEntries(tx, [day.date], { status: 'office', source: 'auto', officeName, arrivedAt }, at);
      writeMemo(tx, 'lastArrival', { day: day.date, time: at.time, enteredAt, plan: day.plan });
    });
  } catch (error) {
    logError(error);
    return 'notSaved';
  }
  changes.announce('attendance');
  return 'logged';
}

/** Takes back an entry made minutes ago that the user has not touched. Returns whether it did. */
export function withdrawArrival({ db, changes }: Services, at: Moment): boolean {
  const arrival = readMemo(db, 'lastArrival');
  if (!arrival || wasOverruled(db, arrival.day)) return false;
  const [day] = readDates(db, [arrival.day], at.today);
  if (!day || !hasJustArrived(day, arrival, at)) return false;

  restoreDays(db, [{ ...day, entry: undefined, plan: arrival.plan }]);
  changes.announce('attendance');
  return true;
}

/** Stores the time of leaving on the day's automatic entry. Returns whether there was one. */
export function logDeparture({ db, changes }: Services, at: Moment): boolean {
  const [day] = readDates(db, [at.today], at.today);
  if (day?.entry?.source !== 'auto') return false;

  amendEntries(db, [day.date], { leftAt: at.time }, at);
  changes.announce('attendance');
  return true;
}
