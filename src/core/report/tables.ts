import type { FigureTable } from './figureTable';
import { isMonthByMonth, monthTable } from './monthTable';
import { intervalTable, periodTable } from './targetTables';
import type { Report } from './types';
import type { Locale } from '../time/locale';

/** The tables between the totals and the days. */
export function figureTables(report: Report, locale: Locale): FigureTable[] {
  const { period, summary, months, isPlan } = report;
  if (months.length > 1 && isMonthByMonth(report)) return [monthTable(report, locale)];

  const tables = [periodTable(report, locale)].filter(({ rows }) => rows.length > 0);
  if (isPlan) return tables;
  const [own] = summary.periods;
  if (period.type === 'target' && own?.target.rolling)
    return [...tables, intervalTable(own, locale)];
  // A few weeks that happen to cross a month's end need no table of months.
  return summary.days.length > 31 ? [...tables, monthTable(report, locale)] : tables;
}
