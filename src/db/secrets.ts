import { eq, sql } from 'drizzle-orm/sql';

import type { Database } from './database';
import { secrets } from './schema';

export type Secret = typeof secrets.$inferSelect;

export function listSecrets(db: Database): Secret[] {
  return db
    .select()
    .from(secrets)
    .orderBy(sql`${secrets.label} collate nocase`)
    .all();
}

export function upsertSecrets(db: Database, rows: Secret[]): void {
  for (const row of rows)
    db.insert(secrets).values(row).onConflictDoUpdate({ target: secrets.id, set: row }).run();
}

export function deleteSecret(db: Database, id: string): void {
  db.delete(secrets).where(eq(secrets.id, id)).run();
}

export function deleteAllSecrets(db: Database): void {
  db.delete(secrets).run();
}
