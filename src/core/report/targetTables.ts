import { tableOf, type Cell, type FigureTable } from './figureTable';
import { rangeTitle } from './period';
import type { Report } from './types';
import type { JudgedPeriod } from '../targets/judge';
import { periodCount, scorePeriod, type CountedInterval } from '../targets/score';
import type { Target } from '../targets/types';
import type { Locale } from '../time/locale';
import { isWithin } from '../time/ranges';
import { countOf } from '../wording/amounts';
import { resultText, targetText } from '../wording/targets';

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

export function periodTable(report: Report, locale: Locale): FigureTable {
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
export function intervalTable(period: JudgedPeriod, locale: Locale): FigureTable {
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
