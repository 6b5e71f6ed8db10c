import { dayAndMonth } from './dates';
import type { OfficeShare } from '../attendance/share';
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

/** "a, b and c" */
export function listText(words: string[]): string {
  return [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');
}
