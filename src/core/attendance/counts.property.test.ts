import * as fc from 'fast-check';

import { percentOf, soFarPct } from './counts';
import { anyDayIn, anyMonth, anyRecordsIn } from '../../../test/helpers/records';
import { summaryOf } from '../../../test/helpers/targets';
import { shiftDay } from '../time/days';

const COUNTS = [
  'workingDays',
  'office',
  'wfh',
  'leave',
  'unlogged',
  'daysLeft',
  'plannedOffice',
  'holidays',
  'homeDays',
  'otherSite',
  'travel',
];

/** The definitions, one day at a time, sharing no code with the app. */
function plainCount({ range, records, today }) {
  const { weekendDays, pastWeekends, entries, plans, holidays, daysOff } = records;
  let hundredths = 0;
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
    const pattern = daysOff.filter(({ from }) => from <= date).at(-1);
    const isOff =
      on(holidays)?.dayOff ||
      pattern?.weekdays.includes(at.getUTCDay()) ||
      (at.getTime() - Date.parse(pattern?.everyOtherWeek)) % (14 * 86_400_000) === 0;
    const entry = on(entries);
    if (!entry && (weekend.includes(at.getUTCDay()) || isOff)) continue;
    if (!entry && on(holidays)) {
      count.holidays += 1;
      continue;
    }

    count.workingDays += 1;
    if (entry) {
      const halves = [entry.status, entry.otherHalf ?? entry.status];
      for (const half of halves) {
        count[half] += 0.5;
        if (half === 'office' && entry.kind in count) count[entry.kind] += 0.5;
      }
      if (halves.includes('wfh')) count.homeDays += 1;
      hundredths += Math.round(entry.homeHours * 100);
    } else if (on(plans)?.plannedStatus === 'leave') count.leave += 1;
    else if (date < today) count.unlogged += 1;
    else {
      count.daysLeft += 1;
      if (on(plans)?.plannedStatus === 'office') count.plannedOffice += 1;
    }
  }
  return { ...count, homeHours: hundredths / 100 };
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

test('once a period with records throughout is over, the share so far is the office percentage', () =>
  forAnyRange((_summary, { range, records }) => {
    const { days, counts } = summaryOf(range, records, shiftDay(range.last, 1));

    expect(soFarPct(days, range.first)).toBe(counts.officePct);
  }));

test('a percentage of half days is the one that whole numbers give', () =>
  fc.assert(
    fc.property(fc.nat(800), fc.integer({ min: 1, max: 800 }), (part, whole) => {
      const tenths = (BigInt(part) * 2000n + BigInt(whole)) / (BigInt(whole) * 2n);

      expect(percentOf(part / 2, whole / 2)).toBe(Number(tenths) / 10);
    }),
    {
      examples: [
        [23, 80],
        [41, 80],
      ],
    },
  ));
