import { useBusyTask } from './mutation';
import { sharePlanIcs } from '../actions/sharePlan';
import type { Month } from '../core/time/days';

const NOT_SHARED = 'Couldn’t share your plan.';

type PlanSharing = {
  shareText: (text: string) => Promise<boolean>;
  shareCalendar: (month: Month) => Promise<boolean>;
};

export function usePlanSharing(): PlanSharing {
  const { run } = useBusyTask();
  return {
    shareText: (text) => run(NOT_SHARED, ({ files }) => files.shareText(text)),
    shareCalendar: (month) => run(NOT_SHARED, (services) => sharePlanIcs(services, month)),
  };
}
