import { syncNotifications } from './notifications';
import type { Services } from './services';
import { within } from './within';
import { resultOfArrival, whereabouts, type Detection } from '../core/auto/detection';
import { readClock } from '../core/clock';
import type { OfficeLocation } from '../core/records';
import { prepareDatabase, type Database } from '../db/database';
import { addEntries } from '../db/entries';
import { readMemo, writeMemo } from '../db/memos';
import { readDays } from '../db/months';
import { readOffice } from '../db/office';
import { wasOverruled } from '../db/overruledDays';
import { readSettings } from '../db/settings';
import type { Enter } from '../device/geofence';

const POSITION_WAIT_MS = 5000;

/** Null in Manual mode. */
export function watchedOffice(db: Database): OfficeLocation | null {
  return readSettings(db).mode === 'auto' ? readOffice(db) : null;
}

/** Null in Manual mode. The position is used here, and never stored. */
async function locatePhone({
  db,
  locator,
  clock,
  logError,
}: Services): Promise<ReturnType<typeof whereabouts> | null> {
  if (!watchedOffice(db)) return null;
  const position = await within(POSITION_WAIT_MS, locator.position().catch(logError));
  // Read again, since the user may have left Auto mode during the wait.
  const office = watchedOffice(db);
  return office && whereabouts(position ?? null, office, clock.now());
}

function logArrival({ db, clock, logError }: Services): Detection['result'] {
  const now = readClock(clock);
  const [day] = readDays(db, [now.today], now.today);
  if (!day) return 'notSaved';
  const result = resultOfArrival(day, wasOverruled(db, day.date));
  if (result !== 'logged') return result;

  try {
    db.transaction((tx) => {
      addEntries(tx, [day.date], { status: 'office', source: 'auto' }, now);
      const replacedLeave = day.kind === 'bookedLeave';
      writeMemo(tx, 'lastArrival', { day: day.date, time: now.time, replacedLeave });
    });
    return 'logged';
  } catch (error) {
    logError(error);
    return 'notSaved';
  }
}

function record({ db, clock, changes }: Services, result: Detection['result']): void {
  if (result === 'logged') changes.announce('attendance');
  const { today, time } = readClock(clock);
  writeMemo(db, 'lastDetection', { day: today, time, result });
  changes.announce('auto');
}

/** The geofence task's work. It may run before any screen has, or with none at all. */
export async function handleEnter(services: Services, { mayBeOld }: Enter): Promise<void> {
  prepareDatabase(services.db);
  const where = await locatePhone(services);
  if (where === null) return;

  if (where === 'outside') record(services, 'outside');
  else if (where === 'unknown' && mayBeOld) record(services, 'unconfirmed');
  else record(services, logArrival(services));

  // With no screen open, nothing else would cancel today's check-in.
  await syncNotifications(services);
}

/** Catches an arrival that the fence missed. With no event to go on, only a sure position logs. */
export async function checkPresence(services: Services): Promise<void> {
  const where = await locatePhone(services);
  if (where === 'inside') record(services, logArrival(services));

  // An arrival that could not be saved stays on the banner, even once the user is home.
  const last = readMemo(services.db, 'lastDetection');
  const hasLostArrival =
    last?.result === 'notSaved' && last.day === readClock(services.clock).today;
  if (where === 'outside' && !hasLostArrival) record(services, 'outside');
}
