import { count, sql } from 'drizzle-orm/sql';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { getTableColumns } from 'drizzle-orm/utils';

import type { Database } from './database';
import { readOffice } from './office';
import * as tables from './schema';
import { readSettings, updateSettings } from './settings';
import { targetIn } from './targets';
import type { Everything } from '../core/backup/format';
import type { MonthTarget } from '../core/records';
import { indexNote } from '../core/tools/notes';

export type ListName = (keyof Everything & keyof Omit<typeof tables, 'settings'>) | 'secrets';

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

export function readEverything(db: Database): Everything {
  return {
    settings: readSettings(db),
    entries: db.select().from(tables.entries).all(),
    plans: db.select().from(tables.plans).all(),
    targets: db.select().from(tables.targets).all().map(targetOf),
    holidays: db.select().from(tables.holidays).all(),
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

/** One prepared statement serves every row: building the SQL costs more than running it. */
function refill<Table extends SQLiteTable>(
  db: Database,
  table: Table,
  rows: Table['$inferSelect'][],
): void {
  const columns = Object.keys(getTableColumns(table));
  const placeholders = Object.fromEntries(columns.map((name) => [name, sql.placeholder(name)]));
  const insert = db.insert<SQLiteTable>(table).values(placeholders).prepare();

  db.delete(table).run();
  for (const row of rows) insert.run(row);
}

/** For import, inside its transaction. It skips the date checks: the rows were legal once. */
export function replaceEverything(tx: Database, all: Everything): void {
  const { officeLocation: office, salaryReminder: salary } = all;
  const unscheduled = { notificationId: null };

  updateSettings(tx, office ? all.settings : { ...all.settings, mode: 'manual' });
  refill(tx, tables.entries, all.entries);
  refill(tx, tables.plans, all.plans);
  refill(
    tx,
    tables.targets,
    all.targets.map((target) => ({ value: null, ...target })),
  );
  refill(tx, tables.holidays, all.holidays);
  refill(tx, tables.pastWeekends, all.pastWeekends);
  refill(tx, tables.overruledDays, all.overruledDays);
  refill(tx, tables.offices, office ? [office] : []);
  refill(tx, tables.notes, all.notes.map(indexNote));
  refill(
    tx,
    tables.reminders,
    all.reminders.map((reminder) => ({ ...reminder, ...unscheduled })),
  );
  refill(tx, tables.coffeeDays, all.coffeeDays);
  refill(tx, tables.focusSessions, all.focusSessions);
  refill(tx, tables.salaryReminders, salary ? [{ ...salary, ...unscheduled }] : []);
}
