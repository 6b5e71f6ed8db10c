import type { Services } from '../actions/services';
import { readClock, wallTime, type WallTime } from '../core/clock';
import type { Day } from '../core/days';
import type { Reminder } from '../core/records';
import { nextFirings } from '../core/tools/reminders';
import {
  deleteReminder,
  putReminder,
  remindersAfter,
  remindersUpTo,
  type StoredReminder,
} from '../db/reminders';
import { readSettings } from '../db/settings';
import { defineStore } from './base/defineStore';
import { pagedView, type PagedView } from './base/pagedView';
import { write } from './base/write';
import { notificationsStore } from './notifications';

/** `next` is null once a one-off's time has passed. */
export type ReminderLine = { reminder: StoredReminder; next: WallTime | null };

/** Soonest first, whether they are on or off. */
export function upcomingReminders({
  db,
  clock,
}: Services): { reminder: StoredReminder; next: WallTime }[] {
  const now = readClock(clock);
  const { weekendDays } = readSettings(db);
  return remindersAfter(db, wallTime(now.today, now.time))
    .flatMap((reminder) =>
      nextFirings(reminder, weekendDays, now, 1).map((next) => ({ reminder, next })),
    )
    .sort((a, b) => Date.parse(a.next) - Date.parse(b.next));
}

type RemindersState = PagedView<{ today: Day; rows: ReminderLine[] }> & {
  save: (reminder: Omit<Reminder, 'id'> & { id?: string }) => boolean;
  remove: (id: string) => boolean;
};

export const useReminders = defineStore<RemindersState>((tools) => {
  const { db, clock, crypto } = tools.services;
  const { requestPermission } = tools.storeOf(notificationsStore).getState();

  return {
    ...pagedView(tools, ['reminders', 'scheduling', 'settings', 'minute'], (limit) => {
      const { today, time } = readClock(clock);
      const past = remindersUpTo(db, wallTime(today, time), limit).map((reminder) => ({
        reminder,
        next: null,
      }));
      return { today, rows: [...upcomingReminders(tools.services), ...past] };
    }),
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
