import { secondsInDay } from 'date-fns/constants';

import type { CalendarEvent } from './events';
import { expandRule, isKnownRule } from './repeats';
import { wallClockAt } from '../../time/clock';
import { endOfNextYear, daysBetween, shiftDay, type Day } from '../../time/days';
import type { DayRange } from '../../time/ranges';
import { dayFromParts } from '../dates';
import { MAX_DAYS, tooManyDays } from '../refusals';
import type { SkipCause, Skipped } from '../types';

// A rule that matches no date, such as 30 February, adds no days. So the months are limited too.
const MAX_MONTHS_SEARCHED = 20_000;
const LAST_DAY = '2999-12-31';

type Occurrence = { line: number; title: string; range: DayRange; isRun: boolean };
export type Calendar = { occurrences: Occurrence[]; skipped: Skipped[] };

type WholeDays = { first: Day; length: number };

function writtenDay(time: string): Day | null {
  return dayFromParts(time.slice(0, 4), time.slice(5, 7), time.slice(8, 10));
}

/** Converts a UTC time to the phone's zone. Null for a time that is not in UTC. */
function inPhoneZone(time: string, zone: string): { day: Day; time: string } | null {
  const instant = time.endsWith('Z') && writtenDay(time) ? Date.parse(time) : NaN;
  return Number.isNaN(instant) ? null : wallClockAt(new Date(instant), zone);
}

/** The day that begins at that time, as written or on this phone. Null if none does. */
function dayBeginningAt(time: string, zone: string): Day | null {
  if (time.length === 10 || time.slice(11, 19) === '00:00:00') return writtenDay(time);
  const local = inPhoneZone(time, zone);
  return local?.time === '00:00' ? local.day : null;
}

function wholeDays(event: CalendarEvent, zone: string): WholeDays | SkipCause {
  const { start, end, rules } = event;
  if (event.isCancelled) return 'cancelled';
  if (!writtenDay(start) || (end && !writtenDay(end))) return 'notADate';

  const first = dayBeginningAt(start, zone);
  const dayAfter = end && dayBeginningAt(end, zone);
  if (first === null || dayAfter === null) return 'timed';

  const length = dayAfter ? daysBetween(first, dayAfter) : event.durationSeconds / secondsInDay;
  if (!Number.isInteger(length)) return 'timed';
  if (length < 0) return 'endsBeforeStart';
  if (length > MAX_DAYS) throw tooManyDays();
  if (shiftDay(first, length - 1) > LAST_DAY) return 'notADate';
  // A rule's weekdays belong to the date as written, not to the phone's.
  if (rules.some((rule) => !isKnownRule(rule) || first !== writtenDay(start)))
    return 'unknownRepeat';
  return { first, length: Math.max(1, length) };
}

/** The days of every event, with repeats to the end of next year. */
export function listOccurrences(events: CalendarEvent[], today: Day, zone: string): Calendar {
  const repeatsEnd = endOfNextYear(today);
  const dayOf = (time: string): Day | null => dayBeginningAt(time, zone) ?? writtenDay(time);
  const replaced = new Set(
    events.flatMap(({ uid, replaces }) => (replaces ? `${dayOf(replaces)} ${uid}` : [])),
  );

  const altered = new Set(events.filter((event) => event.altersSeries).map(({ uid }) => uid));

  let monthsSearched = 0;
  function countMonth(): void {
    monthsSearched += 1;
    if (monthsSearched > MAX_MONTHS_SEARCHED) throw tooManyDays();
  }

  function firstDaysOf(event: CalendarEvent, first: Day): Day[] {
    const repeats = event.rules.flatMap((rule) => {
      const until = rule.until?.toString() ?? repeatsEnd;
      // A timed event's rule ends at an instant, which may be on another date here.
      const last = (event.start.length > 10 && inPhoneZone(until, zone)?.day) || until.slice(0, 10);
      return expandRule(rule, first, last < repeatsEnd ? last : repeatsEnd, countMonth);
    });
    const extras = event.extraStarts.flatMap((time) => dayOf(time) ?? []);
    const exceptions = new Set(event.exceptions.map(dayOf));
    return [...new Set([first, ...repeats, ...extras])].filter(
      (day) => !exceptions.has(day) && (event.replaces || !replaced.has(`${day} ${event.uid}`)),
    );
  }

  const calendar: Calendar = { occurrences: [], skipped: [] };
  let dayCount = 0;
  for (const event of events) {
    const { line, title } = event;
    const days = altered.has(event.uid) ? 'unknownRepeat' : wholeDays(event, zone);
    if (typeof days === 'string') {
      calendar.skipped.push({
        line,
        cause: days,
        date: writtenDay(event.start) ?? undefined,
        text: title,
      });
      continue;
    }

    const firstDays = firstDaysOf(event, days.first);
    dayCount += firstDays.length * days.length;
    if (dayCount > MAX_DAYS) throw tooManyDays();
    const isRun = days.length > 1 || event.rules.length > 0;
    for (const first of firstDays) {
      const last = days.length > 1 ? shiftDay(first, days.length - 1) : first;
      calendar.occurrences.push({ line, title, range: { first, last }, isRun });
    }
  }
  return calendar;
}
