import { install, relaunch } from '../helpers/app';
import { rowsOf } from '../helpers/phone';
import { control, tap, text, type } from '../helpers/user';

test('Skip starts in Manual mode with no target and no records', async () => {
  const phone = await install();

  await tap('50% a month', 'Skip');

  expect(text('No target set')).toBeOnTheScreen();
  expect(rowsOf(phone, 'settings')).toMatchObject([{ mode: 'manual' }]);
  expect(rowsOf(phone, 'entries')).toEqual([]);
});

test('a chosen percentage becomes this month’s target', async () => {
  await install();

  await tap('50% a month', 'Get started');

  expect(control(/^September: 0 of 11 office days/)).toBeOnTheScreen();
});

test('3 days a week takes two taps', async () => {
  await install();

  await tap('3 days a week', 'Get started');

  expect(control(/^This week: 0 of 3 office days/)).toBeOnTheScreen();
});

test('Other leads to the full form', async () => {
  await install();
  await tap('Other', 'Get started');

  await type('Office days', ' 9 ');
  await tap('Save target');

  expect(control(/^September: 0 of 9 office days/)).toBeOnTheScreen();
});

test('with Auto mode, Other leads on to the office', async () => {
  await install();

  await tap(/^Auto/, 'Other', 'Get started', '8', 'Save target');

  expect(control('Save office')).toBeOnTheScreen();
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
