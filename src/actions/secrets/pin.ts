import {
  afterWrongTry,
  lockedSeconds,
  NO_ATTEMPTS,
  capLockout,
  type PinAttempts,
} from '../../core/tools/secrets';
import { listSecrets } from '../../db/secrets';
import type { Services } from '../services';
import { initVault, PIN_KEY, TRIES_KEY } from './vault';

type StoredPin = { salt: string; hash: string };

/** `orphaned` is labels with no PIN: a phone restored from another's backup. */
export type PinStatus = { state: 'unset' | 'locked' | 'orphaned'; tries: PinAttempts };

async function readJson<Value>({ secureStore }: Services, key: string): Promise<Value | null> {
  const stored = await secureStore.get(key);
  return stored === null ? null : (JSON.parse(stored) as Value);
}

async function readTries(services: Services): Promise<PinAttempts> {
  const stored = (await readJson<PinAttempts>(services, TRIES_KEY)) ?? NO_ATTEMPTS;
  const tries = capLockout(stored, services.clock.now());
  if (tries !== stored) await services.secureStore.set(TRIES_KEY, JSON.stringify(tries));
  return tries;
}

/** Rejects if the secure store can't be read, which never means "no PIN yet". */
export async function readPinStatus(services: Services): Promise<PinStatus> {
  await initVault(services);
  if (await readJson<StoredPin>(services, PIN_KEY))
    return { state: 'locked', tries: await readTries(services) };
  return { state: listSecrets(services.db).length > 0 ? 'orphaned' : 'unset', tries: NO_ATTEMPTS };
}

export async function setPin({ secureStore, crypto }: Services, pin: string): Promise<void> {
  const salt = crypto.newSalt();
  const stored: StoredPin = { salt, hash: await crypto.sha256(`${salt}:${pin}`) };
  await secureStore.set(PIN_KEY, JSON.stringify(stored));
}

/** During a lockout, even the right PIN gives false. */
export async function tryPin(services: Services, pin: string): Promise<boolean> {
  const { secureStore, crypto, clock } = services;
  const stored = await readJson<StoredPin>(services, PIN_KEY);
  const tries = await readTries(services);
  if (!stored || lockedSeconds(tries, clock.now()) > 0) return false;

  // Counted before it is checked, so that killing the app wins no free try.
  await secureStore.set(TRIES_KEY, JSON.stringify(afterWrongTry(tries, clock.now())));
  if ((await crypto.sha256(`${stored.salt}:${pin}`)) !== stored.hash) return false;
  await secureStore.remove(TRIES_KEY);
  return true;
}
