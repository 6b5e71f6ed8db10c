import { monthName, monthTitle } from './dates';
import { yearOf } from '../time/days';
import { quarterOf, type Period } from '../time/periods';

/** "September 2026", "Q3 2026" or "2026" */
export function periodTitle({ type, first }: Period): string {
  if (type === 'month') return monthTitle(first);
  return type === 'year' ? yearOf(first) : `Q${quarterOf(first)} ${yearOf(first)}`;
}

/** "Sep", "Q3" or "2026" */
export function periodTick({ type, first }: Period): string {
  if (type === 'month') return monthName(first, 'abbreviated');
  return type === 'year' ? yearOf(first) : `Q${quarterOf(first)}`;
}
