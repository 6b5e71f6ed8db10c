import { readReport, shareReport } from '../actions/report';
import type { Period } from '../core/periods';
import { defineStore } from './base/defineStore';
import { liveView, type LiveView } from './base/liveView';
import { attempt } from './base/write';
import type { Report } from '../core/report/content';

const NOT_SHARED = 'Couldn’t export the PDF. Your records are unchanged.';

type ReportState = LiveView<Report | null> & {
  isSharing: boolean;
  showPeriod: (period: Period) => void;
  share: (period: Period, withNotes: boolean) => Promise<void>;
};

export const useReport = defineStore<ReportState>((tools) => {
  const { services, set, get } = tools;
  let wanted: Period | null = null;

  return {
    ...liveView<Report | null>(
      tools,
      ['attendance', 'settings'],
      () => wanted && readReport(services, wanted),
    ),
    isSharing: false,
    showPeriod(period) {
      wanted = period;
      get().reload();
    },
    async share(period, withNotes) {
      if (get().isSharing) return;
      set({ isSharing: true });
      await attempt(tools, NOT_SHARED, () => shareReport(services, period, withNotes));
      set({ isSharing: false });
    },
  };
});
