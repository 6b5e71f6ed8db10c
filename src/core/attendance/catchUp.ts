import type { CalendarDay } from './calendar';
import { dayOfMonth, dayOrLastIn, monthOf, shiftMonth, type Day } from '../time/days';

type Bounds = { today: Day; firstEntry: Day | null; dismissedAt: Day | null };

/** Dismissing a day silences the earlier ones too, but not a day that is missed later. */
function unloggedDays(days: CalendarDay[], { today, dismissedAt }: Bounds): CalendarDay[] {
  const unlogged = days.filter(({ kind }) => kind === 'unlogged');
  // Only a day that has passed can be dismissed, so a later one was stored under a wrong clock.
  if (dismissedAt === null || dismissedAt >= today) return unlogged;
  return unlogged.filter(({ date }) => date > dismissedAt);
}

/** The earliest day that is still asked about: this day of last month. */
export function catchUpStart(today: Day): Day {
  return dayOrLastIn(shiftMonth(monthOf(today), -1), dayOfMonth(today));
}

/**
 * The latest run of missed days in the past month, never from before the first entry. It goes back
 * to the last day that the user logged, past weekends, booked leave and days that Auto logged.
 */
export function missedDays(days: CalendarDay[], bounds: Bounds): CalendarDay[] {
  const { today, firstEntry } = bounds;
  if (firstEntry === null) return [];

  const start = catchUpStart(today);
  const missed = unloggedDays(days, bounds).filter(
    ({ date }) => date > firstEntry && date >= start,
  );
  const latest = missed.at(-1);
  if (!latest) return [];

  const lastLogged = days.findLast(
    ({ date, entry }) => date < latest.date && entry && entry.source !== 'auto',
  );
  return lastLogged ? missed.filter(({ date }) => date > lastLogged.date) : missed;
}

/** The unlogged days from before the user began to log. */
export function daysBeforeFirstEntry(days: CalendarDay[], bounds: Bounds): CalendarDay[] {
  return unloggedDays(days, bounds).filter(
    ({ date }) => date < (bounds.firstEntry ?? bounds.today),
  );
}
