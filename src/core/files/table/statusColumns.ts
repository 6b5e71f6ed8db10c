import {
  cellOf,
  columnName,
  columnWith,
  countCells,
  isMostly,
  type Column,
  type Table,
} from './columns';
import { joinHalves, type RowResult } from './halves';
import { allMarkColumns, markedRows, namedMarkColumns, readByMarks } from './marks';
import type { Row } from './rows';
import { askMeaning, isApproval, isStatusWord, knownMeaning, type Meaning } from './words';
import { isWeekdayName } from '../dates';
import { STATUS_OPTIONS, type Ask } from '../questions';

// Finds where a table keeps its statuses: in a column of words, in columns of marks, or nowhere.
type StatusReader = (row: Row) => RowResult;

// A column with more different words than this holds names or notes.
const MAX_STATUS_WORDS = 20;

export function holdsApprovals(column: Column): boolean {
  const isShortList = column.role !== 'note' && column.tally.size <= MAX_STATUS_WORDS;
  return isShortList && isMostly(column, (cell) => isApproval(cell) !== undefined);
}

/** Reads one column as the whole day, or two as its halves. */
function readByWords(table: Table, column: Column, ask: Ask): StatusReader {
  const second = columnWith(table, column.role === 'morning' ? 'afternoon' : 'otherHalf');
  const meanings = new Map<string, Meaning>();
  for (const cell of [...column.tally.keys(), ...(second?.tally.keys() ?? [])])
    meanings.set(cell, knownMeaning(cell) ?? askMeaning(cell, ask));

  return (row) => {
    const cells = [cellOf(row, column), cellOf(row, second)];
    const skipped = cells.find((cell) => meanings.get(cell) === 'skippedWord');
    if (skipped) return { cause: 'skippedWord', text: skipped };
    return joinHalves(
      cells.map((cell) => meanings.get(cell)).filter((meaning) => typeof meaning === 'object'),
    );
  };
}

function holdsStatusWords(column: Column, rowCount: number): boolean {
  const { role, heading } = column;
  const count = countCells(column, isStatusWord);
  if (role === 'status' || role === 'type' || role === 'place' || role === 'morning')
    return count > 0;

  // Under another heading, "Al" or "IN" alone is likelier a name or a country.
  if (heading !== '' && countCells(column, (cell) => cell.length > 2) === 0) return false;
  if (role === 'note' || role === 'name') return count >= rowCount;
  return !role && isMostly(column, isStatusWord);
}

/** The columns that may hold the status as a word. A "Status" column of known words wins. */
function wordColumns(columns: Column[], rowCount: number): Column[] {
  const withWords = columns.filter((column) => holdsStatusWords(column, rowCount));
  if (withWords.length === 0) return [];

  const headedStatus = columns.filter(({ role }) => role === 'status');
  const clear = headedStatus.filter((column) =>
    isMostly(column, (cell) => knownMeaning(cell) !== undefined),
  );
  if (clear.length > 0) return clear;
  return columns.filter((column) => withWords.includes(column) || headedStatus.includes(column));
}

function askWhichColumn(columns: Column[], ask: Ask): Column | undefined {
  if (columns.length === 1) return columns[0];
  const answer = ask({
    id: 'statusColumn',
    text: 'Which column says where you were?',
    options: columns.map((column) => ({ value: String(column.index), label: columnName(column) })),
  });
  return columns.find(({ index }) => String(index) === answer);
}

/** For a table with no known statuses. The user may also pick a column of unknown words. */
function askWhatDaysAre(table: Table, columns: Column[], ask: Ask): StatusReader | undefined {
  const isWord = (cell: string): boolean => !/\d/.test(cell) && !isWeekdayName(cell);
  const offered = columns.filter(
    (column) =>
      column.tally.size > 1 && column.tally.size <= MAX_STATUS_WORDS && isMostly(column, isWord),
  );
  const answer = ask({
    id: 'status',
    text: 'What are these days?',
    options: [
      ...STATUS_OPTIONS,
      ...offered.map((column) => ({
        value: String(column.index),
        label: `It depends on ${columnName(column)}`,
      })),
    ],
  });

  const column = offered.find(({ index }) => String(index) === answer);
  if (column) return readByWords(table, column, ask);
  const status = STATUS_OPTIONS.find(({ value }) => value === answer)?.value;
  return status && (() => ({ status }));
}

/** How to read each row's status. Undefined while a question about that is open. */
export function chooseStatusReader(table: Table, rows: Row[], ask: Ask): StatusReader | undefined {
  const candidates = table.columns.filter(
    (column) =>
      column.role !== 'door' && !table.dateColumns.includes(column) && !holdsApprovals(column),
  );
  const columns = candidates.filter(({ filled }) => filled > 0);
  const byWords = (choices: Column[]): StatusReader | undefined => {
    const column = askWhichColumn(choices, ask);
    return column && readByWords(table, column, ask);
  };

  // A sheet may have both, as "Status" beside "Home hours". The one that covers more rows counts.
  const words = wordColumns(columns, rows.length);
  const named = namedMarkColumns(columns);
  const markedCount = markedRows(rows, named).length;
  if (words.some(({ filled }) => filled >= markedCount)) return byWords(words);

  const headed = columns.filter(({ role }) => role === 'status' || role === 'type');
  if (named.length === 0 && headed.length > 0) return byWords(headed);

  const marks = allMarkColumns(rows, columns, named);
  if (marks.length > 0) return readByMarks(table, marks, ask);

  const isUnfilled = candidates.some(({ role }) => role === 'status');
  return isUnfilled ? () => ({ cause: 'noStatus' }) : askWhatDaysAre(table, columns, ask);
}
