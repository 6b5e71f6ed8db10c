import type { CalendarDay } from '../../core/attendance/calendar';

/** The day under a point given as shares of the grid, or the nearest one if that cell is blank. */
export function dayAt(
  weeks: (CalendarDay | null)[][],
  across: number,
  down: number,
): CalendarDay | undefined {
  const indexAt = (share: number, count: number): number =>
    Math.max(0, Math.min(count - 1, Math.floor(share * count)));
  const week = weeks[indexAt(down, weeks.length)] ?? [];
  const days = week.filter((day) => day !== null);
  return week[indexAt(across, 7)] ?? (week[0] === null ? days[0] : days.at(-1));
}
