import { targetFrom } from '../../../dev/sample/targets';
import { entriesOn, entryOn, planOn, weekdaysOf } from '../../../test/helpers/records';
import { summaryOf } from '../../../test/helpers/targets';
import { percentOf } from '../attendance/counts';
import { monthRange } from '../time/ranges';

const TODAY = '2026-09-16';
const percent = (value) => ({ type: 'percent', value });
const days = (value) => ({ type: 'days', value });

function figuresOf(month, { target, ...records } = {}, today = TODAY) {
  const targets = target ? [targetFrom(`${month}-01`, target.type, target.value)] : [];
  const { counts, total } = summaryOf(monthRange(month), { ...records, targets }, today);
  return { ...counts, result: total };
}

describe('worked cases', () => {
  test('September 2026 with 2 leave, 8 office and 40% is met', () => {
    const entries = [
      ...entriesOn('2026-09', [10, 11], 'leave'),
      ...entriesOn('2026-09', [1, 2, 3, 4, 7, 8, 9, 14], 'office'),
    ];

    expect(figuresOf('2026-09', { entries, target: percent(40) })).toMatchObject({
      workingDays: 22,
      officePct: 40,
      result: { required: 8, verdict: 'met' },
    });
  });

  test('September 2026 seen on the 16th', () => {
    const entries = [
      ...entriesOn('2026-09', [1, 3, 8, 9, 15, 16], 'office'),
      ...entriesOn('2026-09', [2, 4, 7], 'wfh'),
      ...entriesOn('2026-09', [10, 11], 'leave'),
    ];
    const plans = [planOn('2026-09-17'), planOn('2026-09-22')];

    expect(figuresOf('2026-09', { entries, plans, target: percent(50) })).toMatchObject({
      workingDays: 22,
      office: 6,
      wfh: 3,
      leave: 2,
      unlogged: 1,
      plannedOffice: 2,
      daysLeft: 10,
      officePct: 30,
      result: { required: 10, stillNeeded: 4, verdict: 'inProgress' },
    });
  });

  test('April 2026 with two holidays, a week of booked leave and 60% requires 9', () => {
    const holidays = ['03', '06'].map((day) => ({ date: `2026-04-${day}`, name: 'Easter' }));
    const plans = [20, 21, 22, 23, 24].map((day) => planOn(`2026-04-${day}`, 'leave'));

    expect(
      figuresOf('2026-04', { holidays, plans, target: percent(60) }, '2026-04-01'),
    ).toMatchObject({ workingDays: 20, leave: 5, result: { required: 9 } });
  });

  test('22 days carried into February 2026 requires 20', () => {
    expect(figuresOf('2026-02', { target: days(22) }).result.required).toBe(20);
  });

  test('8 days first set for February 2026 requires 16 in Q1', () => {
    const targets = [targetFrom('2026-02-01', 'days', 8)];

    expect(summaryOf(monthRange('2026-01', '2026-03'), { targets }, TODAY)).toMatchObject({
      counts: { workingDays: 64 },
      total: { required: 16 },
    });
  });

  test('February 2026 all on leave has no percentage, and is met', () => {
    const entries = weekdaysOf('2026-02').map((date) => entryOn(date, 'leave'));

    expect(figuresOf('2026-02', { entries, target: percent(60) })).toMatchObject({
      officePct: null,
      result: { required: 0, verdict: 'met' },
    });
  });

  test('July 2026 with a Friday and Saturday weekend has 22 working days', () => {
    expect(figuresOf('2026-07', { weekendDays: [5, 6] }).workingDays).toBe(22);
  });

  test('February 2028 has 21 working days', () => {
    expect(figuresOf('2028-02').workingDays).toBe(21);
  });

  test.each([
    [23, 28.8],
    [41, 51.3],
  ])('%i of 80 rounds half up to %d', (office, expected) => {
    expect(percentOf(office, 80)).toBe(expected);
  });
});

test('an entry makes a weekend a working day', () => {
  expect(figuresOf('2026-09', { entries: [entryOn('2026-09-12', 'office')] }).workingDays).toBe(23);
});

test('a plan whose day passed unlogged counts for nothing', () => {
  expect(figuresOf('2026-09', { plans: [planOn('2026-09-15')] })).toMatchObject({
    office: 0,
    plannedOffice: 0,
    unlogged: 11,
  });
});

test('leave booked on a holiday is not leave', () => {
  const records = {
    plans: [planOn('2026-09-21', 'leave')],
    holidays: [{ date: '2026-09-21', name: 'Closed' }],
  };

  expect(figuresOf('2026-09', records).leave).toBe(0);
});

test('leave never lowers a days target', () => {
  const entries = weekdaysOf('2026-08').map((date) => entryOn(date, 'leave'));

  expect(figuresOf('2026-08', { entries, target: days(8) }).result.required).toBe(8);
});

test.each([
  ['2026-09-30', 'inProgress'],
  ['2026-10-01', 'notMet'],
])('on %s an unmet September is %s', (today, verdict) => {
  expect(figuresOf('2026-09', { target: days(8) }, today).result.verdict).toBe(verdict);
});

test('office days in a month with no target don’t count toward the quarter’s', () => {
  const records = {
    entries: entriesOn('2026-01', [5, 6], 'office'),
    targets: [targetFrom('2026-02-01', 'days', 2)],
  };

  expect(summaryOf(monthRange('2026-01', '2026-03'), records, TODAY)).toMatchObject({
    counts: { office: 2 },
    total: { done: 0, verdict: 'notMet' },
  });
});
