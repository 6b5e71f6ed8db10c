import {
  isStatus,
  type DayContent,
  type FileDay,
  type FileRow,
  type FileRows,
  type FileDays,
} from './types';
import type { Day } from '../time/days';
import { datesIn } from '../time/ranges';

function groupByDate(rows: FileRow[]): Map<Day, FileDay[]> {
  const groups = new Map<Day, FileDay[]>();
  for (const { range, line, content, isRun } of rows) {
    for (const { date } of range.first === range.last ? [{ date: range.first }] : datesIn(range)) {
      const group = groups.get(date) ?? [];
      group.push({ date, line, content, isRun });
      groups.set(date, group);
    }
  }
  return groups;
}

function distinct<Value>(
  days: FileDay[],
  read: (content: DayContent) => Value | null | undefined,
): Value[] {
  return [...new Set(days.flatMap(({ content }) => read(content) || []))];
}

/** Null if the rows disagree. A detail that only one of them has is kept. */
function mergeRows(days: FileDay[]): FileDay | null {
  const [first] = days;
  if (!first || days.length === 1) return first ?? null;

  const statuses = distinct(days, ({ status, otherHalf }) => [status, otherHalf].sort().join());
  const hours = distinct(days, ({ homeHours }) => homeHours);
  const signs = distinct(days, ({ isNegative }) => (isNegative ? '-' : '+'));
  if (statuses.length > 1 || hours.length > 1 || signs.length > 1) return null;
  return {
    ...first,
    isRun: days.every(({ isRun }) => isRun),
    content: {
      ...first.content,
      homeHours: hours[0],
      kind: distinct(days, ({ kind }) => kind)[0],
      note: distinct(days, ({ note }) => note).join('; ') || undefined,
      isPlan: days.every(({ content }) => content.isPlan),
    },
  };
}

/** One day for each date that the rows cover. */
export function toFileDays(file: FileRows): FileDays {
  const days: FileDay[] = [];
  const skipped = [...file.skipped];
  for (const [date, group] of groupByDate(file.rows)) {
    // A run of leave skips any holiday that the same file names.
    const hasHoliday = group.some(({ content }) => content.status === 'holiday');
    const givesWay = ({ isRun, content }: FileDay): boolean =>
      hasHoliday && isRun && isStatus(content.status);

    const day = mergeRows(group.filter((row) => !givesWay(row)));
    if (day) days.push(day);
    for (const row of group) {
      if (givesWay(row)) skipped.push({ line: row.line, date, cause: 'holiday' });
      else if (!day) skipped.push({ line: row.line, date, cause: 'disagrees' });
    }
  }
  return { days, skipped };
}
