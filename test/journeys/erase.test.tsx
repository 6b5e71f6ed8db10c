import { SAMPLE } from '../../dev/sample';
import * as tables from '../../src/db/schema';
import { openApp, relaunch, wait } from '../helpers/app';
import { eraseAllData, exportData } from '../helpers/backup';
import { breakStatements, databaseHolds, rowsOf } from '../helpers/phone';
import { DOOR_CODE, keepDoorCode } from '../helpers/secrets';
import { control, tap, text } from '../helpers/user';

let phone;

beforeEach(async () => {
  phone = await openApp({ ...SAMPLE, settings: { mode: 'auto' } });
  await keepDoorCode();
  await tap('Copy Door', 'Back');
  await exportData(phone);
});

test('Cancel erases nothing', async () => {
  await tap('Erase all data', 'Cancel');

  expect(databaseHolds(phone, 'Planning day')).toBe(true);
});

test.each([
  ['the database', () => Object.keys(tables).flatMap((name) => rowsOf(phone, name))],
  ['the flags', () => [...phone.flags.stored]],
  ['the secure store', () => [...phone.secureStore.stored]],
  ['the cache', () => [...phone.files.cache]],
  ['the pending notifications', () => phone.notifier.pending()],
  ['the geofence', () => [phone.geofence.region].filter(Boolean)],
])('nothing is left in %s', async (_place, contents) => {
  expect(await contents()).not.toEqual([]);

  await eraseAllData();

  expect(await contents()).toEqual([]);
});

test('a copied secret leaves the clipboard at once', async () => {
  expect(phone.clipboard.text).toBe(DOOR_CODE);

  await eraseAllData();

  expect(phone.clipboard.text).toBe('');
});

test('what was copied after the secret’s 30 s stays on the clipboard', async () => {
  await wait(30_000);
  phone.clipboard.text = 'A shopping list';

  await eraseAllData();

  expect(phone.clipboard.text).toBe('A shopping list');
});

test('a note’s text is gone from the database’s bytes', async () => {
  expect(databaseHolds(phone, 'Planning day')).toBe(true);

  await eraseAllData();

  expect(databaseHolds(phone, 'Planning day')).toBe(false);
});

test('the app returns to Onboarding, also after a restart', async () => {
  await eraseAllData();

  await relaunch(phone);

  expect(control('Get started')).toBeOnTheScreen();
});

test('if one part fails, it says so and the others are still erased', async () => {
  breakStatements(phone, /^VACUUM/);

  await eraseAllData();

  expect(text('Couldn’t erase everything. Try again.')).toBeOnTheScreen();
  expect(phone.secureStore.stored.size).toBe(0);
});
