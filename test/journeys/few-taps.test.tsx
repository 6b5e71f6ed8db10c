// Each journey starts on Today, and lists every tap that it takes.
import { targetFrom, WEEKLY } from '../../dev/sample/targets';
import { awayUntil, openApp, wait } from '../helpers/app';
import { loggedDays, rowsOf } from '../helpers/phone';
import { entryOn } from '../helpers/records';
import { control, controls, holdAndDrag, tap, text } from '../helpers/user';

test('logging today takes 1 tap', async () => {
  await openApp();

  await tap('Office');

  expect(text('Office today')).toBeOnTheScreen();
});

test('filling a missed week that went as usual takes 1 tap', async () => {
  const phone = await openApp({
    settings: { usualDays: [2, 3, 4] },
    entries: [entryOn('2026-09-08', 'office')],
  });

  await tap('As usual, 9 to 15 Sep: 3 Office, 2 WFH');

  expect(loggedDays(phone)).toEqual([
    '09-08 office',
    '09-09 office',
    '09-10 office',
    '09-11 wfh',
    '09-14 wfh',
    '09-15 office',
  ]);
});

test('filling five missed days of mixed status takes 5 taps', async () => {
  const phone = await openApp({ entries: [entryOn('2026-09-08', 'office')] });

  for (const status of ['Office', 'WFH', 'Leave', 'WFH', 'Office']) {
    await tap(new RegExp(`as ${status}$`));
    await wait(500);
  }

  expect(rowsOf(phone, 'entries').map(({ date, status }) => `${date.slice(8)} ${status}`)).toEqual([
    '08 office',
    '15 office',
    '14 wfh',
    '11 leave',
    '10 wfh',
    '09 office',
  ]);
});

test('logging missed days from their sheet takes 2 taps a day', async () => {
  const phone = await openApp();

  await tap(/^Monday 14 September/, 'WFH', 'Next: Tue 15 Sep', 'Office');

  expect(loggedDays(phone)).toEqual(['09-14 wfh', '09-15 office']);
});

test('once usual days are chosen, planning each new month takes 0 taps', async () => {
  const phone = await openApp({ targets: [targetFrom('2026-09-01', 'days', 12)] });
  await tap('Calendar', 'Set your usual office days', 'Tuesday', 'Wednesday', 'Thursday', 'Back');

  await awayUntil(phone, '2026-10-01T09:00+01:00');

  expect(control(/^October: 0 of 12 office days, 13 planned/)).toBeOnTheScreen();
});

test('booking two weeks of leave takes 3 taps, one of them a drag', async () => {
  await openApp();

  await tap('Calendar');
  await holdAndDrag(/^Thursday 17 September/, /^Wednesday 30 September/);
  await tap('Book leave');

  expect(text('10 days booked as leave. Skipped 4: weekend')).toBeOnTheScreen();
});

test('two weeks of leave that have already begun take the same 3 taps', async () => {
  await openApp();

  await tap('Calendar');
  await holdAndDrag(/^Monday 14 September/, /^Friday 25 September/);
  await tap('Book leave');

  expect(controls(/September,( today,)? Leave$/)).toHaveLength(3);
  expect(controls(/September, Booked leave$/)).toHaveLength(7);
});

test.each([
  ['month', targetFrom('2026-09-01', 'days', 12), 'lanyard-2026-09.pdf'],
  [
    'week',
    targetFrom('2026-09-07', 'days', 3, WEEKLY),
    expect.stringMatching(/09-14.*09-20\.pdf$/),
  ],
])('the running %s’s PDF reaches the share sheet in 2 taps', async (_, target, name) => {
  const phone = await openApp({ targets: [target], entries: [entryOn('2026-09-15', 'office')] });

  await tap('PDF', 'Export');

  expect(phone.files.shared).toMatchObject([{ name }]);
});
