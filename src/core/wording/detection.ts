import { dayTitle, timeText } from './dates';
import type { CalendarDay } from '../attendance/calendar';
import type { DayEntry } from '../attendance/types';
import type { Arrival, Detection } from '../auto/detection';
import type { Locale } from '../time/locale';

/** What a check saw. That stays true whatever becomes of the day. */
function sightingText({ result }: Detection): string {
  switch (result) {
    case 'left':
      return 'left the office';
    case 'passedBy':
      return 'only passing the office';
    case 'outside':
      return 'outside the office';
    case 'unconfirmed':
      return 'an arrival could not be confirmed';
    default:
      return 'at the office';
  }
}

/** What a check did to today, or null if the day has changed since. */
function outcomeText(
  { day, result }: Detection,
  { date, kind, entry }: CalendarDay,
): string | null {
  if (day !== date) return null;
  if (result === 'logged' && entry?.source === 'auto') return 'logged Office';
  if (result === 'alreadyLogged' && entry) return 'already logged';
  if (result === 'weekend' && kind === 'weekend') return 'weekend, not logged';
  if (result === 'dayOff' && kind === 'dayOff') return 'day off, not logged';
  if (result === 'holiday' && kind === 'holiday') return 'holiday, not logged';
  if (result === 'deleted' && !entry) return 'you deleted this day, so it was left';
  if (result === 'notSaved' && !entry) return 'you arrived, but it could not be saved';
  return null;
}

/** What Auto mode last did, for Today's banner. */
export function detectionText(
  today: CalendarDay,
  last: Detection | null,
  arrival: Arrival | null,
  locale: Locale,
): string {
  const detected = today.entry?.source === 'auto' ? today.entry : null;
  if (!last) return detected ? 'Auto mode is on.' : 'Auto mode is on. Nothing detected yet.';

  const day = last.day === today.date ? '' : `${dayTitle(last.day, locale, 'abbreviated')}, `;
  const result = outcomeText(last, today) ?? sightingText(last);
  const check = `Last check ${day}${timeText(last.time, locale)}: ${result}.`;
  if (!detected || arrival?.day !== today.date) return check;

  const time = detected.arrivedAt ?? arrival.time;
  const first = `Detected at ${timeText(time, locale)}.`;
  return last.time === time ? first : `${first} ${check}`;
}

/** "Head office · arrived 08:52 · left 17:31", or as much of that as the entry holds. */
export function visitText({ officeName, arrivedAt, leftAt }: DayEntry, locale: Locale): string {
  const parts = [
    officeName,
    arrivedAt && `arrived ${timeText(arrivedAt, locale)}`,
    leftAt && `left ${timeText(leftAt, locale)}`,
  ];
  return parts.filter(Boolean).join(' · ');
}
