import { act } from '@testing-library/react-native';

import { OFFICE } from '../../dev/sample';
import { targetFrom } from '../../dev/sample/targets';
import { reminderAt } from '../../dev/sample/tools';
import { buildBackup, importBackup } from '../../src/actions/backup';
import { chooseHolidayList } from '../../src/actions/holidayList';
import { parseBackup } from '../../src/core/backup/parse';
import { launch, openApp } from '../helpers/app';
import { bytesOf } from '../helpers/backupFile';
import { countsOf, firedBy, phoneWith, rowsOf } from '../helpers/phone';
import { entriesOn, entryOn } from '../helpers/records';
import { control, controls, holdAndDrag, pick, tap, text } from '../helpers/user';

const SINGLE = { date: '2026-09-17', name: 'Day off', dayOff: true };
const offOn = (...weekdays) => ({ daysOff: [{ from: '2026-01-01', weekdays }] });

test('a four-day worker on 60% swaps a Friday and takes half a day’s leave', async () => {
  const phone = await openApp({
    targets: [targetFrom('2026-09-01', 'percent', 60)],
    entries: [
      ...entriesOn('2026-09', [1, 2, 8, 9], 'office'),
      ...entriesOn('2026-09', [3, 7, 10], 'wfh'),
    ],
  });

  // 22 weekdays less 4 Fridays is 18, and 60% of that is 10.8.
  await tap('Settings', /^Days off/, 'Friday', 'Save days off', 'Calendar');
  expect(text('4 of 11 office days')).toBeOnTheScreen();

  // One day in and one day out leaves 18.
  await tap('Friday 11 September, Day off', 'Office', 'Done');
  await tap(/^Monday 14 September/, 'Mark as day off');
  expect(text('5 of 11 office days')).toBeOnTheScreen();

  // 60% of 17.5 is 10.5, and 5.5 ÷ 17.5 is 31.4%.
  await tap(/^Tuesday 15 September/, 'Office', 'Half day', 'Done');
  expect(text('5.5 of 10.5 office days')).toBeOnTheScreen();
  expect(countsOf(phone, '2026-09')).toMatchObject({
    workingDays: 18,
    office: 5.5,
    wfh: 3,
    leave: 0.5,
    unlogged: 0,
    daysLeft: 9,
    officePct: 31.4,
  });
});

describe('in Settings', () => {
  async function openDaysOff(stored = {}) {
    const phone = await openApp(stored);
    await tap('Settings', /^Days off/);
    return phone;
  }

  test('every other Friday starts with the one that is picked', async () => {
    await openDaysOff();

    await tap('One day every other week', 'Fri 11 Sep', 'Save days off', 'Calendar');

    expect(controls(/, Day off$/).map(({ props }) => props.accessibilityLabel)).toEqual([
      'Friday 11 September, Day off',
      'Friday 25 September, Day off',
    ]);
  });

  test('a change from a date on leaves the earlier pattern standing', async () => {
    await openDaysOff(offOn(5));

    await tap('Friday', 'Monday');
    await pick('From', '2026-10-01');
    await tap('Save days off', 'Days off, Fridays');

    expect(control('Remove Fridays, 1 Jan 2026 to 30 Sep 2026')).toBeOnTheScreen();
    expect(control('Remove Mondays, From 1 Oct 2026')).toBeOnTheScreen();
  });

  test('going back to full time keeps the days that were off', async () => {
    const phone = await openDaysOff(offOn(5));

    await tap('Friday', 'Save days off');

    expect(countsOf(phone, '2026-09').workingDays).toBe(20);
  });

  test('a pattern can be removed, and brought back', async () => {
    const phone = await openDaysOff(offOn(5));

    await tap(/^Remove Fridays/);
    expect(rowsOf(phone, 'daysOff')).toEqual([]);

    await tap('Undo');
    expect(rowsOf(phone, 'daysOff')).toMatchObject(offOn(5).daysOff);
  });

  test('one working day must remain', async () => {
    await openDaysOff(offOn(1, 2, 3, 4));

    await tap('Friday');

    expect(text('Keep at least one working day.')).toBeOnTheScreen();
    expect(control('Save days off')).toBeDisabled();
  });
});

