import { openApp } from '../helpers/app';
import { rowsOf } from '../helpers/phone';
import { tap, text, type } from '../helpers/user';

test('25 days is refused in a month of 21 working days', async () => {
  const phone = await openApp({}, { now: '2026-08-12T10:00+01:00' });
  await tap('Settings', /^Target, /);

  await type('Office days', '25');
  await tap('Save target');

  expect(text('Enter 1 to 21, August’s working days.')).toBeOnTheScreen();
  expect(rowsOf(phone, 'targets')).toEqual([]);
});
