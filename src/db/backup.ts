import { count, eq } from 'drizzle-orm/sql';
import { getTableColumns } from 'drizzle-orm/utils';

import { replaceRows } from './bulkRows';
import type { Database } from './database';
import { readOffice } from './office';
import * as tables from './schema';
import { readSettings, updateSettings } from './settings';
import { readTargets } from './targets';
import type { UserData } from '../core/backup/format';
import { usableSettings } from '../core/settings/settings';
import { indexNote } from '../core/tools/notes';

export type ListName = (keyof UserData & keyof Omit<typeof tables, 'settings'>) | 'secrets';

// A backup leaves out what belongs to one phone, and what is worked out from other columns.
const { preview, searchText, ...NOTE } = getTableColumns(tables.notes);
const { notificationId: reminderNotification, ...REMINDER } = getTableColumns(tables.reminders);
const { notificationId: salaryNotification, ...SALARY } = getTableColumns(tables.salaryReminders);

export function countRows(db: Database, name: ListName): number {
  const isCounted = name === 'holidays' ? eq(tables.holidays.dayOff, false) : undefined;
  return db.select({ total: count() }).from(tables[name]).where(isCounted).get()?.total ?? 0;
}

export function readUserData(db: Database): UserData {
  return {
    settings: readSettings(db),
    entries: db.select().from(tables.entries).all(),
    plans: db.select().from(tables.plans).all(),
    targets: readTargets(db),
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
