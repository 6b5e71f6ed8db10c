import { install, relaunch } from '../helpers/app';
import { rowsOf } from '../helpers/phone';
import { control, tap, text, type } from '../helpers/user';

test('Skip starts in Manual mode with no target and no records', async () => {
  const phone = await install();

  await tap('50%', 'Skip');

  expect(text('No target this month')).toBeOnTheScreen();
  expect(rowsOf(phone, 'settings')).toMatchObject([{ mode: 'manual' }]);
  expect(rowsOf(phone, 'entries')).toEqual([]);
});

test('a chosen percentage becomes this month’s target', async () => {
  await install();

  await tap('50%', 'Get started');

  expect(control(/^September: 0 of 11 office days/)).toBeOnTheScreen();
});

test('another target can be typed', async () => {
  await install();
  await tap('Other');

  await type('Office days', ' 9 ');
  await tap('Get started');

  expect(control(/^September: 0 of 9 office days/)).toBeOnTheScreen();
});

test('an impossible target shows its error and stays on onboarding', async () => {
  const phone = await install();
  await tap('Other');

  await type('Office days', '30');
  await tap('Get started');

  expect(text('Enter 1 to 22, September’s working days.')).toBeOnTheScreen();
  expect(rowsOf(phone, 'targets')).toEqual([]);
});

test('onboarding does not return, even when a restore has lost the flags', async () => {
  const phone = await install();
  await tap('Skip');

  phone.flags.stored.clear();
  await relaunch(phone);

  expect(text('Wednesday 16 September')).toBeOnTheScreen();
});

test('the flag store holds only the three flags', async () => {
  const phone = await install();

  await tap('Skip', 'Office', 'Calendar');

  expect([...phone.flags.stored.keys()].sort()).toEqual(['lastTab', 'onboarded', 'schemaVersion']);
});
