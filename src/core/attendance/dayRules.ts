import type { CalendarDay } from './calendar';
import type { DaysOffPattern } from './types';
import { UserError } from '../input/errors';
import { parseOptionalText, type Parsed } from '../input/parsed';
import type { Day, Weekday } from '../time/days';

export const WEEKEND_MESSAGE = 'Weekend – not logged';
export const NOTE_LIMIT = 500;

const REFUSALS = {
  'already logged': 'That day is already logged.',
  weekend: WEEKEND_MESSAGE,
  holiday: 'A holiday can’t be planned, and is logged only on its own.',
  'day off': 'A day off can’t be planned, and is logged only on its own.',
  'on leave': 'Those days are booked as leave.',
  'repeats every week': 'A usual day repeats every week. Plan WFH to skip it.',
  'in the future': 'A future day can only be planned.',
  'in the past': 'A past day can’t be planned.',
};

export type SkipReason = keyof typeof REFUSALS;

/** Why the day can't take a new entry, or null when it can. */
export function whyNotLog(day: CalendarDay, today: Day): SkipReason | null {
  if (day.entry) return 'already logged';
  if (day.kind === 'weekend') return 'weekend';
  return day.date > today ? 'in the future' : null;
}

/** An entry can always be corrected, even on what is now a weekend or a future day. */
export function whyNotSetStatus(day: CalendarDay, today: Day): SkipReason | null {
  return day.entry ? null : whyNotLog(day, today);
}

/** Why the date is no working day, or null when it is one. */
export function whyNotWorked({ kind }: CalendarDay): SkipReason | null {
  if (kind === 'dayOff') return 'day off';
  return kind === 'weekend' || kind === 'holiday' ? kind : null;
}

/** Why the day can't take a plan, or null when it can. */
export function whyNotPlan(day: CalendarDay, today: Day): SkipReason | null {
  if (day.entry) return 'already logged';
  return whyNotWorked(day) ?? (day.date < today ? 'in the past' : null);
}

/** Today can hold a plan, but a screen offers to log it instead. */
export function isPlanOffered(day: CalendarDay, today: Day): boolean {
  return day.date > today && whyNotPlan(day, today) === null;
}

export function assertAllowed(obstacles: (SkipReason | null)[]): void {
  const obstacle = obstacles.find(Boolean);
  if (obstacle) throw new UserError(REFUSALS[obstacle]);
}

export function whyNotWeekend(weekendDays: Weekday[]): string | null {
  return new Set(weekendDays).size < 7 ? null : 'Keep at least one working day.';
}

export function whyNotDaysOff({ weekdays }: DaysOffPattern, weekendDays: Weekday[]): string | null {
  return whyNotWeekend([...weekendDays, ...weekdays]);
}

export function parseDayNote(text: string): Parsed<string | null> {
  return parseOptionalText(text, 'note', NOTE_LIMIT);
}
