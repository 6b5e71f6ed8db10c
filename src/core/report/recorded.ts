import type { CalendarDay } from '../attendance/calendar';
import type { DayEntry } from '../attendance/types';
import { shiftDay, yearOf } from '../time/days';
import type { Locale } from '../time/locale';
import { shortDate, timeText } from '../wording/dates';

const MEANINGS = {
  Auto: 'the phone detected the saved office.',
  'Same day': 'entered by hand on the day.',
  Added: 'entered or last changed by hand on the date given.',
  Manual: 'entered by hand.',
  Imported: 'read from a file.',
  Booked: 'leave entered in advance.',
};

type Method = keyof typeof MEANINGS;

/** By noon UTC on the next day, a date has ended in every time zone. */
function wasCreatedLater({ date, createdAt }: DayEntry): boolean {
  return !createdAt.startsWith(date) && createdAt >= `${shiftDay(date, 1)}T12:00`;
}

function methodOf({ kind, entry }: CalendarDay): Method | null {
  if (!entry) return kind === 'leave' || kind === 'bookedLeave' ? 'Booked' : null;
  if (entry.source === 'auto') return 'Auto';
  if (entry.source === 'import') return 'Imported';
  // Version 1 stored only UTC stamps. They can show that a day was added later, but not that its
  // status was set on the day.
  if (entry.recordedOn === null) return wasCreatedLater(entry) ? 'Added' : 'Manual';
  return entry.recordedOn === entry.date ? 'Same day' : 'Added';
}

function addedText({ date, recordedOn, createdAt }: DayEntry, locale: Locale): string {
  if (recordedOn) return `Added ${shortDate(recordedOn, yearOf(date), locale)}`;
  return `Added ${shortDate(createdAt.slice(0, 10), yearOf(date), locale)} (UTC)`;
}

/** How a day got its status: "Auto", "Same day", "Added 16 Sep". Empty if it has none. */
export function recordedText(day: CalendarDay, locale: Locale): string {
  const method = methodOf(day);
  return day.entry && method === 'Added' ? addedText(day.entry, locale) : (method ?? '');
}

function timesText({ arrivedAt, leftAt }: DayEntry, locale: Locale): string | null {
  if (arrivedAt && leftAt) return `${timeText(arrivedAt, locale)} to ${timeText(leftAt, locale)}`;
  if (arrivedAt) return `arrived ${timeText(arrivedAt, locale)}`;
  return leftAt && `left ${timeText(leftAt, locale)}`;
}

/** The same with what Auto mode saw: "Auto, 08:47 to 17:12, Head office". */
export function recordedWithVisitText(day: CalendarDay, locale: Locale): string {
  const { entry } = day;
  const recorded = recordedText(day, locale);
  const visit = entry && [timesText(entry, locale), entry.officeName].filter(Boolean).join(', ');
  if (!visit) return recorded;
  // A detected day keeps its visit when the user then makes it a half day.
  return entry.source === 'manual' ? `${recorded}; detected: ${visit}` : `${recorded}, ${visit}`;
}

/** Explains the words that these days use. */
export function recordedLegend(days: CalendarDay[]): string {
  const used = new Set<string | null>(days.map(methodOf));
  return Object.entries(MEANINGS)
    .filter(([method]) => used.has(method))
    .map(([method, meaning]) => `${method}: ${meaning}`)
    .join(' ');
}
