import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

/** Node's own SQLite under the phone's driver. Unlike sql.js, it has real files. */
export function createDatabaseOnDisk() {
  const folder = mkdtempSync(join(tmpdir(), 'lanyard-'));
  const connection = new DatabaseSync(join(folder, 'lanyard.db'));

  function execute(source, params, shape) {
    const rows = connection
      .prepare(source)
      .all(...params)
      .map(shape);
    return { getAllSync: () => rows };
  }

  return {
    db: drizzle({
      prepareSync: (source) => ({
        executeSync: (params) => execute(source, params, (row) => row),
        executeForRawResultSync: (params) => execute(source, params, Object.values),
      }),
    }),
    filesHolding: (words: string) =>
      readdirSync(folder).filter((name) => readFileSync(join(folder, name)).includes(words)),
    remove() {
      connection.close();
      rmSync(folder, { recursive: true });
    },
  };
}
