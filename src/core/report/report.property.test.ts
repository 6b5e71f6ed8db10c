import * as fc from 'fast-check';

import { buildReport } from './build';
import { DEFAULT_CHOICES } from './choices';
import { reportWeeks } from './days';
import { totals } from './figures';
import { reportHtml } from './html';
import { wordsOf } from '../../../test/helpers/report';
import { anySituation, attendanceOf } from '../../../test/helpers/targets';
import { countDays } from '../attendance/counts';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { consecutiveDays } from '../time/days';
import { rangeAround } from '../time/ranges';

const locale = { firstWeekday: 1, dayFirst: true, uses24HourClock: true };
const anyDay = fc.constantFrom(...consecutiveDays('2026-05-01', 200));

const anyReport = fc.tuple(anySituation, anyDay, anyDay).map(([{ records, today }, ...ends]) => {
  const range = rangeAround(ends);
  return buildReport(
    { type: 'dates', ...range },
    attendanceOf(range, records, today),
    DEFAULT_SETTINGS,
  );
});

const forAnyReport = (check) => fc.assert(fc.property(anyReport, check));

test('the weeks’ subtotals add up to the office days', () =>
  forAnyReport((report) => {
    const subtotals = reportWeeks(report, locale).map(({ days }) => countDays(days).office);

    expect(subtotals.reduce((sum, days) => sum + days, 0)).toBe(report.summary.counts.office);
  }));

test('the other totals add up to the working days', () =>
  forAnyReport((report) => {
    const [workingDays, ...parts] = totals(report).map(({ value }) => value);

    expect(parts.reduce((sum, days) => sum + days, 0)).toBe(workingDays);
  }));

test('no sentence has a hole in it', () =>
  forAnyReport((report) => {
    const html = reportHtml(report, { choices: DEFAULT_CHOICES, madeAt: '09:41', locale });

    expect(wordsOf(html)).not.toMatch(/undefined|null|false|NaN|: \./);
  }));
