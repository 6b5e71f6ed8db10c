import { awayUntil, openApp, relaunch } from '../helpers/app';
import { entryOn, weekdaysOf } from '../helpers/records';
import { control, tap, tapSameSpot, text } from '../helpers/user';

const SINCE_THE_1ST = { entries: [entryOn('2026-09-01', 'office')] };

test('it never asks about days before the first entry', async () => {
  await openApp({ entries: [entryOn('2026-09-15', 'office')] });

  expect(text('isn’t logged')).toBeNull();
});

test.each([
  ['2026-08-17', true],
  ['2026-08-14', false],
])('on 16 September, asking about %s is %s', async (missed, asks) => {
  const logged = [...weekdaysOf('2026-08'), ...weekdaysOf('2026-09')].filter(
    (date) => date !== missed && date < '2026-09-16',
  );

  await openApp({ entries: logged.map((date) => entryOn(date, 'wfh')) });

  expect(text('isn’t logged') !== null).toBe(asks);
});

test('once dismissed, it stays away', async () => {
  const phone = await openApp(SINCE_THE_1ST);

  await tap('Stop asking about missed days');
  await relaunch(phone);

  expect(text('isn’t logged')).toBeNull();
});

test('a day missed after the dismissal is asked about', async () => {
  const phone = await openApp(SINCE_THE_1ST);
  await tap('Stop asking about missed days');

  await awayUntil(phone, '2026-09-17T09:00+01:00');

  expect(text('Wed 16 Sep')).toBeOnTheScreen();
});

test('a double tap answers one day, not two', async () => {
  await openApp(SINCE_THE_1ST);

  await tap(/as Office$/);
  await tapSameSpot(control(/as Office$/));

  expect(text('Mon 14 Sep')).toBeOnTheScreen();
});

test('it doesn’t ask about a holiday', async () => {
  await openApp({ ...SINCE_THE_1ST, holidays: [{ date: '2026-09-15', name: 'Closed' }] });

  expect(text('Mon 14 Sep')).toBeOnTheScreen();
});

test('a dismissal under a clock that was wrongly ahead silences nothing', async () => {
  const phone = await openApp(SINCE_THE_1ST, { now: '2027-09-16T09:00+01:00' });
  await tap('Stop asking about missed days');

  await awayUntil(phone, '2026-09-16T09:00+01:00');

  expect(text('Tue 15 Sep')).toBeOnTheScreen();
});
