import isEqual from 'fast-deep-equal';

import type { FileMonths } from './fileMonths';
import type { UserData } from './format';
import { everHeld, type PhoneData } from './history';
import { union, byKey } from './rows';
import { patternFrom } from '../attendance/daysOff';
import type { DaysOffPattern } from '../attendance/types';
import { intervalAround } from '../targets/periods';
import type { StoredTarget } from '../targets/types';
import { dayIn, monthOf, type Day } from '../time/days';

// Targets and days off are lists in which each row holds from its day until the next row.
type Sides<Row> = { phone: Row[]; file: Row[]; isSetOnPhone: boolean };

/** Takes each month from one side, and adds a row wherever the other side's would carry on. */
function mergedRows<Row extends { from: Day }>(
  { phone, file, isSetOnPhone }: Sides<Row>,
  months: FileMonths,
  carriedTo: (day: Day, row: Row | undefined) => Row,
): Row[] {
  const phoneRows = byKey('from', phone);
  const fileRows = byKey('from', file);
  const isFromFile = isSetOnPhone
    ? months.ifSet(phone.map(({ from }) => monthOf(from)))
    : months.ifUnset;
  const monthStarts = months.span.map((month) => dayIn(month, 1));
  const steps = [...new Set([...monthStarts, ...phoneRows.keys(), ...fileRows.keys()])].sort();

  const rows: Row[] = [];
  let onPhone: Row | undefined;
  let inFile: Row | undefined;
  for (const day of steps) {
    onPhone = phoneRows.get(day) ?? onPhone;
    inFile = fileRows.get(day) ?? inFile;
    const source = isFromFile(monthOf(day)) ? (inFile ?? onPhone) : onPhone;
    const isOwnRow = source?.from === day;
    const row = isOwnRow ? source : carriedTo(day, source);
    if (isOwnRow || !isEqual(row, carriedTo(day, rows.at(-1)))) {
      // A target can start before the day, and then replaces the rows since.
      const earlier = rows.findLastIndex(({ from }) => from < row.from);
      rows.splice(earlier + 1, rows.length, row);
    }
  }
  return rows;
}

/** The target as it would take over on that day: from the start of its period, which stays whole. */
function targetFrom(day: Day, target: StoredTarget | undefined): StoredTarget {
  if (!target || target.type === 'none') return { from: day, type: 'none', oneOff: true };
  return { ...target, from: intervalAround(target, day).first };
}

export function mergedTargets(
  phone: PhoneData,
  file: UserData,
  months: FileMonths,
): StoredTarget[] {
  const isSetOnPhone = everHeld(phone, 'targets');
  return mergedRows({ phone: phone.targets, file: file.targets, isSetOnPhone }, months, targetFrom);
}

/** A pattern that is brought back counts as the phone's own again. */
export function mergedDaysOff(
  phone: PhoneData,
  file: UserData,
  months: FileMonths,
  restored: Set<Day>,
): DaysOffPattern[] {
  const own = union(
    'from',
    phone.daysOff,
    file.daysOff.filter(({ from }) => restored.has(from)),
  );
  const isSetOnPhone = everHeld(phone, 'daysOff');
  return mergedRows({ phone: own, file: file.daysOff, isSetOnPhone }, months, patternFrom);
}
