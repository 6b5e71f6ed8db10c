import { planOn } from '../../dev/sample/attendance';
import { reminderAt } from '../../dev/sample/tools';
import { awayUntil, openApp } from '../helpers/app';
import { firedBy } from '../helpers/phone';
import { entryOn } from '../helpers/records';
import { control, tap, text } from '../helpers/user';

const USED_IN_AUGUST = { entries: [entryOn('2026-08-03', 'office')] };

const moveToFridayAndSaturday = () =>
  tap('Settings', /^Weekend days/, 'Friday', 'Sunday', 'Save weekend');

test('the weekend changes at once when no earlier month has records', async () => {
  await openApp();

  await moveToFridayAndSaturday();

  expect(control('Weekend days, Fri, Sat')).toBeOnTheScreen();
});

test.each([
  ['From this month on', 'Not logged'],
  ['From next month', 'Not logged'],
  ['All months', 'Weekend'],
])('“%s” leaves a Friday in August as %s', async (answer, status) => {
  await openApp(USED_IN_AUGUST);
  await moveToFridayAndSaturday();

  await tap(answer, 'Calendar', 'Previous month');

  expect(control(`Friday 7 August, ${status}`)).toBeOnTheScreen();
});

test('an earlier month with only booked leave can keep its weekend', async () => {
  await openApp({ plans: [planOn('2026-08-07', 'leave')] });
  await moveToFridayAndSaturday();

  await tap('From this month on', 'Calendar', 'Previous month');

  expect(control('Friday 7 August, Leave')).toBeOnTheScreen();
});

test('a change from this month on can be extended to all months later', async () => {
  await openApp(USED_IN_AUGUST);
  await moveToFridayAndSaturday();
  await tap('From this month on');

  await tap(/^Weekend days/, 'Save weekend', 'All months', 'Calendar', 'Previous month');

  expect(control('Friday 7 August, Weekend')).toBeOnTheScreen();
});

test('the weekend can’t cover the whole week', async () => {
  await openApp();

  await tap('Settings', /^Weekend days/, 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday');

  expect(text('Keep at least one working day.')).toBeOnTheScreen();
  expect(control('Save weekend')).toBeDisabled();
});

describe('after a move to Friday and Saturday from next month,', () => {
  async function movedWith(stored = {}) {
    const phone = await openApp(
      { ...USED_IN_AUGUST, ...stored },
      { now: '2026-09-24T20:00+01:00' },
    );
    await moveToFridayAndSaturday();
    await tap('From next month');
    return phone;
  }

  const daysFiredBy = (phone, day) =>
    firedBy(phone, `${day}T22:00Z`).map((line) => line.slice(5, 10));
  // Friday 25 September to Sunday 4 October.
  const WORKING_DAYS = ['09-25', '09-28', '09-29', '09-30', '10-01', '10-04'];

  test('this month keeps its weekend', async () => {
    await movedWith();

    await tap('Calendar');

    expect(control('Sunday 27 September, Weekend')).toBeOnTheScreen();
  });

  test('next month has the new one', async () => {
    await movedWith();

    await tap('Calendar', 'Next month');

    expect(control('Friday 2 October, Weekend')).toBeOnTheScreen();
  });

  test('Settings shows both', async () => {
    await movedWith();

    expect(control('Weekend days, Sat, Sun, From next month: Fri, Sat')).toBeOnTheScreen();
  });

  test('Settings shows only the new one once it has begun', async () => {
    await awayUntil(await movedWith(), '2026-10-01T08:00+01:00');

    await tap('Settings');

    expect(control('Weekend days, Fri, Sat')).toBeOnTheScreen();
  });

  test('saving again can bring it forward', async () => {
    await movedWith();

    await tap(/^Weekend days/, 'Save weekend', 'From this month on', 'Calendar');

    expect(control('Friday 25 September, Weekend')).toBeOnTheScreen();
  });

  test.each([
    [
      'a Weekdays reminder',
      { reminders: [reminderAt('2026-09-01T09:00', 'Stand-up', 'weekdays')] },
    ],
    ['the check-in', { settings: { checkIn: true } }],
  ])('%s follows each month’s weekend while the app stays closed', async (_name, stored) => {
    expect(daysFiredBy(await movedWith(stored), '2026-10-04')).toEqual(WORKING_DAYS);
  });

  test('a Weekdays reminder never runs out once the app is opened in that month', async () => {
    const phone = await movedWith({
      reminders: [reminderAt('2026-09-01T09:00', 'Stand-up', 'weekdays')],
    });

    await awayUntil(phone, '2026-10-01T08:00+01:00');

    expect(daysFiredBy(phone, '2026-11-01')).toContain('11-01');
  });

  test('payday moves by each month’s weekend', async () => {
    // The 27th is a Sunday in September, and a Friday in November.
    const phone = await movedWith({
      salaryReminders: [{ payday: 27, time: '09:00', shiftWeekend: true, enabled: true }],
    });

    expect(daysFiredBy(phone, '2026-11-30')).toEqual(['09-25', '10-27', '11-26']);
  });
});
