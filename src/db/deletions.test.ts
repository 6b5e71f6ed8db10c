import { readUserData, replaceUserData } from './backup';
import { eraseDatabase } from './database';
import { listDeletions } from './deletions';
import { deleteNote } from './notes';
import * as tables from './schema';
import { SAMPLE } from '../../dev/sample';
import { phoneWith } from '../../test/helpers/phone';

let db;

beforeEach(async () => {
  ({ db } = await phoneWith({
    ...SAMPLE,
    pastWeekends: [{ month: '2026-01', weekendDays: [5, 6] }],
    daysOff: [{ from: '2026-01-01', weekdays: [5] }],
    overruledDays: [{ date: '2026-09-02' }],
    secrets: [{ id: 'a', label: 'Door', secureKey: 'secret.0' }],
  }));
});

test('of a deleted record, only its key and the time are remembered', () => {
  deleteNote(db, 'Planning day');

  expect(listDeletions(db)).toEqual([
    {
      part: 'notes',
      key: 'Planning day',
      deletedAt: expect.stringMatching(/^2026-09-16T08:41:\d\d\.\d{3}Z$/),
    },
  ]);
});

test('every part of a backup remembers its deletions', () => {
  const { settings, ...parts } = readUserData(db);
  const { deletions, ...others } = tables;

  for (const table of Object.values(others)) db.delete(table).run();

  expect(new Set(listDeletions(db).map(({ part }) => part))).toEqual(
    new Set([...Object.keys(parts), 'secrets']),
  );
});

test('a record that an import keeps is not remembered as deleted', () => {
  replaceUserData(db, readUserData(db));

  expect(listDeletions(db).filter(({ part }) => part === 'entries')).toEqual([]);
});

test('an erase remembers nothing', () => {
  eraseDatabase(db);

  expect(listDeletions(db)).toEqual([]);
});
