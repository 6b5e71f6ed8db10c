// Each journey starts on Today, and lists every tap that it takes.
import { openApp, wait } from '../helpers/app';
import { rowsOf } from '../helpers/phone';
import { entryOn } from '../helpers/records';
import { holdAndDrag, tap, text } from '../helpers/user';

test('logging today takes 1 tap', async () => {
  await openApp();

  await tap('Office');

  expect(text('Office today')).toBeOnTheScreen();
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

test('planning Tuesday to Thursday for the rest of the month takes 5 taps', async () => {
  await openApp();

  await tap('Calendar', 'Select Tuesdays', 'Select Wednesdays', 'Select Thursdays', 'Plan office');

  expect(text('7 days planned')).toBeOnTheScreen();
});

test('with usual days set, that takes 2 taps', async () => {
  await openApp({ settings: { usualDays: [2, 3, 4] } });

  await tap('Calendar', 'Plan 7 usual days');

  expect(text('7 days planned')).toBeOnTheScreen();
});

test('booking two weeks of leave takes 3 taps, one of them a drag', async () => {
  await openApp();

  await tap('Calendar');
  await holdAndDrag(/^Thursday 17 September/, /^Wednesday 30 September/);
  await tap('Book leave');

  expect(text('10 days booked as leave. Skipped 4: weekend')).toBeOnTheScreen();
});

test('this month’s PDF reaches the share sheet in 3 taps', async () => {
  const phone = await openApp({ entries: [entryOn('2026-09-15', 'office')] });

  await tap('Insights', 'Export PDF', 'Export');

  expect(phone.files.shared).toMatchObject([{ name: 'lanyard-2026-09.pdf' }]);
});
