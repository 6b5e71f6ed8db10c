import { deleteRows, upsertRows } from './bulkRows';
import type { Database } from './database';
import { entries, holidays, plans } from './schema';
import { toDates } from '../core/attendance/calendar';
import type { ImportPreview } from '../core/files/preview';

export function storeImportedDays(tx: Database, imported: ImportPreview): void {
  upsertRows(tx, entries, imported.entries);
  deleteRows(tx, plans.date, toDates(imported.entries));
  upsertRows(tx, plans, imported.plans);
  upsertRows(tx, holidays, imported.holidays);
}

/** Puts back the entries and plans that the import replaced. It never replaces a holiday. */
export function removeImportedDays(tx: Database, imported: ImportPreview): void {
  const { before } = imported;
  deleteRows(tx, entries.date, toDates(imported.entries));
  deleteRows(tx, plans.date, toDates(imported.plans));
  deleteRows(tx, holidays.date, toDates(imported.holidays));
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
