import { count, sql, type SQL } from 'drizzle-orm/sql';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { getTableColumns } from 'drizzle-orm/utils';

import type { Database } from './database';
import { readOffice } from './office';
import * as tables from './schema';
import { readSettings, updateSettings } from './settings';
import { targetIn } from './targets';
import { type UserData } from '../core/backup/format';
import { usableSettings } from '../core/settings/settings';
import type { MonthTarget } from '../core/targets/types';
import { indexNote } from '../core/tools/notes';

export type ListName = (keyof UserData & keyof Omit<typeof tables, 'settings'>) | 'secrets';

// A backup leaves out what belongs to one phone, and what is worked out from other columns.
const { preview, searchText, ...NOTE } = getTableColumns(tables.notes);
const { notificationId: reminderNotification, ...REMINDER } = getTableColumns(tables.reminders);
const { notificationId: salaryNotification, ...SALARY } = getTableColumns(tables.salaryReminders);

export function countRows(db: Database, name: ListName): number {
  return db.select({ total: count() }).from(tables[name]).get()?.total ?? 0;
}

function targetOf(row: typeof tables.targets.$inferSelect): MonthTarget {
  return { month: row.month, ...(targetIn(row) ?? { type: 'none' }) };
}

export function readUserData(db: Database): UserData {
  return {
    settings: readSettings(db),
    entries: db.select().from(tables.entries).all(),
    plans: db.select().from(tables.plans).all(),
    targets: db.select().from(tables.targets).all().map(targetOf),
    holidays: db.select().from(tables.holidays).all(),
    daysOff: db.select().from(tables.daysOff).all(),
    pastWeekends: db.select().from(tables.pastWeekends).all(),
    overruledDays: db.select().from(tables.overruledDays).all(),
    officeLocation: readOffice(db),
    notes: db.select(NOTE).from(tables.notes).all(),
    reminders: db.select(REMINDER).from(tables.reminders).all(),
    coffeeDays: db.select().from(tables.coffeeDays).all(),
    focusSessions: db.select().from(tables.focusSessions).all(),
    salaryReminder: db.select(SALARY).from(tables.salaryReminders).get() ?? null,
  };
}

const BATCH_SIZE = 1000;

// A list crosses into SQLite as one JSON value: binding each field costs more than storing it.
function jsonEach(list: unknown[]): SQL {
  return sql`json_each(cast(${new TextEncoder().encode(JSON.stringify(list))} as text))`;
}

/** Makes the table hold just these rows. A field that a row lacks is stored as null. */
function replaceRows<Table extends SQLiteTable>(
  db: Database,
  table: Table,
  rows: (Table['$inferInsert'] & Record<string, unknown>)[],
): void {
  const columns = Object.values(getTableColumns<SQLiteTable>(table));
  const names = columns.map(({ name }) => sql.identifier(name));
  const fields = sql.join(
    columns.map(({ name }) => sql`value ->> ${`$.${name}`}`),
    sql`, `,
  );
  const key = columns.find(({ primary }) => primary);

  // Rows that stay are overwritten instead, so that they aren't remembered as deleted.
  const isGone =
    key && sql`${key} not in (select value from ${jsonEach(rows.map((row) => row[key.name]))})`;
  db.delete(table).where(isGone).run();
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    const batch = jsonEach(rows.slice(start, start + BATCH_SIZE));
    db.run(sql`insert or replace into ${table} ${names} select ${fields} from ${batch}`);
  }
}

/** For import, inside its transaction. It skips the date checks: the rows were legal once. */
export function replaceUserData(tx: Database, all: UserData): void {
  const { officeLocation: office, salaryReminder: salary } = all;

  updateSettings(tx, usableSettings(all.settings, office));
  replaceRows(tx, tables.entries, all.entries);
  replaceRows(tx, tables.plans, all.plans);
  replaceRows(tx, tables.targets, all.targets);
  replaceRows(tx, tables.holidays, all.holidays);
  replaceRows(tx, tables.daysOff, all.daysOff);
  replaceRows(tx, tables.pastWeekends, all.pastWeekends);
  replaceRows(tx, tables.overruledDays, all.overruledDays);
  replaceRows(tx, tables.offices, office ? [office] : []);
  replaceRows(tx, tables.notes, all.notes.map(indexNote));
  replaceRows(tx, tables.reminders, all.reminders);
  replaceRows(tx, tables.coffeeDays, all.coffeeDays);
  replaceRows(tx, tables.focusSessions, all.focusSessions);
  replaceRows(tx, tables.salaryReminders, salary ? [salary] : []);
}
