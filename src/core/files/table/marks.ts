import { cellOf, countCells, isMostly, type Column, type Table } from './columns';
import { joinHalves, type RowResult } from './halves';
import type { Row } from './rows';
import { askMeaning, dictionary, isStatusWord, knownMeaning, wordKey } from './words';
import { parseHours } from '../../attendance/homeHours';
import type { Ask } from '../questions';

// A column for each status, marked by x, 1, TRUE or hours.
const UNITS = /\b(hours?|hrs?|h|days?)\b|[()?]/gi;

const isTick = dictionary([
  [true, 'x, ×, y, yes, true, ✓, ✔, ✔️, ✅, ☑, ☑️'],
  [false, '-, n, no, false, n/a, ☐'],
]);

/** 7.5, 7,5, 7.5h, 7:30 or 7:30:00. Null for anything else, and for more than a day has. */
export function readHours(cell: string): number | null {
  const bare = cell.replace(/(:\d\d):00$/, '$1').replace(/(\d) ?(h|hrs?|hours?)$/i, '$1');
  return parseHours(bare).value ?? null;
}

/** True for a mark such as x or 7.5, false for a blank or "no", and null for any other text. */
export function readMark(cell: string): boolean | null {
  if (cell === '') return false;
  const hours = readHours(cell);
  return hours === null ? (isTick(cell) ?? null) : hours > 0;
}

/** "Home hours" stands for "Home". */
function statusWord({ heading, index }: Column): string {
  if (heading === '') return `Column ${index + 1}`;
  return knownMeaning(heading) ? heading : heading.replace(UNITS, '').trim() || heading;
}

/** A running total, such as "Office days". */
function countsDays(column: Column): boolean {
  return /\bdays\b/i.test(column.heading) && countCells(column, (cell) => Number(cell) > 1) > 0;
}

export function isNamedForStatus(column: Column): boolean {
  if (countsDays(column)) return false;
  const word = wordKey(statusWord(column));
  // On a timesheet, "In" holds the time at which work began, wherever that was.
  if (word === 'in' && countCells(column, (cell) => /[:.]\d\d/.test(cell)) > 0) return false;
  return word === 'holiday' || isStatusWord(word);
}

export function markedRows(rows: Row[], columns: Column[]): Row[] {
  return rows.filter((row) => columns.some((column) => readMark(cellOf(row, column))));
}

/** The columns whose headings name a status, unless they hold other things than marks. */
export function namedMarkColumns(columns: Column[]): Column[] {
  const named = columns.filter(isNamedForStatus);
  const holdsMarks = (column: Column): boolean =>
    isMostly(column, (cell) => readMark(cell) !== null);
  return named.some(holdsMarks) ? named : [];
}

/**
 * Adds columns such as "Training", which are marked in place of the named ones. A column such as
 * "Week" or "Total" is marked beside them, and stays out.
 */
export function allMarkColumns(rows: Row[], columns: Column[], named: Column[]): Column[] {
  const withStatus = new Set(markedRows(rows, named));
  return columns.filter((column) => {
    if (named.includes(column)) return true;
    if (column.role || countsDays(column)) return false;
    if (countCells(column, (cell) => readMark(cell) === null) > 0) return false;
    const marked = markedRows(rows, [column]);
    const beside = marked.filter((row) => withStatus.has(row)).length;
    return marked.length > beside && marked.length < rows.length && beside * 2 <= withStatus.size;
  });
}

/** A 1 or a 0.5 is a day or half of one, unless the heading says hours. */
function hoursIn(row: Row, column: Column): number | null {
  const hours = readHours(cellOf(row, column));
  return hours !== null && (hours > 1 || /\b(hours?|hrs?|h)\b/i.test(column.heading))
    ? hours
    : null;
}

function isHalfDay(row: Row, column: Column): boolean {
  return readHours(cellOf(row, column)) === 0.5 && hoursIn(row, column) === null;
}

export function readByMarks(
  { header }: Table,
  columns: Column[],
  ask: Ask,
): (row: Row) => RowResult {
  const used = columns
    .filter((column) => countCells(column, (cell) => readMark(cell) !== false) > 0)
    .map((column) => {
      const word = statusWord(column);
      return { column, meaning: knownMeaning(word) ?? askMeaning(word, ask) };
    });

  const width = header && columns.every(({ heading }) => heading) ? header.cells.length : Infinity;

  return (row) => {
    // A decimal comma in a comma-separated file moves each later mark into the wrong column.
    if (row.cells.slice(width).some(Boolean)) return { cause: 'extraCells' };

    const filled = used.filter(({ column }) => readMark(cellOf(row, column)) !== false);
    const marks = [];
    for (const { column, meaning } of filled) {
      if (typeof meaning === 'string') continue;
      const cell = cellOf(row, column);
      if (readMark(cell) === null) return { cause: 'notAMark', text: cell };
      marks.push({ ...meaning, homeHours: meaning.status === 'wfh' ? hoursIn(row, column) : null });
    }

    const first = filled[0]?.column;
    if (first && marks.length === 0) return { cause: 'skippedWord', text: first.heading };
    if (first && filled.length === 1 && isHalfDay(row, first)) return { cause: 'partDay' };
    return joinHalves(marks);
  };
}
