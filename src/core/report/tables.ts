import isEqual from 'fast-deep-equal';

import { shareText } from './figures';
import { rangeTitle } from './period';
import type { Report } from './types';
import type { JudgedPeriod, TargetResult } from '../targets/judge';
import { scorePeriod, type CountedInterval } from '../targets/score';
import type { Summary } from '../targets/summary';
import { isMonthly, type Target } from '../targets/types';
import { monthOf, yearOf } from '../time/days';
import type { Locale } from '../time/locale';
import { isInRange, monthRange, type DayRange } from '../time/ranges';
import { countOf } from '../wording/amounts';
import { fullRangeText, monthName } from '../wording/dates';
import { targetText, verdictText } from '../wording/targets';

type Cell = string | number;

/** A table of figures. Its first column names the row. */
export type FigureTable = {
  title: string;
  headings: string[];
  rows: Cell[][];
  total?: Cell[];
  remarks?: string;
};

/** A heading and how to fill its cells, or false for a column that this report leaves out. */
type Column<Row> = [heading: string, cell: (row: Row) => Cell] | false;

function tableOf<Row>(
  title: string,
  columns: Column<Row>[],
  rows: Row[],
  total?: Row,
): FigureTable {
  const shown = columns.filter((column) => column !== false);
  const cellsOf = (row: Row): Cell[] => shown.map(([, cell]) => cell(row));
  return {
    title,
    headings: shown.map(([heading]) => heading),
    rows: rows.map(cellsOf),
    total: total && cellsOf(total),
  };
}

export function periodCount(
  { intervals }: JudgedPeriod,
  name: 'workingDays' | 'countedDays' | 'office' | 'leave' | 'holidays' | 'daysLeft',
): number {
  return intervals.reduce((sum, { counts }) => sum + counts[name], 0);
}

/** The verdict, or why there is none. */
export function resultText(result: (TargetResult & { isCutShort?: boolean }) | null): string {
  if (!result || result.verdict) return verdictText(result);
  return result.isCutShort ? 'Cut short' : 'Not begun';
}

function isWithin({ first, last }: DayRange, outer: DayRange): boolean {
  return isInRange(first, outer) && isInRange(last, outer);
}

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

function monthTable(report: Report, locale: Locale): FigureTable {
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

/** Says where a period's days and the report's differ. */
function periodRemarks(report: Report, locale: Locale): string {
  const { summary, overlapping, isPlan, today } = report;
  const begun = overlapping.filter(({ interval }) => isPlan || interval.first <= today);
  const remarks = begun.map((period) => {
    const { target, range, interval, isCutShort } = period;
    const title = rangeTitle(interval, locale);
    if (!summary.periods.includes(period))
      return `${title} ends after these dates, so it is left out.`;
    if (isCutShort) return 'A period that a change of target cut short is not judged.';
    if (isWithin(range, summary.range)) return null;
    return target.rolling
      ? `Each ${target.unit} is judged with up to ${countOf(target.length - 1, target.unit)} before it, also outside these dates.`
      : `${title} is counted whole, with its days outside these dates.`;
  });
  return [...new Set(remarks)].filter(Boolean).join(' ');
}

function shortRuleText(target: Target): string {
  return targetText(target) + (target.best === null ? '' : `, best ${target.best}`);
}

function periodTable(report: Report, locale: Locale): FigureTable {
  const { listedPeriods, isPlan } = report;
  const countsTimeOff = listedPeriods.some(({ target }) => target.timeOffCounts);
  const countsBest = listedPeriods.some(({ target }) => target.best !== null);
  const table = tableOf<JudgedPeriod>(
    'Target',
    [
      ['Period', ({ range }) => rangeTitle(range, locale)],
      ['Target', ({ target }) => shortRuleText(target)],
      ['Working days', (period) => periodCount(period, 'workingDays')],
      !isPlan && ['Office', (period) => periodCount(period, 'office')],
      ['Leave', (period) => periodCount(period, 'leave')],
      countsTimeOff && ['Holidays', (period) => periodCount(period, 'holidays')],
      !isPlan && (countsTimeOff || countsBest) && ['Counted', ({ done }) => done],
      isPlan && ['Counted with plans', ({ done, planned }) => done + planned],
      ['Required', ({ required, isCutShort }) => (isCutShort ? '–' : required)],
      !isPlan && ['Result', resultText],
    ],
    listedPeriods,
  );
  return { ...table, remarks: periodRemarks(report, locale) };
}

/** The weeks or months of a rolling period, and what each adds to it. */
function intervalTable(period: JudgedPeriod, locale: Locale): FigureTable {
  const { target, intervals, counted } = period;
  const unit = target.unit === 'week' ? 'Week' : 'Month';
  const countedCell = (interval: CountedInterval): Cell =>
    counted.some(({ first }) => first === interval.first)
      ? scorePeriod({ target, intervals: [interval] }).done
      : `Not in the best ${target.best}`;

  return tableOf<CountedInterval>(
    `${unit} by ${target.unit}`,
    [
      [unit, (interval) => rangeTitle(interval, locale)],
      ['Working days', ({ counts }) => counts.workingDays],
      ['Office', ({ counts }) => counts.office],
      ['WFH', ({ counts }) => counts.wfh],
      ['Leave', ({ counts }) => counts.leave],
      target.timeOffCounts && ['Holidays', ({ counts }) => counts.holidays],
      ['Not logged', ({ counts }) => counts.unlogged],
      ['Counted', countedCell],
    ],
    intervals,
  );
}

/** The tables between the totals and the days. */
export function figureTables(report: Report, locale: Locale): FigureTable[] {
  const { period, summary, months, isPlan } = report;
  if (months.length > 1 && isMonthByMonth(report)) return [monthTable(report, locale)];

  const tables = [periodTable(report, locale)].filter(({ rows }) => rows.length > 0);
  if (isPlan) return tables;
  const [own] = summary.periods;
  if (period.type === 'target' && own?.target.rolling)
    return [...tables, intervalTable(own, locale)];
  // A few weeks that happen to cross a month's end need no table of months.
  return summary.days.length > 31 ? [...tables, monthTable(report, locale)] : tables;
}
