import * as fc from 'fast-check';

import { weekdaysIn, entryOn, planOn } from '../../dev/sample/attendance';
import { targetFrom } from '../../dev/sample/targets';
import { toDates } from '../../src/core/attendance/calendar';
import type { Status } from '../../src/core/attendance/types';
import { datesOf, dayIn, shiftDay, shiftMonth } from '../../src/core/time/days';
import { monthRange, datesIn } from '../../src/core/time/ranges';

export { entryOn, planOn };

export function entriesOn(month: string, days: number[], status: Status) {
  return days.map((day) => entryOn(dayIn(month, day), status));
}

export function weekdaysOf(month: string) {
  return toDates(weekdaysIn(monthRange(month)));
}

export const anyMonth = fc
  .integer({ min: 0, max: 240 })
  .map((count) => shiftMonth('2015-01', count));

export function anyDayIn(month: string) {
  return fc.constantFrom(...datesOf(month).map(({ date }) => date));
}

const anyTarget = fc.oneof(
  fc.constant({ type: 'none' }),
  fc.integer({ min: 1, max: 31 }).map((value) => ({ type: 'days', value })),
  fc.integer({ min: 100, max: 10_000 }).map((value) => ({ type: 'percent', value: value / 100 })),
);

const ENTRY_SHAPES = [
  { status: 'office' },
  { status: 'wfh' },
  { status: 'leave' },
  { status: 'office', kind: 'otherSite' },
  { status: 'wfh', homeHours: 7.6 },
  { status: 'office', otherHalf: 'leave', kind: 'sick' },
  { status: 'wfh', otherHalf: 'office', kind: 'travel', homeHours: 3.85 },
  { status: 'leave', otherHalf: 'wfh', homeHours: 0.1 },
];

/** Any rows at all, even entries and plans that share a date, as a merged backup could leave. */
export function anyRecordsIn(range) {
  const month = range.first.slice(0, 7);
  const weekendDays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { maxLength: 6 });
  const nearDay = fc.integer({ min: -30, max: 60 }).map((count) => shiftDay(range.first, count));
  const someDates = fc.subarray(datesIn(range).map(({ date }) => date));
  const rows = (kinds, make) =>
    someDates.chain((dates) =>
      fc.tuple(...dates.map((date) => fc.constantFrom(...kinds).map((kind) => make(date, kind)))),
    );

  return fc.record({
    weekendDays,
    pastWeekends: fc.array(fc.record({ month: fc.constant(month), weekendDays }), { maxLength: 1 }),
    entries: rows(ENTRY_SHAPES, (date, fields) => entryOn(date, fields.status, fields)),
    plans: rows(['office', 'wfh', 'leave'], planOn),
    holidays: rows([false, true], (date, dayOff) => ({ date, name: 'Closed', dayOff })),
    daysOff: fc
      .uniqueArray(
        fc.record({
          from: nearDay,
          weekdays: fc.subarray([1, 2, 3, 4, 5], { maxLength: 2 }),
          everyOtherWeek: fc.option(nearDay),
        }),
        { selector: ({ from }) => from, maxLength: 3 },
      )
      .map((patterns) => patterns.sort((a, b) => a.from.localeCompare(b.from))),
    targets: anyTarget.map((target) => [targetFrom(`${month}-01`, target.type, target.value)]),
  });
}
