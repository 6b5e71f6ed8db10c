import type { CalendarDay } from './calendar';
import type { Day, Weekday } from './days';
import { parseOptionalText, type Parsed } from './parsed';

export const WEEKEND_MESSAGE = 'Weekend – not logged';
const NOTE_LIMIT = 500;

/** Why the day can't take a new entry, or null when it can. */
export function whyNotLog(day: CalendarDay, today: Day): string | null {
  if (day.entry) return 'That day is already logged.';
  if (day.kind === 'weekend') return WEEKEND_MESSAGE;
  if (day.date > today) return 'A future day can only be planned.';
  return null;
}

/** Why the day can't take a plan, or null when it can. */
export function whyNotPlan(day: CalendarDay, today: Day): string | null {
  if (day.entry) return 'That day is already logged.';
  if (day.kind === 'weekend') return WEEKEND_MESSAGE;
  if (day.kind === 'holiday') return 'A holiday can’t be planned.';
  if (day.date < today) return 'A past day can’t be planned.';
  return null;
}

export function whyNotWeekend(weekendDays: Weekday[]): string | null {
  return new Set(weekendDays).size < 7 ? null : 'Keep at least one working day.';
}

export function parseDayNote(text: string): Parsed<string | null> {
  return parseOptionalText(text, 'note', NOTE_LIMIT);
}
