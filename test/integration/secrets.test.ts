import { Platform } from 'react-native';

import { launchApp, leaveApp, restartApp, returnToApp, usedPhone } from './phone';
import { wait } from '../helpers/app';
import { chooseFile, tapAndFinish } from '../helpers/backup';
import { fileWith } from '../helpers/backupFile';
import { expectLoggedErrors } from '../helpers/phone';
import { DOOR_CODE, enterPin, keepDoorCode, reopenSecrets } from '../helpers/secrets';
import { openTool, tap, text } from '../helpers/user';

let phone;

beforeEach(async () => {
  phone = await usedPhone();
  await launchApp();
  await keepDoorCode();
});

test('after a restart, the right PIN opens the secret', async () => {
  await restartApp();
  await openTool('Secrets');

  await enterPin('1234');
  await tap('Door, hidden');

  expect(text(DOOR_CODE)).toBeOnTheScreen();
});

test('a wrong PIN is refused', async () => {
  await reopenSecrets();

  await enterPin('4321');

  expect(text('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
});

test('killing the app while it checks a PIN wins no free try', async () => {
  await reopenSecrets();
  phone.crypto.digestTakesMs = 5000;
  await enterPin('0000');

  await restartApp();
  phone.crypto.digestTakesMs = 0;
  await openTool('Secrets');
  await enterPin('0001');

  expect(text('Wrong PIN. 3 tries left.')).toBeOnTheScreen();
});

test('a reset that can’t delete a value leaves the PIN in place', async () => {
  await reopenSecrets();
  phone.secureStore.undeletable = DOOR_CODE;
  expectLoggedErrors();

  await tap('Forgot PIN?', 'Erase');
  await restartApp();
  await openTool('Secrets');

  expect(text('Enter your PIN')).toBeOnTheScreen();
});

test('the secrets leave the screen as the app goes to the background', async () => {
  await leaveApp();

  expect(text('Door')).toBeNull();
});

test('returning from the background asks for the PIN', async () => {
  await leaveApp();

  await returnToApp();

  expect(text('Enter your PIN')).toBeOnTheScreen();
});

test('screenshots are blocked while Secrets is open', () => {
  expect(phone.system.allowsScreenshots).toBe(false);
});

test('a merge keeps the phone’s value of a secret that the file also holds', async () => {
  const [{ id }] = phone.sqlite.rows('secrets');
  const secrets = [
    { id, label: 'Door', value: 'last-year’s-code' },
    { id: 'locker', label: 'Locker', value: 'locker-code' },
  ];
  await tap('Back', 'Settings', 'Import data');
  await chooseFile(phone, fileWith({ secrets }));

  await tapAndFinish('Merge');
  await enterPin();
  await wait(50);

  expect(phone.secureStore.values()).toEqual(expect.arrayContaining([DOOR_CODE, 'locker-code']));
});

describe('a copied value', () => {
  beforeEach(() => tap('Copy Door'));

  test('can be pasted for 30 s', async () => {
    await wait(29_000);

    expect(phone.clipboard.text()).toBe(DOOR_CODE);
  });

  test('is gone after 30 s', async () => {
    await wait(30_000);

    expect(phone.clipboard.text()).toBe('');
  });

  test('is gone after 30 s, even across a restart', async () => {
    await restartApp();

    await wait(30_000);

    expect(phone.clipboard.text()).toBe('');
  });

  // On iOS the system keeps the deadline, not the app.
  if (Platform.OS === 'android') {
    test('stays no longer when the clock is set back', async () => {
      await leaveApp();
      jest.setSystemTime(new Date('2026-09-16T06:00+01:00'));

      await returnToApp();
      await wait(30_000);

      expect(phone.clipboard.text()).toBe('');
    });
  }
});
