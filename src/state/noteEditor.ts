import type { Note } from '../core/records';
import { indexNote, isBlank, sanitise } from '../core/tools/notes';
import { deleteNote, putNote, readNote } from '../db/notes';
import { defineStore } from './base/defineStore';
import { liveView, type LiveView } from './base/liveView';
import { write } from './base/write';

type NoteEditorState = LiveView<Note | null> & {
  /** An id that is not stored yet opens an empty note. */
  open: (id: string | null) => void;
  save: (note: Note) => boolean;
  remove: (id: string) => boolean;
};

export const useNoteEditor = defineStore<NoteEditorState>((tools) => {
  const { db, clock } = tools.services;
  let wanted: string | null = null;

  function read(id: string): Note {
    const note = readNote(db, id);
    if (note) return { ...note, bodyHtml: sanitise(note.bodyHtml) };
    const now = clock.now().toISOString();
    return { id, title: '', bodyHtml: '', linkedDate: null, createdAt: now, updatedAt: now };
  }

  return {
    ...liveView<Note | null>(tools, [], () => (wanted === null ? null : read(wanted))),
    open(id) {
      wanted = id;
      tools.get().reload();
    },
    save: (note) =>
      write(tools, 'notes', () => {
        const row = indexNote({ ...note, updatedAt: clock.now().toISOString() });
        // A new note is stored once it holds something. After that, only Delete removes it.
        if (!isBlank(row) || readNote(db, row.id)) putNote(db, row);
      }),
    remove: (id) => write(tools, 'notes', () => deleteNote(db, id)),
  };
});
