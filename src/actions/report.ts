import { readAttendance } from './attendance';
import type { Services } from './services';
import { shareFile } from './sharing';
import type { Report } from '../core/report/content';
import { reportHtml } from '../core/report/html';
import { paperFor } from '../core/report/paper';
import { summarize } from '../core/targets/summary';
import { readClock } from '../core/time/clock';
import { eachMonth, monthOf } from '../core/time/days';
import {
  lastMonthOf,
  periodAround,
  periodKey,
  periodRange,
  type Period,
} from '../core/time/periods';
import { monthRange } from '../core/time/ranges';
import { firstEntryDate } from '../db/entries';
import { readSettings } from '../db/settings';

export function readReport({ db, clock }: Services, chosen?: Period): Report {
  const { today } = readClock(clock);
  const period = chosen ?? periodAround(monthOf(today), 'month');
  const range = periodRange(period);
  const attendance = readAttendance(db, range, today);
  return {
    period,
    today,
    firstEntry: firstEntryDate(db),
    summary: summarize(attendance, range),
    months: eachMonth(period.first, lastMonthOf(period)).map((month) =>
      summarize(attendance, monthRange(month)),
    ),
  };
}

export function buildReportHtml(
  services: Services,
  period: Period,
  withNotes: boolean,
  name: string | null = readSettings(services.db).reportName,
): string {
  const locale = services.readLocale();
  return reportHtml(readReport(services, period), {
    name,
    withNotes,
    madeAt: readClock(services.clock).time,
    locale,
    cssPaper: services.printer.needsCssPaper ? paperFor(locale.region) : null,
  });
}

export async function shareReport(
  services: Services,
  period: Period,
  withNotes: boolean,
  name: string | null,
): Promise<void> {
  const { printer, readLocale } = services;
  const html = buildReportHtml(services, period, withNotes, name);
  const print = (): Promise<string> => printer.print(html, paperFor(readLocale().region));
  await shareFile(services, `lanyard-${periodKey(period)}.pdf`, print, 'pdf');
}
