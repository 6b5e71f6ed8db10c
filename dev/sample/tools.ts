import type { Day } from '../../src/core/time/days';
import { indexNote, type IndexedNote } from '../../src/core/tools/notes';
import type { FocusSession, Note, Reminder } from '../../src/core/tools/types';

export function noteOn(date: Day, title: string, fields: Partial<Note> = {}): IndexedNote {
  const at = `${date}T08:05:00.000Z`;
  return indexNote({
    id: title,
    title,
    bodyHtml: '',
    linkedDate: null,
    createdAt: at,
    updatedAt: at,
    ...fields,
  });
}

export function reminderAt(
  at: string,
  title: string,
  repeat: Reminder['repeat'] = 'none',
): Reminder {
  return { id: title, title, at, repeat, enabled: true };
}

export function focusAt(start: string, fields: Partial<FocusSession> = {}): FocusSession {
  const startedAt = new Date(start).toISOString();
  return {
    id: startedAt,
    startedAt,
    plannedMin: 25,
    actualSec: 1500,
    state: 'done',
    pausedAt: null,
    pausedMs: 0,
    endedWhileClosed: false,
    ...fields,
  };
}
