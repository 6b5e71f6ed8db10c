import { commit } from './commit';
import type { Services } from './services';
import { indexNote, isBlank, sanitise } from '../core/tools/notes';
import type { Note } from '../core/tools/types';
import { deleteNote, upsertNote, readNote } from '../db/notes';

/** An id that is not stored yet gives an empty note. */
export function openNote({ db, clock }: Services, id: string): Note {
  const note = readNote(db, id);
  if (note) return { ...note, bodyHtml: sanitise(note.bodyHtml) };
  const now = clock.now().toISOString();
  return { id, title: '', bodyHtml: '', linkedDate: null, createdAt: now, updatedAt: now };
}

/** A new note is stored once it holds something. After that, only Delete removes it. */
export function saveNote(services: Services, note: Note): void {
  const row = indexNote({ ...note, updatedAt: services.clock.now().toISOString() });
  if (isBlank(row) && !readNote(services.db, row.id)) return;
  commit(services, 'notes', (tx) => upsertNote(tx, row));
}

export function removeNote(services: Services, id: string): void {
  commit(services, 'notes', (tx) => deleteNote(tx, id));
}