describe('a day off', () => {
  test('is logged from Today in one tap', async () => {
    const phone = await openApp(offOn(3));

    await tap('Office');

    expect(rowsOf(phone, 'entries')).toMatchObject([{ date: '2026-09-16' }]);
  });

  test('is skipped when leave is booked across it', async () => {
    const phone = await openApp(offOn(5));
    await tap('Calendar');

    await holdAndDrag(/^Thursday 17 September/, /^Friday 18 September/);
    await tap('Book leave');

    expect(rowsOf(phone, 'plans')).toMatchObject([{ date: '2026-09-17' }]);
  });

  test('is skipped when many days are logged', async () => {
    await openApp(offOn(5));
    await tap('Calendar');

    await holdAndDrag(/^Monday 7 September/, /^Friday 11 September/);
    await tap('Log the selection as WFH');

    expect(text('4 days logged as WFH. Skipped 1: day off')).toBeOnTheScreen();
  });

  test('is not asked about as a missed day', async () => {
    await openApp({ ...offOn(2), entries: [entryOn('2026-09-11', 'office')] });

    expect(controls(/^Log Tue 15 Sep/)).toEqual([]);
    expect(control('Log Mon 14 Sep as Office')).toBeOnTheScreen();
  });

  test('is not logged by Auto mode', async () => {
    const phone = await phoneWith({ ...offOn(3), settings: { mode: 'auto' }, offices: [OFFICE] });
    phone.locator.fix = { ...OFFICE, accuracyM: 20 };

    await launch(phone);

    expect(rowsOf(phone, 'entries')).toEqual([]);
    expect(text(/day off, not logged/)).toBeOnTheScreen();
  });

  test('loses its check-in', async () => {
    const phone = await openApp({ settings: { checkIn: true } });

    await tap(/^Thursday 17 September/, 'Mark as day off');

    const days = firedBy(phone, '2026-09-18T23:00+01:00').map((fired) => fired.slice(0, 10));
    expect(days).toEqual(['2026-09-16', '2026-09-18']);
  });

  test('moves neither a payday nor a weekday reminder', async () => {
    const phone = await openApp({
      ...offOn(5),
      salaryReminders: [{ payday: 19, time: '09:00', shiftWeekend: true, enabled: true }],
      reminders: [reminderAt('2026-09-17T08:30', 'Stretch', 'weekdays')],
    });

    const times = firedBy(phone, '2026-09-19T23:00+01:00').map((fired) => fired.slice(0, 16));
    expect(times).toEqual(['2026-09-17 08:30', '2026-09-18 08:30', '2026-09-18 09:00']);
  });
});

describe('a single day off', () => {
  test('is not among the public holidays', async () => {
    await openApp({ holidays: [SINGLE] });

    await tap('Settings', 'Public holidays, None');

    expect(text('No holidays in 2026')).toBeOnTheScreen();
  });

  test('can be taken back', async () => {
    await openApp({ holidays: [SINGLE] });

    await tap('Thursday 17 September, Day off', 'Not a day off');

    expect(control('Thursday 17 September, Nothing planned')).toBeOnTheScreen();
  });

  test('once taken back, gives way to the holiday of a list that was chosen later', async () => {
    const phone = await phoneWith({ holidays: [{ ...SINGLE, date: '2026-08-31' }] });
    const england = { country: 'GB', region: 'ENG', unticked: [], extras: [], unmarked: [] };
    chooseHolidayList(phone, england, 'allMonths');
    await launch(phone);

    await tap('Calendar', 'Previous month', 'Monday 31 August, Day off', 'Not a day off');

    expect(control(/^Monday 31 August, Holiday/)).toBeOnTheScreen();
  });
});

test('“Bring them back” restores days off that were removed after the backup', async () => {
  const phone = await openApp({ ...offOn(5), holidays: [SINGLE] });
  const file = parseBackup(bytesOf(await buildBackup(phone, false)));
  await tap(/^Thursday 17 September/, 'Not a day off', 'Settings', /^Days off/, /^Remove Fridays/);

  await act(() => importBackup(phone, file, 'mergeWithDeleted'));

  expect(countsOf(phone, '2026-09').workingDays).toBe(17);
});
