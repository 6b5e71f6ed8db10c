import type { CalendarDay } from './calendar';
import { consecutiveDays, daysBetween, type Day, type Weekday } from '../time/days';

/** Adds the dates, or removes them if all of them are selected already. */
export function toggleDates(selection: Day[], dates: Day[]): Day[] {
  const rest = selection.filter((date) => !dates.includes(date));
  return dates.every((date) => selection.includes(date)) ? rest : [...rest, ...dates];
}

/** Adds every day between the two ends of a drag, whichever way it went. */
export function withRun(selection: Day[], a: Day, b: Day): Day[] {
  const [first, last] = a < b ? [a, b] : [b, a];
  const run = consecutiveDays(first, daysBetween(first, last) + 1);
  return [...new Set([...selection, ...run])];
}

/** That weekday's days that are not logged: those that were missed, and those still to come. */
export function datesUnderHeading(days: CalendarDay[], weekday: Weekday, today: Day): Day[] {
  const remains = ({ kind, date, entry }: CalendarDay): boolean =>
    date < today ? kind === 'unlogged' : !entry;
  return days.filter((day) => day.weekday === weekday && remains(day)).map(({ date }) => date);
}

/** The usual office days that are still free: not logged, planned, on leave or a holiday. */
export function usualDatesToPlan(days: CalendarDay[], usualDays: Weekday[]): Day[] {
  return days
    .filter(({ kind, weekday }) => kind === 'open' && usualDays.includes(weekday))
    .map(({ date }) => date);
}
