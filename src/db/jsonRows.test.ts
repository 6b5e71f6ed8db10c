import { gte, sql } from 'drizzle-orm/sql';
import * as fc from 'fast-check';

import { jsonRows } from './jsonRows';
import * as tables from './schema';
import { anyBackup } from '../../test/helpers/anyBackup';
import { phoneWith, rowsOf } from '../../test/helpers/phone';
import { entryOn } from '../../test/helpers/records';

function readRows({ db }, table, where = sql`true`) {
  return db
    .select({ rows: jsonRows(table, where) })
    .from(sql`(select 1)`)
    .get().rows;
}

test('only the matching rows are read', async () => {
  const phone = await phoneWith({
    entries: [entryOn('2026-09-14', 'office'), entryOn('2026-09-15', 'wfh')],
  });

  expect(readRows(phone, tables.entries, gte(tables.entries.date, '2026-09-15'))).toEqual([
    entryOn('2026-09-15', 'wfh'),
  ]);
});

test('no matching row gives an empty list', async () => {
  expect(readRows(await phoneWith(), tables.entries)).toEqual([]);
});

test.each(['{"a": [1]}', 'null', '12', '"Quoted" \\ and\n\ton two lines'])(
  'the note %j stays text',
  async (note) => {
    const phone = await phoneWith({ entries: [entryOn('2026-09-14', 'office', { note })] });

    expect(readRows(phone, tables.entries)[0].note).toBe(note);
  },
);

test('any rows come out as a plain select gives them', async () => {
  await fc.assert(
    fc.asyncProperty(anyBackup, async ({ entries, plans, holidays, daysOff, settings }) => {
      const stored = { entries, plans, holidays, daysOff, settings };
      const phone = await phoneWith(stored);

      for (const name of Object.keys(stored)) {
        const rows = readRows(phone, { ...tables }[name]);
        expect(new Set(rows)).toEqual(new Set(rowsOf(phone, name)));
      }
    }),
  );
});
