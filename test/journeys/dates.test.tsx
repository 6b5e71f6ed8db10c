import { SAMPLE } from '../../dev/sample';
import { awayUntil, openApp, relaunch, remount, wait } from '../helpers/app';
import { eraseAllData } from '../helpers/backup';
import { rowsOf } from '../helpers/phone';
import { control, controls, tap, text } from '../helpers/user';

const loggedDates = (phone) => rowsOf(phone, 'entries').map(({ date }) => date);

test('00:30 in Berlin, just after the clocks go forward, logs Monday', async () => {
  const phone = await openApp({}, { now: '2023-03-27T00:30+02:00', zone: 'Europe/Berlin' });

  await tap('Office');

  expect(text('Monday 27 March')).toBeOnTheScreen();
  expect(loggedDates(phone)).toEqual(['2023-03-27']);
});

test('23:30 on the 25-hour day that ends daylight saving still logs that day', async () => {
  const phone = await openApp(
    { settings: { weekendDays: [5, 6] } },
    { now: '2023-10-29T23:30+01:00', zone: 'Europe/Berlin' },
  );

  await tap('Office');

  expect(text('Sunday 29 October')).toBeOnTheScreen();
  expect(loggedDates(phone)).toEqual(['2023-10-29']);
});

describe('after a flight from Auckland to Los Angeles', () => {
  async function logThursdayAndFly() {
    const phone = await openApp({}, { now: '2026-09-17T06:00+12:00', zone: 'Pacific/Auckland' });
    await tap('Office');
    phone.clock.setZone('America/Los_Angeles');
    await awayUntil(phone, '2026-09-16T23:30-07:00');
  }

  test('today is Wednesday again', async () => {
    await logThursdayAndFly();

    expect(control('Wednesday 16 September, today, Not logged')).toBeOnTheScreen();
  });

  test('Thursday’s entry is kept and counted', async () => {
    await logThursdayAndFly();

    expect(control('Thursday 17 September, Office')).toBeOnTheScreen();
    expect(control(/^September: 1 office day,/)).toBeOnTheScreen();
  });
});

describe('an app left open overnight', () => {
  const LATE = { now: '2026-09-16T23:59:30+01:00' };

  test('turns to the new day at midnight', async () => {
    await openApp({}, LATE);

    await wait(30_000);

    expect(text('Thursday 17 September')).toBeOnTheScreen();
  });

  test('logs the new day even before the screen has caught up', async () => {
    const phone = await openApp({}, LATE);
    phone.clock.setTime('2026-09-17T08:00+01:00');

    await tap('Office');

    expect(loggedDates(phone)).toEqual(['2026-09-17']);
  });
});

test.each([
  [6, 'Saturday 12 September'],
  [0, 'Sunday 13 September'],
  [1, 'Monday 14 September'],
])('with first weekday %i, this week starts on %s', async (firstWeekday, first) => {
  await openApp({}, { locale: { firstWeekday } });

  expect(controls(/^\w+day \d+ September/)[0]).toHaveAccessibleName(new RegExp(`^${first}`));
});

test('an American phone puts the month first', async () => {
  await openApp({}, { locale: { dayFirst: false } });

  expect(text('Wednesday, September 16')).toBeOnTheScreen();
});

test.each([
  ['the same day', '2026-09-16T18:00+01:00', 'Calendar'],
  ['a new day', '2026-09-17T08:00+01:00', 'Today'],
])('left on Calendar, a launch on %s (%s) opens %s', async (_when, now, tab) => {
  const phone = await openApp();
  await tap('Calendar');

  phone.clock.setTime(now);
  await relaunch(phone);

  expect(control(tab)).toBeSelected();
});

test('a return from the background on a new day opens Today', async () => {
  const phone = await openApp();
  await tap('Calendar');

  await awayUntil(phone, '2026-09-17T08:00+01:00');

  expect(control('Today')).toBeSelected();
});

test('a remount on a new day, with the process still alive, shows the new day', async () => {
  const phone = await openApp();

  await remount(() => phone.clock.setTime('2026-09-17T08:00+01:00'));

  expect(text('Thursday 17 September')).toBeOnTheScreen();
});

describe.each(['Calendar', 'Insights'])('%s, left on an old month,', (tab) => {
  async function leaveOnJuly() {
    const phone = await openApp(SAMPLE);
    await tap(tab, 'Previous month', 'Previous month');
    return phone;
  }

  test('stays there after a look at another tab', async () => {
    await leaveOnJuly();

    await tap('Today', tab);

    expect(text('July 2026')).toBeOnTheScreen();
  });

  test('is back on this month on a new day', async () => {
    await awayUntil(await leaveOnJuly(), '2026-09-21T08:00+01:00');

    await tap(tab);

    expect(text('September 2026')).toBeOnTheScreen();
  });

  test('is back on this month after an erase', async () => {
    await leaveOnJuly();
    await eraseAllData();

    await tap('Skip', 'Office', tab);

    expect(text('September 2026')).toBeOnTheScreen();
  });
});
