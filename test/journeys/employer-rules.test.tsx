import { BEST_8_OF_12, QUARTERLY, targetFrom, WEEKLY } from '../../dev/sample/targets';
import { openApp } from '../helpers/app';
import { rowsOf } from '../helpers/phone';
import { entriesOn, entryOn, planOn, weekdaysOf } from '../helpers/records';
import { plansFor, threeAWeek } from '../helpers/targets';
import { control, controls, labelled, tap, text } from '../helpers/user';

const COUNTED_OVER = /^Counted over, /;
const plannedDates = (phone) =>
  rowsOf(phone, 'plans')
    .filter(({ plannedStatus }) => plannedStatus === 'office')
    .map(({ date }) => date)
    .sort();

test('3 days a week is not met by 3 days earlier in the month', async () => {
  await openApp({ entries: entriesOn('2026-09', [2, 9, 15], 'office') });

  await tap(/^September: /, COUNTED_OVER, 'Week', '3', 'Save target');

  expect(control(/^This week: 1 of 3 office days/)).toBeOnTheScreen();
  expect(text('2 more office days needed')).toBeOnTheScreen();
  expect(text('You can stay home 1 more day')).toBeOnTheScreen();
});

test('a week of leave that counts is not called office days', async () => {
  await openApp({
    targets: [targetFrom('2026-09-14', 'days', 3, { ...WEEKLY, timeOffCounts: true })],
    plans: plansFor('2026-09-14', '2026-09-18', 'leave'),
  });

  expect(control(/^This week: 5 of 3 counted days/)).toBeOnTheScreen();
  expect(text('counted days')).toBeOnTheScreen();
});

test('39 days a quarter from February is met by 40 from August to October', async () => {
  const entries = [...threeAWeek('2026-08-01', '2026-10-29'), entryOn('2026-10-30', 'office')];
  await openApp({ entries }, { now: '2026-10-30T17:00Z' });

  await tap(
    /^October: /,
    COUNTED_OVER,
    'Quarter',
    /^Starts in/,
    'Feb, May, Aug, Nov',
    '39',
    'Save target',
  );

  expect(control(/^Aug to Oct: 40 of 39 office days/)).toBeOnTheScreen();
  expect(text('Target met')).toBeOnTheScreen();
});

test('60% a quarter is met by 31 of 51 days, however the months fall', async () => {
  const entries = [
    ...weekdaysOf('2026-07').map((date) => entryOn(date, 'office')),
    ...weekdaysOf('2026-08').map((date, index) => entryOn(date, index < 15 ? 'leave' : 'wfh')),
    ...entriesOn('2026-09', [1, 2, 3, 8, 9, 10, 15, 16], 'office'),
  ];
  await openApp({ entries });

  await tap(/^September: /, COUNTED_OVER, 'Quarter', 'Percent', '60%');
  expect(labelled('60% of 51: 31 office days')).toBeOnTheScreen();
  await tap('Save target');

  expect(control(/^Jul to Sep: 31 of 31 office days/)).toBeOnTheScreen();
  expect(text('Target met')).toBeOnTheScreen();
});

