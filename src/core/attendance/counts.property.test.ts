import * as fc from 'fast-check';

import { anyDayIn, anyMonth, anyRecordsIn } from '../../../test/helpers/records';
import { summaryOf } from '../../../test/helpers/targets';
import { shiftDay } from '../time/days';

const COUNTS = ['workingDays', 'office', 'wfh', 'leave', 'unlogged', 'daysLeft', 'plannedOffice'];

/** The definitions, one day at a time, sharing no code with the app. */
function plainCount({ range, records, today }) {
  const { weekendDays, pastWeekends, entries, plans, holidays } = records;
  const count = Object.fromEntries(COUNTS.map((name) => [name, 0]));
  for (
    const at = new Date(range.first);
    at <= new Date(range.last);
    at.setUTCDate(at.getUTCDate() + 1)
  ) {
    const date = at.toISOString().slice(0, 10);
    const on = (rows) => rows.find((row) => row.date === date);
    const weekend =
      pastWeekends.find(({ month }) => date.startsWith(month))?.weekendDays ?? weekendDays;
    if (!on(entries) && (weekend.includes(at.getUTCDay()) || on(holidays))) continue;

    count.workingDays += 1;
    if (on(entries)) count[on(entries).status] += 1;
    else if (on(plans)?.plannedStatus === 'leave') count.leave += 1;
    else if (date < today) count.unlogged += 1;
    else {
      count.daysLeft += 1;
      if (on(plans)?.plannedStatus === 'office') count.plannedOffice += 1;
    }
  }
  return count;
}

const anyCase = fc
  .tuple(anyMonth.chain(anyDayIn), fc.nat(50), fc.nat(50))
  .chain(([today, before, after]) => {
    const range = { first: shiftDay(today, -before), last: shiftDay(today, after) };
    return anyRecordsIn(range).map((records) => ({ range, records, today }));
  });

function forAnyRange(check) {
  return fc.assert(
    fc.property(anyCase, (each) => check(summaryOf(each.range, each.records, each.today), each)),
  );
}

test('the counts of any run of days equal a plain day-by-day count', () =>
  forAnyRange(({ counts }, each) => expect(counts).toMatchObject(plainCount(each))));

test('the office percentage never passes 100', () =>
  forAnyRange(({ counts }) => expect(counts.officePct ?? 0).toBeLessThanOrEqual(100)));

test('a target never requires more than its period’s working days', () =>
  forAnyRange(({ periods }) => {
    for (const { required, intervals } of periods)
      expect(required).toBeLessThanOrEqual(intervals[0].counts.workingDays);
  }));
