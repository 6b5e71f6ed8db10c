import { hashOf, matchesHash, type SaltedHash } from './hash';
import { readJson } from './readJson';
import { initVault, PIN_KEY, TRIES_KEY } from './vault';
import {
  afterWrongTry,
  capLockout,
  lockedSeconds,
  NO_ATTEMPTS,
  type PinAttempts,
} from '../../core/tools/secrets';
import { listSecrets } from '../../db/secrets';
import type { Services } from '../services';

/** `orphaned` is labels with no PIN: a phone restored from another's backup. */
export type PinStatus = { state: 'unset' | 'locked' | 'orphaned'; tries: PinAttempts };

async function readTries(services: Services): Promise<PinAttempts> {
  const stored = (await readJson<PinAttempts>(services, TRIES_KEY)) ?? NO_ATTEMPTS;
  const tries = capLockout(stored, services.clock.now());
  if (tries !== stored) await services.secureStore.set(TRIES_KEY, JSON.stringify(tries));
  return tries;
}

/** Rejects if the secure store can't be read, which never means "no PIN yet". */
export async function readPinStatus(services: Services): Promise<PinStatus> {
  await initVault(services);
  if (await readJson<SaltedHash>(services, PIN_KEY))
    return { state: 'locked', tries: await readTries(services) };
  return { state: listSecrets(services.db).length > 0 ? 'orphaned' : 'unset', tries: NO_ATTEMPTS };
}

export async function setPin(services: Services, pin: string): Promise<void> {
  await services.secureStore.set(PIN_KEY, JSON.stringify(await hashOf(services, pin)));
}

/** During a lockout, even the right PIN gives false. */
export async function tryPin(services: Services, pin: string): Promise<boolean> {
  const { secureStore, clock } = services;
  const stored = await readJson<SaltedHash>(services, PIN_KEY);
  const tries = await readTries(services);
  if (!stored || lockedSeconds(tries, clock.now()) > 0) return false;

  // Counted before it is checked, so that killing the app wins no free try.
  await secureStore.set(TRIES_KEY, JSON.stringify(afterWrongTry(tries, clock.now())));
  if (!(await matchesHash(services, pin, stored))) return false;
  await secureStore.remove(TRIES_KEY);
  return true;
}
