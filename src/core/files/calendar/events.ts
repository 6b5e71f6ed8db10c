import type ICAL from 'ical.js';

import { loadIcal } from '../libraries';
import { Refusal } from '../refusals';

/** An event as the file gives it. A time is `2027-03-25` or `2027-03-25T00:00:00`, maybe with Z. */
export type CalendarEvent = {
  line: number;
  uid: string;
  title: string;
  start: string;
  end: string | undefined;
  durationSeconds: number;
  /** Of two versions of one event, the later has the higher number. */
  sequence: number;
  isCancelled: boolean;
  /** It moves all later occurrences, or leaves some out by a rule. */
  altersSeries: boolean;
  rules: ICAL.Recur[];
  extraStarts: string[];
  exceptions: string[];
  /** The occurrence of a repeating event, of the same `uid`, that this one takes the place of. */
  replaces: string | undefined;
};

const MAX_PARAMETERS = 1000;
const BEGIN = /^BEGIN:VCALENDAR/im;

export function isCalendar(text: string): boolean {
  return BEGIN.test(text.slice(0, 200));
}

// Reads the raw text. ical.js's Time turns 30 February into March, and resolves zones slowly.
function valuesOf(event: ICAL.Component, name: string): string[] {
  return event.getAllProperties(name).flatMap((property) => {
    // The values follow the property's name, parameters and type.
    return property.toJSON().slice(3).map(String);
  });
}

function describe(event: ICAL.Component, line: number): CalendarEvent {
  const { Duration, Recur } = loadIcal();
  const first = (name: string): string | undefined => valuesOf(event, name)[0];
  const duration = first('duration');
  return {
    line,
    uid: first('uid') ?? '',
    title: first('summary')?.trim() ?? '',
    start: first('dtstart') ?? '',
    end: first('dtend'),
    durationSeconds: duration ? Duration.fromString(duration).toSeconds() : 0,
    sequence: Number(first('sequence')) || 0,
    altersSeries:
      event.hasProperty('exrule') ||
      Boolean(event.getFirstProperty('recurrence-id')?.getParameter('range')),
    isCancelled: first('status')?.toUpperCase() === 'CANCELLED',
    rules: event
      .getAllProperties('rrule')
      .map((property) => property.getFirstValue())
      .filter((rule) => rule instanceof Recur)
      // Holiday feeds write an empty rule for an event that does not repeat.
      .filter(({ freq }) => freq),
    extraStarts: valuesOf(event, 'rdate'),
    exceptions: valuesOf(event, 'exdate'),
    replaces: first('recurrence-id'),
  };
}

/** Without the stray spaces and surrounding text that copying adds. A folded line keeps its spaces. */
function calendarPart(lines: string[]): string {
  return lines
    .map((line, index) => (/^\s+\S/.test(lines[index + 1] ?? '') ? line : line.trimEnd()))
    .slice(
      lines.findIndex((line) => BEGIN.test(line)),
      lines.findLastIndex((line) => line.includes(':')) + 1,
    )
    .join('\n');
}

// The time that ical.js takes grows with the square of their number.
function hasTooManyParameters(property: string): boolean {
  return (property.match(/[^\\];[^;=]*=/g)?.length ?? 0) > MAX_PARAMETERS;
}

function withoutOldVersions(events: CalendarEvent[]): CalendarEvent[] {
  const idOf = ({ uid, replaces, line }: CalendarEvent): string => `${uid || line} ${replaces}`;
  const latest = new Map<string, number>();
  for (const event of events)
    latest.set(idOf(event), Math.max(event.sequence, latest.get(idOf(event)) ?? event.sequence));
  return events.filter((event) => event.sequence === latest.get(idOf(event)));
}

export function parseEvents(text: string): CalendarEvent[] {
  const { Component, design, parse } = loadIcal();
  // Holiday feeds write dates with no VALUE=DATE.
  design.strict = false;

  const lines = text.split('\n');
  const eventLines = lines.flatMap((line, index) => (/^BEGIN:VEVENT/i.test(line) ? index + 1 : []));
  const content = calendarPart(lines);
  const damaged = new Refusal(
    'it is a calendar file that is damaged or was cut short',
    'Export it from your calendar again',
  );
  if (content.split(/\n(?![ \t])/).some(hasTooManyParameters)) throw damaged;

  try {
    const parsed = parse(content);
    const calendars: unknown[][] = typeof parsed[0] === 'string' ? [parsed] : parsed;
    const events = calendars
      .flatMap((calendar) => new Component(calendar).getAllSubcomponents('vevent'))
      .map((event, index) => describe(event, eventLines[index] ?? 1));
    return withoutOldVersions(events);
  } catch {
    throw damaged;
  }
}
