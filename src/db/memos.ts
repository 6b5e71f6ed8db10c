import { eq } from 'drizzle-orm/sql';

import type { Database } from './database';
import { memos } from './schema';
import type { Arrival, AutoNotice, Detection } from '../core/auto/detection';
import type { FiringTimes } from '../core/notifications/travel';
import type { Day } from '../core/time/days';

/** What the app notes for itself between launches. It belongs to this phone, not to a backup. */
type Memos = {
  autoNotice: AutoNotice;
  lastDetection: Detection;
  lastArrival: Arrival;
  /** Whatever an earlier install left in the secure store has been removed. */
  ownsVault: true;
  lastBackupAt: string;
  backupOfferAnsweredOn: Day;
  firingTimes: FiringTimes;
  holidayHintSeen: true;
};

export function readMemo<Key extends keyof Memos>(db: Database, key: Key): Memos[Key] | null {
  const row = db.select().from(memos).where(eq(memos.key, key)).get();
  return row ? (row.value as Memos[Key]) : null;
}

export function writeMemo<Key extends keyof Memos>(
  db: Database,
  key: Key,
  value: Memos[Key] | null,
): void {
  if (value === null) db.delete(memos).where(eq(memos.key, key)).run();
  else
    db.insert(memos)
      .values({ key, value })
      .onConflictDoUpdate({ target: memos.key, set: { value } })
      .run();
}
