import { SAMPLE } from '../../dev/sample';
import { openApp } from '../helpers/app';
import { chooseFile, eraseAllData, exportData, tapAndFinish } from '../helpers/backup';
import { rowsOf } from '../helpers/phone';
import { control, tap } from '../helpers/user';

test('export, erase and import with replace brings back every entry and note', async () => {
  const phone = await openApp(SAMPLE);
  const file = await exportData(phone);
  await eraseAllData();

  await tap('Import a spreadsheet or backup');
  await chooseFile(phone, file);
  await tapAndFinish('Replace', 'Replace');

  expect(rowsOf(phone, 'entries')).toHaveLength(SAMPLE.entries.length);
  expect(rowsOf(phone, 'notes')).toHaveLength(SAMPLE.notes.length);
  expect(control(/^September: 6 of 10 office days/)).toBeOnTheScreen();
});
