import { useSave } from './mutation';
import { createQueryHook } from './query';
import { openNote, removeNote, saveNote } from '../actions/notes';
import type { Note } from '../core/tools/types';
import { findNotes, type NoteSummary } from '../db/notes';

export type { NoteSummary };

export const useNotes = createQueryHook(['notes'], ({ db }, search: string, limit: number) =>
  findNotes(db, search, limit),
);

// It has no topics, since only the open editor changes the note.
export const useNote = createQueryHook([], openNote);

export function useNoteActions(): {
  save: (note: Note) => boolean;
  remove: (id: string) => boolean;
} {
  const save = useSave();
  return {
    save: (note) => save((services) => saveNote(services, note)),
    remove: (id) => save((services) => removeNote(services, id)),
  };
}
