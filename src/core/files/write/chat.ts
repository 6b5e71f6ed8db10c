import type { CalendarDay } from '../../attendance/calendar';
import { dayOfMonth } from '../../time/days';
import { monthName, weekdayName } from '../../wording/dates';

/** "In the office in February: Tue 2, Thu 4", for one month's days. Null if none is planned. */
export function chatText(days: CalendarDay[]): string | null {
  const planned = days.filter(({ kind }) => kind === 'planned');
  if (!planned[0]) return null;
  const dates = planned.map(
    ({ date, weekday }) => `${weekdayName(weekday, 'abbreviated')} ${dayOfMonth(date)}`,
  );
  return `In the office in ${monthName(planned[0].date)}: ${dates.join(', ')}`;
}
