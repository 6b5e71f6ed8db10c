import { act } from '@testing-library/react-native';

import { store } from '../../dev/sample/store';
import { noteOn, reminderAt } from '../../dev/sample/tools';
import { createPhone } from '../../dev/standIns';
import { launch } from '../helpers/app';
import { eraseAllData } from '../helpers/backup';
import { createDatabaseOnDisk } from '../helpers/databaseOnDisk';
import { entryOn } from '../helpers/records';
import { keepDoorCode, reopenSecrets } from '../helpers/secrets';
import { openTool, tap } from '../helpers/user';

let disk;
let phone;

beforeEach(async () => {
  disk = createDatabaseOnDisk();
  phone = { ...(await createPhone()), db: disk.db };
  store(phone, {
    notes: [noteOn('2026-09-16', 'Draft', { bodyHtml: '<p>Resignation letter</p>' })],
    reminders: [{ ...reminderAt('2026-09-18T16:00', 'Interview'), id: 'one' }],
    entries: [entryOn('2026-09-14', 'leave', { note: 'Hospital' })],
  });
  await launch(phone);
});

afterEach(() => disk.remove());

test('stored text can be found in the database’s files', () => {
  expect(disk.filesHolding('Resignation')).not.toEqual([]);
});

test('a deleted note’s text is in no file', async () => {
  await openTool('Notes');

  await tap(/^Draft/, 'Delete', 'Delete');

  expect(disk.filesHolding('Resignation')).toEqual([]);
});

test('a deleted reminder’s title is in no file', async () => {
  await openTool('Reminders');

  await tap(/^Interview, /, 'Delete reminder', 'Delete');

  expect(disk.filesHolding('Interview')).toEqual([]);
});

test('a secret’s label is in no file after “Forgot PIN”', async () => {
  await keepDoorCode();
  await reopenSecrets();

  await tap('Forgot PIN?', 'Erase');

  expect(disk.filesHolding('Door')).toEqual([]);
});

test('a cleared day’s note is in no file once the app is left', async () => {
  await tap(/^Monday 14 September/, /^(Clear|Delete)/);

  await act(() => phone.lifecycle.leave());

  expect(disk.filesHolding('Hospital')).toEqual([]);
});

test('erased text is in no file', async () => {
  await eraseAllData();

  expect(disk.filesHolding('Resignation')).toEqual([]);
});
