import { sql } from 'drizzle-orm/sql';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import MIGRATIONS from './migrations.json';
import * as tables from './schema';
import { UserError } from '../core/input/errors';

/** A connection or a transaction. Both are synchronous: an async callback would commit early. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

export const SCHEMA_VERSION = MIGRATIONS.length;

// Always through `all`: on a phone, `run` leaves a statement that returns a row unfinished.
function pragma<Row>(db: Database, text: string): Row[] {
  return db.all<Row>(sql.raw(`PRAGMA ${text}`));
}

function migrate(db: Database, statements: string[], version: number): void {
  try {
    db.transaction((tx) => {
      for (const statement of statements) tx.run(sql.raw(statement));
      pragma(tx, `user_version = ${version}`);
    });
  } catch (cause) {
    const message = 'Your records could not be upgraded for this version. They are unchanged.';
    throw new UserError(message, { cause });
  }
}

/** Brings the database to the current schema. Calling it again changes nothing. */
export function prepareDatabase(db: Database, migrations: string[][] = MIGRATIONS): void {
  const stored = pragma<{ user_version: number }>(db, 'user_version')[0]?.user_version ?? 0;
  if (stored > migrations.length) {
    throw new UserError('Your records were saved by a newer version. Update Lanyard to open them.');
  }

  pragma(db, 'busy_timeout = 5000');
  pragma(db, 'journal_mode = WAL');
  pragma(db, 'secure_delete = ON');

  migrations.forEach((statements, index) => {
    if (index >= stored) migrate(db, statements, index + 1);
  });
}

/** Deleted text is overwritten in the database, but stays in the journal until this runs. */
export function emptyJournal(db: Database): void {
  pragma(db, 'wal_checkpoint(TRUNCATE)');
}

/** Empties every table, then the free pages and the journal that still hold the old bytes. */
export function eraseDatabase(db: Database): void {
  db.transaction((tx) => {
    for (const table of Object.values(tables)) tx.delete(table).run();
    // Emptying the other tables has filled this one again.
    tx.delete(tables.deletions).run();
  });
  db.run(sql`VACUUM`);
  emptyJournal(db);
}
