import { deleteRows, upsertRows } from './bulkRows';
import type { Database } from './database';
import { entries, holidays, plans } from './schema';
import type { ImportPreview } from '../core/files/preview';
import type { Day } from '../core/time/days';

const datesOf = (rows: { date: Day }[]): Day[] => rows.map(({ date }) => date);

export function storeImportedDays(tx: Database, imported: ImportPreview): void {
  upsertRows(tx, entries, imported.entries);
  deleteRows(tx, plans.date, datesOf(imported.entries));
  upsertRows(tx, plans, imported.plans);
  upsertRows(tx, holidays, imported.holidays);
}

/** Puts back the entries and plans that the import replaced. It never replaces a holiday. */
export function removeImportedDays(tx: Database, imported: ImportPreview): void {
  const { before } = imported;
  deleteRows(tx, entries.date, datesOf(imported.entries));
  deleteRows(tx, plans.date, datesOf(imported.plans));
  deleteRows(tx, holidays.date, datesOf(imported.holidays));
  upsertRows(
    tx,
    entries,
    before.flatMap(({ entry }) => entry ?? []),
  );
  upsertRows(
    tx,
    plans,
    before.flatMap(({ plan }) => plan ?? []),
  );
}
