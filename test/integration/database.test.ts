import { launchApp, usedPhone } from './phone';
import { eraseAllData } from '../helpers/backup';
import { expectLoggedErrors } from '../helpers/phone';
import { entryOn } from '../helpers/records';
import { tap, text } from '../helpers/user';

function failStatements(phone, pattern: RegExp) {
  expectLoggedErrors();
  phone.sqlite.failingStatements = pattern;
}

test('an Undo that fails halfway leaves the day as it was', async () => {
  const phone = await usedPhone({ entries: [entryOn('2026-09-16', 'office')] });
  await launchApp();
  await tap('WFH');
  failStatements(phone, /^insert into "entries"/);

  await tap('Undo');

  expect(phone.sqlite.rows('entries')).toMatchObject([{ status: 'wfh' }]);
});

test('a holiday list that fails halfway stores none of its days', async () => {
  const phone = await usedPhone();
  await launchApp();
  await tap('Settings', /^Public holidays/, /^Country’s list/, /^Region/, 'England');
  failStatements(phone, /^(insert into|update) "settings"/);

  await tap('Save holidays');

  expect(text('Couldn’t save. Nothing was changed.')).toBeOnTheScreen();
  expect(phone.sqlite.rows('holidays')).toEqual([]);
});

test('after an erase, neither the database nor its journal holds a day’s note', async () => {
  const phone = await usedPhone({ entries: [entryOn('2026-09-16', 'wfh', { note: 'Dentist' })] });
  await launchApp();
  await tap('Leave');
  expect(phone.sqlite.filesHolding('Dentist')).toEqual(['lanyard.db', 'lanyard.db-wal']);

  await eraseAllData();

  expect(phone.sqlite.filesHolding('Dentist')).toEqual([]);
});
