import isEqual from 'fast-deep-equal';

import { cellOf, columnName, columnWith, type Column, type Table } from './columns';
import { chooseDateOrder, type WrittenDate } from './dateOrder';
import { readMark } from './marks';
import type { Row } from './rows';
import { shiftDay } from '../../time/days';
import type { Locale } from '../../time/locale';
import type { DayRange } from '../../time/ranges';
import type { DateOrder } from '../dates';
import type { Ask } from '../questions';
import { assertDayCount } from '../refusals';
import type { Skipped } from '../types';

type DateColumns = { from: Column; to?: Column };

export type DatedRow = { row: Row; range: DayRange };

function askDateColumns(columns: Column[], ask: Ask): DateColumns | undefined {
  const choices: DateColumns[] = columns.map((from) => ({ from }));
  const [from, to] = columns;
  if (from && columns.length === 2) choices.push({ from, to });

  const answer = ask({
    id: 'dateColumn',
    text: 'Which column holds the days?',
    options: choices.map(({ from, to }, index) => ({
      value: String(index),
      label: to ? `From ${columnName(from)} to ${columnName(to)}` : columnName(from),
    })),
  });
  return answer === undefined ? undefined : choices[Number(answer)];
}

function chooseDateColumns(table: Table, ask: Ask): DateColumns | undefined {
  const columns = table.dateColumns;
  const [first, second] = columns;
  if (!second) return { from: first };

  const theOnly = (holds: (column: Column) => boolean): Column | undefined =>
    columns.filter(holds).length === 1 ? columns.find(holds) : undefined;
  const to = theOnly(({ role }) => role === 'to');
  const from = theOnly(({ role }) => role === 'from') ?? theOnly((column) => column !== to);
  if (from && to) return { from, to };
  const isUnheadedPair = second.index === first.index + 1 && second.heading === '';
  if (columns.length === 2 && isUnheadedPair && first.role !== 'date')
    return { from: first, to: second };

  const date = theOnly(({ role }) => role === 'date');
  if (date && !from && !to) return { from: date };

  const allAgree = table.body.every(({ dates }) =>
    columns.every(({ index }) => !dates[index] || isEqual(dates[index], dates[first.index])),
  );
  return allAgree ? { from: first } : askDateColumns(columns, ask);
}

function writtenDates(rows: Row[], { from, to }: DateColumns): WrittenDate[] {
  const dates: WrittenDate[] = [];
  for (const column of to ? [from, to] : [from]) {
    for (const row of rows) {
      const readings = row.dates[column.index];
      if (readings) dates.push({ text: cellOf(row, column), readings });
    }
  }
  return dates;
}

function dateRow(
  row: Row,
  { from, to }: DateColumns,
  order: DateOrder,
  allDay: Column | undefined,
): DatedRow | Skipped {
  const { line, dates } = row;
  if (cellOf(row, from) === '') return { line, cause: 'noDate', text: row.cells.find(Boolean) };

  const end = to && cellOf(row, to) !== '' ? to : from;
  const first = dates[from.index]?.[order];
  const last = dates[end.index]?.[order];
  if (!first || !last) return { line, cause: 'notADate', text: cellOf(row, first ? end : from) };
  if (last < first) return { line, cause: 'endsBeforeStart', date: first };

  // A calendar saved as CSV ends an all-day event at the start of the next day.
  const endsDayBefore = last > first && readMark(cellOf(row, allDay));
  return { row, range: { first, last: endsDayBefore ? shiftDay(last, -1) : last } };
}

/** The days that each row stands for. Undefined while a question about them is open. */
export function dateRows(
  table: Table,
  ask: Ask,
  locale: Locale,
): { dated: DatedRow[]; skipped: Skipped[] } | undefined {
  const columns = chooseDateColumns(table, ask);
  const order = columns && chooseDateOrder(writtenDates(table.body, columns), ask, locale);
  if (!columns || !order) return undefined;

  const allDay = columnWith(table, 'allDay');
  const results = table.body.map((row) => dateRow(row, columns, order, allDay));
  const dated = results.filter((result) => 'range' in result);
  assertDayCount(dated.map(({ range }) => range));
  return { dated, skipped: results.filter((result) => 'cause' in result) };
}
