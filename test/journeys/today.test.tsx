import { SAMPLE } from '../../dev/sample';
import { targetFrom } from '../../dev/sample/targets';
import { openApp, relaunch, wait } from '../helpers/app';
import { expectLoggedErrors, rowsOf } from '../helpers/phone';
import { entriesOn, entryOn, planOn, weekdaysOf } from '../helpers/records';
import { control, controls, tap, text } from '../helpers/user';

const TODAY = '2026-09-16';

test('a logged day is still there after a restart', async () => {
  const phone = await openApp();
  await tap('WFH');

  await relaunch(phone);

  expect(text('Working from home today')).toBeOnTheScreen();
  expect(control('WFH')).toBeSelected();
});

test('another status replaces the entry, keeps its note and makes it manual', async () => {
  const phone = await openApp({
    entries: [entryOn(TODAY, 'office', { source: 'auto', note: 'Desk 4' })],
  });

  await tap('Leave');

  expect(rowsOf(phone, 'entries')).toMatchObject([
    { status: 'leave', source: 'manual', note: 'Desk 4' },
  ]);
});

test('a double tap makes one entry, which one Undo removes', async () => {
  const phone = await openApp();

  await tap('Office', 'Office');
  expect(rowsOf(phone, 'entries')).toHaveLength(1);

  await tap('Undo');
  expect(rowsOf(phone, 'entries')).toEqual([]);
});

test('Undo restores the earlier entry exactly', async () => {
  const earlier = entryOn(TODAY, 'office', { source: 'auto', note: 'Desk 4' });
  const phone = await openApp({ entries: [earlier] });

  await tap('WFH', 'Undo');

  expect(rowsOf(phone, 'entries')).toEqual([earlier]);
});

test('Undo brings back the plan that logging removed', async () => {
  await openApp({ plans: [planOn(TODAY)] });

  await tap('WFH', 'Undo');

  expect(text('Office planned · not logged yet')).toBeOnTheScreen();
});

test('Undo is offered for five seconds', async () => {
  await openApp();
  await tap('Office');

  await wait(4800);
  expect(control('Undo')).toBeOnTheScreen();

  await wait(200);
  expect(controls('Undo')).toEqual([]);
});

test('logging gives a haptic tick', async () => {
  const phone = await openApp();
  const tick = jest.spyOn(phone.haptics, 'tick');

  await tap('Office');

  expect(tick).toHaveBeenCalledTimes(1);
});

test('a phone that can’t vibrate still logs the day', async () => {
  const phone = await openApp();
  jest.spyOn(phone.haptics, 'tick').mockRejectedValue(new Error('No vibrator'));
  expectLoggedErrors();

  await tap('Office');

  expect(text('Today logged as Office')).toBeOnTheScreen();
});

test('the figures are turned into advice', async () => {
  await openApp(SAMPLE);

  expect(text('4 more office days needed')).toBeOnTheScreen();
  expect(text('You can stay home 6 more days')).toBeOnTheScreen();
});

test('the advice leads to this month in the Calendar, wherever that was left', async () => {
  await openApp(SAMPLE);
  await tap('Calendar', 'Previous month', 'Today');

  await tap('2 planned. Plan 2 more to be on track.');

  expect(text('September 2026')).toBeOnTheScreen();
});

test('when leave puts a days target out of reach, Today offers to change this month alone', async () => {
  await openApp({
    targets: [targetFrom('2026-01-01', 'days', 20)],
    entries: entriesOn('2026-09', [1, 2, 3, 4], 'leave'),
  });
  expect(text(/Only 18 working days outside leave/)).toBeOnTheScreen();

  await tap('Change this month’s target');

  expect(control('Use for later months')).not.toBeChecked();
});

test('a day in the week strip can be logged', async () => {
  await openApp();

  await tap(/^Monday 14 September/, 'WFH', 'Done');

  expect(control('Monday 14 September, WFH')).toBeOnTheScreen();
});

test('the week strip shows days from the month before', async () => {
  await openApp({ entries: [entryOn('2026-08-31', 'office')] }, { now: '2026-09-02T09:00Z' });

  expect(control('Monday 31 August, Office')).toBeOnTheScreen();
});

test('tapping Office on a detected office day leaves it automatic', async () => {
  const detected = entryOn(TODAY, 'office', { source: 'auto' });
  const phone = await openApp({ entries: [detected] });

  await tap('Office');

  expect(rowsOf(phone, 'entries')).toEqual([detected]);
});

test('prompts come one at a time, the most useful first', async () => {
  await openApp({
    entries: weekdaysOf('2026-08').map((date) => entryOn(date, 'wfh')),
    metadata: [{ key: 'autoNotice', value: 'setupUnfinished' }],
  });

  const shown = [];
  while (controls(/^(Dismiss|Stop asking)/).length > 0) {
    shown.push(control(/^(Dismiss|Stop asking)/).props.accessibilityLabel);
    await tap(shown.at(-1));
  }

  expect(shown).toEqual([
    'Dismiss: Auto mode isn’t set up yet.',
    'Stop asking about missed days',
    'Dismiss: Add your country’s public holidays?',
    'Dismiss: Recent days have no backup.',
  ]);
});

test('the advice doesn’t repeat the catch-up line', async () => {
  await openApp({
    targets: [targetFrom('2026-09-01', 'days', 15)],
    entries: [entryOn('2026-09-01', 'office')],
  });

  expect(text(/earlier days are not logged/)).toBeNull();
  expect(text('Up to 14 more office days needed')).toBeOnTheScreen();
});
