import * as fc from 'fast-check';

import { weekdaysIn, entryOn, planOn } from '../../dev/sample/attendance';
import { targetFrom } from '../../dev/sample/targets';
import { calendarDays } from '../../src/core/attendance/calendar';
import { judgePeriods } from '../../src/core/targets/judge';
import { periodsIn, targetOn } from '../../src/core/targets/periods';
import { rangeAhead, standingOf } from '../../src/core/targets/standing';
import { summarize } from '../../src/core/targets/summary';
import { consecutiveDays, shiftDay } from '../../src/core/time/days';
import { joinRanges, rangeAround } from '../../src/core/time/ranges';

const NO_RECORDS = {
  weekendDays: [0, 6],
  pastWeekends: [],
  entries: [],
  plans: [],
  holidays: [],
  daysOff: [],
  repeatedWeekdays: [],
};
const sortedDates = (rows = []) => rows.map(({ date }) => date).sort();

/** Judges the given rows, with no database. */
export function attendanceOf(range, { targets = [], ...records }, today) {
  const firstEntry = sortedDates(records.entries)[0] ?? null;
  const periods = periodsIn(targets, range, firstEntry ?? today);
  const whole = joinRanges([range, ...periods.map((period) => period.range)]);
  const days = calendarDays({ range: whole, ...NO_RECORDS, ...records }, today);
  return { today, firstEntry, days, periods: judgePeriods(periods, days, today) };
}

export function summaryOf(range, records, today) {
  return summarize(attendanceOf(range, records, today), range);
}

export function standingWith(records, today) {
  const lastPlan = sortedDates(records.plans).at(-1) ?? null;
  const { last } = rangeAhead(targetOn(records.targets ?? [], today), today, lastPlan);
  const range = rangeAround([shiftDay(today, -31), shiftDay(today, 31), last]);
  return standingOf(attendanceOf(range, records, today), lastPlan);
}

/** Office from Tuesday to Thursday, and WFH on Monday and Friday. */
export function threeAWeek(first: string, last: string) {
  return weekdaysIn({ first, last }).map(({ date, weekday }) =>
    entryOn(date, [2, 3, 4].includes(weekday) ? 'office' : 'wfh'),
  );
}

export function plansFor(first: string, last: string, status) {
  return weekdaysIn({ first, last }).map(({ date }) => planOn(date, status));
}

const from = (min, max) => fc.integer({ min, max });

const anyTarget = fc
  .record({
    unit: fc.constantFrom('week', 'week', 'month'),
    length: from(1, 6),
    rolling: fc.boolean(),
    percent: fc.option(from(1, 100), { freq: 2 }),
    halvesAWeek: from(1, 10),
    best: fc.option(from(1, 6)),
    timeOffCounts: fc.boolean(),
  })
  .map(({ unit, rolling, percent, halvesAWeek, best, timeOffCounts, ...picked }) => {
    const length = unit === 'month' ? Math.ceil(picked.length / 2) : picked.length;
    const schedule = { unit, length, rolling };
    if (percent !== null) return targetFrom('2026-06-01', 'percent', percent, schedule);

    const perUnit = (halvesAWeek / 2) * (unit === 'week' ? 1 : 4);
    return targetFrom('2026-06-01', 'days', rolling ? perUnit : Math.ceil(perUnit * length), {
      ...schedule,
      timeOffCounts,
      best: rolling && best !== null ? Math.min(best, length) : null,
    });
  });

const DATES = consecutiveDays('2026-08-01', 90);
const anyDayKind = fc.constantFrom(
  'office',
  'office',
  'office',
  'wfh',
  'leave',
  'holiday',
  null,
  null,
);

/** Any target, a day in September 2026, entries before that day and some plans after it. */
export const anySituation = fc
  .record({
    target: anyTarget,
    today: fc.constantFrom(...consecutiveDays('2026-09-01', 30)),
    kinds: fc.array(anyDayKind, { minLength: DATES.length, maxLength: DATES.length }),
    plannedDays: from(0, 20),
  })
  .map(({ target, today, kinds, plannedDays }) => {
    const marked = DATES.map((date, index) => ({ date, kind: kinds[index] }));
    const statuses = marked.filter(({ kind }) => kind !== null && kind !== 'holiday');
    const records = {
      targets: [target],
      holidays: marked
        .filter(({ kind }) => kind === 'holiday')
        .map(({ date }) => ({ date, name: 'Closed' })),
      entries: statuses
        .filter(({ date }) => date < today)
        .map(({ date, kind }) => entryOn(date, kind)),
      plans: statuses
        .filter(({ date }) => date >= today && date < shiftDay(today, plannedDays))
        .map(({ date, kind }) => planOn(date, kind)),
    };
    return { records, today };
  });
