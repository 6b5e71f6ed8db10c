import { eq, sql } from 'drizzle-orm/sql';

import type { Database } from './database';
import { prepareOnce } from './prepared';
import { metadata } from './schema';
import type { FenceState } from '../core/auto/crossing';
import type { Arrival, AutoNotice, Detection } from '../core/auto/detection';
import type { FiringTimes } from '../core/notifications/travel';
import type { Day } from '../core/time/days';

/** What the app notes for itself between launches. It belongs to this phone, not to a backup. */
type Metadata = {
  autoNotice: AutoNotice;
  lastDetection: Detection;
  lastArrival: Arrival;
  fenceState: FenceState;
  fenceRegisteredAt: number;
  /** Whatever an earlier install left in the secure store has been removed. */
  ownsVault: true;
  /** Part of the UID of each calendar event that this phone exports. */
  calendarId: string;
  lastBackupAt: string;
  backupOfferAnsweredOn: Day;
  firingTimes: FiringTimes;
  holidayHintSeen: true;
  reportNameAsked: true;
};

const valueQuery = prepareOnce((db) =>
  db
    .select()
    .from(metadata)
    .where(eq(metadata.key, sql.placeholder('key')))
    .prepare(),
);

export function readMetadata<Key extends keyof Metadata>(
  db: Database,
  key: Key,
): Metadata[Key] | null {
  const row = valueQuery(db).get({ key });
  return row ? (row.value as Metadata[Key]) : null;
}

export function writeMetadata<Key extends keyof Metadata>(
  db: Database,
  key: Key,
  value: Metadata[Key] | null,
): void {
  if (value === null) db.delete(metadata).where(eq(metadata.key, key)).run();
  else
    db.insert(metadata)
      .values({ key, value })
      .onConflictDoUpdate({ target: metadata.key, set: { value } })
      .run();
}
