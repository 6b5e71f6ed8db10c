// The secure store can't list its keys. So values live in numbered slots, and a stored count of
// the slots ever used is enough to find them all, even when the database is gone.
import { UserError } from '../../core/input/errors';
import type { OpenSecret } from '../../core/tools/types';
import { readMetadata, writeMetadata } from '../../db/metadata';
import {
  deleteAllSecrets,
  deleteSecret,
  listSecrets,
  upsertSecrets,
  type Secret,
} from '../../db/secrets';
import { commit } from '../commit';
import { enqueue } from '../queue';
import type { Services } from '../services';

export const PIN_KEY = 'pin';
export const TRIES_KEY = 'pin.tries';
const SLOTS_KEY = 'secret.slots';

const slotKey = (slot: number): string => `secret.${slot}`;

async function slotCount({ secureStore }: Services): Promise<number> {
  return Number(await secureStore.get(SLOTS_KEY));
}

function keysInUse({ db }: Services): Set<string> {
  return new Set(listSecrets(db).map(({ secureKey }) => secureKey));
}

/** Deletes every value that no label points to. */
export async function deleteUnusedValues(services: Services): Promise<void> {
  const slots = await slotCount(services);
  const used = keysInUse(services);
  for (let slot = 0; slot < slots; slot += 1) {
    if (!used.has(slotKey(slot))) await services.secureStore.remove(slotKey(slot));
  }
}

/**
 * The secure store can't roll back. So the values go into free slots first, `storeRows` then points
 * the labels at them, and whichever slots end up unused are emptied last.
 */
export async function storeSecrets(
  services: Services,
  secrets: OpenSecret[],
  storeRows: (rows: Secret[]) => void,
): Promise<void> {
  const { secureStore, files, logError } = services;
  // An export in the cache may hold a value that this replaces.
  await files.clearCache();
  const used = keysInUse(services);
  const rows: Secret[] = [];
  let slot = 0;
  try {
    for (const { id, label, value } of secrets) {
      while (used.has(slotKey(slot))) slot += 1;
      if (slot >= (await slotCount(services))) await secureStore.set(SLOTS_KEY, String(slot + 1));
      await secureStore.set(slotKey(slot), value);
      used.add(slotKey(slot));
      rows.push({ id, label, secureKey: slotKey(slot) });
    }
    storeRows(rows);
  } finally {
    // A failure here must not fail the save. The next launch deletes any value that is left.
    await deleteUnusedValues(services).catch(logError);
  }
}

export async function openSecret(
  { secureStore }: Services,
  { id, label, secureKey }: Secret,
): Promise<OpenSecret> {
  const value = await secureStore.get(secureKey);
  if (value === null)
    throw new UserError(`This phone has lost the value of “${label}”. Edit or delete that secret.`);
  return { id, label, value };
}

export function saveSecret(services: Services, secret: OpenSecret): Promise<void> {
  return enqueue(services.db, () =>
    storeSecrets(services, [secret], (rows) =>
      commit(services, 'secrets', (tx) => upsertSecrets(tx, rows)),
    ),
  );
}

export function removeSecret(services: Services, id: string): Promise<void> {
  return enqueue(services.db, async () => {
    // An export in the cache may hold its value.
    await services.files.clearCache();
    commit(services, 'secrets', (tx) => deleteSecret(tx, id));
    // If this fails, the next launch deletes the value.
    await deleteUnusedValues(services).catch(services.logError);
  });
}

/** The PIN goes last, so that a failure halfway never leaves values open to a new one. */
export async function eraseVault(services: Services): Promise<void> {
  commit(services, 'secrets', deleteAllSecrets);
  await deleteUnusedValues(services);
  for (const key of [SLOTS_KEY, TRIES_KEY, PIN_KEY]) await services.secureStore.remove(key);
}

/** The iOS keychain outlives an uninstall. A new database empties it once, before any use. */
export async function initVault(services: Services): Promise<void> {
  if (readMetadata(services.db, 'ownsVault')) return;
  await eraseVault(services);
  writeMetadata(services.db, 'ownsVault', true);
}
