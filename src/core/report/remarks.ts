import { scoreText } from './headline';
import { isMonthByMonth } from './monthTable';
import { rangeTitle } from './period';
import type { Report } from './types';
import { leaveShortfall } from '../targets/advice';
import { officeDaysNeeded, type JudgedPeriod } from '../targets/judge';
import { periodCount } from '../targets/score';
import { shiftDay } from '../time/days';
import type { Locale } from '../time/locale';
import type { DayRange } from '../time/ranges';
import { countOf, listText } from '../wording/amounts';
import { countedNoun } from '../wording/targets';

/** How one period's requirement comes about, and what is left to do. */
function oneResultRemarks(period: JudgedPeriod): (string | false)[] {
  const { target, required, counted, verdict } = period;
  if (period.isCutShort) return [];
  const days = countOf(periodCount(period, 'countedDays'), 'working day');
  const daysLeft = countOf(periodCount(period, 'daysLeft'), 'working day');
  const isCapped = target.type === 'days' && required < target.value * counted.length;
  return [
    target.type === 'percent' && `Required: ${target.value}% of ${days} not on leave, rounded up.`,
    isCapped && 'The target is capped at the working days.',
    verdict === 'inProgress' && `${officeDaysNeeded(period)} more needed, ${daysLeft} left.`,
  ];
}

function totalRemark(report: Report): string | null {
  const { total, periods } = report.summary;
  if (!total || periods.length < 2 || !isMonthByMonth(report)) return null;
  return `The ${periods.length} monthly targets added up: ${scoreText(total, countedNoun(periods))}.`;
}

function timeOffRemark(periods: JudgedPeriod[]): string | null {
  const counting = periods.filter(({ target }) => target.timeOffCounts);
  if (counting.length === 0) return null;
  const which = counting.length === periods.length ? 'the target' : 'some of these targets';
  return `Leave and holidays count toward ${which}.`;
}

function shortfallRemark(periods: JudgedPeriod[], locale: Locale): string | null {
  const [first, ...others] = periods.filter((each) => !each.isCutShort && leaveShortfall(each));
  if (!first) return null;
  return others.length === 0
    ? `${leaveShortfall(first)} in ${rangeTitle(first.range, locale)}.`
    : `In ${others.length + 1} periods, leave left too few working days to meet the target.`;
}

/** The parts of the range that none of the periods runs in. The periods must be in order. */
function gapsBetween(periods: JudgedPeriod[], range: DayRange): DayRange[] {
  const gaps: DayRange[] = [];
  let first = range.first;
  for (const { interval } of periods) {
    if (first < interval.first) gaps.push({ first, last: shiftDay(interval.first, -1) });
    first = shiftDay(interval.last, 1);
  }
  return first <= range.last ? [...gaps, { first, last: range.last }] : gaps;
}

function noTargetRemark({ period, overlapping, summary }: Report, locale: Locale): string | null {
  if (period.type === 'target' || overlapping.length === 0) return null;
  const gaps = gapsBetween(overlapping, summary.range).map((gap) => rangeTitle(gap, locale));
  return gaps.length > 0 ? `No target was set for ${listText(gaps)}.` : null;
}

/** The sentences under the headline. */
export function headlineRemarks(report: Report, locale: Locale): string {
  const periods = report.listedPeriods;
  const remarks = [
    ...(periods.length === 1 ? periods.flatMap(oneResultRemarks) : []),
    totalRemark(report),
    timeOffRemark(periods),
    shortfallRemark(periods, locale),
    noTargetRemark(report, locale),
  ];
  return remarks.filter(Boolean).join(' ');
}
