import { and, desc, eq, gte, inArray, not, sum } from 'drizzle-orm/sql';

import type { Database } from './database';
import { focusSessions } from './schema';
import { readClock, type Clock } from '../core/time/clock';
import { wallTime, instantOf } from '../core/time/wallTime';
import type { FocusSession } from '../core/tools/types';

const IS_OPEN = inArray(focusSessions.state, ['running', 'paused']);

/** Running or paused. The app keeps one at most. */
export function readOpenFocusSession(db: Database): FocusSession | null {
  return db.select().from(focusSessions).where(IS_OPEN).get() ?? null;
}

export function latestFocusSessions(db: Database, limit: number): FocusSession[] {
  return db.select().from(focusSessions).orderBy(desc(focusSessions.startedAt)).limit(limit).all();
}

/** Counts the sessions that started today and have ended. */
export function focusSecondsToday(db: Database, clock: Clock): number {
  const midnight = new Date(instantOf(wallTime(readClock(clock).today, '00:00'), clock.timeZone()));
  const row = db
    .select({ seconds: sum(focusSessions.actualSec) })
    .from(focusSessions)
    .where(and(gte(focusSessions.startedAt, midnight.toISOString()), not(IS_OPEN)))
    .get();
  return Number(row?.seconds ?? 0);
}

export function upsertFocusSession(db: Database, session: FocusSession): void {
  db.insert(focusSessions)
    .values(session)
    .onConflictDoUpdate({ target: focusSessions.id, set: session })
    .run();
}

export function deleteFocusSession(db: Database, id: string): void {
  db.delete(focusSessions).where(eq(focusSessions.id, id)).run();
}
