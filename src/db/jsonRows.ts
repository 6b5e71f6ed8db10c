import { sql, type SQL } from 'drizzle-orm/sql';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { getTableColumns } from 'drizzle-orm/utils';

function jsonValue({ name, dataType }: SQLiteColumn): string {
  if (dataType === 'boolean')
    return `json(case "${name}" when 1 then 'true' when 0 then 'false' end)`;
  return dataType === 'json' ? `json("${name}")` : `"${name}"`;
}

/**
 * A subquery for a table's matching rows, in no set order. They leave SQLite as one JSON value,
 * since converting each field costs more than reading it, and one statement can read many tables.
 */
export function jsonRows<Table extends SQLiteTable>(
  table: Table,
  where: SQL,
): SQL<Table['$inferSelect'][]> {
  const fields = Object.entries(getTableColumns<SQLiteTable>(table))
    .map(([key, column]) => `'${key}', ${jsonValue(column)}`)
    .join(', ');
  const list = sql.raw(`json_group_array(json_object(${fields}))`);
  return sql`(select ${list} from ${table} where ${where})`.mapWith(JSON.parse);
}
