import isEqual from 'fast-deep-equal';

import { shareText } from './figures';
import { rangeTitle } from './period';
import type { Report } from './types';
import { isOnTrack, type JudgedPeriod, type TargetResult } from '../targets/judge';
import type { Locale } from '../time/locale';
import { countOf } from '../wording/amounts';
import {
  commonNoun,
  countedNoun,
  intervalNoun,
  periodsMetText,
  ruleText,
  verdictText,
} from '../wording/targets';

function rulesText(periods: JudgedPeriod[]): string {
  const rules = periods
    .map(({ target }) => ruleText(target))
    .filter((rule, index, all) => rule !== all[index - 1]);
  return rules.length > 2 ? 'Under a target that changed' : rules.join(', then ');
}

/** "met, with 9 office days against 8 required" */
export function scoreText(result: TargetResult, noun: string): string {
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
  const noun = commonNoun(whole);
  if (!noun) return 'not judged';
  const all = countOf(whole.length, noun);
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
