import { useBusyTask } from './mutation';
import { createQueryHook } from './query';
import { readReport, shareReportCsv, shareReportPdf } from '../actions/report';
import type { ReportChoices } from '../core/report/choices';
import type { ReportPeriod, TargetHistory } from '../core/report/period';
import { readClock } from '../core/time/clock';
import { firstEntryDate } from '../db/entries';
import { readMetadata } from '../db/metadata';
import { readSettings } from '../db/settings';
import { readTargets } from '../db/targets';

export type ReportSetup = TargetHistory & { name: string | null; asksForName: boolean };

/** What the Report screen needs whichever period it shows. */
export const useReportSetup = createQueryHook(
  ['attendance', 'settings', 'hints'],
  ({ db, clock }): ReportSetup => {
    const name = readSettings(db).reportName;
    return {
      today: readClock(clock).today,
      targets: readTargets(db),
      firstEntry: firstEntryDate(db),
      name,
      asksForName: name === null && !readMetadata(db, 'reportNameAsked'),
    };
  },
);

/** There is no report while the chosen dates are refused. */
export const useReport = createQueryHook(
  ['attendance', 'settings'],
  (services, period: ReportPeriod | undefined) => period && readReport(services, period),
);

type ShareReport = {
  isBusy: boolean;
  sharePdf: (period: ReportPeriod, choices: ReportChoices, name: string | null) => Promise<boolean>;
  shareCsv: (period: ReportPeriod, choices: ReportChoices) => Promise<boolean>;
};

export function useShareReport(): ShareReport {
  const { isBusy, run } = useBusyTask();
  return {
    isBusy,
    sharePdf: (period, choices, name) =>
      run('Couldn’t export the PDF. Your records are unchanged.', (services) =>
        shareReportPdf(services, period, choices, name),
      ),
    shareCsv: (period, choices) =>
      run('Couldn’t export the spreadsheet. Your records are unchanged.', (services) =>
        shareReportCsv(services, period, choices),
      ),
  };
}
