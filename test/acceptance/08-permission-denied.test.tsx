import { screen, userEvent } from '@testing-library/react-native';

import { install } from '../helpers/app';
import { rowsOf } from '../helpers/phone';
import { tap, text } from '../helpers/user';

test('choosing Auto and denying location reverts to Manual, with a banner', async () => {
  const phone = await install();
  phone.locator.answer = 'denied';

  await tap('Auto', 'Get started');
  await userEvent.longPress(screen.getByTestId('map'));
  await tap('Save office', 'Continue');

  expect(text('Location permission is off.')).toBeOnTheScreen();
  expect(text('Lanyard switched to Manual.')).toBeOnTheScreen();
  expect(rowsOf(phone, 'settings')).toMatchObject([{ mode: 'manual' }]);
});
