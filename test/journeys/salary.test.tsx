import { act } from '@testing-library/react-native';

import { kill, openApp } from '../helpers/app';
import { firedBy, rowsOf } from '../helpers/phone';
import { labelled, openTool, pick, tap, text, type } from '../helpers/user';

async function typePayday(day: string, stored = {}) {
  const phone = await openApp(stored);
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

test('it fires at the chosen time', async () => {
  const phone = await typePayday('17');

  await pick('Time', '07:15');
  await tap('Save payday');

  expect(firedBy(phone, '2026-09-18T00:00Z')).toEqual(['2026-09-17 07:15 Payday']);
});

test('a holiday doesn’t move payday', async () => {
  await typePayday('25', { holidays: [{ date: '2026-09-25', name: 'Closed' }] });

  await tap('Move before a weekend', 'Save payday');

  expect(text('Friday 25 September')).toBeOnTheScreen();
});

test('with permission denied, it reads “not scheduled”', async () => {
  const phone = await typePayday('25');
  Object.assign(phone.notifier, { permission: 'unasked', answer: 'denied' });

  await tap('Save payday');

  expect(text('not scheduled')).toBeOnTheScreen();
});

test('a tap on its notification opens it', async () => {
  const phone = await typePayday('25');
  await tap('Save payday', 'Back', 'Today');
  const [notification] = await phone.notifier.pending();

  await act(() => phone.notifier.respond(notification));

  expect(labelled('Payday')).toHaveDisplayValue('25');
});
