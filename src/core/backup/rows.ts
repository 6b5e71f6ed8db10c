/** Where both lists hold a key, the phone's row stays unless `choose` says otherwise. */
export function union<Row>(
  key: keyof Row,
  phone: Row[],
  file: Row[],
  choose: (onPhone: Row, inFile: Row) => Row = (onPhone) => onPhone,
): Row[] {
  const rows = byKey(key, phone);
  for (const row of file) {
    const onPhone = rows.get(row[key]);
    rows.set(row[key], onPhone ? choose(onPhone, row) : row);
  }
  return [...rows.values()];
}

export function byKey<Row, Key extends keyof Row>(key: Key, rows: Row[]): Map<Row[Key], Row> {
  return new Map(rows.map((row) => [row[key], row]));
}
