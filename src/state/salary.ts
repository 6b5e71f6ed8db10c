import { useSave } from './mutation';
import { createQueryHook } from './query';
import { useNotificationStore } from './stores';
import { saveSalary } from '../actions/salary';
import { readClock } from '../core/time/clock';
import type { Day, Weekday } from '../core/time/days';
import type { SalaryReminder } from '../core/tools/types';
import { readSalary, type StoredSalary } from '../db/salary';
import { readSettings } from '../db/settings';

export type SalaryData = { today: Day; weekendDays: Weekday[]; salary: StoredSalary | null };

export const useSalary = createQueryHook(
  ['salary', 'scheduling', 'settings'],
  ({ db, clock }): SalaryData => ({
    today: readClock(clock).today,
    weekendDays: readSettings(db).weekendDays,
    salary: readSalary(db),
  }),
);

export function useSaveSalary(): (salary: SalaryReminder) => void {
  const save = useSave();
  const requestPermission = useNotificationStore((state) => state.requestPermission);
  return (salary) =>
    save((services) => {
      saveSalary(services, salary);
      if (salary.enabled) void requestPermission();
      return { message: 'Payday saved' };
    });
}
