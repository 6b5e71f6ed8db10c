import { phoneWith } from './phone';
import { wordsOf } from './report';
import { parsePeriodKey } from '../../dev/periodKey';
import { buildReportHtml } from '../../src/actions/report';
import { DEFAULT_CHOICES } from '../../src/core/report/choices';

export const dates = (first: string, last: string) => ({ type: 'dates', first, last });

/** The PDF's source, as made on 16 September 2026. The period may be a key, such as `2026-Q3`. */
export async function htmlOf(stored, period = '2026-09', choices = {}) {
  const chosen = typeof period === 'string' ? parsePeriodKey(period) : period;
  return buildReportHtml(await phoneWith(stored), chosen, { ...DEFAULT_CHOICES, ...choices });
}

export async function reportOf(...args) {
  return wordsOf(await htmlOf(...args));
}
