import { readClock } from '../core/clock';
import type { Day } from '../core/days';
import type { Reminder } from '../core/records';
import { deleteReminder, listReminders, putReminder, type ReminderLine } from '../db/reminders';
import { defineStore } from './base/defineStore';
import { pagedView, type PagedView } from './base/pagedView';
import { write } from './base/write';
import { notificationsStore } from './notifications';

export type { ReminderLine };

type RemindersState = PagedView<{ today: Day; rows: ReminderLine[] }> & {
  save: (reminder: Omit<Reminder, 'id'> & { id?: string }) => boolean;
  remove: (id: string) => boolean;
};

export const useReminders = defineStore<RemindersState>((tools) => {
  const { db, clock, crypto } = tools.services;
  const { requestPermission } = tools.storeOf(notificationsStore).getState();

  return {
    ...pagedView(tools, ['reminders', 'scheduling', 'settings', 'minute'], (limit) => ({
      today: readClock(clock).today,
      rows: listReminders(db, clock, limit),
    })),
    save({ id = crypto.newId(), title, at, repeat, enabled }) {
      const saved = write(tools, 'reminders', () =>
        putReminder(db, { id, title, at, repeat, enabled }),
      );
      if (saved && enabled) void requestPermission();
      return saved;
    },
    remove: (id) => write(tools, 'reminders', () => deleteReminder(db, id)),
  };
});
