import { invalid, valid, type Parsed } from '../input/parsed';

const TRIES = 5;
const LOCKOUT_MS = 60_000;
// Some iOS versions refuse a keychain value over about 2 KB.
const SECRET_BYTES = 2000;

export type PinAttempts = { wrong: number; lockedUntil: number };

export const NO_ATTEMPTS: PinAttempts = { wrong: 0, lockedUntil: 0 };

export function afterWrongTry({ wrong }: PinAttempts, now: Date): PinAttempts {
  if (wrong + 1 < TRIES) return { wrong: wrong + 1, lockedUntil: 0 };
  return { wrong: 0, lockedUntil: now.getTime() + LOCKOUT_MS };
}

/** Setting the clock back must not stretch a lockout. */
export function capLockout(tries: PinAttempts, now: Date): PinAttempts {
  const latest = now.getTime() + LOCKOUT_MS;
  return tries.lockedUntil > latest ? { ...tries, lockedUntil: latest } : tries;
}

export function triesLeft({ wrong }: PinAttempts): number {
  return TRIES - wrong;
}

export function lockedSeconds(tries: PinAttempts, now: Date): number {
  return Math.max(0, Math.ceil((capLockout(tries, now).lockedUntil - now.getTime()) / 1000));
}

export function parsePin(text: string): Parsed<string> {
  return /^\d{4,8}$/.test(text.trim()) ? valid(text.trim()) : invalid('Use 4 to 8 digits.');
}

/** Not trimmed: a space can be part of a password. */
export function parseSecretValue(text: string): Parsed<string> {
  if (text === '') return invalid('Enter a value.');
  const bytes = new TextEncoder().encode(text).length;
  if (bytes <= SECRET_BYTES) return valid(text);
  return invalid(`Too long for the secure store: ${bytes} of ${SECRET_BYTES} bytes.`);
}
