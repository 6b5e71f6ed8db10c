import { screen } from '@testing-library/react-native';

import { DARK } from '../../src/theme/palette';
import { openApp, relaunch } from '../helpers/app';
import { entryOn } from '../helpers/records';
import { control, tap, text } from '../helpers/user';

describe('weekend days', () => {
  const USED_IN_AUGUST = { entries: [entryOn('2026-08-03', 'office')] };
  const moveToFridayAndSaturday = () =>
    tap('Settings', /^Weekend days/, 'Friday', 'Sunday', 'Save weekend');

  test('change at once when no earlier month has entries', async () => {
    await openApp();

    await moveToFridayAndSaturday();

    expect(control('Weekend days, Fri, Sat')).toBeOnTheScreen();
  });

  test.each([
    ['From this month on', 'Not logged'],
    ['All months', 'Weekend'],
  ])('“%s” leaves a Friday in August as %s', async (answer, status) => {
    await openApp(USED_IN_AUGUST);
    await moveToFridayAndSaturday();

    await tap(answer, 'Calendar', 'Previous month');

    expect(control(`Friday 7 August, ${status}`)).toBeOnTheScreen();
  });

  test('a change from this month on can be extended to all months later', async () => {
    await openApp(USED_IN_AUGUST);
    await moveToFridayAndSaturday();
    await tap('From this month on');

    await tap(/^Weekend days/, 'Save weekend', 'All months', 'Calendar', 'Previous month');

    expect(control('Friday 7 August, Weekend')).toBeOnTheScreen();
  });

  test('can’t cover the whole week', async () => {
    await openApp();

    await tap('Settings', /^Weekend days/, 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday');

    expect(text('Keep at least one working day.')).toBeOnTheScreen();
    expect(control('Save weekend')).toBeDisabled();
  });
});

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
