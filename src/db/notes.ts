import { and, between, count, desc, eq, sql } from 'drizzle-orm/sql';

import type { Database } from './database';
import { notes } from './schema';
import { normalizeForSearch } from '../core/input/normalize';
import type { Day } from '../core/time/days';
import type { DayRange } from '../core/time/ranges';
import type { IndexedNote } from '../core/tools/notes';
import type { Note } from '../core/tools/types';

const { id, title, preview, linkedDate, updatedAt } = notes;
const LINE = { id, title, preview, linkedDate, updatedAt };

export type NoteSummary = Pick<IndexedNote, keyof typeof LINE>;

/** The newest notes that hold every word of the query. `instr` has no wildcards to escape. */
export function findNotes(db: Database, query: string, limit: number): NoteSummary[] {
  const words = normalizeForSearch(query).split(' ').filter(Boolean);
  const holdsAll = and(...words.map((word) => sql`instr(${notes.searchText}, ${word}) > 0`));
  return db.select(LINE).from(notes).where(holdsAll).orderBy(desc(updatedAt)).limit(limit).all();
}

export function notesLinkedTo(db: Database, date: Day): NoteSummary[] {
  return db.select(LINE).from(notes).where(eq(linkedDate, date)).all();
}

export function datesWithNotes(db: Database, { first, last }: DayRange): Day[] {
  return db
    .selectDistinct({ linkedDate })
    .from(notes)
    .where(between(linkedDate, first, last))
    .all()
    .flatMap((row) => row.linkedDate ?? []);
}

export function countNotes(db: Database): number {
  return db.select({ total: count() }).from(notes).get()?.total ?? 0;
}

export function readNote(db: Database, noteId: string): Note | null {
  return db.select().from(notes).where(eq(id, noteId)).get() ?? null;
}

export function upsertNote(db: Database, note: IndexedNote): void {
  db.insert(notes).values(note).onConflictDoUpdate({ target: id, set: note }).run();
}

export function deleteNote(db: Database, noteId: string): void {
  db.delete(notes).where(eq(id, noteId)).run();
}
