import type { Role } from './headings';
import type { Row } from './rows';
import { quote } from '../text';
import type { Skipped } from '../types';

export type Column = {
  index: number;
  /** Empty if it has none. */
  heading: string;
  role: Role | undefined;
  /** How often each text occurs in it, in the rows that have a date. */
  tally: Map<string, number>;
  filled: number;
  dateCount: number;
};

export type Table = {
  header: Row | undefined;
  /** Those that have a heading or hold anything. */
  columns: Column[];
  dateColumns: [Column, ...Column[]];
  /** The rows below the header. */
  body: Row[];
  skipped: Skipped[];
};

export function cellOf(row: Row, column: Column | undefined): string {
  return column ? (row.cells[column.index] ?? '') : '';
}

export function columnWith({ columns }: Table, role: Role): Column | undefined {
  return columns.find((column) => column.role === role);
}

export function countCells({ tally }: Column, matches: (cell: string) => boolean): number {
  let count = 0;
  for (const [cell, times] of tally) if (matches(cell)) count += times;
  return count;
}

/** Whether at least half of the filled cells pass the test. */
export function isMostly(column: Column, matches: (cell: string) => boolean): boolean {
  return column.filled > 0 && countCells(column, matches) * 2 >= column.filled;
}

/** “Where” (column 3). With no heading, its first cell stands in. */
export function columnName({ index, heading, tally }: Column): string {
  const [firstCell = ''] = tally.keys();
  return `${quote(heading || firstCell)} (column ${index + 1})`;
}
