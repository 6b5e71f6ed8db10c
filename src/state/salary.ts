import { readClock } from '../core/clock';
import type { Day, Weekday } from '../core/days';
import type { SalaryReminder } from '../core/records';
import { putSalary, readSalary, type StoredSalary } from '../db/salary';
import { readSettings } from '../db/settings';
import { defineStore } from './base/defineStore';
import { liveView, type LiveView } from './base/liveView';
import { write } from './base/write';
import { notificationsStore } from './notifications';
import { snackbarStore } from './snackbar';

export type SalaryView = { today: Day; weekendDays: Weekday[]; salary: StoredSalary | null };

type SalaryState = LiveView<SalaryView> & { save: (salary: SalaryReminder) => void };

export const useSalary = defineStore<SalaryState>((tools) => {
  const { db, clock } = tools.services;
  return {
    ...liveView(tools, ['salary', 'scheduling', 'settings'], () => ({
      today: readClock(clock).today,
      weekendDays: readSettings(db).weekendDays,
      salary: readSalary(db),
    })),
    save(salary) {
      if (!write(tools, 'salary', () => putSalary(db, salary))) return;
      tools.storeOf(snackbarStore).getState().show({ message: 'Payday saved', tone: 'done' });
      if (salary.enabled) void tools.storeOf(notificationsStore).getState().requestPermission();
    },
  };
});
