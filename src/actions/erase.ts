import { enqueue } from './queue';
import { eraseDatabase } from '../db/database';
import { clearFlags } from '../kv/flags';
import { clearCopiedSecret } from './secrets/clipboard';
import { eraseVault } from './secrets/vault';
import type { Services } from './services';

async function eraseEachPart(services: Services): Promise<void> {
  const { db, flags, notifier, geofence, files } = services;
  const results = await Promise.allSettled([
    eraseVault(services),
    clearCopiedSecret(services),
    notifier.clearAll(),
    geofence.stop(),
    files.clearCache(),
  ]);
  // The flags and the database are erased last, so that nothing saved during the wait is left.
  try {
    await clearFlags(flags);
  } finally {
    eraseDatabase(db);
  }
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/**
 * Waits for work on the records, the geofence and the notifications, and holds back any more.
 * Every part is tried even if one fails, and running it again finishes the job.
 */
export function eraseAll(services: Services): Promise<void> {
  const { db, geofence, notifier, changes } = services;
  return enqueue(db, () =>
    enqueue(geofence, () => enqueue(notifier, () => eraseEachPart(services))),
  ).finally(changes.announceAll);
}
