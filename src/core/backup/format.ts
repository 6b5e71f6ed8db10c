import * as v from 'valibot';

import * as field from './fields';
import * as schema from './schemas';
import { target, version1Target } from './targetSchemas';
import type { StoredTarget } from '../targets/types';

export const APP = 'lanyard';
export const VERSION = 2;
export const MAX_BYTES = 50 * 1024 * 1024;

function firstRepeat(keys: string[]): string | undefined {
  const seen = new Set<string>();
  for (const key of keys) {
    if (seen.has(key)) return key;
    seen.add(key);
  }
  return undefined;
}

/** A missing list is empty, and no two records in it share the key. */
function listOf<Key extends string, Row extends Record<Key, string>>(
  schema: v.GenericSchema<unknown, Row>,
  key: Key,
): v.NullishSchema<v.GenericSchema<unknown, Row[]>, readonly []> {
  const repeatIn = (rows: Row[]): string | undefined => firstRepeat(rows.map((row) => row[key]));
  const list = v.pipe(
    v.array(schema, 'is not a list'),
    v.check(
      (rows) => repeatIn(rows) === undefined,
      ({ input }) => `has two records for ${repeatIn(input)?.slice(0, 40)}`,
    ),
  );
  return v.nullish(list, []);
}

const userData = v.object({
  settings: schema.settings,
  entries: listOf(schema.dayEntry, 'date'),
  plans: listOf(schema.plan, 'date'),
  targets: listOf<'from', StoredTarget>(target, 'from'),
  holidays: listOf(schema.holiday, 'date'),
  daysOff: listOf(schema.daysOffPattern, 'from'),
  pastWeekends: listOf(schema.pastWeekend, 'month'),
  overruledDays: listOf(v.object({ date: field.day }), 'date'),
  officeLocation: field.orNull(schema.officeLocation),
  notes: listOf(schema.note, 'id'),
  reminders: listOf(schema.reminder, 'id'),
  coffeeDays: listOf(schema.coffeeDay, 'date'),
  focusSessions: listOf(schema.focusSession, 'id'),
  salaryReminder: field.orNull(schema.salaryReminder),
});

/** All that the user has stored, secrets aside. */
export type UserData = v.InferOutput<typeof userData>;

const backup = v.object({
  exportedAt: field.timestamp,
  ...userData.entries,
  secrets: listOf(schema.openSecret, 'id'),
});

/** The schema of each released version. All of them give a backup in today's form. */
export const BACKUP_VERSIONS = new Map<unknown, v.GenericSchema<unknown, Backup>>([
  [1, v.object({ ...backup.entries, targets: listOf(version1Target, 'from') })],
  [VERSION, backup],
]);

export type Backup = v.InferOutput<typeof backup>;

export function backupText({ secrets, ...rest }: Backup): string {
  return JSON.stringify({
    app: APP,
    schemaVersion: VERSION,
    ...rest,
    secrets: secrets.length > 0 ? secrets : undefined,
  });
}
