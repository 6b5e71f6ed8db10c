import { useBusyTask } from './mutation';
import { createQueryHook } from './query';
import { readReport, shareReport } from '../actions/report';
import type { Period } from '../core/time/periods';

export const useReport = createQueryHook(['attendance', 'settings'], readReport);

type ShareReport = {
  isBusy: boolean;
  share: (period: Period, withNotes: boolean, name: string | null) => Promise<boolean>;
};

export function useShareReport(): ShareReport {
  const { isBusy, run } = useBusyTask();
  return {
    isBusy,
    share: (period, withNotes, name) =>
      run('Couldn’t export the PDF. Your records are unchanged.', (services) =>
        shareReport(services, period, withNotes, name),
      ),
  };
}
