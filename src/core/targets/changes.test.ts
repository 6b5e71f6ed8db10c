import * as fc from 'fast-check';

import { applyTargetChange, newScheduleStart } from './changes';
import { targetOn } from './periods';
import { MONTHLY } from './types';
import { noTargetFrom, QUARTERLY, targetFrom, WEEKLY } from '../../../dev/sample/targets';
import { eachMonth, monthOf } from '../time/days';

const days = (value) => ({ type: 'days', value, best: null, timeOffCounts: false });
const monthly = (month, value, scope) => ({
  schedule: { ...MONTHLY, from: `${month}-01` },
  amount: value && days(value),
  scope,
});

const MONTHS = eachMonth('2026-06', '2026-12');
const valuesAfter = (changes) => {
  const targets = changes.reduce(applyTargetChange, []);
  return MONTHS.map((month) => targetOn(targets, `${month}-01`)?.value ?? null);
};

describe('after any run of saves, the last one', () => {
  const anyChange = fc
    .tuple(
      fc.constantFrom(...MONTHS),
      fc.option(fc.integer({ min: 1, max: 20 })),
      fc.constantFrom('onePeriod', 'untilNext', 'replaceLater'),
    )
    .map((parts) => monthly(...parts));

  const forEverySave = (check) =>
    fc.assert(
      fc.property(fc.array(anyChange, { maxLength: 4 }), anyChange, (earlier, change) => {
        const index = MONTHS.indexOf(monthOf(change.schedule.from));
        check({
          change,
          index,
          before: valuesAfter(earlier),
          after: valuesAfter([...earlier, change]),
        });
      }),
    );

  test('sets its own month', () =>
    forEverySave(({ change, index, after }) =>
      expect(after[index]).toBe(change.amount?.value ?? null),
    ));

  test('changes no earlier month', () =>
    forEverySave(({ index, before, after }) =>
      expect(after.slice(0, index)).toEqual(before.slice(0, index)),
    ));

  test('changes no later month if it is for one period', () =>
    forEverySave(({ change, index, before, after }) => {
      fc.pre(change.scope === 'onePeriod');
      expect(after.slice(index + 1)).toEqual(before.slice(index + 1));
    }));
});

test('a save that carries on stops at the next target that was set to carry on', () => {
  const changes = [monthly('2026-10', 12, 'untilNext'), monthly('2026-07', 8, 'untilNext')];

  expect(valuesAfter(changes)).toEqual([null, 8, 8, 8, 12, 12, 12]);
});

test('a save that carries on passes over a change to one month', () => {
  const changes = [monthly('2026-10', 12, 'onePeriod'), monthly('2026-07', 8, 'untilNext')];

  expect(valuesAfter(changes)).toEqual([null, 8, 8, 8, 8, 8, 8]);
});

describe('on 16 September, a new way of counting starts', () => {
  const SINCE_JANUARY = [targetFrom('2026-01-01', 'days', 8)];
  const weekly = targetFrom('2026-01-05', 'days', 3, WEEKLY);
  const quarterly = targetFrom('2026-02-01', 'days', 39, QUARTERLY);

  test.each([
    ['in the running quarter, if there was no target', [], quarterly, '2026-08-01'],
    ['in the next quarter, if August has been judged', SINCE_JANUARY, quarterly, '2026-11-01'],
    ['in the first week that leaves August whole', SINCE_JANUARY, weekly, '2026-09-07'],
    [
      'in the running week, after months with no target',
      [...SINCE_JANUARY, noTargetFrom('2026-04-01')],
      weekly,
      '2026-09-14',
    ],
  ])('%s', (_when, targets, schedule, day) => {
    expect(newScheduleStart(targets, schedule, '2026-09-16')).toBe(day);
  });
});
