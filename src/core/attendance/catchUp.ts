import type { CalendarDay } from './calendar';
import { dayOfMonth, dayOrLastIn, monthOf, shiftMonth, type Day } from '../time/days';

/**
 * The latest unlogged working day of the past month, never from before the first entry.
 * Dismissing a day silences the earlier ones too, but not a day that is missed later.
 */
export function dayToCatchUp(
  days: CalendarDay[],
  today: Day,
  firstEntry: Day | null,
  dismissedAt: Day | null,
): Day | null {
  const latest = days.findLast(({ kind }) => kind === 'unlogged')?.date;
  if (latest === undefined || firstEntry === null || latest < firstEntry) return null;
  // Only a day that has passed can be dismissed, so a later one was stored under a wrong clock.
  if (dismissedAt !== null && latest <= dismissedAt && dismissedAt < today) return null;

  const monthAgo = dayOrLastIn(shiftMonth(monthOf(today), -1), dayOfMonth(today));
  return latest >= monthAgo ? latest : null;
}
