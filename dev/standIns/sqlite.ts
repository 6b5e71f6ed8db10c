import { drizzle } from 'drizzle-orm/sql-js';
import type { Database as Engine, SqlValue, Statement } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { Clock } from '../../src/core/time/clock';
import type { Database } from '../../src/db/database';

export type SqliteStandIn = {
  db: Database;
  engine: Engine;
  /** While set, a statement that it picks fails as it would on a full or failing disk. */
  failWhen: ((source: string) => boolean) | null;
  statements: string[];
  rowsRead: number;
  /** The database file as it stands. */
  bytes: () => Uint8Array;
};

/** The rows that `jsonRows` has packed into the values of this one. */
function countJsonRows(row: SqlValue[]): number {
  const lists = row.map(String).filter((value) => value.startsWith('[{'));
  return lists.reduce((total, list) => total + list.split('},{').length, 0);
}

/** Real SQLite, compiled to WebAssembly, that counts its reads and can be made to fail. */
export async function createSqlite(file?: Uint8Array, clock?: Clock): Promise<SqliteStandIn> {
  const engine = new (await initSqlJs()).Database(file);
  const db = drizzle({ prepare } as Engine);
  const sqlite: SqliteStandIn = { db, engine, failWhen: null, statements: [], rowsRead: 0, bytes };
  // Kept for reuse, as on the phone.
  const kept = new Map<string, Statement>();

  function prepare(source: string): Partial<Statement> {
    if (sqlite.failWhen?.(source)) throw new Error('disk I/O error');
    const statement = kept.get(source) ?? engine.prepare(source);
    kept.set(source, statement);

    // drizzle prepares some statements twice, so one is noted when it is given its parameters.
    return {
      bind(params) {
        sqlite.statements.push(source);
        return statement.bind(params);
      },
      step: () => statement.step(),
      getAsObject(params) {
        if (params) sqlite.statements.push(source);
        return statement.getAsObject(params);
      },
      get(params) {
        if (params) sqlite.statements.push(source);
        const row = statement.get(params);
        if (row.length > 0) sqlite.rowsRead += 1 + countJsonRows(row);
        return row;
      },
      run(params) {
        sqlite.statements.push(source);
        statement.bind(params);
        if (statement.step())
          throw new Error(`On a phone, run() would leave this unfinished: ${source}`);
      },
      free() {
        statement.reset();
        return true;
      },
    };
  }

  // On a phone, SQLite and the app read the same clock.
  function shareClock(): void {
    if (clock) engine.create_function('unixepoch', (_subsec) => clock.now().getTime() / 1000);
  }

  // Exporting closes every statement, and forgets the clock.
  function bytes(): Uint8Array {
    kept.clear();
    const exported = engine.export();
    shareClock();
    return exported;
  }

  shareClock();
  return sqlite;
}
