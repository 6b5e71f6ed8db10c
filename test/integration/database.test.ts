import { launchApp, usedPhone } from './phone';
import { noteOn } from '../../dev/sample/tools';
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

test('after an erase, neither the database nor its journal holds a note’s text', async () => {
  const phone = await usedPhone({ notes: [noteOn('2026-09-15', 'Salary talk')] });
  await launchApp();
  expect(phone.sqlite.filesHolding('Salary talk')).toEqual(['lanyard.db']);

  await eraseAllData();

  expect(phone.sqlite.filesHolding('Salary talk')).toEqual([]);
});
