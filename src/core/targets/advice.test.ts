import { adviceFor, tripVerdict } from './advice';
import { BEST_8_OF_12, targetFrom, WEEKLY } from '../../../dev/sample/targets';
import { entriesOn, entryOn, planOn, weekdaysOf } from '../../../test/helpers/records';
import { plansFor, standingWith } from '../../../test/helpers/targets';

function advise(today, required, records = {}) {
  const targets = required ? [targetFrom('2026-09-01', 'days', required)] : [];
  const { headline, detail, nextStep } = adviceFor(standingWith({ targets, ...records }, today), {
    dayFirst: true,
  });
  return [headline, detail, nextStep?.label];
}

const firstWeekdays = (count, status) =>
  weekdaysOf('2026-09')
    .slice(0, count)
    .map((date) => entryOn(date, status));

test('with no target, it suggests setting one', () => {
  expect(advise('2026-09-30', null)).toEqual([
    'No target set',
    '1 working day left',
    'Set a target',
  ]);
});

test('with nothing planned, it says how many days to plan', () => {
  expect(advise('2026-09-01', 1)).toEqual([
    '1 more office day needed',
    'You can stay home 21 more days',
    'Plan 1 day to be on track.',
  ]);
});

test('enough plans put the month on track', () => {
  const plans = [planOn('2026-09-17'), planOn('2026-09-18')];

  expect(advise('2026-09-16', 2, { plans })).toContain('On track with 2 planned.');
});

test('a met target asks for nothing more', () => {
  const entries = entriesOn('2026-09', [1, 2], 'office');

  expect(advise('2026-09-16', 2, { entries })).toEqual([
    'Target met',
    'You can stay home 11 more days',
    undefined,
  ]);
});

test('after an install in mid-month, it points to the unlogged days', () => {
  expect(advise('2026-09-21', 12)).toEqual([
    '14 earlier days are not logged',
    '12 more office days needed',
    'Fill in the earlier days',
  ]);
});

test('a target that takes every day left is still in reach', () => {
  expect(advise('2026-09-21', 8, { entries: firstWeekdays(14, 'wfh') })).toContain(
    'Plan 8 days to be on track.',
  );
});

test('a target is out of reach when the days left and the unlogged days fall short', () => {
  expect(advise('2026-09-21', 10, { entries: firstWeekdays(13, 'wfh') })).toEqual([
    'Target out of reach',
    '10 more needed, 8 working days left',
    'Change this month’s target',
  ]);
});

test('when leave is the cause, it says so', () => {
  expect(advise('2026-09-23', 8, { entries: firstWeekdays(16, 'leave') })).toContain(
    'Only 6 working days outside leave',
  );
});

test('a day planned at home is no day to spare', () => {
  const plans = plansFor('2026-09-28', '2026-09-30', 'wfh');

  expect(advise('2026-09-21', 5, { plans })).toContain('No days to spare');
});

test('when WFH plans are the cause, it says that the plans fall short', () => {
  const plans = plansFor('2026-09-28', '2026-09-30', 'wfh');

  expect(advise('2026-09-21', 6, { plans })).toEqual([
    '6 more office days needed',
    'These plans fall short in September',
    'Change your plans',
  ]);
});

test('a rolling target that needs today says so', () => {
  const targets = [targetFrom('2026-09-14', 'days', 3, BEST_8_OF_12)];

  expect(advise('2026-09-16', null, { targets })).toContain('Go in today to stay on target');
});

test('a period that is cut short gets no advice', () => {
  const targets = [
    targetFrom('2026-09-01', 'days', 20),
    targetFrom('2026-09-21', 'days', 3, WEEKLY),
  ];

  expect(advise('2026-09-16', null, { targets })).toEqual([
    'Not judged',
    'Your target changes on 21 Sep',
    undefined,
  ]);
});

describe('best 2 of 3 weeks at 3, after a week of 3 and a week of 2', () => {
  // This week counts only once it has more than 2, so 5 of 6 takes 3 office days.
  const records = {
    targets: [targetFrom('2026-08-31', 'days', 3, { ...BEST_8_OF_12, length: 3, best: 2 })],
    entries: [
      entryOn('2026-08-31', 'wfh'),
      ...entriesOn('2026-09', [1, 2, 3, 8, 9], 'office'),
      ...entriesOn('2026-09', [4, 7, 10, 11], 'wfh'),
    ],
  };

  test('asks for the office days that would really meet it', () => {
    expect(advise('2026-09-14', null, records)).toEqual([
      '3 more office days needed',
      'Be back by Wed 16 Sep at the latest',
      'Plan 3 days to be on track.',
    ]);
  });

  test('counts a plan that adds nothing yet', () => {
    expect(advise('2026-09-14', null, { ...records, plans: [planOn('2026-09-15')] })).toContain(
      '1 planned. Plan 2 more to be on track.',
    );
  });
});

test.each([
  ['2026-09-22', 'Your target holds again from 21 Sep'],
  ['2026-09-23', 'These plans fall short in the week to 27 Sep'],
])('with this week already lost, a trip from Monday to %s is still judged', (last, verdict) => {
  const targets = [targetFrom('2026-09-14', 'days', 3, WEEKLY)];
  const plans = plansFor('2026-09-21', last, 'wfh');

  expect(tripVerdict(standingWith({ targets, plans }, '2026-09-18'), { dayFirst: true })).toBe(
    verdict,
  );
});
