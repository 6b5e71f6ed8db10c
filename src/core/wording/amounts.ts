import { dayAndMonth } from './dates';
import type { OfficeShare } from '../attendance/share';
import type { Summary } from '../targets/summary';
import type { Locale } from '../time/locale';

export function countOf(count: number, noun: string, plural = `${noun}s`): string {
  return `${count} ${count === 1 ? noun : plural}`;
}

export function percentText(percent: number | null): string {
  return percent === null ? '–' : `${percent.toFixed(1)}%`;
}

/** What marks a partial share: "so far" or "since 17 Nov". Null for a whole period's. */
export function shareQualifier({ isPartial, since }: OfficeShare, locale: Locale): string | null {
  if (since) return `since ${dayAndMonth(since, locale, 'abbreviated')}`;
  return isPartial ? 'so far' : null;
}

/** "6 of 10 office days", or "6 office days" with no target. */
export function officeDaysText({ counts, total }: Pick<Summary, 'counts' | 'total'>): string {
  return total
    ? `${total.done} of ${countOf(total.required, 'office day')}`
    : countOf(counts.office, 'office day');
}

/** "a, b and c" */
export function listText(words: string[]): string {
  return [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');
}
