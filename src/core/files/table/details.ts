import { amountsReader, isPartDay } from './amounts';
import { cellOf, columnWith, type Table } from './columns';
import type { RowResult } from './halves';
import { readHours, readMark } from './marks';
import type { Row } from './rows';
import { holdsApprovals } from './statusColumns';
import { dictionary, isApproval, isStatusWord, wordKey } from './words';
import { ENTRY_KINDS } from '../../attendance/types';
import { ENTRY_KIND_NAMES } from '../../wording/days';
import { unescapeFormula } from '../formulas';
import { isStatus, type DayContent } from '../types';

// The columns beside the date and the status.
const kindOf = dictionary(ENTRY_KINDS.map((kind) => [kind, ENTRY_KIND_NAMES[kind]]));

export function detailsReader(table: Table): (row: Row, content: DayContent) => RowResult {
  const approval = table.columns.find(holdsApprovals);
  const amountsOf = amountsReader(table);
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
    // A name that repeats on most rows is the employee's, not a holiday's.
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
    if (!isStatus(content.status)) return { ...content, note: holidayName(row) };

    const amounts = amountsOf(row);
    const part = amounts.find((amount) => isPartDay(amount, content));
    if (part) return { cause: 'partDay', text: part.text };

    const isAtHome = content.status === 'wfh' || content.otherHalf === 'wfh';
    const hoursCell = isAtHome ? cellOf(row, hours) : '';
    if (readMark(hoursCell) === null) return { cause: 'notHours', text: hoursCell };

    return {
      ...content,
      kind: content.kind ?? kindOf(cellOf(row, type)),
      homeHours: content.homeHours ?? readHours(hoursCell),
      note: unescapeFormula(noteOf(row)) || undefined,
      isNegative: amounts.some(({ value }) => value < 0) || undefined,
    };
  };
}
