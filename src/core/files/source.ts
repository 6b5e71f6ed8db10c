import { isCalendar, parseEvents } from './calendar/events';
import { listOccurrences, type Calendar } from './calendar/occurrences';
import { readCalendar } from './calendar/read';
import { toFileDays } from './fileDays';
import { collectQuestions, type Answers, type Question } from './questions';
import { assertSize, Refusal } from './refusals';
import type { Table } from './table/columns';
import { findTable } from './table/layout';
import { readTable } from './table/read';
import { splitRows } from './table/rows';
import type { FileDays } from './types';
import { readClock, type Clock } from '../time/clock';
import type { Locale } from '../time/locale';

/** A table or a calendar, parsed as far as it can be without asking anything. */
export type DaySource = { table: Table; calendar?: never } | { table?: never; calendar: Calendar };

export type Reading = {
  /** Those that are answered too. An answer can bring more. */
  questions: Question[];
  open: Question[];
  /** Null until every question is answered. */
  file: FileDays | null;
  refusal?: string;
};

export function parseSource(raw: string, clock: Clock): DaySource {
  assertSize(raw.length);
  const text = raw.replace(/\r\n?/g, '\n').replace(/[\0\ufeff]/g, '');
  if (text.trim() === '') throw new Refusal('it is empty', 'Save it again, or paste the rows');

  return isCalendar(text)
    ? { calendar: listOccurrences(parseEvents(text), readClock(clock).today, clock.timeZone()) }
    : { table: findTable(splitRows(text)) };
}

export function readSource(
  { table, calendar }: DaySource,
  { answers, untickedTitles }: { answers: Answers; untickedTitles: string[] },
  locale: Locale,
): Reading {
  const { ask, asked } = collectQuestions(answers);
  try {
    const rows = table
      ? readTable(table, ask, locale)
      : readCalendar(calendar, untickedTitles, ask);
    const questions = [...asked.values()];
    const open = questions.filter((question) => !ask(question));
    return { questions, open, file: rows && open.length === 0 ? toFileDays(rows) : null };
  } catch (error) {
    // How many days a table covers can depend on the answers.
    if (!(error instanceof Refusal)) throw error;
    return { questions: [...asked.values()], open: [], file: null, refusal: error.message };
  }
}
