import { SAMPLE } from '../../dev/sample';
import { openApp } from '../helpers/app';
import { chooseFile, eraseAllData, exportData, tapAndFinish } from '../helpers/backup';
import { rowsOf } from '../helpers/phone';
import { control, tap } from '../helpers/user';

const recordsOn = (phone) =>
  Object.fromEntries(Object.keys(SAMPLE).map((table) => [table, rowsOf(phone, table)]));

test('export, erase and import with replace brings back every record', async () => {
  const phone = await openApp(SAMPLE);
  const before = recordsOn(phone);
  const file = await exportData(phone);
  await eraseAllData();
  expect(Object.values(recordsOn(phone)).flat()).toEqual([]);

  await tap('Import a spreadsheet or backup');
  await chooseFile(phone, file);
  await tapAndFinish('Replace', 'Replace');

  expect(recordsOn(phone)).toEqual(before);
  expect(control(/^September: 6 of 10 office days/)).toBeOnTheScreen();
});
