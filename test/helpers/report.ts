import { decodeHTML } from 'entities/decode';

import { phoneWith } from './phone';
import { parsePeriodKey } from '../../dev/periodKey';
import { buildReportHtml } from '../../src/actions/report';
import { DEFAULT_CHOICES } from '../../src/core/report/choices';

/** What a reader sees on the page, as one line. */
export function wordsOf(html: string) {
  return decodeHTML(html.replace(/<head>.*<\/head>|<[^>]+>/gs, ' ')).replace(/\s+/g, ' ');
}

export function sharedReport(phone) {
  return wordsOf(phone.files.shared.at(-1).content);
}

export const dates = (first: string, last: string) => ({ type: 'dates', first, last });

/** The PDF's source, as made on 16 September 2026. The period may be a key, such as `2026-Q3`. */
export async function htmlOf(stored, period = '2026-09', choices = {}) {
  const chosen = typeof period === 'string' ? parsePeriodKey(period) : period;
  return buildReportHtml(await phoneWith(stored), chosen, { ...DEFAULT_CHOICES, ...choices });
}

export async function reportOf(...args) {
  return wordsOf(await htmlOf(...args));
}
