import { STATUS_LOOKS } from './dayLooks';
import { STATUSES, type Status } from '../../core/attendance/types';
import { KIND_NAMES } from '../../core/wording/days';
import type { Count } from '../UI/Counts';

export function statusCounts(totals: Record<Status, number>): Count[] {
  return STATUSES.map((status) => ({
    label: KIND_NAMES[status],
    value: totals[status],
    tone: STATUS_LOOKS[status].hue,
  }));
}
