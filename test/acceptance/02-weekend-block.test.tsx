import { openApp } from '../helpers/app';
import { rowsOf } from '../helpers/phone';
import { control, controls, tap, text } from '../helpers/user';

const SATURDAY = { now: '2026-09-19T10:00+01:00' };

test('on a Saturday the log buttons are disabled', async () => {
  await openApp({}, SATURDAY);

  expect(text('Weekend – not logged')).toBeOnTheScreen();
  for (const name of ['Office', 'WFH', 'Leave']) expect(control(name)).toBeDisabled();
});

test('tapping Saturday in the Calendar shows only the weekend message', async () => {
  const phone = await openApp({}, SATURDAY);

  await tap('Calendar', /^Saturday 19 September/);

  expect(text('Weekend – not logged')).toBeOnTheScreen();
  expect(controls('Office')).toEqual([]);
  expect(rowsOf(phone, 'entries')).toEqual([]);
});
