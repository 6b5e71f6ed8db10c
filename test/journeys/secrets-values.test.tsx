import { inspect } from 'node:util';
import { Platform } from 'react-native';

import { awayUntil, openApp, relaunch, wait } from '../helpers/app';
import { breakStatements, databaseHolds, expectLoggedErrors, rowsOf } from '../helpers/phone';
import { addSecret, DOOR_CODE, keepDoorCode, reopenSecrets } from '../helpers/secrets';
import { labelled, tap, text, type } from '../helpers/user';

let phone;
const storedValues = () => [...phone.secureStore.stored.values()];

beforeEach(async () => {
  phone = await openApp();
  await keepDoorCode();
});

test('a value is masked until it is tapped', async () => {
  expect(text(DOOR_CODE)).toBeNull();

  await tap('Door, hidden');

  expect(text(DOOR_CODE)).toBeOnTheScreen();
});

test('the database holds the label, and never the value', () => {
  expect([databaseHolds(phone, 'Door'), databaseHolds(phone, DOOR_CODE)]).toEqual([true, false]);
});

test('an edited value replaces the old one', async () => {
  await tap('Edit Door');

  await type('Value', 'new-code');
  await tap('Save secret', 'Door, hidden');

  expect(text('new-code')).toBeOnTheScreen();
  expect(storedValues()).not.toContain(DOOR_CODE);
});

test('deleting removes the value too', async () => {
  await tap('Edit Door', 'Delete secret', 'Delete');

  expect(text('No secrets yet')).toBeOnTheScreen();
  expect(storedValues()).not.toContain(DOOR_CODE);
});

test('a value too long in bytes gets an error, with the text kept', async () => {
  await addSecret('Keys', '🔑'.repeat(501));

  expect(text('Too long for the secure store: 2004 of 2000 bytes.')).toBeOnTheScreen();
  expect(labelled('Value')).toHaveDisplayValue('🔑'.repeat(501));
});

test('a failed secure-store write leaves no label without its value', async () => {
  jest.spyOn(phone.secureStore, 'set').mockRejectedValue(new Error('Keystore busy'));
  expectLoggedErrors();

  await addSecret('Locker', 'locker-code');

  expect(text('Couldn’t save. Nothing was changed.')).toBeOnTheScreen();
  expect(rowsOf(phone, 'secrets')).toMatchObject([{ label: 'Door' }]);
});

test('a failed database write leaves no value without its label', async () => {
  breakStatements(phone, /^insert into "secrets"/);

  await addSecret('Locker', 'locker-code');

  expect(text('Couldn’t save. Nothing was changed.')).toBeOnTheScreen();
  expect(storedValues()).not.toContain('locker-code');
});

test('nothing is shown if the screen can’t be hidden from screenshots', async () => {
  jest.spyOn(phone.screenGuard, 'enable').mockRejectedValue(new Error('No window'));
  expectLoggedErrors();

  await reopenSecrets();

  expect(text('Couldn’t hide this screen from screenshots.')).toBeOnTheScreen();
  expect(text('Enter your PIN')).toBeNull();
});

test('screenshots work again after leaving', async () => {
  const disable = jest.spyOn(phone.screenGuard, 'disable');

  await tap('Back');

  expect(disable).toHaveBeenCalled();
});

describe('a copied value is cleared', () => {
  beforeEach(() => tap('Copy Door'));

  test('after 30 s, even once the screen is left', async () => {
    await tap('Back');

    await wait(29_000);
    expect(phone.clipboard.text).toBe(DOOR_CODE);

    await wait(1000);
    expect(phone.clipboard.text).toBe('');
  });

  test('after time in the background', async () => {
    await awayUntil(phone, '2026-09-16T09:50+01:00');

    expect(phone.clipboard.text).toBe('');
  });

  test('once Android lets the returning app read the clipboard', async () => {
    phone.clipboard.hasFocus = false;
    await awayUntil(phone, '2026-09-16T09:50+01:00');

    phone.clipboard.hasFocus = true;
    await wait(500);

    expect(phone.clipboard.text).toBe('');
  });

  test('even if its secret has been deleted', async () => {
    await tap('Edit Door', 'Delete secret', 'Delete');

    await wait(30_000);

    expect(phone.clipboard.text).toBe('');
  });

  test('at the next launch, if the app was killed', async () => {
    phone.clock.setTime('2026-09-16T09:50+01:00');

    await relaunch(phone);

    expect(phone.clipboard.text).toBe('');
  });
});

test('what the user copied after a secret stays on the clipboard', async () => {
  await tap('Copy Door');
  phone.clipboard.text = '12 High Street';

  await awayUntil(phone, '2026-09-16T15:00+01:00');

  expect(phone.clipboard.text).toBe('12 High Street');
});

test('copying a secret writes nothing to the database', async () => {
  const before = phone.sqlite.bytes();

  await tap('Copy Door');

  expect(Buffer.compare(phone.sqlite.bytes(), before)).toBe(0);
});

test('only Android’s clipboard is ever read', async () => {
  const read = jest.spyOn(phone.clipboard, 'read');
  await tap('Copy Door');

  await awayUntil(phone, '2026-09-16T15:00+01:00');

  expect(read).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a label whose value is lost says so', async () => {
  phone.secureStore.stored.delete(rowsOf(phone, 'secrets')[0].secureKey);

  await tap('Door, hidden');

  expect(text(/^This phone has lost the value of “Door”/)).toBeOnTheScreen();
});

test('a value that a delete left behind goes at the next launch', async () => {
  jest.spyOn(phone.secureStore, 'remove').mockRejectedValueOnce(new Error('Keystore busy'));
  expectLoggedErrors();
  await tap('Edit Door', 'Delete secret', 'Delete');

  await relaunch(phone);

  expect(storedValues()).not.toContain(DOOR_CODE);
});

test('a failed save doesn’t put the value in the log', async () => {
  breakStatements(phone, /^insert into "secrets"/);
  const log = expectLoggedErrors();

  await addSecret('Locker', 'locker-code');

  expect(log).toHaveBeenCalled();
  expect(inspect(log.mock.calls, { depth: null })).not.toContain('locker-code');
});
