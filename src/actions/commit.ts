import type { Topic } from './changes';
import type { Services } from './services';
import type { Database } from '../db/database';

/** Runs the writes in one transaction, then announces their topic. */
export function commit(
  { db, changes }: Services,
  topic: Topic,
  writes: (tx: Database) => void,
): void {
  db.transaction(writes);
  changes.announce(topic);
}

/** What an action returns if the snackbar should offer to take it back. */
export type Undoable = { undo: () => void };
