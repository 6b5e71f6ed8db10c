import * as fc from 'fast-check';

import { shiftMonth } from './days';
import { monthFigures, periodFigures } from './figures';
import { anyDayIn, anyMonth, anyRecordsIn } from '../../test/helpers/records';

const COUNTS = ['workingDays', 'office', 'wfh', 'leave', 'unlogged', 'daysLeft', 'plannedOffice'];

/** The definitions, one day at a time, sharing no code with the app. */
function plainCount({ month, weekendDays, entries, plans, holidays }, today) {
  const count = Object.fromEntries(COUNTS.map((name) => [name, 0]));
  for (
    const at = new Date(month);
    at.toISOString().startsWith(month);
    at.setUTCDate(at.getUTCDate() + 1)
  ) {
    const date = at.toISOString().slice(0, 10);
    const on = (rows) => rows.find((row) => row.date === date);
    if (!on(entries) && (weekendDays.includes(at.getUTCDay()) || on(holidays))) continue;

    count.workingDays += 1;
    if (on(entries)) count[on(entries).status] += 1;
    else if (on(plans)?.plannedStatus === 'leave') count.leave += 1;
    else if (date < today) count.unlogged += 1;
    else {
      count.daysLeft += 1;
      if (on(plans)) count.plannedOffice += 1;
    }
  }
  return count;
}

const anyThreeMonths = anyMonth.chain((month) =>
  fc.record({
    months: fc.tuple(...[-1, 0, 1].map((count) => anyRecordsIn(shiftMonth(month, count)))),
    today: anyDayIn(month),
  }),
);

function forEveryMonth(check) {
  return fc.assert(
    fc.property(anyThreeMonths, ({ months, today }) => {
      for (const records of months) check(monthFigures(records, today), records, today);
    }),
  );
}

test('the figures equal a plain day-by-day count', () => {
  return forEveryMonth((figures, records, today) =>
    expect(figures).toMatchObject(plainCount(records, today)),
  );
});

test('the office percentage never passes 100', () => {
  return forEveryMonth((figures) => expect(figures.officePct ?? 0).toBeLessThanOrEqual(100));
});

test('a target never requires more than the month’s working days', () => {
  return forEveryMonth(({ result, workingDays }) =>
    expect(result?.required ?? 0).toBeLessThanOrEqual(workingDays),
  );
});

test('a quarter’s counts are the sum of its months’', () => {
  return fc.assert(
    fc.property(anyThreeMonths, ({ months, today }) => {
      const quarter = periodFigures(
        months.map((records) => monthFigures(records, today)),
        today,
      );
      const plain = months.map((records) => plainCount(records, today));

      for (const name of COUNTS)
        expect(quarter[name]).toBe(plain[0][name] + plain[1][name] + plain[2][name]);
    }),
  );
});
