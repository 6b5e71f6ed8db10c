import { useSave } from './mutation';
import { createQueryHook } from './query';
import { useNotificationStore } from './stores';
import {
  listReminders,
  removeReminder,
  saveReminder,
  type ReminderDraft,
  type ReminderListItem,
} from '../actions/reminders';
import { readClock } from '../core/time/clock';

export type { ReminderListItem };

export const useReminders = createQueryHook(
  ['reminders', 'scheduling', 'settings', 'minute'],
  ({ db, clock }, limit: number) => ({
    today: readClock(clock).today,
    rows: listReminders(db, clock, limit),
  }),
);

type ReminderActions = { save: (draft: ReminderDraft) => boolean; remove: (id: string) => boolean };

export function useReminderActions(): ReminderActions {
  const save = useSave();
  const requestPermission = useNotificationStore((state) => state.requestPermission);
  return {
    save(draft) {
      const isSaved = save((services) => saveReminder(services, draft));
      if (isSaved && draft.enabled) void requestPermission();
      return isSaved;
    },
    remove: (id) => save((services) => removeReminder(services, id)),
  };
}
