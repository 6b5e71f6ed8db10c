import {
  BEST_8_OF_12,
  noTargetFrom,
  QUARTERLY,
  targetFrom,
  WEEKLY,
} from '../../../dev/sample/targets';
import { entriesOn, entryOn } from '../../../test/helpers/records';
import { plansFor, standingWith, threeAWeek } from '../../../test/helpers/targets';

function resultOf(records, today) {
  const { range, done, required } = standingWith(records, today).period;
  return `${range.first} to ${range.last}: ${done} of ${required}`;
}

describe('with a holiday on 15 February and an office day on the 16th', () => {
  const records = {
    holidays: [{ date: '2027-02-15', name: 'Closed' }],
    entries: [entryOn('2027-02-16', 'office')],
  };

  test.each([
    ['3 a week', ['days', 3, WEEKLY], '2027-02-15 to 2027-02-21: 1 of 3'],
    [
      '3 a week, time off counting',
      ['days', 3, { ...WEEKLY, timeOffCounts: true }],
      '2027-02-15 to 2027-02-21: 2 of 3',
    ],
    ['5 a week', ['days', 5, WEEKLY], '2027-02-15 to 2027-02-21: 1 of 4'],
    [
      '50% a fortnight',
      ['percent', 50, { ...WEEKLY, length: 2 }],
      '2027-02-15 to 2027-02-28: 1 of 5',
    ],
  ])('%s', (_rule, target, result) => {
    const targets = [targetFrom('2027-01-04', ...target)];

    expect(resultOf({ ...records, targets }, '2027-02-17')).toBe(result);
  });
});

test('a quarter from February runs from November to January', () => {
  const records = {
    targets: [targetFrom('2026-02-01', 'days', 39, QUARTERLY)],
    entries: threeAWeek('2026-11-02', '2027-01-03'),
  };

  expect(resultOf(records, '2027-01-04')).toBe('2026-11-01 to 2027-01-31: 27 of 39');
});

test('60% of a quarter is rounded once, not month by month', () => {
  const targets = [targetFrom('2026-07-01', 'percent', 60, QUARTERLY)];

  expect(resultOf({ targets }, '2026-09-16')).toBe('2026-07-01 to 2026-09-30: 0 of 40');
});

describe('3 a week over the best 8 of 12, on 4 January', () => {
  const TODAY = '2027-01-04';
  const targets = [targetFrom('2026-10-12', 'days', 3, BEST_8_OF_12)];
  const REGULAR = { targets, entries: threeAWeek('2026-10-12', '2027-01-03') };
  const NEW = { targets, entries: entriesOn('2026-12', [21, 22, 23, 24, 28, 29], 'office') };

  test('counts the best 8 weeks', () => {
    expect(resultOf(REGULAR, TODAY)).toBe('2026-10-19 to 2027-01-10: 24 of 24');
  });

  test('lets a regular stay home until 3 February', () => {
    expect(standingWith(REGULAR, TODAY)).toMatchObject({
      backBy: '2027-02-03',
      firstShortfall: null,
    });
  });

  test('falls short on 7 February with WFH planned up to the 5th', () => {
    const plans = plansFor('2027-01-04', '2027-02-05', 'wfh');

    expect(standingWith({ ...REGULAR, plans }, TODAY)).toMatchObject({
      firstShortfall: { range: { last: '2027-02-07' } },
      backBy: null,
    });
  });

  test('reaches back no further than the first entry’s week', () => {
    expect(resultOf(NEW, TODAY)).toBe('2026-12-21 to 2027-01-10: 6 of 9');
  });

  test('has a newcomer back by Wednesday', () => {
    expect(standingWith(NEW, TODAY).backBy).toBe('2027-01-06');
  });

  test('holds only this week when nothing is logged', () => {
    expect(resultOf({ targets }, TODAY)).toBe('2027-01-04 to 2027-01-10: 0 of 3');
  });

  test('reaches back before the day on which it was set', () => {
    const setToday = [targetFrom(TODAY, 'days', 3, BEST_8_OF_12)];

    expect(resultOf({ ...REGULAR, targets: setToday }, TODAY)).toBe(
      '2026-10-19 to 2027-01-10: 24 of 24',
    );
  });
});

test('in a rolling average, a week of leave counts only as that week’s share', () => {
  const rule = { ...WEEKLY, length: 2, rolling: true, timeOffCounts: true };
  const records = {
    targets: [targetFrom('2026-09-07', 'days', 3, rule)],
    entries: entriesOn('2026-09', [7, 8, 9, 10, 11], 'leave'),
  };

  expect(resultOf(records, '2026-09-14')).toBe('2026-09-07 to 2026-09-20: 3 of 6');
});

test('an average that ends in a half is rounded up once for the period', () => {
  const records = {
    targets: [targetFrom('2026-08-31', 'days', 2.5, { ...WEEKLY, length: 3, rolling: true })],
    entries: [entryOn('2026-08-31', 'office')],
  };

  expect(resultOf(records, '2026-09-14')).toBe('2026-08-31 to 2026-09-20: 1 of 8');
});

test('a short week spent wholly in the office still meets the target beside a longer one', () => {
  const records = {
    targets: [
      targetFrom('2026-09-07', 'days', 5, { ...WEEKLY, length: 2, rolling: true, best: 1 }),
    ],
    holidays: ['07', '08'].map((day) => ({ date: `2026-09-${day}`, name: 'Closed' })),
    entries: entriesOn('2026-09', [9, 10, 11, 14, 15, 16, 17], 'office'),
  };

  expect(standingWith(records, '2026-09-18').period.verdict).toBe('met');
});

describe('a period that a later target cuts into', () => {
  const targets = [targetFrom('2026-07-01', 'days', 60, QUARTERLY), noTargetFrom('2026-09-21')];

  test('has no verdict', () => {
    expect(standingWith({ targets }, '2026-09-16').period.verdict).toBeNull();
  });

  test('can’t fall short', () => {
    expect(standingWith({ targets }, '2026-09-16').firstShortfall).toBeNull();
  });
});

test('a plan is held against the target that will be in force by then', () => {
  const records = {
    targets: [targetFrom('2026-09-01', 'days', 1), targetFrom('2026-10-05', 'days', 3, WEEKLY)],
    plans: plansFor('2026-10-12', '2026-10-14', 'wfh'),
  };

  expect(standingWith(records, '2026-09-16').firstShortfall.range.last).toBe('2026-10-18');
});

test('half a day in the office and half on leave rounds 50% of the week to a half', () => {
  const entries = [
    ...entriesOn('2027-02', [1, 2], 'office'),
    ...entriesOn('2027-02', [3, 4], 'wfh'),
    { ...entryOn('2027-02-05', 'office'), otherHalf: 'leave' },
  ];
  const targets = [targetFrom('2027-01-04', 'percent', 50, WEEKLY)];

  expect(standingWith({ entries, targets }, '2027-02-05')).toMatchObject({
    period: { done: 2.5, required: 2.5, verdict: 'met' },
    counts: { officePct: 55.6 },
  });
});
