import { findNotes, type NoteLine } from '../db/notes';
import { defineStore } from './base/defineStore';
import { pagedView, type PagedView } from './base/pagedView';

export type { NoteLine };

type NotesState = PagedView<{ rows: NoteLine[] }> & { search: (query: string) => void };

export const useNotes = defineStore<NotesState>((tools) => {
  const { db } = tools.services;
  let wanted = '';

  return {
    ...pagedView(tools, ['notes'], (limit) => ({ rows: findNotes(db, wanted, limit) })),
    search(query) {
      wanted = query;
      tools.get().showFirstPage();
    },
  };
});
