import { decodeText } from '../../src/core/files/decode';
import { parseSource, readSource } from '../../src/core/files/source';

export const lines = (...rows: string[]) => rows.join('\n');

/** Each event is given as its lines, with spaces between them. */
export function calendarOf(...events: string[]) {
  const body = events.flatMap((event) => ['BEGIN:VEVENT', ...event.split(' '), 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', ...body, 'END:VCALENDAR'].join('\r\n');
}

/** Reads a table or a calendar on 16 September 2026, in London. */
export function readFile(content: string | Uint8Array, answers = {}, untickedTitles = []) {
  const clock = { now: () => new Date('2026-09-16T09:00Z'), timeZone: () => 'Europe/London' };
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const source = parseSource(decodeText(bytes), clock);
  return readSource(source, { answers, untickedTitles }, { dayFirst: true });
}

/** "2026-03-02 office+leave" for each date. */
export function daysIn(content: string, answers = {}) {
  const { file, open } = readFile(content, answers);
  if (!file) throw new Error(`Still open: ${open.map(({ text }) => text)}`);
  return file.days
    .map(
      ({ date, content: { status, otherHalf } }) =>
        `${date} ${[status, otherHalf].filter(Boolean).join('+')}`,
    )
    .sort();
}

/** "3 noStatus" for each skipped line. */
export function skippedIn(content: string, answers = {}) {
  return readFile(content, answers).file.skipped.map(({ line, cause }) => `${line} ${cause}`);
}

export function questionsOn(content: string, answers = {}) {
  return readFile(content, answers).open.map(({ text }) => text);
}

/** What the file's first day holds. */
export const contentOf = (text, answers) => readFile(text, answers).file.days[0].content;
