import { act } from '@testing-library/react-native';

import { reminderAt } from '../../dev/sample/tools';
import { awayUntil, kill, launch, openApp } from '../helpers/app';
import { AUTO, enter } from '../helpers/auto';
import { firedBy, rowsOf } from '../helpers/phone';
import { entryOn, planOn } from '../helpers/records';
import { pick, tap, text } from '../helpers/user';

const ON = { settings: { checkIn: true } };
const TONIGHT = '2026-09-16T23:00+01:00';

function todaysQuestion(phone) {
  phone.clock.setTime(TONIGHT);
  return phone.notifier.delivered()[0].notification;
}

test('it is off until it is turned on', async () => {
  expect(firedBy(await openApp(), TONIGHT)).toEqual([]);
});

test('it asks at the chosen time, on working days with no booked leave', async () => {
  const phone = await openApp({
    plans: [planOn('2026-09-17', 'leave')],
    holidays: [{ date: '2026-09-18', name: 'Closed' }],
  });

  await tap('Settings', 'Daily check-in');
  await pick('Check-in time', '18:30');

  expect(firedBy(phone, '2026-09-22T00:00+01:00')).toEqual([
    '2026-09-16 18:30 Where did you work?',
    '2026-09-21 18:30 Where did you work?',
  ]);
});

test('an answer after midnight logs the day that it asked about, from a cold start', async () => {
  const phone = await openApp(ON);
  await kill(phone);
  const question = todaysQuestion(phone);

  phone.clock.setTime('2026-09-17T00:20+01:00');
  phone.notifier.respond(question, 'wfh');
  await launch(phone);

  expect(rowsOf(phone, 'entries')).toMatchObject([{ date: '2026-09-16', status: 'wfh' }]);
});

test('an answer never replaces an entry made since', async () => {
  const phone = await openApp(ON);
  const question = todaysQuestion(phone);
  await tap('Office');

  await act(() => phone.notifier.respond(question, 'leave'));

  expect(text('That day is already logged.')).toBeOnTheScreen();
  expect(rowsOf(phone, 'entries')).toMatchObject([{ status: 'office' }]);
});

test('logging today cancels today’s', async () => {
  const phone = await openApp(ON);

  await tap('Office');

  expect(firedBy(phone, TONIGHT)).toEqual([]);
});

test('logging another day doesn’t cancel today’s', async () => {
  const phone = await openApp(ON);

  await tap(/^Monday 14 September/, 'Office');

  expect(firedBy(phone, TONIGHT)).toHaveLength(1);
});

test('an arrival while the app is closed cancels today’s', async () => {
  const phone = await openApp({ ...AUTO, settings: { mode: 'auto', checkIn: true } });
  await kill(phone);

  await enter(phone);

  expect(firedBy(phone, TONIGHT)).toEqual([]);
});

test.each([
  ['yesterday', '2026-09-17T00:20+01:00'],
  ['over a month ago', '2026-10-29T09:00Z'],
])('a tap on a check-in from %s asks about its day', async (_age, tappedAt) => {
  const phone = await openApp(ON);
  const question = todaysQuestion(phone);
  await awayUntil(phone, tappedAt);

  await act(() => phone.notifier.respond(question));

  expect(text('Wed 16 Sep')).toBeOnTheScreen();
});

test('logging in the app takes the delivered check-in out of the tray', async () => {
  const phone = await openApp(ON);
  const question = todaysQuestion(phone);
  const dismiss = jest.spyOn(phone.notifier, 'dismiss');

  await tap('WFH');

  expect(dismiss).toHaveBeenCalledWith(question.id);
});

test('a catch-up answer takes that day’s check-in out of the tray, and no other', async () => {
  const phone = await openApp({ ...ON, entries: [entryOn('2026-09-15', 'office')] });
  await awayUntil(phone, '2026-09-17T18:00+01:00');

  await tap(/Wed 16 Sep.*WFH|WFH.*Wed 16 Sep/);

  expect(await phone.notifier.tray()).toMatchObject([
    { notification: { asksAbout: '2026-09-17' } },
  ]);
});

test('while it is off, a log tap leaves the notifications alone', async () => {
  const phone = await openApp();
  const pending = jest.spyOn(phone.notifier, 'pending');

  await tap('Office');

  expect(pending).not.toHaveBeenCalled();
});

test('a log tap leaves a reminder pending', async () => {
  const phone = await openApp({ ...ON, reminders: [reminderAt('2026-09-16T16:00', 'Timesheet')] });

  await tap('Office');

  expect(firedBy(phone, TONIGHT)).toEqual(['2026-09-16 16:00 Timesheet']);
});

test('undoing a log brings today’s back', async () => {
  const phone = await openApp(ON);

  await tap('Office', 'Undo');

  expect(firedBy(phone, TONIGHT)).toHaveLength(1);
});

test('with permission denied, it reads “not scheduled”', async () => {
  const phone = await openApp();
  Object.assign(phone.notifier, { permission: 'unasked', answer: 'denied' });

  await tap('Settings', 'Daily check-in');

  expect(text('not scheduled')).toBeOnTheScreen();
});
