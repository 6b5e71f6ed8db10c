import { tryBookkeeping } from './bookkeeping';
import type { Services } from './services';
import { readClock } from '../core/time/clock';
import { cutShort } from '../core/tools/focus';
import { prepareDatabase, SCHEMA_VERSION } from '../db/database';
import { firstEntryDate } from '../db/entries';
import { readOpenFocusSession, upsertFocusSession } from '../db/focus';
import { hasSettings } from '../db/settings';
import { readFlag, writeFlag } from '../kv/flags';
import { initVault, deleteUnusedValues } from './secrets/vault';

type Launch = { onboarded: boolean; lastTab: string | null };

// The flags are conveniences: losing them must not keep anyone from their records.
async function readLaunchFlags({ flags, clock, logError }: Services): Promise<Launch> {
  try {
    const [onboarded, tab] = await Promise.all([
      readFlag(flags, 'onboarded'),
      readFlag(flags, 'lastTab'),
    ]);
    const isSameDay = tab?.day === readClock(clock).today;
    return { onboarded: onboarded === true, lastTab: isSameDay ? tab.name : null };
  } catch (error) {
    logError(error);
    return { onboarded: false, lastTab: null };
  }
}

/** Opens the records and works out where the app starts. */
export async function launch(services: Services): Promise<Launch> {
  const { db } = services;
  prepareDatabase(db);

  // A session that is open now was cut short when the app was killed.
  const session = readOpenFocusSession(db);
  if (session) tryBookkeeping(services, () => upsertFocusSession(db, cutShort(session)));

  const hasRecords = hasSettings(db) || firstEntryDate(db) !== null;
  const { onboarded, lastTab } = await readLaunchFlags(services);
  return { onboarded: onboarded || hasRecords, lastTab };
}

/** Removes what an earlier run or install left behind. The first screen needs none of this. */
export function cleanUpAfterLaunch(services: Services): void {
  const { flags, files, logError } = services;
  writeFlag(flags, 'schemaVersion', SCHEMA_VERSION).catch(logError);
  files.clearCache().catch(logError);
  initVault(services)
    .then(() => deleteUnusedValues(services))
    .catch(logError);
}
