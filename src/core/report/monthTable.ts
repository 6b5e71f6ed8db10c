import isEqual from 'fast-deep-equal';

import { shareText } from './figures';
import { tableOf, type FigureTable } from './figureTable';
import type { Report } from './types';
import type { Summary } from '../targets/summary';
import { isMonthly } from '../targets/types';
import { monthOf, yearOf } from '../time/days';
import type { Locale } from '../time/locale';
import { isWithin, monthRange, type DayRange } from '../time/ranges';
import { fullRangeText, monthName } from '../wording/dates';
import { resultText, targetText } from '../wording/targets';

/** Whether each of the target's periods is one of the report's months, so that one table holds both. */
export function isMonthByMonth({ overlapping, summary, isPlan }: Report): boolean {
  return (
    !isPlan &&
    overlapping.every(
      ({ target, range, isCutShort }) =>
        isMonthly(target) && !isCutShort && isWithin(range, summary.range),
    )
  );
}

function shortMonthTitle(range: DayRange, locale: Locale): string {
  return isEqual(range, monthRange(monthOf(range.first)))
    ? `${monthName(range.first, 'abbreviated')} ${yearOf(range.first)}`
    : fullRangeText(range, locale);
}

export function monthTable(report: Report, locale: Locale): FigureTable {
  const { summary, months } = report;
  const hasTargets = isMonthByMonth(report) && summary.periods.length > 0;
  const countsOtherwise = summary.total?.done !== summary.counts.office;
  const targetCell = (row: Summary): string =>
    row !== summary && row.periods[0] ? targetText(row.periods[0].target) : '–';

  return tableOf<Summary>(
    'Month by month',
    [
      ['Month', (row) => (row === summary ? 'Total' : shortMonthTitle(row.range, locale))],
      ['Working days', ({ counts }) => counts.workingDays],
      ['Office', ({ counts }) => counts.office],
      ['WFH', ({ counts }) => counts.wfh],
      ['Leave', ({ counts }) => counts.leave],
      ['Not logged', ({ counts }) => counts.unlogged],
      report.showsHomeDays && ['Home days', ({ counts }) => counts.homeDays],
      summary.counts.homeHours > 0 && ['Home hours', ({ counts }) => counts.homeHours],
      ['Office %', (row) => shareText(row, locale)],
      hasTargets && ['Target', targetCell],
      hasTargets && countsOtherwise && ['Counted', ({ total }) => total?.done ?? '–'],
      hasTargets && ['Required', ({ total }) => total?.required ?? '–'],
      hasTargets && ['Result', ({ total }) => resultText(total)],
    ],
    months,
    summary,
  );
}
