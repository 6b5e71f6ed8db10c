import { readReport, shareReport } from '../actions/report';
import type { Period } from '../core/periods';
import { defineStore } from './base/defineStore';
import { liveView, type LiveView } from './base/liveView';
import { attemptAlone } from './base/write';
import type { Report } from '../core/report/content';

const NOT_SHARED = 'Couldn’t export the PDF. Your records are unchanged.';

type ReportState = LiveView<Report | null> & {
  isBusy: boolean;
  showPeriod: (period: Period) => void;
  share: (period: Period, withNotes: boolean) => Promise<boolean>;
};

export const useReport = defineStore<ReportState>((tools) => {
  const { services, get } = tools;
  let wanted: Period | null = null;

  return {
    ...liveView<Report | null>(
      tools,
      ['attendance', 'settings'],
      () => wanted && readReport(services, wanted),
    ),
    isBusy: false,
    showPeriod(period) {
      wanted = period;
      get().reload();
    },
    share: (period, withNotes) =>
      attemptAlone(tools, NOT_SHARED, () => shareReport(services, period, withNotes)),
  };
});
