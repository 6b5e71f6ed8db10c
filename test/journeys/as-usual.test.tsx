import { openApp } from '../helpers/app';
import { loggedDays, rowsOf } from '../helpers/phone';
import { entriesOn, entryOn, planOn } from '../helpers/records';
import { control, controls, tap, tapSameSpot, text } from '../helpers/user';

// Today is Wednesday 16 September, so the 9th to the 15th were missed.
const entries = [entryOn('2026-09-08', 'office')];
const settings = { usualDays: [2, 4] };
const AS_USUAL = /^As usual/;

test('a day’s plan comes before the usual days', async () => {
  const plans = [planOn('2026-09-10', 'wfh'), planOn('2026-09-11')];
  const phone = await openApp({ entries, settings, plans });

  await tap(AS_USUAL);

  expect(loggedDays(phone)).toEqual(expect.arrayContaining(['09-10 wfh', '09-11 office']));
});

test('one Undo takes back every day, and restores the plans', async () => {
  const plans = [planOn('2026-09-11')];
  const phone = await openApp({ entries, settings, plans });

  await tap(AS_USUAL, 'Undo');

  expect([rowsOf(phone, 'entries'), rowsOf(phone, 'plans')]).toEqual([entries, plans]);
});

test('office plans are enough to offer it', async () => {
  await openApp({ entries, plans: [planOn('2026-09-10')] });

  expect(control('As usual, 9 to 15 Sep: 1 Office, 4 WFH')).toBeOnTheScreen();
});

test.each([
  ['no usual days or plans', {}],
  ['only a WFH plan', { plans: [planOn('2026-09-10', 'wfh')] }],
  ['only a usual day that is a weekend day', { settings: { usualDays: [6] } }],
])('with %s it would be a guess, and is not offered', async (_, stored) => {
  await openApp({ entries, ...stored });

  expect(controls(AS_USUAL)).toEqual([]);
});

test('with no usual days, the missed days can be filled by choosing some', async () => {
  await openApp({ entries });

  await tap('Fill in, 9 to 15 Sep: all 5 days', 'Tuesday', 'Log 1 Office, 4 WFH');

  expect(text('isn’t logged')).toBeNull();
});

test('it goes round holidays, booked leave and days that Auto logged', async () => {
  await openApp({
    settings,
    entries: [...entries, entryOn('2026-09-10', 'office', { source: 'auto' })],
    holidays: [{ date: '2026-09-11', name: 'Closed' }],
    plans: [planOn('2026-09-14', 'leave')],
  });

  expect(control('As usual, 9 to 15 Sep: 1 Office, 1 WFH')).toBeOnTheScreen();
});

test('an older gap is offered on its own, even after a double tap', async () => {
  await openApp({ settings, entries: entriesOn('2026-09', [1, 8], 'office') });

  await tap(AS_USUAL);
  await tapSameSpot(control(AS_USUAL));

  expect(control('As usual, 2 to 7 Sep: 1 Office, 3 WFH')).toBeOnTheScreen();
});

test('it stamps home hours, as any log does', async () => {
  const phone = await openApp({ entries, settings: { ...settings, usualHomeHours: 7.6 } });

  await tap(AS_USUAL);

  expect(rowsOf(phone, 'entries').flatMap(({ homeHours }) => homeHours ?? [])).toEqual([
    7.6, 7.6, 7.6,
  ]);
});

test('it warns when it passes the limit on home days', async () => {
  await openApp({ entries, settings: { ...settings, homeDayLimit: 2 } });

  await tap(AS_USUAL);

  expect(text(/^5 days logged as 2 Office, 3 WFH\. .*home days/)).toBeOnTheScreen();
});
