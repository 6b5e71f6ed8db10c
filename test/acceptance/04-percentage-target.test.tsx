import { openApp } from '../helpers/app';
import { entriesOn } from '../helpers/records';
import { control, tap, text } from '../helpers/user';

test('8 office days meet a 40% target in a month of 22 working days with 2 on leave', async () => {
  await openApp({ entries: entriesOn('2026-09', [10, 11], 'leave') });
  await tap('Set a target', 'Percent', '40%', 'Save target', 'Calendar');

  for (const day of [1, 2, 3, 4, 7, 8, 9, 14])
    await tap(new RegExp(`day ${day} September`), 'Office', 'Done');
  await tap('Today');

  expect(control(/^September: 8 of 8 office days/)).toBeOnTheScreen();
  expect(text('Target met')).toBeOnTheScreen();
});
