import { drizzle } from 'drizzle-orm/sql-js';
import type { Database as Engine, Statement } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { Database } from '../../src/db/database';

export type SqliteStandIn = {
  db: Database;
  engine: Engine;
  /** While set, a statement that it picks fails as it would on a full or failing disk. */
  failWhen: ((source: string) => boolean) | null;
  statements: string[];
  rowsRead: number;
};

/** Real SQLite, compiled to WebAssembly, that counts its reads and can be made to fail. */
export async function createSqlite(bytes?: Uint8Array): Promise<SqliteStandIn> {
  const engine = new (await initSqlJs()).Database(bytes);
  const db = drizzle({ prepare } as Engine);
  const sqlite: SqliteStandIn = { db, engine, failWhen: null, statements: [], rowsRead: 0 };

  function prepare(source: string): Statement {
    if (sqlite.failWhen?.(source)) throw new Error('disk I/O error');
    sqlite.statements.push(source);

    const statement = engine.prepare(source);
    const step = statement.step.bind(statement);
    const get = statement.get.bind(statement);
    statement.get = (params) => {
      const row = get(params);
      if (row.length > 0) sqlite.rowsRead += 1;
      return row;
    };
    statement.run = (params) => {
      statement.bind(params);
      if (step()) throw new Error(`On a phone, run() would leave this unfinished: ${source}`);
    };
    return statement;
  }

  return sqlite;
}
