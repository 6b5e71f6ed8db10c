import type { Figures } from '../figures';
import type { Target } from '../records';

export function countOf(count: number, noun: string, plural = `${noun}s`): string {
  return `${count} ${count === 1 ? noun : plural}`;
}

export function targetText(target: Target): string {
  return target.type === 'percent' ? `${target.value}%` : countOf(target.value, 'day');
}

export function percentText(percent: number | null): string {
  return percent === null ? '–' : `${percent.toFixed(1)}%`;
}

/** "6 of 10 office days", or "6 office days" with no target. */
export function officeDaysText({ office, result }: Figures): string {
  return result
    ? `${result.office} of ${countOf(result.required, 'office day')}`
    : countOf(office, 'office day');
}

/** "a, b and c" */
export function listText(words: string[]): string {
  return [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');
}
