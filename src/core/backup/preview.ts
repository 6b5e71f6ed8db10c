import isEqual from 'fast-deep-equal';

import type { Backup, UserData } from './format';
import { keysDeletedSince, type PhoneData } from './history';
import { merged, secretsToAdd } from './merge';
import { splitHolidays, byKey } from './rows';
import type { Month } from '../time/days';

type Contents = UserData & { secrets: { id: string }[] };

/** The parts of a backup that a user can see. */
export type Part = Exclude<keyof Contents, 'overruledDays'> | 'singleDaysOff';
export type PartCount = { part: Part; count: number };

export type MergePreview = {
  added: PartCount[];
  /** Those that the merge removes count too, such as the plan of a day that it logs. */
  changed: PartCount[];
  stayDeleted: PartCount[];
};

/** `restoring` is the merge with "Bring them back", or null if that would bring nothing back. */
export type MergePreviews = { usual: MergePreview; restoring: MergePreview | null };

type Keyed = Record<Part, Map<string, unknown>>;

function keyed(all: Contents): Keyed {
  const single = (record: object | null): Map<string, unknown> =>
    new Map(record ? [['', record]] : []);
  const { holidays, singleDaysOff } = splitHolidays(all);
  return {
    entries: byKey('date', all.entries),
    plans: byKey('date', all.plans),
    targets: byKey('from', all.targets),
    holidays: byKey('date', holidays),
    singleDaysOff: byKey('date', singleDaysOff),
    daysOff: byKey('from', all.daysOff),
    pastWeekends: byKey('month', all.pastWeekends),
    notes: byKey('id', all.notes),
    reminders: byKey('id', all.reminders),
    coffeeDays: byKey('date', all.coffeeDays),
    focusSessions: byKey('id', all.focusSessions),
    secrets: byKey('id', all.secrets),
    officeLocation: single(all.officeLocation),
    salaryReminder: single(all.salaryReminder),
    settings: new Map(Object.entries(all.settings)),
  };
}

/** Parts with nothing to count are left out. */
function countIn(all: Keyed, counts: (part: Part, key: string) => boolean): PartCount[] {
  return (Object.keys(all) as Part[])
    .map((part) => ({
      part,
      count: [...all[part].keys()].filter((key) => counts(part, key)).length,
    }))
    .filter(({ count }) => count > 0);
}

/** Runs the merge itself and compares, so that what is shown is what will be written. */
export function mergePreviews(phone: PhoneData, file: Backup, thisMonth: Month): MergePreviews {
  const before = keyed(phone);
  const inFile = keyed(file);
  const deleted = new Map(
    (Object.keys(inFile) as Part[]).map((part) => [
      part,
      keysDeletedSince(phone.deletions, part, file.exportedAt),
    ]),
  );

  function preview(restoresDeleted: boolean): MergePreview {
    const options = { thisMonth, restoresDeleted };
    const secrets = [...phone.secrets, ...secretsToAdd(phone, file, options)];
    const after = keyed({ ...merged(phone, file, options), secrets });
    return {
      added: countIn(after, (part, key) => !before[part].has(key)),
      changed: countIn(
        before,
        (part, key) => !isEqual(before[part].get(key), after[part].get(key)),
      ),
      stayDeleted: countIn(
        inFile,
        (part, key) => deleted.get(part)?.has(key) === true && !after[part].has(key),
      ),
    };
  }

  const usual = preview(false);
  const restoring = usual.stayDeleted.length > 0 ? preview(true) : usual;
  return { usual, restoring: isEqual(usual.stayDeleted, restoring.stayDeleted) ? null : restoring };
}
