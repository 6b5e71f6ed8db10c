import { cellOf, type Column, type Table } from './columns';
import { roleOf } from './headings';
import { hasDate, type Row } from './rows';
import { isStatusWord } from './words';
import { isWeekdayName } from '../dates';
import { Refusal } from '../refusals';
import { quote } from '../text';

const MAX_COLUMNS = 100;
// A header further down than this is a repeat, such as one above each month's rows.
const HEADER_SEARCH_ROWS = 20;
const WEEK_OR_MONTH = /^(week|month|w\/[ce])\b/i;

function isDateHeading(cell = ''): boolean {
  const role = roleOf(cell);
  return role === 'date' || role === 'from' || role === 'to';
}

function noDateColumn(example?: string): Refusal {
  return new Refusal(
    `it has no column of dates${example ? ` (${quote(example)} is not a date)` : ''}`,
    'Give each day a row of its own, with a full date such as 2027-01-29',
  );
}

/** For the error message: the cell under "Date", such as a serial number or a date with no year. */
function cellMeantAsDate(top: Row[]): string | undefined {
  const at = top.findIndex(({ cells }) => cells.some(isDateHeading));
  const index = top[at]?.cells.findIndex(isDateHeading);
  return index === undefined ? undefined : top[at + 1]?.cells[index];
}

/** The column in which most rows have their first date. A tie goes to the one that ends lower down. */
function mainDateIndex(rows: Row[]): number | undefined {
  const counts = new Map<number, number>();
  let main: { index: number; count: number } | undefined;
  for (const { dates } of rows) {
    const index = dates.findIndex(Boolean);
    if (index < 0) continue;
    const count = (counts.get(index) ?? 0) + 1;
    counts.set(index, count);
    if (count >= (main?.count ?? 0)) main = { index, count };
  }
  return main?.index;
}

/** Of the rows above the first day, the one that reads most like headings. */
function findHeader(top: Row[], dateIndex: number): Row | undefined {
  // The date of export may be above the header, in the same column as the days.
  const named = top.findIndex((row) => !hasDate(row) && isDateHeading(row.cells[dateIndex]));
  const firstDay = top.find((row, index) => index > named && row.dates[dateIndex]);

  const isDayWithBadDate = ({ cells }: Row): boolean =>
    !isDateHeading(cells[dateIndex]) &&
    (/\d/.test(cells[dateIndex] ?? '') ||
      cells.some((cell, index) => isStatusWord(cell) && isStatusWord(firstDay?.cells[index])));
  const score = ({ cells }: Row): number =>
    cells.filter(Boolean).length +
    cells.filter((cell) => roleOf(cell) ?? isStatusWord(cell)).length;

  return top
    .filter((row) => row.line < (firstDay?.line ?? Infinity))
    .filter((row) => !hasDate(row) && !isDayWithBadDate(row))
    .sort((a, b) => score(b) - score(a) || b.line - a.line)[0];
}

function describeColumn(index: number, heading: string, rows: Row[]): Column {
  const tally = new Map<string, number>();
  let filled = 0;
  let dateCount = 0;
  for (const { cells, dates } of rows) {
    const cell = cells[index];
    if (!cell) continue;
    tally.set(cell, (tally.get(cell) ?? 0) + 1);
    filled += 1;
    if (dates[index]) dateCount += 1;
  }
  return { index, heading, role: roleOf(heading), tally, filled, dateCount };
}

function holdsDates({ heading, role, dateCount, filled }: Column): boolean {
  const isNamed = isDateHeading(heading);
  return (
    dateCount > 0 && role !== 'note' && role !== 'status' && (isNamed || dateCount * 2 >= filled)
  );
}

/** A row for each week, a column for each weekday, or dates with their statuses below them. */
function isGrid(body: Row[], columns: Column[], dateColumns: Column[]): boolean {
  const holdsStatus = (column: Column): boolean =>
    body.some((row) => !row.dates[column.index] && isStatusWord(cellOf(row, column)));
  return (
    dateColumns.every(({ heading }) => WEEK_OR_MONTH.test(heading)) ||
    columns.filter(({ heading }) => isWeekdayName(heading)).length > 1 ||
    dateColumns.filter(({ heading }) => heading === '').length > 4 ||
    (dateColumns.length > 1 && dateColumns.filter(holdsStatus).length > 1)
  );
}

/** Finds the header, the columns and the rows of days. Any title above the header is left out. */
export function findTable(rows: Row[]): Table {
  const width = rows.reduce(
    (most, { cells }) => Math.max(most, cells.findLastIndex(Boolean) + 1),
    0,
  );
  if (width > MAX_COLUMNS)
    throw new Refusal(`it has over ${MAX_COLUMNS} columns`, 'Give each day a row of its own');

  const top = rows.slice(0, HEADER_SEARCH_ROWS);
  const dateIndex = mainDateIndex(rows);
  if (dateIndex === undefined) throw noDateColumn(cellMeantAsDate(top));

  const header = findHeader(top, dateIndex);
  const headerLine = header?.line ?? 0;
  const body = rows.filter(({ line }) => line > headerLine);
  const dated = body.filter(hasDate);
  const columns = Array.from({ length: width }, (_, index) =>
    describeColumn(index, header?.cells[index] ?? '', dated),
  ).filter(({ heading, filled }) => heading !== '' || filled > 0);

  const dateColumns = columns.filter(holdsDates);
  const [first, ...others] = dateColumns;
  if (!first) throw noDateColumn(cellMeantAsDate(top));
  if (isGrid(body, columns, dateColumns)) throw noDateColumn();
  if (dateColumns.filter(({ heading }) => heading && heading === first.heading).length > 1)
    throw new Refusal('it has several tables side by side', 'Paste them one at a time');
  return {
    header,
    body,
    columns,
    dateColumns: [first, ...others],
    skipped: top
      .filter((row) => row.line < headerLine && row.dates[dateIndex])
      .map(({ line, cells }) => ({ line, cause: 'aboveHeader', text: cells[dateIndex] })),
  };
}
