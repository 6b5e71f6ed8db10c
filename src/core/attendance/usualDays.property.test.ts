import * as fc from 'fast-check';

import { calendarDays } from './calendar';
import { countDays } from './counts';
import { statusesToFill } from './usualDays';
import { anyDayIn, anyMonth, anyRecordsIn } from '../../../test/helpers/records';
import { monthRange } from '../time/ranges';

const anySituation = anyMonth.chain((month) =>
  fc.record({
    range: fc.constant(monthRange(month)),
    records: anyRecordsIn(monthRange(month)),
    today: anyDayIn(month),
    usualDays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  }),
);

function forAnyMonth(check) {
  const property = fc.property(anySituation, ({ range, records, today, usualDays }) => {
    const daysWith = (repeatedWeekdays) =>
      calendarDays({ range, daysOff: [], ...records, repeatedWeekdays }, today);
    check(daysWith, usualDays);
  });
  return fc.assert(property, { seed: 1, numRuns: 60 });
}

test('repeating usual days changes no figure but the planned days', () => {
  return forAnyMonth((daysWith, usualDays) => {
    const { plannedOffice, ...others } = countDays(daysWith([]));
    const repeated = countDays(daysWith(usualDays));

    expect(repeated).toMatchObject(others);
    expect(repeated.plannedOffice).toBeGreaterThanOrEqual(plannedOffice);
  });
});

test('filling from usual days covers exactly the unlogged days', () => {
  return forAnyMonth((daysWith, usualDays) => {
    const days = daysWith(usualDays);

    expect(statusesToFill(days, usualDays, {})).toEqual(
      days
        .filter(({ kind }) => kind === 'unlogged')
        .map(({ date }) => ({ date, status: expect.stringMatching(/^(office|wfh)$/) })),
    );
  });
});
