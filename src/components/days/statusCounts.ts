import { STATUS_LOOKS } from './dayLooks';
import { STATUSES } from '../../core/calendar';
import type { Status } from '../../core/records';
import { KIND_NAMES } from '../../core/wording/days';
import type { Count } from '../UI/Counts';

export function statusCounts(totals: Record<Status, number>): Count[] {
  return STATUSES.map((status) => ({
    label: KIND_NAMES[status],
    value: totals[status],
    tone: STATUS_LOOKS[status].hue,
  }));
}
