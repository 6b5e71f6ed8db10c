import { countOf } from './amounts';
import { dayAndMonth, dayRangeText, fullRangeText, monthName, monthTitle } from './dates';
import type { DayCounts } from '../attendance/counts';
import type { JudgedPeriod, TargetResult } from '../targets/judge';
import type { TargetPeriod } from '../targets/periods';
import { periodCount } from '../targets/score';
import type { Target, TargetAmount, TargetRule, TargetSchedule } from '../targets/types';
import { monthOf, yearOf, type Day } from '../time/days';
import type { Locale } from '../time/locale';
import { isInRange, type DayRange } from '../time/ranges';

type Shape = Omit<TargetSchedule, 'from'>;

/** "week", "month", "quarter" or "year". Null for a length that has no name. */
function periodNoun({ unit, length, rolling }: Shape): string | null {
  if (rolling || length === 1) return unit;
  if (unit === 'month' && length === 3) return 'quarter';
  return unit === 'month' && length === 12 ? 'year' : null;
}

/** What a target steps by: its period, or a rolling one's week or month. */
export function intervalNoun(schedule: Shape): string {
  return periodNoun(schedule) ?? 'period';
}

/** The noun that all the periods share, or "period" if they differ. Null if there are none. */
export function commonNoun(periods: TargetPeriod[]): string | null {
  const nouns = [...new Set(periods.map(({ target }) => intervalNoun(target)))];
  return nouns.length > 1 ? 'period' : (nouns[0] ?? null);
}

function amountText({ type, value }: TargetAmount): string {
  return type === 'percent' ? `${value}%` : countOf(value, 'day');
}

/** "12 days", "60%" or, for an average, "3 a week". */
export function targetText(target: Target): string {
  return target.rolling && target.type === 'days'
    ? `${target.value} a ${target.unit}`
    : amountText(target);
}

/** "39 days a quarter", or "3 days a week, on average over the best 8 of the last 12 weeks". */
export function ruleText(target: TargetRule): string {
  const { type, unit, length, rolling, best } = target;
  const amount = amountText(target);
  const span = countOf(length, unit);
  const noun = periodNoun(target);

  if (!rolling) return noun ? `${amount} a ${noun}` : `${amount} every ${span}`;
  if (type === 'percent') return `${amount} over the last ${span}`;
  const bestOf = best === null ? '' : `the best ${best} of `;
  return `${amount} a ${unit}, on average over ${bestOf}the last ${span}`;
}

/** "September 2026", "Nov 2026 to Jan 2027" or "14 to 20 Sep 2026". */
export function intervalTitle(unit: Shape['unit'], range: DayRange, locale: Locale): string {
  const { first, last } = range;
  if (unit === 'week') return fullRangeText(range, locale);
  if (monthOf(first) === monthOf(last)) return monthTitle(monthOf(first));
  const firstYear = yearOf(first) === yearOf(last) ? '' : ` ${yearOf(first)}`;
  return `${monthName(first, 'abbreviated')}${firstYear} to ${monthName(last, 'abbreviated')} ${yearOf(last)}`;
}

/** A period's short name: "September", "This week", "Nov to Jan" or "Best 8 of 12". */
export function periodName(
  { target, range, interval }: TargetPeriod,
  today: Day,
  locale: Locale,
): string {
  const { unit, length, rolling, best } = target;
  const isRunning = isInRange(today, interval);
  if (rolling && isRunning)
    return best === null ? `Last ${countOf(length, unit)}` : `Best ${best} of ${length}`;
  if (unit === 'week') return length === 1 && isRunning ? 'This week' : dayRangeText(range, locale);
  if (monthOf(range.first) === monthOf(range.last)) return monthName(range.first);
  return `${monthName(range.first, 'abbreviated')} to ${monthName(range.last, 'abbreviated')}`;
}

/** "These plans fall short in the week to 7 Feb" */
export function shortfallText({ target, range: { last } }: TargetPeriod, locale: Locale): string {
  const noun = intervalNoun(target);
  const when =
    noun === 'month'
      ? monthName(last)
      : `the ${noun} to ${dayAndMonth(last, locale, 'abbreviated')}`;
  return `These plans fall short in ${when}`;
}

const VERDICTS = { met: 'Met', inProgress: 'In progress', notMet: 'Not met' };

export function verdictText(result: TargetResult | null): string {
  if (!result) return 'No target';
  return result.verdict ? VERDICTS[result.verdict] : 'Not judged';
}

/** "11 of 12" and "weeks met", over the periods that are met or missed. Null if there are none. */
export function periodsMetText(periods: JudgedPeriod[]): { count: string; words: string } | null {
  const decided = periods.filter(({ verdict }) => verdict === 'met' || verdict === 'notMet');
  const noun = commonNoun(decided);
  if (!noun) return null;
  return {
    count: `${decided.filter(({ verdict }) => verdict === 'met').length} of ${decided.length}`,
    words: `${noun}${decided.length > 1 ? 's' : ''} met`,
  };
}

/** The verdict, or why there is none. */
export function resultText(result: (TargetResult & { isCutShort?: boolean }) | null): string {
  if (!result || result.verdict) return verdictText(result);
  return result.isCutShort ? 'Cut short' : 'Not begun';
}

/** "6 of 10", or just "6" for a period that was cut short, which requires nothing. */
export function doneText({
  done,
  required,
  isCutShort,
}: TargetResult & { isCutShort?: boolean }): string {
  return isCutShort ? `${done}` : `${done} of ${required}`;
}

/** What a target counts, which may be more or fewer than the office days. */
export function countedNoun(periods: JudgedPeriod[]): string {
  const differs = periods.some((period) => period.done !== periodCount(period, 'office'));
  return differs ? 'counted day' : 'office day';
}

/** "6 of 10 office days", "5 of 3 counted days", or "6 office days" if none are required. */
export function progressText(period: JudgedPeriod | null, { office }: DayCounts): string {
  return period && !period.isCutShort
    ? `${period.done} of ${countOf(period.required, countedNoun([period]))}`
    : countOf(office, 'office day');
}
