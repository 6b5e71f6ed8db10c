import { logArrival, logDeparture, withdrawArrival } from './autoEntries';
import { tryBookkeeping } from './bookkeeping';
import { syncNotifications } from './notifications';
import { enqueue } from './queue';
import type { Services } from './services';
import { withTimeout } from './timeout';
import type { OfficeLocation } from '../core/auto/coordinates';
import { isCrossing, type FenceEvent, type FenceState } from '../core/auto/crossing';
import {
  isUnloggedVisit,
  proximityOf,
  type Detection,
  type Position,
  type Proximity,
} from '../core/auto/detection';
import { readClock, type Moment } from '../core/time/clock';
import { prepareDatabase, type Database } from '../db/database';
import { readMetadata, writeMetadata } from '../db/metadata';
import { readOffice } from '../db/office';
import { readSettings } from '../db/settings';

// An iPhone can take 10 s to find itself.
const FOREGROUND_WAIT_MS = 15_000;
// Android gives a task 15 s, and starting the app and saving the day come out of that.
const BACKGROUND_WAIT_MS = 8000;

/** Null in Manual mode. */
export function watchedOffice(db: Database): OfficeLocation | null {
  return readSettings(db).mode === 'auto' ? readOffice(db) : null;
}

/** Null if none comes in time. It is compared with the office, and never stored. */
async function readPosition(
  { locator, logError }: Services,
  waitMs: number,
): Promise<Position | null> {
  return (await withTimeout(waitMs, locator.position('balanced').catch(logError))) ?? null;
}

function saveDetection({ db, changes }: Services, result: Detection['result'], at: Moment): void {
  // A visit that the user may want to log stays on the banner, even once they are home.
  const sawNothing = result === 'outside' || result === 'unconfirmed';
  if (sawNothing && isUnloggedVisit(readMetadata(db, 'lastDetection'), at.today)) return;

  writeMetadata(db, 'lastDetection', { day: at.today, time: at.time, result });
  changes.announce('detection');
}

/**
 * Catches an arrival that the fence missed. Only an accurate position inside it logs the day.
 * Null in Manual mode.
 */
export async function checkPresence(services: Services): Promise<Proximity | null> {
  const { db, clock } = services;
  if (!watchedOffice(db)) return null;
  const position = await readPosition(services, FOREGROUND_WAIT_MS);
  // Read again, since the user may have left Auto mode or moved the office during the wait.
  const office = watchedOffice(db);
  if (!office) return null;

  const at = readClock(clock);
  const where = proximityOf(position, office, clock.now());
  if (where === 'inside')
    saveDetection(
      services,
      logArrival(services, { officeName: office.name, at, isCrossing: false }),
      at,
    );
  if (where === 'outside') saveDetection(services, 'outside', at);
  return where;
}

type LocatedEvent = { office: OfficeLocation; where: Proximity; at: Moment };

/** Finds the phone, applies the event, and puts its result on the banner. */
async function processEvent(
  services: Services,
  apply: (event: LocatedEvent) => Detection['result'] | null,
): Promise<void> {
  const { db, clock, locator } = services;
  // Read before the wait, during which the phone may suspend the app until another day.
  const at = readClock(clock);
  const pendingPosition = readPosition(services, BACKGROUND_WAIT_MS);

  // Android can deliver an Enter and its Exit together. Both wait for a position at once,
  // and the queue applies them in order.
  await enqueue(locator, async () => {
    const position = await pendingPosition;
    const office = watchedOffice(db);
    if (!office) return;
    const result = apply({ office, where: proximityOf(position, office, clock.now()), at });
    if (result) saveDetection(services, result, at);
  });
  // With no screen open, nothing else would cancel today's check-in, or bring it back.
  await syncNotifications(services);
}

/** Stores which side of the fence the phone is on. Returns whether it got there just now. */
function updateFenceState(
  services: Services,
  side: FenceState['side'],
  event: FenceEvent,
): boolean {
  const { db, clock } = services;
  const previous = readMetadata(db, 'fenceState');
  const registeredAt = readMetadata(db, 'fenceRegisteredAt');
  const current = { side, at: clock.now().getTime() };
  tryBookkeeping(services, () => writeMetadata(db, 'fenceState', current));
  return isCrossing(event, current, { previous, registeredAt });
}

/** The geofence task's work. It may run before any screen has, or with none at all. */
export async function handleEnter(services: Services, event: FenceEvent): Promise<void> {
  prepareDatabase(services.db);
  if (!watchedOffice(services.db)) return;
  const hasJustEntered = updateFenceState(services, 'inside', event);

  if (event.mayBeOld) {
    const where = await checkPresence(services);
    if (where === 'unknown') saveDetection(services, 'unconfirmed', readClock(services.clock));
    if (where === 'inside') await syncNotifications(services);
    return;
  }

  await processEvent(services, ({ office, where, at }) => {
    if (where === 'outside') return 'outside';
    return logArrival(services, { officeName: office.name, at, isCrossing: hasJustEntered });
  });
}

export async function handleExit(services: Services, event: FenceEvent): Promise<void> {
  prepareDatabase(services.db);
  if (!watchedOffice(services.db)) return;
  const hasJustLeft = updateFenceState(services, 'outside', event);
  if (!hasJustLeft) return;

  await processEvent(services, ({ where, at }) => {
    if (where === 'outside' && withdrawArrival(services, at)) return 'passedBy';
    return logDeparture(services, at) ? 'left' : null;
  });
}
