import { readAttendance } from './attendance';
import { tryBookkeeping } from './bookkeeping';
import { commit } from './commit';
import type { Services } from './services';
import { shareFile } from './sharing';
import { withTimeout } from './timeout';
import { csvText } from '../core/files/write/csv';
import { UserError } from '../core/input/errors';
import { buildReport } from '../core/report/build';
import { DEFAULT_CHOICES, type ReportChoices } from '../core/report/choices';
import { listedDays } from '../core/report/days';
import { reportHtml } from '../core/report/html';
import { paperFor } from '../core/report/paper';
import { reportFileName, reportRange, type ReportPeriod } from '../core/report/period';
import type { Report } from '../core/report/types';
import { readClock } from '../core/time/clock';
import { readMetadata, writeMetadata } from '../db/metadata';
import { readSettings } from '../db/settings';

// Long enough for five years on a slow phone. Backups and erasing wait for the printer.
const PRINT_TIMEOUT_MS = 60_000;

export function readReport({ db, clock }: Services, period: ReportPeriod): Report {
  const attendance = readAttendance(db, reportRange(period), readClock(clock).today);
  return buildReport(period, attendance, readSettings(db));
}

export function buildReportHtml(
  services: Services,
  period: ReportPeriod,
  choices = DEFAULT_CHOICES,
  name = readSettings(services.db).reportName,
): string {
  const locale = services.readLocale();
  return reportHtml(readReport(services, period), {
    name,
    choices,
    madeAt: readClock(services.clock).time,
    locale,
    cssPaper: services.printer.needsCssPaper ? paperFor(locale.region) : null,
    printerScale: services.printer.scale,
  });
}

export function buildReportCsv(
  services: Services,
  period: ReportPeriod,
  choices = DEFAULT_CHOICES,
): string {
  return csvText(listedDays(readReport(services, period)), choices, services.readLocale());
}

async function print({ printer, readLocale }: Services, html: string): Promise<string> {
  const printing = printer.print(html, paperFor(readLocale().region));
  const pdf = await withTimeout(PRINT_TIMEOUT_MS, printing);
  if (pdf === null) throw new UserError('The PDF took too long to make. Try again.');
  return pdf;
}

function markNameAsked(services: Services): void {
  if (readMetadata(services.db, 'reportNameAsked')) return;
  tryBookkeeping(services, () =>
    commit(services, 'hints', (tx) => writeMetadata(tx, 'reportNameAsked', true)),
  );
}

export async function shareReportPdf(
  services: Services,
  period: ReportPeriod,
  choices: ReportChoices,
  name: string | null,
): Promise<void> {
  const html = buildReportHtml(services, period, choices, name);
  await shareFile(services, `${reportFileName(period)}.pdf`, () => print(services, html), 'pdf');
  markNameAsked(services);
}

export async function shareReportCsv(
  services: Services,
  period: ReportPeriod,
  choices: ReportChoices,
): Promise<void> {
  const build = async (): Promise<string> => buildReportCsv(services, period, choices);
  await shareFile(services, `${reportFileName(period)}.csv`, build, 'csv');
}
