import type { CalendarDay } from '../attendance/calendar';
import { yearOf } from '../time/days';
import type { Locale } from '../time/locale';
import { dayAndMonth, fullDate } from '../wording/dates';

/** How a day got its status: "Auto", "Same day", "Added 16 Sep". Empty if it has none. */
export function recordedText({ date, kind, entry }: CalendarDay, locale: Locale): string {
  if (!entry) return kind === 'leave' || kind === 'bookedLeave' ? 'Booked' : '';
  const { source, recordedOn } = entry;
  if (source === 'auto') return 'Auto';
  if (source === 'import') return 'Imported';
  // Version 1 didn't store the day on which an entry was made.
  if (recordedOn === null) return 'Manual';
  if (recordedOn === date) return 'Same day';

  const format = yearOf(recordedOn) === yearOf(date) ? dayAndMonth : fullDate;
  return `Added ${format(recordedOn, locale, 'abbreviated')}`;
}
