import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';

const FILE = 'lanyard.db';

/** expo-sqlite over real SQLite files in a temporary folder, journal included. */
export function fakeSqlite() {
  const folder = mkdtempSync(path.join(tmpdir(), 'lanyard-'));
  const pathOf = (name: string) => path.join(folder, name);
  const connections: DatabaseSync[] = [];

  function open(name: string) {
    connections.push(new DatabaseSync(pathOf(name)));
    return connections.at(-1);
  }

  function prepare(connection: DatabaseSync, source: string) {
    const statement = connection.prepare(source);
    function execute(params: unknown[]) {
      if (sqlite.failingStatements?.test(source)) throw new Error('disk I/O error');
      // Node binds each number as a float. The phone binds a whole one as an integer.
      return statement.all(...params.map((each) => (Number.isInteger(each) ? BigInt(each) : each)));
    }
    const resultOf = (rows) => ({ getAllSync: () => rows, getFirstSync: () => rows[0] ?? null });
    return {
      executeSync: (params) => resultOf(execute(params)),
      executeForRawResultSync: (params) => resultOf(execute(params).map(Object.values)),
    };
  }

  const sqlite = {
    failingStatements: null as RegExp | null,
    replaceFile: (bytes: Uint8Array) => writeFileSync(pathOf(FILE), bytes),
    run: (source: string) => open(FILE).exec(source),
    /** Read through another connection, so only what was committed. */
    rows: (table: string) => [...open(FILE).prepare(`select * from "${table}"`).all()],
    filesHolding: (words: string) =>
      readdirSync(folder).filter((name) => readFileSync(pathOf(name)).includes(words)),
    close: () => connections.splice(0).forEach((connection) => connection.close()),
    deleteFolder: () => rmSync(folder, { recursive: true }),
    modules: {
      'expo-sqlite': {
        openDatabaseSync(name: string) {
          const connection = open(name);
          return { prepareSync: (source: string) => prepare(connection, source) };
        },
      },
    },
  };
  return sqlite;
}
