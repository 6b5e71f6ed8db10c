import { eraseDatabase } from '../db/database';
import { readMemo } from '../db/memos';
import { clearFlags } from '../kv/flags';
import { eraseVault } from './secrets/vault';
import type { Services } from './services';

/** Every part is tried even if one fails, and running it again finishes the job. */
export async function eraseAll(services: Services): Promise<void> {
  const { db, flags, notifier, geofence, files, clipboard } = services;
  const holdsCopiedSecret = readMemo(db, 'clipboardDeadline') !== null;

  const results = await Promise.allSettled([
    // In a promise, so that a throw here can't skip the parts below.
    Promise.resolve(db).then(eraseDatabase),
    clearFlags(flags),
    eraseVault(services),
    notifier.clearAll(),
    geofence.stop(),
    files.clearCache(),
    holdsCopiedSecret && clipboard.clear(),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}
