import { act } from '@testing-library/react-native';

import { reminderAt } from '../../dev/sample/tools';
import { awayUntil, kill, launch, openApp } from '../helpers/app';
import { expectLoggedErrors, firedBy } from '../helpers/phone';
import { labelled, openTool, pick, tap, text, type } from '../helpers/user';

const TIMESHEET = reminderAt('2026-09-18T16:00', 'Timesheet');
const NEXT_WEEK = '2026-09-23T00:00+01:00';

async function openReminders(reminders = []) {
  const phone = await openApp({ reminders });
  await openTool('Reminders');
  return phone;
}

async function addReminder(title: string) {
  await tap('New');
  await type('Title', title);
  await tap('Save reminder');
}

test('an empty title gets an error at the field', async () => {
  await openReminders();

  await addReminder('  ');

  expect(text('Enter a title.')).toBeOnTheScreen();
});

test('a one-off time in the past gets an error, and the title is kept', async () => {
  await openReminders();
  await tap('New');
  await type('Title', 'Too late');

  await pick('Time', '09:41');
  await tap('Save reminder');

  expect(text('Pick a time in the future.')).toBeOnTheScreen();
  expect(labelled('Title')).toHaveDisplayValue('Too late');
});

test('going back with unsaved changes asks, and Discard leaves', async () => {
  await openReminders();
  await tap('New');
  await type('Title', 'Never mind');

  await tap('Back', 'Discard');

  expect(text('No reminders yet')).toBeOnTheScreen();
});

test('editing replaces what was pending', async () => {
  const phone = await openReminders([TIMESHEET]);
  await tap(/^Timesheet, /);

  await pick('Time', '17:00');
  await tap('Save reminder');

  expect(firedBy(phone, NEXT_WEEK)).toEqual(['2026-09-18 17:00 Timesheet']);
});

test('a new title reaches the pending notification', async () => {
  const phone = await openReminders([TIMESHEET]);
  await tap(/^Timesheet, /);

  await type('Title', 'Expenses');
  await tap('Save reminder');

  expect(firedBy(phone, NEXT_WEEK)).toEqual(['2026-09-18 16:00 Expenses']);
});

test('turning a reminder off cancels it', async () => {
  const phone = await openReminders([TIMESHEET]);

  await tap('Timesheet');

  expect(firedBy(phone, NEXT_WEEK)).toEqual([]);
});

test('a reminder that is off still shows its time', async () => {
  await openReminders([{ ...TIMESHEET, enabled: false }]);

  expect(text('Off: Fri 16:00 · Once')).toBeOnTheScreen();
});

test('a reminder that has passed can be renamed', async () => {
  await openReminders([reminderAt('2026-09-15T16:00', 'Timesheet')]);
  await tap(/^Timesheet, /);

  await type('Title', 'Expenses');
  await tap('Save reminder');

  expect(labelled('Expenses, Passed: yesterday 16:00')).toBeOnTheScreen();
});

test('a reminder that came before a flight west reads as passed', async () => {
  const phone = await openReminders([reminderAt('2026-09-16T12:30', 'Call')]);

  phone.clock.setZone('America/New_York');
  await awayUntil(phone, '2026-09-16T11:00-04:00');

  expect(labelled('Call, Passed: today 12:30')).toBeOnTheScreen();
});

describe('with notification permission denied', () => {
  async function saveAndDeny() {
    const phone = await openReminders();
    Object.assign(phone.notifier, { permission: 'unasked', answer: 'denied' });
    await addReminder('Stretch');
    return phone;
  }

  test('a reminder is saved and marked “not scheduled”', async () => {
    await saveAndDeny();

    expect(labelled('Stretch, Next: today 10:00 · Once, not scheduled')).toBeOnTheScreen();
    expect(text('Notifications are off.')).toBeOnTheScreen();
  });

  test('the banner leads to the phone’s settings', async () => {
    const open = jest.spyOn((await saveAndDeny()).systemUi, 'openSettings');

    await tap('Settings');

    expect(open).toHaveBeenCalled();
  });

  test('refusing the banner’s own prompt doesn’t open the phone’s settings', async () => {
    const phone = await saveAndDeny();
    const open = jest.spyOn(phone.systemUi, 'openSettings');
    phone.notifier.permission = 'unasked';

    await tap('Settings');

    expect(phone.notifier.permission).toBe('denied');
    expect(open).not.toHaveBeenCalled();
  });

  test('it is scheduled once permission arrives', async () => {
    const phone = await saveAndDeny();

    phone.notifier.permission = 'granted';
    await awayUntil(phone, '2026-09-16T09:50+01:00');

    expect(text('not scheduled')).toBeNull();
    expect(firedBy(phone, NEXT_WEEK)).toEqual(['2026-09-16 10:00 Stretch']);
  });
});

test('a reminder that the phone refuses reads “not scheduled”', async () => {
  const phone = await openReminders();
  jest.spyOn(phone.notifier, 'schedule').mockRejectedValue(new Error('Too many alarms'));
  expectLoggedErrors();

  await addReminder('Stretch');

  expect(text('not scheduled')).toBeOnTheScreen();
});

test('allowing exact alarms sets the pending ones again', async () => {
  const phone = await openReminders();
  phone.notifier.exact = false;
  await addReminder('Stretch');
  const schedule = jest.spyOn(phone.notifier, 'schedule');

  await tap('Allow');

  expect(schedule.mock.calls).toMatchObject([[{ title: 'Stretch' }]]);
});

test('a return to the app sets the alarms again, in case Android has dropped them', async () => {
  const phone = await openReminders([TIMESHEET]);
  const schedule = jest.spyOn(phone.notifier, 'schedule');

  await awayUntil(phone, '2026-09-16T12:00+01:00');

  expect(schedule.mock.calls).toMatchObject([[{ title: 'Timesheet' }]]);
});

describe('a tap on the notification opens Reminders', () => {
  test('while the app runs', async () => {
    const phone = await openApp({ reminders: [TIMESHEET] });
    const [notification] = await phone.notifier.pending();

    await act(() => phone.notifier.respond(notification));

    expect(text('Timesheet')).toBeOnTheScreen();
  });

  test('from a cold start', async () => {
    const phone = await openApp({ reminders: [TIMESHEET] });
    const [notification] = await phone.notifier.pending();
    await kill(phone);

    phone.notifier.respond(notification);
    await launch(phone);

    expect(text('Timesheet')).toBeOnTheScreen();
  });
});
