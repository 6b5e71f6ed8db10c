import { editDays, type Edit } from './editDays';
import type { Services } from './services';
import { whyNotPlan } from '../core/attendance/dayRules';
import type { Status } from '../core/attendance/types';
import type { Day } from '../core/time/days';
import { upsertPlans } from '../db/plans';

export function planDays(services: Services, dates: Day[], plannedStatus: Status): Edit {
  // Planning a run of days skips booked leave. On its own, such a day can be planned.
  const keepsLeave = plannedStatus !== 'leave' && dates.length > 1;
  return editDays(services, dates, {
    whyNot: (day, today) =>
      keepsLeave && day.kind === 'bookedLeave' ? 'on leave' : whyNotPlan(day, today),
    isNeeded: ({ plan }) => plan?.plannedStatus !== plannedStatus,
    statusOf: () => plannedStatus,
    apply: (tx, days, now) => upsertPlans(tx, days, plannedStatus, now),
  });
}
