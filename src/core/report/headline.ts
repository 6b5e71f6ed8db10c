import isEqual from 'fast-deep-equal';

import { shareText } from './figures';
import { rangeTitle } from './period';
import { isMonthByMonth, periodCount } from './tables';
import type { Report } from './types';
import { leaveShortfall } from '../targets/advice';
import { isOnTrack, type JudgedPeriod, type TargetResult } from '../targets/judge';
import { shiftDay } from '../time/days';
import type { Locale } from '../time/locale';
import type { DayRange } from '../time/ranges';
import { countOf, listText } from '../wording/amounts';
import { intervalNoun, periodsMetText, ruleText, verdictText } from '../wording/targets';

function rulesText(periods: JudgedPeriod[]): string {
  const rules = periods
    .map(({ target }) => ruleText(target))
    .filter((rule, index, all) => rule !== all[index - 1]);
  return rules.length > 2 ? 'Under a target that changed' : rules.join(', then ');
}

/** What a target counts, which may be more or fewer than the office days. */
function countedNoun(periods: JudgedPeriod[]): string {
  const differs = periods.some((period) => period.done !== periodCount(period, 'office'));
  return differs ? 'counted day' : 'office day';
}

/** "met, with 9 office days against 8 required" */
function scoreText(result: TargetResult, noun: string): string {
  const verdict = verdictText(result).toLowerCase();
  return `${verdict}, with ${countOf(result.done, noun)} against ${result.required} required`;
}

function oneResultText(period: JudgedPeriod, isPlan: boolean): string {
  const { done, planned, required } = period;
  const noun = countedNoun([period]);
  if (period.isCutShort) return 'not judged, because a change of target cut it short';
  return isPlan
    ? `these plans make ${countOf(done + planned, noun)} against ${required} required`
    : scoreText(period, noun);
}

function manyResultsText(periods: JudgedPeriod[]): string {
  const met = periodsMetText(periods);
  const running = periods.find(({ verdict }) => verdict === 'inProgress');
  const parts = [
    met && `${met.count} ${met.words}`,
    running && `this ${intervalNoun(running.target)} is in progress`,
  ];
  return parts.filter(Boolean).join(', and ') || 'not judged';
}

function manyPlansText(periods: JudgedPeriod[]): string {
  const whole = periods.filter(({ isCutShort }) => !isCutShort);
  const [noun, ...others] = new Set(whole.map(({ target }) => intervalNoun(target)));
  if (!noun) return 'not judged';
  const all = countOf(whole.length, others.length > 0 ? 'period' : noun);
  return `these plans would meet ${whole.filter(isOnTrack).length} of ${all}`;
}

function targetSentence(report: Report, locale: Locale): string {
  const { summary, overlapping, isPlan } = report;
  const periods = report.listedPeriods;
  const [first] = periods;
  if (!first) {
    if (!overlapping[0]) return 'No target was set.';
    const noun = intervalNoun(overlapping[0].target);
    const why = summary.periods.length > 0 ? 'not begun' : `no ${noun} ends in these dates`;
    return `${rulesText(overlapping)}: ${why}.`;
  }
  if (periods.length > 1)
    return `${rulesText(periods)}: ${isPlan ? manyPlansText(periods) : manyResultsText(periods)}.`;

  const dates = isEqual(first.range, summary.range) ? '' : ` (${rangeTitle(first.range, locale)})`;
  return `${ruleText(first.target)}${dates}: ${oneResultText(first, isPlan)}.`;
}

function shareSentence({ summary }: Report, locale: Locale): string {
  if (summary.share.percent === null) return 'No days worked.';
  return `Office attendance: ${shareText(summary, locale)}.`;
}

/** What a manager reads first: the rule, the result and the office's share. */
export function headline(report: Report, locale: Locale): string[] {
  const target = targetSentence(report, locale);
  if (report.isPlan)
    return [`${countOf(report.summary.counts.plannedOffice, 'office day')} planned.`, target];
  return report.hasEntries ? [target, shareSentence(report, locale)] : ['No entries.', target];
}

/** How one period's requirement comes about, and what is left to do. */
function oneResultRemarks(period: JudgedPeriod): (string | false)[] {
  const { target, required, counted, verdict, stillNeeded } = period;
  if (period.isCutShort) return [];
  const days = countOf(periodCount(period, 'countedDays'), 'working day');
  const daysLeft = countOf(periodCount(period, 'daysLeft'), 'working day');
  const isCapped = target.type === 'days' && required < target.value * counted.length;
  return [
    target.type === 'percent' && `Required: ${target.value}% of ${days} not on leave, rounded up.`,
    isCapped && 'The target is capped at the working days.',
    verdict === 'inProgress' && `${stillNeeded} more needed, ${daysLeft} left.`,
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
