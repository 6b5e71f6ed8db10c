import { openApp } from '../helpers/app';
import { rowsOf } from '../helpers/phone';
import { entriesOn, planOn } from '../helpers/records';
import { control, labelled, tap, text, type } from '../helpers/user';

const EIGHT_DAYS = { targets: [{ month: '2026-01', type: 'days', value: 8 }] };
const RING = /^September: /;

test('the form says how many days a percentage comes to as it is typed', async () => {
  await openApp();
  await tap(RING, 'Percent');

  await type('Percent of working days', '37,5');

  expect(labelled('37.5% of 22: 9 office days')).toBeOnTheScreen();
});

test('the stepper raises the target', async () => {
  await openApp(EIGHT_DAYS);

  await tap(RING, 'Raise the target', 'Save target');

  expect(control(/^September: 0 of 9 office days/)).toBeOnTheScreen();
});

test('a saved target carries into later months', async () => {
  await openApp(EIGHT_DAYS);

  await tap(RING, '12', 'Save target', 'Calendar', 'Next month');

  expect(text('0 of 12 office days')).toBeOnTheScreen();
});

test('with carrying turned off, the next month keeps the old target', async () => {
  await openApp(EIGHT_DAYS);

  await tap(RING, '12', 'Use for later months', 'Save target', 'Calendar', 'Next month');

  expect(text('0 of 8 office days')).toBeOnTheScreen();
});

test('saving a past month changes that month only', async () => {
  const phone = await openApp(EIGHT_DAYS);

  await tap(RING, 'Previous month', '4', 'Save target');

  expect(rowsOf(phone, 'targets')).toContainEqual({ month: '2026-08', type: 'days', value: 4 });
  expect(control(/^September: 0 of 8 office days/)).toBeOnTheScreen();
});

test('a target can be removed', async () => {
  await openApp(EIGHT_DAYS);

  await tap(RING, 'Remove target');

  expect(text('No target this month')).toBeOnTheScreen();
});

test('the form names the later month where carrying stops', async () => {
  await openApp({ targets: [{ month: '2026-12', type: 'days', value: 4 }] });

  await tap(RING);

  expect(text('Until December 2026, which has its own setting.')).toBeOnTheScreen();
});

test('Targets opens on this month again after a look at another', async () => {
  await openApp();

  await tap(RING, 'Next month', 'Back', RING);

  expect(text('September 2026')).toBeOnTheScreen();
});

test('22 days carried into February opens as 20', async () => {
  await openApp(
    { targets: [{ month: '2026-01', type: 'days', value: 22 }] },
    { now: '2026-02-10T09:00Z' },
  );

  await tap(/^February: /);

  expect(labelled('Office days')).toHaveDisplayValue('20');
});

test('a typed target stays when the month is stepped', async () => {
  await openApp(EIGHT_DAYS);
  await tap(RING);
  await type('Office days', '13');

  await tap('Next month');

  expect(labelled('Office days')).toHaveDisplayValue('13');
});

test('days done and planned beyond the target are still counted', async () => {
  await openApp({
    ...EIGHT_DAYS,
    entries: entriesOn('2026-09', [1, 2, 3, 4, 7, 8, 9, 10, 11, 14, 15], 'office'),
    plans: [planOn('2026-09-17'), planOn('2026-09-18')],
  });

  await tap(RING);

  expect(text('11 done · 2 planned · 0 more needed')).toBeOnTheScreen();
});
