import type { FocusSession } from './types';
import { parseWholeNumber, type Parsed } from '../input/parsed';

export const MAX_FOCUS_MIN = 180;

export function parseFocusMinutes(text: string): Parsed<number> {
  const range = { min: 1, max: MAX_FOCUS_MIN };
  return parseWholeNumber(text, range, `Enter 1 to ${MAX_FOCUS_MIN} minutes.`);
}

export function isOpen({ state }: FocusSession): boolean {
  return state === 'running' || state === 'paused';
}

function plannedMs(session: FocusSession): number {
  return session.plannedMin * 60_000;
}

/** When it ends, if it is not paused again. */
export function endsAt(session: FocusSession): number {
  return Date.parse(session.startedAt) + session.pausedMs + plannedMs(session);
}

/** Worked out from the stored times, so it holds however long the app slept. */
export function remainingMs(session: FocusSession, now: Date): number {
  const reached = session.pausedAt === null ? now.getTime() : Date.parse(session.pausedAt);
  return Math.max(0, Math.min(plannedMs(session), endsAt(session) - reached));
}

export function shareDone(session: FocusSession, now: Date): number {
  return 1 - remainingMs(session, now) / plannedMs(session);
}

export function started(id: string, plannedMin: number, now: Date): FocusSession {
  return {
    id,
    plannedMin,
    startedAt: now.toISOString(),
    state: 'running',
    actualSec: 0,
    pausedAt: null,
    pausedMs: 0,
    endedWhileClosed: false,
  };
}

export function paused(session: FocusSession, now: Date): FocusSession {
  return { ...session, state: 'paused', pausedAt: session.pausedAt ?? now.toISOString() };
}

export function withTimeSpent(session: FocusSession, now: Date): FocusSession {
  const actualSec = Math.floor((plannedMs(session) - remainingMs(session, now)) / 1000);
  return { ...session, actualSec };
}

export function resumed(session: FocusSession, now: Date): FocusSession {
  const pause = session.pausedAt === null ? 0 : now.getTime() - Date.parse(session.pausedAt);
  const pausedMs = session.pausedMs + pause;
  return { ...withTimeSpent(session, now), state: 'running', pausedAt: null, pausedMs };
}

export function stopped(session: FocusSession, now: Date): FocusSession {
  return { ...withTimeSpent(session, now), state: 'stopped', pausedAt: null };
}

/** For a session that the app was killed in. It keeps the time that it was last seen to reach. */
export function cutShort(session: FocusSession): FocusSession {
  const lastSeen = session.pausedAt ? withTimeSpent(session, new Date(session.pausedAt)) : session;
  return { ...lastSeen, state: 'stopped', pausedAt: null, endedWhileClosed: true };
}

export function finished(session: FocusSession, now: Date): FocusSession {
  return { ...stopped(session, now), state: 'done' };
}

/** "18:24" */
export function countdownClock(milliseconds: number): string {
  const seconds = Math.ceil(milliseconds / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** "1 h 27 min" */
export function durationText(seconds: number): string {
  const minutes = Math.floor(seconds / 60);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** "25 min" when done, "12 min of 25 min" when stopped, "25 min planned" when no minute is known. */
export function sessionLengthText(session: FocusSession): string {
  const { state, actualSec, plannedMin, endedWhileClosed } = session;
  if (state === 'done') return durationText(actualSec);
  if (endedWhileClosed && actualSec < 60) return `${plannedMin} min planned`;
  return `${durationText(actualSec)} of ${plannedMin} min`;
}
