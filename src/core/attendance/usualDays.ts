import type { CalendarDay } from './calendar';
import type { DayStatus, Status } from './types';
import type { Day, Weekday } from '../time/days';

/** The weekdays that are neither weekend nor off on at least one of the days. */
export function workingWeekdays(days: CalendarDay[]): Weekday[] {
  const working = days.filter(({ kind, dayOff }) => kind !== 'weekend' && !dayOff);
  return [...new Set(working.map(({ weekday }) => weekday))];
}

/** A stored usual day is ignored while it is a weekend day or a weekly day off. */
export function workedUsualDays(usualDays: Weekday[], days: CalendarDay[]): Weekday[] {
  const working = workingWeekdays(days);
  return usualDays.filter((weekday) => working.includes(weekday));
}

/**
 * What "As usual" logs: each day's plan, or else Office on usual days and WFH on the rest. It is
 * empty if that would be a guess, because nothing says which days were spent in the office.
 */
export function usualStatuses(days: CalendarDay[], usualDays: Weekday[]): DayStatus[] {
  const hasBasis =
    usualDays.length > 0 ||
    days.some(({ plan }) => plan?.plannedStatus === 'office') ||
    days.every(({ plan }) => plan);
  if (!hasBasis) return [];

  return days.map(({ date, weekday, plan }) => ({
    date,
    status: plan?.plannedStatus ?? (usualDays.includes(weekday) ? 'office' : 'wfh'),
  }));
}

/** The days that the user says went differently. Null leaves one unlogged. */
export type Corrections = Partial<Record<Day, Status | null>>;

/** What to log on the unlogged ones of the days: as usual, apart from the corrections. */
export function statusesToFill(
  days: CalendarDay[],
  usualDays: Weekday[],
  corrections: Corrections,
): DayStatus[] {
  const unlogged = days.filter(({ kind }) => kind === 'unlogged');
  const usual = usualStatuses(unlogged, usualDays).map(({ date, status }) => [date, status]);
  const chosen: Corrections = { ...Object.fromEntries(usual), ...corrections };

  return unlogged.flatMap(({ date }) => {
    const status = chosen[date];
    return status ? { date, status } : [];
  });
}
