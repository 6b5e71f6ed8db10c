import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { openDatabaseSync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { Database } from '../db/database';

/** One connection for the screens and the background task. It opens on the first query. */
export function connectDatabase(): Database {
  let connection: SQLiteDatabase | undefined;
  const statements = new Map<string, SQLiteStatement>();

  // drizzle prepares a statement for every query and never finalizes it, and expo-sqlite holds
  // each one until the connection closes. Reusing them keeps that memory bounded.
  function prepareSync(source: string): SQLiteStatement {
    connection ??= openDatabaseSync('lanyard.db');
    const statement = statements.get(source) ?? connection.prepareSync(source);
    statements.set(source, statement);
    return statement;
  }

  // prepareSync is the only method that drizzle's driver calls.
  return drizzle({ prepareSync } as SQLiteDatabase);
}
