import type { Summary } from '../targets/summary';

export function countOf(count: number, noun: string, plural = `${noun}s`): string {
  return `${count} ${count === 1 ? noun : plural}`;
}

export function percentText(percent: number | null): string {
  return percent === null ? '–' : `${percent.toFixed(1)}%`;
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
