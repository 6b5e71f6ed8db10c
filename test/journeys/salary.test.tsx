import { kill, openApp } from '../helpers/app';
import { firedBy, rowsOf } from '../helpers/phone';
import { labelled, openTool, tap, text, type } from '../helpers/user';

async function typePayday(day: string) {
  const phone = await openApp();
  await openTool('Salary Reminder');
  await type('Payday', day);
  return phone;
}

test('the next payday is shown with a countdown', async () => {
  await typePayday('26');

  await tap('Move before a weekend', 'Save payday');

  expect(text('Friday 25 September')).toBeOnTheScreen();
  expect(text('Payday in 9 days')).toBeOnTheScreen();
});

test('it fires for months while the app stays closed', async () => {
  const phone = await typePayday('31');
  await tap('Save payday');

  await kill(phone);

  expect(firedBy(phone, '2026-12-01T00:00Z')).toEqual([
    '2026-09-30 09:00 Payday',
    '2026-10-31 09:00 Payday',
    '2026-11-30 09:00 Payday',
  ]);
});

test('turning it off cancels it', async () => {
  const phone = await typePayday('31');

  await tap('Save payday', 'Remind me on payday', 'Save payday');

  expect(await phone.notifier.pending()).toEqual([]);
});

test('payday 32 gets an error at the field, with the text kept', async () => {
  const phone = await typePayday('32');

  await tap('Save payday');

  expect(text('Enter a day from 1 to 31.')).toBeOnTheScreen();
  expect(labelled('Payday')).toHaveDisplayValue('32');
  expect(rowsOf(phone, 'salaryReminders')).toEqual([]);
});
