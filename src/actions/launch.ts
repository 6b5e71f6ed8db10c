import type { Services } from './services';
import { readClock } from '../core/clock';
import { prepareDatabase, SCHEMA_VERSION } from '../db/database';
import { firstEntryDate } from '../db/entries';
import { hasSettings } from '../db/settings';
import { readFlag, writeFlag } from '../kv/flags';

type Launch = { onboarded: boolean; lastTab: string | null };

// The flags are conveniences: losing them must not keep anyone from their records.
async function launchFromFlags({ flags, clock, logError }: Services): Promise<Launch> {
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
  const { db, flags, files, logError } = services;
  prepareDatabase(db);
  const hasRecords = hasSettings(db) || firstEntryDate(db) !== null;
  const { onboarded, lastTab } = await launchFromFlags(services);
  writeFlag(flags, 'schemaVersion', SCHEMA_VERSION).catch(logError);
  // Not right after sharing: the receiving app may read its file later.
  files.clearCache().catch(logError);
  return { onboarded: onboarded || hasRecords, lastTab };
}
