import { OFFICE } from '../../dev/sample';
import { focusAt, noteOn, reminderAt } from '../../dev/sample/tools';
import { openApp, wait } from '../helpers/app';
import { chooseFile, tapAndFinish } from '../helpers/backup';
import { fileWith } from '../helpers/backupFile';
import { breakStatements, expectLoggedErrors, rowsOf } from '../helpers/phone';
import { entriesOn, entryOn } from '../helpers/records';
import { choosePin, keepDoorCode } from '../helpers/secrets';
import { control, labelled, tap, text } from '../helpers/user';

const ON_PHONE = entryOn('2026-09-15', 'office');
const TWO_DAYS = fileWith({ entries: entriesOn('2026-09', [1, 2], 'office') });
let phone;

beforeEach(async () => {
  phone = await openApp({ entries: [ON_PHONE] });
});

async function choose(file) {
  await tap('Settings', 'Import data');
  await chooseFile(phone, file);
}

async function replaceWith(parts) {
  await choose(fileWith(parts));
  await tapAndFinish('Replace', 'Replace');
}

test('the choice shows what the file and the phone each hold', async () => {
  await choose(TWO_DAYS);

  expect(labelled('Logged days: 2 in the file, 1 on the phone')).toBeOnTheScreen();
});

test('after a merge, screens that were open show the new data', async () => {
  await tap('Insights');
  await choose(TWO_DAYS);

  await tapAndFinish('Merge');
  await tap('Insights');

  expect(labelled(/^Office 3 days/)).toBeOnTheScreen();
});

test('a refused file gives its cause and changes nothing', async () => {
  await choose('{"todos": []}');

  expect(text('File not recognized: it is another app’s file.')).toBeOnTheScreen();
  expect(rowsOf(phone, 'entries')).toEqual([ON_PHONE]);
});

test('a file over 50 MB is refused before it is read', async () => {
  const file = { size: 51 * 1024 * 1024, read: jest.fn(), discard: async () => {} };
  jest.spyOn(phone.files, 'pick').mockResolvedValue(file);

  await choose('');

  expect(text('File not recognized: it is over 50 MB.')).toBeOnTheScreen();
  expect(file.read).not.toHaveBeenCalled();
});

test('cancelling the picker is no error', async () => {
  await choose(null);

  expect(text('A Lanyard backup')).toBeOnTheScreen();
});

test('the picker’s copy does not stay in the cache', async () => {
  await choose(TWO_DAYS);

  expect(phone.files.cache.size).toBe(0);
});

test('a failed import says so and keeps the old data', async () => {
  await choose(TWO_DAYS);
  breakStatements(phone, /^delete from "notes"/);

  await tapAndFinish('Replace', 'Replace');

  expect(text('Couldn’t import. Nothing was changed.')).toBeOnTheScreen();
  expect(rowsOf(phone, 'entries')).toEqual([ON_PHONE]);
});

test('entries on a weekend or after today come back whole', async () => {
  await replaceWith({ entries: entriesOn('2026-09', [12, 17], 'office') });

  await tap('Today');

  expect(control(/^September: 2 office days/)).toBeOnTheScreen();
});

test('note bodies are sanitised on the way in', async () => {
  await replaceWith({
    notes: [{ ...noteOn('2026-09-01', 'A'), bodyHtml: 'Hi<script>run()</script>' }],
  });

  expect(rowsOf(phone, 'notes')).toMatchObject([{ bodyHtml: 'Hi' }]);
});

test('imported reminders are scheduled, also on a phone that has yet to be asked', async () => {
  phone.notifier.permission = 'unasked';

  await replaceWith({ reminders: [reminderAt('2026-09-18T16:00', 'Timesheet')] });

  expect(await phone.notifier.pending()).toMatchObject([{ title: 'Timesheet' }]);
});

test('a timer that was running at export comes back stopped', async () => {
  await replaceWith({
    focusSessions: [focusAt('2026-09-16T07:50Z', { state: 'running', actualSec: 0 })],
  });

  expect(rowsOf(phone, 'focusSessions')).toMatchObject([{ state: 'stopped', actualSec: 600 }]);
});

test('imported Auto mode without permission becomes Manual, with the banner', async () => {
  phone.locator.permission = 'denied';

  await replaceWith({ settings: { mode: 'auto', weekendDays: [0, 6] }, officeLocation: OFFICE });
  await tap('Today');

  expect(text('Lanyard switched to Manual.')).toBeOnTheScreen();
});

test('replace leaves the phone’s secrets alone when the file has none', async () => {
  await keepDoorCode();
  await tap('Back');

  await replaceWith({});

  expect(rowsOf(phone, 'secrets')).toMatchObject([{ label: 'Door' }]);
});

test('a file’s secrets wait until a PIN is set', async () => {
  await replaceWith({ secrets: [{ id: 'a', label: 'Locker', value: '77' }] });
  expect(rowsOf(phone, 'secrets')).toEqual([]);

  await choosePin();
  await wait(50);

  expect(rowsOf(phone, 'secrets')).toMatchObject([{ label: 'Locker' }]);
});

test('imported Auto mode starts the geofence', async () => {
  await replaceWith({ settings: { mode: 'auto', weekendDays: [0, 6] }, officeLocation: OFFICE });

  expect(phone.geofence.region).toEqual(OFFICE);
});

test('an unreadable file is not recognized', async () => {
  const file = { size: 10, read: () => Promise.reject(new Error('Gone')), discard: async () => {} };
  jest.spyOn(phone.files, 'pick').mockResolvedValue(file);
  expectLoggedErrors();

  await choose('');

  expect(text('File not recognized: it could not be read.')).toBeOnTheScreen();
});
