import { fireEvent } from '@testing-library/react-native';

import { createPhone } from '../../dev/standIns';
import { awayUntil, kill, launch, openApp, relaunch, wait } from '../helpers/app';
import { databaseHolds, expectLoggedErrors } from '../helpers/phone';
import { choosePin, enterPin, keepDoorCode, reopenSecrets } from '../helpers/secrets';
import { control, labelled, openTool, tap, text, type } from '../helpers/user';

let phone;

beforeEach(async () => {
  phone = await openApp();
});

test.each(['123', '123456789'])('the PIN %s gets an error, with the text kept', async (pin) => {
  await openTool('Secrets');

  await choosePin(pin);

  expect(text('Use 4 to 8 digits.')).toBeOnTheScreen();
  expect(labelled('New PIN')).toHaveDisplayValue(pin);
});

test('a PIN must be typed the same twice', async () => {
  await openTool('Secrets');

  await type('New PIN', '1234');
  await type('Repeat the PIN', '1243');
  await tap('Save PIN');

  expect(text('The two PINs don’t match.')).toBeOnTheScreen();
});

describe('with a PIN and a secret', () => {
  beforeEach(keepDoorCode);

  test('the PIN’s hash is not in the database', () => {
    const { hash } = JSON.parse(phone.secureStore.stored.get('pin'));

    expect(databaseHolds(phone, hash)).toBe(false);
  });

  test('going to the background locks', async () => {
    await awayUntil(phone, '2026-09-16T09:45+01:00');

    expect(text('Enter your PIN')).toBeOnTheScreen();
  });

  test('a changed PIN replaces the old one', async () => {
    await tap('Change PIN');
    await choosePin('87654321');
    await reopenSecrets();

    await enterPin('1234');
    expect(text('Wrong PIN. 4 tries left.')).toBeOnTheScreen();

    await enterPin('87654321');
    expect(text('Door')).toBeOnTheScreen();
  });

  test('the lockout survives a restart', async () => {
    await reopenSecrets();
    await enterPin('0000', 5);

    await relaunch(phone);
    await openTool('Secrets');

    expect(control('Unlock')).toBeDisabled();
  });

  test('during a lockout, even the right PIN sent from the keyboard is refused', async () => {
    await reopenSecrets();
    await enterPin('0000', 5);

    await type('PIN', '1234');
    await fireEvent(labelled('PIN'), 'submitEditing');

    expect(text('Too many wrong tries.')).toBeOnTheScreen();
  });

  test('setting the clock back doesn’t stretch the lockout', async () => {
    await reopenSecrets();
    await enterPin('0000', 5);

    await awayUntil(phone, '2026-09-16T06:00+01:00');
    await wait(60_000);
    await enterPin('1234');

    expect(text('Door')).toBeOnTheScreen();
  });

  test('a forgotten PIN is reset by erasing all secrets', async () => {
    await reopenSecrets();

    await tap('Forgot PIN?', 'Erase');

    expect(text('Set a PIN')).toBeOnTheScreen();
    expect(phone.secureStore.stored.size).toBe(0);
  });

  test('a secure-store read error does not offer a new PIN', async () => {
    jest.spyOn(phone.secureStore, 'get').mockRejectedValue(new Error('Keystore busy'));
    expectLoggedErrors();

    await reopenSecrets();

    expect(text('Couldn’t reach the phone’s secure store.')).toBeOnTheScreen();
    expect(text('Set a PIN')).toBeNull();
  });

  test('labels restored without their PIN say that secrets don’t move', async () => {
    phone.secureStore.stored.clear();

    await reopenSecrets();

    expect(text('Secrets don’t move between phones')).toBeOnTheScreen();
    expect(control('Reset')).toBeOnTheScreen();
  });

  test('a reinstall on iOS inherits neither the PIN nor the secrets', async () => {
    await kill(phone);

    await launch({ ...(await createPhone()), secureStore: phone.secureStore });

    expect(phone.secureStore.stored.size).toBe(0);
  });
});
