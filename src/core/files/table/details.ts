import { cellOf, columnWith, type Column, type Table } from './columns';
import type { RowResult } from './halves';
import { readHours, readMark } from './marks';
import type { Row } from './rows';
import { holdsApprovals } from './shapes';
import { dictionary, isApproval, isStatusWord, wordKey } from './words';
import { ENTRY_KINDS } from '../../attendance/types';
import { ENTRY_KIND_NAMES } from '../../wording/days';
import { unescapeFormula } from '../formulas';
import { isStatus, type DayContent } from '../types';

// The columns beside the date and the status.
const kindOf = dictionary(ENTRY_KINDS.map((kind) => [kind, ENTRY_KIND_NAMES[kind]]));

const MOST_HOURS_IN_HALF_DAY = 5;

/** "Half day", 0.5 or 2.5 days, or 4 hours. */
function isPartDay(row: Row, amount: Column): boolean {
  const cell = cellOf(row, amount);
  if (/half|½/i.test(cell)) return true;
  if (/half/i.test(amount.heading)) return readMark(cell) !== false;

  const number = parseFloat(cell.replace(',', '.'));
  const isHours = /hour|hrs|\dh/i.test(`${amount.heading} ${cell}`);
  return isHours ? number > 0 && number <= MOST_HOURS_IN_HALF_DAY : number % 1 > 0;
}

export function detailsReader(table: Table): (row: Row, content: DayContent) => RowResult {
  const approval = table.columns.find(holdsApprovals);
  const amount = columnWith(table, 'amount');
  const type = columnWith(table, 'type');
  const hours = columnWith(table, 'homeHours');
  const notes = columnWith(table, 'note');
  const names = columnWith(table, 'name');

  function noteOf(row: Row): string {
    // A last note that was typed with commas and no quotes runs on into further cells.
    const isLast = notes && notes.index + 1 === table.header?.cells.length;
    return isLast ? row.cells.slice(notes.index).filter(Boolean).join(', ') : cellOf(row, notes);
  }

  function holidayName(row: Row): string | undefined {
    // A name that stands on every row is the employee's.
    const named = names && names.tally.size * 2 > names.filled ? names : undefined;
    return [named, type, notes]
      .map((column) => unescapeFormula(cellOf(row, column)))
      .find(
        (cell) => readMark(cell) === null && !isStatusWord(cell) && wordKey(cell) !== 'holiday',
      );
  }

  return (row, content) => {
    if (cellOf(row, approval) !== '' && !isApproval(cellOf(row, approval)))
      return { cause: 'notApproved', text: cellOf(row, approval) };
    if (amount && content.status === 'leave' && !content.otherHalf && isPartDay(row, amount))
      return { cause: 'partDay', text: cellOf(row, amount) };
    if (!isStatus(content.status)) return { ...content, note: holidayName(row) };

    const isAtHome = content.status === 'wfh' || content.otherHalf === 'wfh';
    const hoursCell = isAtHome ? cellOf(row, hours) : '';
    if (readMark(hoursCell) === null) return { cause: 'notHours', text: hoursCell };

    return {
      ...content,
      kind: content.kind ?? kindOf(cellOf(row, type)),
      homeHours: content.homeHours ?? readHours(hoursCell),
      note: unescapeFormula(noteOf(row)) || undefined,
    };
  };
}
