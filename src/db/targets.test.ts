import * as fc from 'fast-check';

import { targets } from './schema';
import { saveTarget, targetFor } from './targets';
import { phoneWith } from '../../test/helpers/phone';
import { eachMonth } from '../core/time/days';

const THIS_MONTH = '2026-09';
const days = (value) => ({ type: 'days', value });

test.each([
  ['2026-01', null],
  ['2026-02', days(8)],
  ['2026-05', days(8)],
  ['2026-06', null],
  ['2027-01', null],
])('with 8 days set in February and removed in June, %s has %j', async (month, target) => {
  const { db } = await phoneWith({
    targets: [
      { month: '2026-02', ...days(8) },
      { month: '2026-06', type: 'none' },
    ],
  });

  expect(targetFor(db, month)).toEqual(target);
});

describe('after any run of saves, the last one', () => {
  const MONTHS = eachMonth('2026-06', '2026-12');
  const anyChange = fc.record({
    month: fc.constantFrom(...MONTHS),
    target: fc.option(fc.integer({ min: 1, max: 20 }).map(days)),
    carryForward: fc.boolean(),
  });

  async function forEverySave(check) {
    const { db } = await phoneWith();
    return fc.assert(
      fc.property(fc.array(anyChange, { maxLength: 4 }), anyChange, (earlier, change) => {
        db.delete(targets).run();
        for (const each of earlier) saveTarget(db, each, THIS_MONTH);
        const before = MONTHS.map((month) => targetFor(db, month)?.value);
        saveTarget(db, change, THIS_MONTH);
        const changed = MONTHS.filter(
          (month, index) => targetFor(db, month)?.value !== before[index],
        );
        check({ change, changed, stored: targetFor(db, change.month) });
      }),
    );
  }

  test('sets its own month', () =>
    forEverySave(({ change, stored }) => expect(stored).toEqual(change.target)));

  test('changes no earlier month', () =>
    forEverySave(({ change, changed }) =>
      expect(changed.filter((month) => month < change.month)).toEqual([]),
    ));

  test('changes no later month if it is past or not carried', () =>
    forEverySave(({ change, changed }) => {
      fc.pre(change.month < THIS_MONTH || !change.carryForward);
      expect(changed.filter((month) => month > change.month)).toEqual([]);
    }));
});
