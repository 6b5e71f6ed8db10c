import type { Table } from './columns';
import { dateRows } from './dateColumns';
import { detailsReader } from './details';
import { ownRows } from './people';
import { chooseStatusReader } from './statusColumns';
import type { Locale } from '../../time/locale';
import type { Ask } from '../questions';
import type { FileRow, FileRows } from '../types';

/** Undefined while a question about the table's people, dates or columns is open. */
export function readTable(whole: Table, ask: Ask, locale: Locale): FileRows | undefined {
  const table = ownRows(whole, ask);
  if (!table) return undefined;

  const dates = dateRows(table, ask, locale);
  const readStatus =
    dates &&
    chooseStatusReader(
      table,
      dates.dated.map(({ row }) => row),
      ask,
    );
  if (!dates || !readStatus) return undefined;

  const addDetails = detailsReader(table);
  const rows: FileRow[] = [];
  const skipped = [...table.skipped, ...dates.skipped];
  for (const { row, range } of dates.dated) {
    const status = readStatus(row);
    const content = 'cause' in status ? status : addDetails(row, status);
    if ('cause' in content) skipped.push({ line: row.line, date: range.first, ...content });
    else rows.push({ line: row.line, range, content, isRun: range.first < range.last });
  }
  return { rows, skipped };
}