describe('3 a week over the best 8 of 12', () => {
  const ON_4_JANUARY = { now: '2027-01-04T09:00Z' };
  const entries = threeAWeek('2026-10-12', '2027-01-03');
  const REGULAR = { entries, targets: [targetFrom('2026-10-12', 'days', 3, BEST_8_OF_12)] };

  test('is restated in one sentence', async () => {
    await openApp();

    await tap(/^September: /, COUNTED_OVER, 'Rolling', '3', 'Count only the best');

    expect(
      text('3 days a week, on average over the best 8 of the last 12 weeks'),
    ).toBeOnTheScreen();
  });

  test('is met, and says when to be back', async () => {
    await openApp({ entries }, ON_4_JANUARY);

    await tap(/^January: /, COUNTED_OVER, 'Rolling', '3', 'Count only the best', 'Save target');

    expect(control(/^Best 8 of 12: 24 of 24 counted days/)).toBeOnTheScreen();
    expect(text('Target met')).toBeOnTheScreen();
    expect(text('Be back by Wed 3 Feb at the latest')).toBeOnTheScreen();
  });

  describe('with WFH planned up to 1 February', () => {
    const AWAY = { ...REGULAR, plans: plansFor('2027-01-04', '2027-02-01', 'wfh') };

    test('one more day at home still holds', async () => {
      await openApp(AWAY, ON_4_JANUARY);

      await tap('Calendar', 'Next month', /^Tuesday 2 February/, 'Plan WFH');

      expect(text('Tue 2 Feb planned as WFH. Your target still holds')).toBeOnTheScreen();
    });

    test('two more fall short, which the Calendar says at once', async () => {
      await openApp(AWAY, ON_4_JANUARY);

      await tap(
        'Calendar',
        'Next month',
        'Select',
        /^Tuesday 2 Feb/,
        /^Wednesday 3 Feb/,
        'Plan WFH',
      );

      expect(
        text('2 days planned as WFH. These plans fall short in the week to 7 Feb'),
      ).toBeOnTheScreen();
    });
  });

  test('Today names the first week that the plans would fail', async () => {
    await openApp({ ...REGULAR, plans: plansFor('2027-01-04', '2027-02-05', 'wfh') }, ON_4_JANUARY);

    expect(text('Target met')).toBeOnTheScreen();
    expect(text('These plans fall short in the week to 7 Feb')).toBeOnTheScreen();
  });
});

describe('the Calendar', () => {
  const entries = threeAWeek('2026-08-01', '2026-09-15');

  test('sums up the target’s period', async () => {
    await openApp({ entries, targets: [targetFrom('2026-02-01', 'days', 39, QUARTERLY)] });

    await tap('Calendar');

    expect(text('19 of 39 office days')).toBeOnTheScreen();
  });

  test('counts an office plan in a week that leave has already lifted to the target', async () => {
    await openApp({
      entries,
      plans: [...plansFor('2026-09-21', '2026-09-23', 'leave'), planOn('2026-09-24')],
      targets: [targetFrom('2026-08-03', 'days', 3, { ...BEST_8_OF_12, timeOffCounts: true })],
    });

    await tap('Calendar');

    expect(text('21 to 27 Sep: 3 of 3, 1 planned')).toBeOnTheScreen();
  });

  test('counts each week under a target in weeks', async () => {
    await openApp({
      entries,
      plans: [planOn('2026-09-17')],
      targets: [targetFrom('2026-08-03', 'days', 3, WEEKLY)],
    });

    await tap('Calendar');

    expect(text('31 Aug to 6 Sep: 3 of 3')).toBeOnTheScreen();
    expect(text('14 to 20 Sep: 1 of 3, 1 planned')).toBeOnTheScreen();
  });
});

describe('“Plan it for me”', () => {
  const monthly = (days) => [targetFrom('2026-09-01', 'days', days)];

  test('spreads the days over the rest of the month', async () => {
    const phone = await openApp({ targets: monthly(3) });

    await tap('Calendar', 'Plan it for me');

    expect(plannedDates(phone)).toEqual(['2026-09-17', '2026-09-23', '2026-09-29']);
  });

  test('prefers usual days, and goes round leave and WFH plans', async () => {
    const plans = [planOn('2026-09-17', 'wfh'), planOn('2026-09-21', 'leave')];
    const phone = await openApp({ targets: monthly(2), plans, settings: { usualDays: [1, 4] } });

    await tap('Calendar', 'Plan it for me');

    expect(plannedDates(phone)).toEqual(['2026-09-24', '2026-09-28']);
  });

  test('plans a month of weeks under a weekly target', async () => {
    const targets = [targetFrom('2026-09-14', 'days', 1, WEEKLY)];
    const phone = await openApp({ targets, settings: { usualDays: [4] } });

    await tap('Calendar', 'Plan it for me');

    expect(plannedDates(phone)).toEqual([
      '2026-09-17',
      '2026-09-24',
      '2026-10-01',
      '2026-10-08',
      '2026-10-15',
    ]);
  });

  test('has one Undo', async () => {
    const phone = await openApp({ targets: monthly(8) });

    await tap('Calendar', 'Plan it for me', 'Undo');

    expect(plannedDates(phone)).toEqual([]);
  });

  test('is not offered once the plans are enough', async () => {
    await openApp({ targets: monthly(1), plans: [planOn('2026-09-17')] });

    await tap('Calendar');

    expect(controls('Plan it for me')).toEqual([]);
  });
});
