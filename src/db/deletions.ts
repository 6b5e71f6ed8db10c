import { replaceRows } from './bulkRows';
import type { Database } from './database';
import { deletions } from './schema';
import type { Deletion } from '../core/backup/history';

export function listDeletions(db: Database): Deletion[] {
  return db.select().from(deletions).all();
}

/** For an undo. What it removes was never the user's to delete, so a merge may still bring it. */
export function withoutNotingDeletions(tx: Database, writes: () => void): void {
  const noted = listDeletions(tx);
  writes();
  replaceRows(tx, deletions, noted);
}
