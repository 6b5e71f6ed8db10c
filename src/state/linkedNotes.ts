import type { Day } from '../core/days';
import { notesLinkedTo, type NoteLine } from '../db/notes';
import { defineStore } from './base/defineStore';
import { liveView, type LiveView } from './base/liveView';

type LinkedNotesState = LiveView<NoteLine[]> & { showDay: (date: Day) => void };

export const useLinkedNotes = defineStore<LinkedNotesState>((tools) => {
  let wanted: Day | null = null;
  return {
    ...liveView(tools, ['notes'], () =>
      wanted === null ? [] : notesLinkedTo(tools.services.db, wanted),
    ),
    showDay(date) {
      wanted = date;
      tools.get().reload();
    },
  };
});
