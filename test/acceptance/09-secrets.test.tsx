import { openApp, wait } from '../helpers/app';
import { enterPin, keepDoorCode, reopenSecrets } from '../helpers/secrets';
import { control, text } from '../helpers/user';

beforeEach(async () => {
  await openApp();
  await keepDoorCode();
  await reopenSecrets();
});

test('after leaving and reopening, the PIN is required', async () => {
  expect(text('Door')).toBeNull();

  await enterPin('1234');

  expect(text('Door')).toBeOnTheScreen();
});

test('five wrong tries start a 60 s lockout', async () => {
  await enterPin('0000', 5);
  expect(text('Try again in 60 s.')).toBeOnTheScreen();

  await wait(59_000);
  expect(control('Unlock')).toBeDisabled();

  await wait(1000);
  expect(control('Unlock')).toBeEnabled();
});
