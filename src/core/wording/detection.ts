import type { Arrival, Detection } from '../auto/detection';
import type { CalendarDay } from '../calendar';
import type { Locale } from '../locale';
import { dayTitle, timeText } from './dates';

const RESULTS: Record<Detection['result'], string> = {
  logged: 'logged Office',
  alreadyLogged: 'already logged',
  weekend: 'weekend, not logged',
  holiday: 'holiday, not logged',
  deleted: 'you deleted this day, so it was left',
  outside: 'outside the office',
  unconfirmed: 'an arrival could not be confirmed',
  notSaved: 'you arrived, but it could not be saved',
};

/** What Auto mode last did, for Today's banner. */
export function detectionText(
  today: CalendarDay,
  last: Detection | null,
  arrival: Arrival | null,
  locale: Locale,
): string {
  if (!last) return 'Auto mode is on. Nothing detected yet.';

  const day = last.day === today.date ? '' : `${dayTitle(last.day, locale, 'abbreviated')}, `;
  const check = `Last check ${day}${timeText(last.time, locale)}: ${RESULTS[last.result]}.`;
  if (arrival?.day !== today.date || today.entry?.source !== 'auto') return check;

  const sentences = [
    `Detected at ${timeText(arrival.time, locale)}.`,
    arrival.replacedLeave && 'Your booked leave was removed.',
    last.time !== arrival.time && check,
  ];
  return sentences.filter(Boolean).join(' ');
}
