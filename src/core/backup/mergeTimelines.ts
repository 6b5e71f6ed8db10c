import isEqual from 'fast-deep-equal';

import type { UserData } from './format';
import { hasEverHad, type PhoneData } from './history';
import type { MergeMonths } from './mergeMonths';
import { union, byKey } from './rows';
import { patternFrom } from '../attendance/daysOff';
import type { DaysOffPattern } from '../attendance/types';
import { intervalAround } from '../targets/periods';
import type { StoredTarget } from '../targets/types';
import { dayIn, monthOf, type Day } from '../time/days';

// Targets and days off are timelines: each row applies from its date until the next row's.
type Sides<Row> = { phone: Row[]; file: Row[]; isSetOnPhone: boolean };

/**
 * Takes each month's rows from one side. Where the side changes, `restartOn` makes an extra row, or
 * the first side's last row would go on applying.
 */
function mergedTimeline<Row extends { from: Day }>(
  { phone, file, isSetOnPhone }: Sides<Row>,
  months: MergeMonths,
  restartOn: (day: Day, row: Row | undefined) => Row,
): Row[] {
  const phoneRows = byKey('from', phone);
  const fileRows = byKey('from', file);
  const isFromFile = months.takenFromFile({
    isSet: isSetOnPhone,
    dates: phone.map(({ from }) => from),
  });
  const monthStarts = months.all.map((month) => dayIn(month, 1));
  const steps = [...new Set([...monthStarts, ...phoneRows.keys(), ...fileRows.keys()])].sort();

  const rows: Row[] = [];
  let onPhone: Row | undefined;
  let inFile: Row | undefined;
  for (const day of steps) {
    onPhone = phoneRows.get(day) ?? onPhone;
    inFile = fileRows.get(day) ?? inFile;
    const source = isFromFile(monthOf(day)) ? (inFile ?? onPhone) : onPhone;
    const isOwnRow = source?.from === day;
    const row = isOwnRow ? source : restartOn(day, source);
    if (isOwnRow || !isEqual(row, restartOn(day, rows.at(-1)))) {
      // A target restarts with its period, which may have begun earlier. It replaces later rows.
      const earlier = rows.findLastIndex(({ from }) => from < row.from);
      rows.splice(earlier + 1, rows.length, row);
    }
  }
  return rows;
}

/** Restarts the target with the period that holds the day, so that no period is cut in two. */
function targetFrom(day: Day, target: StoredTarget | undefined): StoredTarget {
  if (!target || target.type === 'none') return { from: day, type: 'none', oneOff: true };
  return { ...target, from: intervalAround(target, day).first };
}

export function mergedTargets(
  phone: PhoneData,
  file: UserData,
  months: MergeMonths,
): StoredTarget[] {
  const isSetOnPhone = hasEverHad(phone, 'targets');
  return mergedTimeline(
    { phone: phone.targets, file: file.targets, isSetOnPhone },
    months,
    targetFrom,
  );
}

/** A pattern that is brought back counts as the phone's own again. */
export function mergedDaysOff(
  phone: PhoneData,
  file: UserData,
  months: MergeMonths,
  restored: Set<Day>,
): DaysOffPattern[] {
  const own = union(
    'from',
    phone.daysOff,
    file.daysOff.filter(({ from }) => restored.has(from)),
  );
  const isSetOnPhone = hasEverHad(phone, 'daysOff');
  return mergedTimeline({ phone: own, file: file.daysOff, isSetOnPhone }, months, patternFrom);
}
