import { screen } from '@testing-library/react-native';

import { DARK } from '../../src/theme/palette';
import { openApp, relaunch } from '../helpers/app';
import { tap, text } from '../helpers/user';

test('the dark theme can be chosen, and survives a restart', async () => {
  const phone = await openApp();

  await tap('Settings', /^Theme/, 'Dark');
  await relaunch(phone);

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: DARK.text });
});

test('the privacy statement says that all data is local', async () => {
  await openApp();

  await tap('Settings', 'Privacy');

  expect(text('All data is local')).toBeOnTheScreen();
});
