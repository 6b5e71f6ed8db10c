// The columns in which HR tools say how much of a day a row covers.
import { cellOf, columnWith, type Column, type Table } from './columns';
import { isAmountHeading } from './headings';
import { isNamedForStatus, readMark } from './marks';
import type { Row } from './rows';
import type { DayContent } from '../types';

const MOST_HOURS_IN_HALF_DAY = 5;
const NUMBER = /-?\d*\.?\d+/;

/** Some tools write leave as a negative number, because it comes off a balance. */
type Amount = { text: string; value: number; isHours: boolean };

function amountIn(row: Row, column: Column, unit: Column | undefined): Amount {
  const text = cellOf(row, column);
  const isMarked = readMark(text) !== false && !/full|whole/i.test(text);
  if (/half|½/i.test(text) || (/half/i.test(column.heading) && isMarked))
    return { text, value: 0.5, isHours: false };

  const value = Number(NUMBER.exec(text.normalize('NFKC').replace(',', '.'))?.[0]);
  const unitText = /[a-z]/i.test(text) ? text : cellOf(row, unit) || column.heading;
  return { text, value, isHours: /hour|hrs|\d ?h/i.test(unitText) && !/day/i.test(unitText) };
}

export function amountsReader(table: Table): (row: Row) => Amount[] {
  const unit = columnWith(table, 'unit');
  const columns = table.columns.filter(
    (column) =>
      isAmountHeading(column.heading) && column.dateCount === 0 && !isNamedForStatus(column),
  );
  return (row) => columns.map((column) => amountIn(row, column, unit));
}

/**
 * True for leave such as 0.5 days, 2.5 days or 4 hours. For work it is true only at 0.5 days, since
 * a short working day still counts as a whole one.
 */
export function isPartDay({ value, isHours }: Amount, { status, otherHalf }: DayContent): boolean {
  if (otherHalf) return false;
  const size = Math.abs(value);
  if (status !== 'leave') return !isHours && size === 0.5;
  return isHours ? size > 0 && size <= MOST_HOURS_IN_HALF_DAY : size % 1 > 0;
}
