import { openApp } from '../helpers/app';
import { firedBy } from '../helpers/phone';
import { openTool, pick, tap, type } from '../helpers/user';

async function remindInOneMinute(repeat: string) {
  const phone = await openApp();
  await openTool('Reminders');
  await tap('New');
  await type('Title', 'Stand-up');
  await pick('Time', '09:42');
  await tap(repeat, 'Save reminder');
  return phone;
}

test('a reminder one minute ahead arrives as a notification', async () => {
  const phone = await remindInOneMinute('Once');

  expect(firedBy(phone, '2026-09-16T09:42+01:00')).toEqual(['2026-09-16 09:42 Stand-up']);
});

test('deleting the reminder cancels its future notifications', async () => {
  const phone = await remindInOneMinute('Daily');
  phone.clock.setTime('2026-09-16T10:00+01:00');

  await tap(/^Stand-up, /, 'Delete reminder', 'Delete');

  expect(firedBy(phone, '2026-09-20T12:00+01:00')).toEqual(['2026-09-16 09:42 Stand-up']);
});
