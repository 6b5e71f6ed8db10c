import { useSave } from './mutation';
import { createQueryHook } from './query';
import { useNotificationStore } from './stores';
import { saveSalary } from '../actions/salary';
import type { Weekends } from '../core/attendance/weekends';
import { readClock } from '../core/time/clock';
import type { Day } from '../core/time/days';
import type { SalaryReminder } from '../core/tools/types';
import { readSalary, type StoredSalary } from '../db/salary';
import { readWeekends } from '../db/weekends';

export type SalaryData = { today: Day; weekends: Weekends; salary: StoredSalary | null };

export const useSalary = createQueryHook(
  ['salary', 'scheduling', 'settings'],
  ({ db, clock }): SalaryData => {
    const { today } = readClock(clock);
    return { today, weekends: readWeekends(db, today), salary: readSalary(db) };
  },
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
