import { tryBookkeeping } from './bookkeeping';
import { commit } from './commit';
import type { Services } from './services';
import { finished, remainingMs, started, withTimeSpent } from '../core/tools/focus';
import type { FocusSession } from '../core/tools/types';
import { deleteFocusSession, readOpenFocusSession, upsertFocusSession } from '../db/focus';

export function startFocus(services: Services, minutes: number): void {
  const { db, clock, crypto } = services;
  if (readOpenFocusSession(db)) return;
  commit(services, 'focus', (tx) =>
    upsertFocusSession(tx, started(crypto.newId(), minutes, clock.now())),
  );
}

/** Pauses, resumes or ends the open session, if there is one. */
export function changeFocus(
  services: Services,
  change: (session: FocusSession, now: Date) => FocusSession,
): void {
  const session = readOpenFocusSession(services.db);
  if (session)
    commit(services, 'focus', (tx) =>
      upsertFocusSession(tx, change(session, services.clock.now())),
    );
}

/** Ends the running session if its time is up. Otherwise returns the milliseconds that it has left. */
export function finishFocusIfDue(services: Services): number | null {
  const session = readOpenFocusSession(services.db);
  if (session?.state !== 'running') return null;

  const leftMs = remainingMs(session, services.clock.now());
  if (leftMs > 0) return leftMs;
  changeFocus(services, finished);
  return null;
}

/** The app gets no warning that it will be killed, so a running session's time is stored as it goes. */
export function storeFocusProgress(services: Services): void {
  const { db, clock } = services;
  tryBookkeeping(services, () => {
    const session = readOpenFocusSession(db);
    if (session?.state === 'running') upsertFocusSession(db, withTimeSpent(session, clock.now()));
  });
}

export function removeFocusSession(services: Services, id: string): void {
  commit(services, 'focus', (tx) => deleteFocusSession(tx, id));
}
