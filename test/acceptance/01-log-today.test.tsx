import { install } from '../helpers/app';
import { control, tap } from '../helpers/user';

test('tapping Office on a fresh install marks today as office in the Calendar', async () => {
  await install();

  await tap('Skip', 'Office', 'Calendar');

  expect(control('Wednesday 16 September, today, Office')).toBeOnTheScreen();
});
