import { adviceFor } from './advice';
import { entriesOn, entryOn, planOn, summaryOf, weekdaysOf } from '../../../test/helpers/records';
import { monthRange } from '../time/ranges';

function advise(today, required, records = {}) {
  const targets = required ? [{ month: '2026-09', type: 'days', value: required }] : [];
  const { periods, counts } = summaryOf(monthRange('2026-09'), { targets, ...records }, today);
  const { headline, detail, nextStep } = adviceFor(periods[0] ?? null, counts);
  return [headline, detail, nextStep?.label];
}

const firstWeekdays = (count, status) =>
  weekdaysOf('2026-09')
    .slice(0, count)
    .map((date) => entryOn(date, status));

test('with no target, it suggests setting one', () => {
  expect(advise('2026-09-30', null)).toEqual([
    'No target this month',
    '1 working day left',
    'Set a monthly target',
  ]);
});

test('with nothing planned, it says how many days to plan', () => {
  expect(advise('2026-09-01', 1)).toEqual([
    '1 more office day needed',
    '22 working days left',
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
    '11 working days left',
    undefined,
  ]);
});

test('after an install in mid-month, it points to the unlogged days', () => {
  expect(advise('2026-09-21', 12)).toEqual([
    '12 more office days needed',
    '8 working days left',
    '14 earlier days are not logged',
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
