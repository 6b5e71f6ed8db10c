import { commit, type Undoable } from './commit';
import { earlierHolidays, extendHolidayList } from './earlierHolidays';
import type { Services } from './services';
import {
  previewImport,
  fileDatesOf,
  type FileDates,
  type ImportChoices,
  type ImportPreview,
  type PhoneSide,
} from '../core/files/preview';
import type { FileDays } from '../core/files/types';
import { extendedBackTo } from '../core/targets/extend';
import type { StoredTarget } from '../core/targets/types';
import { readClock } from '../core/time/clock';
import type { Database } from '../db/database';
import { readDays } from '../db/days';
import { withoutNotingDeletions } from '../db/deletions';
import { removeImportedDays, storeImportedDays } from '../db/importedDays';
import { readTargets, replaceTargets } from '../db/targets';

export type ImportContext = PhoneSide & {
  /** The targets once extended back over the file. Null if they cover it already. */
  extendedTargets: StoredTarget[] | null;
};

export function readImportContext(
  { db, clock }: Services,
  { range, firstWorkday }: FileDates,
): ImportContext {
  const now = readClock(clock);
  const reachesBack = firstWorkday !== null && firstWorkday < now.today;
  return {
    now,
    days: range ? readDays(db, range, now.today) : [],
    earlierHolidays: reachesBack ? earlierHolidays(db, firstWorkday).map(({ date }) => date) : [],
    extendedTargets: reachesBack ? extendedBackTo(readTargets(db), firstWorkday) : null,
  };
}

/** Stores a table's or a calendar's days in one transaction, with one undo. */
export function importDays(
  services: Services,
  file: FileDays,
  choices: ImportChoices,
): Undoable & { imported: ImportPreview } {
  // Read again, since the day or the records may have changed since the preview.
  const context = readImportContext(services, fileDatesOf(file));
  const preview = previewImport(file, context, choices);
  const extendsHolidays = choices.extendsHolidays && preview.before.length > 0;
  const earliestHoliday = extendsHolidays ? context.earlierHolidays[0] : undefined;
  const targets = choices.extendsTarget ? context.extendedTargets : null;
  const targetsBefore = readTargets(services.db);

  function write(writes: (tx: Database) => void): void {
    commit(services, 'attendance', writes);
    // Holidays belong to this topic.
    services.changes.announce('settings');
  }

  let holidayExtension: { undo: (tx: Database) => void } | undefined;
  write((tx) => {
    storeImportedDays(tx, preview);
    if (earliestHoliday) holidayExtension = extendHolidayList(tx, earliestHoliday);
    if (targets) replaceTargets(tx, targets);
  });

  const undo = (): void =>
    write((tx) =>
      withoutNotingDeletions(tx, () => {
        removeImportedDays(tx, preview);
        holidayExtension?.undo(tx);
        if (targets) replaceTargets(tx, targetsBefore);
      }),
    );
  return { imported: preview, undo };
}
