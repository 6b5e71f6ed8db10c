import { sql, type SQL } from 'drizzle-orm/sql';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { getTableColumns } from 'drizzle-orm/utils';

import type { Database } from './database';

const BATCH_SIZE = 1000;

type RowOf<Table extends SQLiteTable> = Table['$inferInsert'] & Record<string, unknown>;

// A list crosses into SQLite as one JSON value. Binding each field costs more than storing it, and
// a statement can bind only so many.
function jsonEach(list: unknown[]): SQL {
  return sql`json_each(cast(${new TextEncoder().encode(JSON.stringify(list))} as text))`;
}

/** A field that a row lacks is stored as null. */
export function upsertRows<Table extends SQLiteTable>(
  db: Database,
  table: Table,
  rows: RowOf<Table>[],
): void {
  const columns = Object.values(getTableColumns<SQLiteTable>(table));
  const names = columns.map(({ name }) => sql.identifier(name));
  const fields = sql.join(
    columns.map(({ name }) => sql`value ->> ${`$.${name}`}`),
    sql`, `,
  );
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    const batch = jsonEach(rows.slice(start, start + BATCH_SIZE));
    db.run(sql`insert or replace into ${table} ${names} select ${fields} from ${batch}`);
  }
}

export function deleteRows(db: Database, key: SQLiteColumn, values: string[]): void {
  db.delete(key.table)
    .where(sql`${key} in (select value from ${jsonEach(values)})`)
    .run();
}

/** Makes the table hold just these rows. */
export function replaceRows<Table extends SQLiteTable>(
  db: Database,
  table: Table,
  rows: RowOf<Table>[],
): void {
  const key = Object.values(getTableColumns<SQLiteTable>(table)).find(({ primary }) => primary);
  // Rows that stay are overwritten instead, so that they aren't remembered as deleted.
  const isGone =
    key && sql`${key} not in (select value from ${jsonEach(rows.map((row) => row[key.name]))})`;
  db.delete(table).where(isGone).run();
  upsertRows(db, table, rows);
}
