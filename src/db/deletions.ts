import type { Database } from './database';
import { deletions } from './schema';
import type { Deletion } from '../core/backup/history';

export function listDeletions(db: Database): Deletion[] {
  return db.select().from(deletions).all();
}
