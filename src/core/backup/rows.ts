import type { Holiday } from '../holidays/types';

/**
 * Where both lists hold a key, the phone's row stays unless `choose` says otherwise. The phone's
 * come last, because the backup offer counts the entries that were stored last.
 */
export function union<Row>(
  key: keyof Row,
  phone: Row[],
  file: Row[],
  choose: (onPhone: Row, inFile: Row) => Row = (onPhone) => onPhone,
): Row[] {
  const onPhone = byKey(key, phone);
  const inFile = byKey(key, file);
  const added = file.filter((row) => !onPhone.has(row[key]));
  const kept = phone.map((row) => choose(row, inFile.get(row[key]) ?? row));
  return [...added, ...kept];
}

export function byKey<Row, Key extends keyof Row>(key: Key, rows: Row[]): Map<Row[Key], Row> {
  return new Map(rows.map((row) => [row[key], row]));
}

/** Single days off are stored among the holidays, but are merged and counted apart from them. */
export function splitHolidays({
  holidays,
}: {
  holidays: Holiday[];
}): Record<'holidays' | 'singleDaysOff', Holiday[]> {
  return {
    holidays: holidays.filter(({ dayOff }) => !dayOff),
    singleDaysOff: holidays.filter(({ dayOff }) => dayOff),
  };
}
