import type { Backup, UserData } from './format';
import { byKey, splitHolidays } from './rows';

/** A key of the backup, or the single days off that it keeps among the holidays. */
export type DeletedPart = keyof Backup | 'singleDaysOff';

/** `part` is a DeletedPart. The office and the payday are single, so their `key` is empty. */
export type Deletion = { part: string; key: string; deletedAt: string };

/** What the phone holds, and what it remembers of the user's changes. */
export type PhoneData = UserData & {
  secrets: { id: string }[];
  changedSettings: Set<string>;
  deletions: Deletion[];
};

export function keysDeletedSince(
  deletions: Deletion[],
  part: DeletedPart,
  since: string,
): Set<string> {
  const later = deletions.filter((row) => row.part === part && row.deletedAt >= since);
  return new Set(later.map(({ key }) => key));
}

/** Whether the phone has any such record, or ever had. */
export function hasEverHad(
  phone: PhoneData,
  part: 'pastWeekends' | 'holidays' | 'singleDaysOff' | 'daysOff' | 'targets',
): boolean {
  const rows = { ...phone, ...splitHolidays(phone) }[part];
  return rows.length > 0 || phone.deletions.some((row) => row.part === part);
}

/** The file without the records deleted since its export. One made again is the phone's version. */
export function withoutDeleted(file: Backup, phone: PhoneData): UserData {
  const deletedIn = (part: DeletedPart): Set<string> =>
    keysDeletedSince(phone.deletions, part, file.exportedAt);

  function remaining<Key extends string, Row extends Record<Key, string>>(
    part: DeletedPart,
    key: Key,
    rowsOf: (side: UserData) => Row[],
  ): Row[] {
    const deleted = deletedIn(part);
    const onPhone = byKey(key, rowsOf(phone));
    return rowsOf(file).flatMap((row) =>
      deleted.has(row[key]) ? (onPhone.get(row[key]) ?? []) : row,
    );
  }

  return {
    settings: file.settings,
    // All of these are kept, because the file's months can't be counted without them.
    pastWeekends: file.pastWeekends,
    entries: remaining('entries', 'date', (side) => side.entries),
    plans: remaining('plans', 'date', (side) => side.plans),
    targets: remaining('targets', 'from', (side) => side.targets),
    holidays: [
      ...remaining('holidays', 'date', (side) => splitHolidays(side).holidays),
      ...remaining('singleDaysOff', 'date', (side) => splitHolidays(side).singleDaysOff),
    ],
    daysOff: remaining('daysOff', 'from', (side) => side.daysOff),
    overruledDays: remaining('overruledDays', 'date', (side) => side.overruledDays),
    notes: remaining('notes', 'id', (side) => side.notes),
    reminders: remaining('reminders', 'id', (side) => side.reminders),
    coffeeDays: remaining('coffeeDays', 'date', (side) => side.coffeeDays),
    focusSessions: remaining('focusSessions', 'id', (side) => side.focusSessions),
    officeLocation: deletedIn('officeLocation').size > 0 ? null : file.officeLocation,
    salaryReminder: deletedIn('salaryReminder').size > 0 ? null : file.salaryReminder,
  };
}
