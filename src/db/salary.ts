import type { Database } from './database';
import { salaryReminders } from './schema';
import type { SalaryReminder } from '../core/tools/types';

export type StoredSalary = SalaryReminder & { notificationId: string | null };

export function readSalary(db: Database): StoredSalary | null {
  return db.select().from(salaryReminders).get() ?? null;
}

export function upsertSalary(db: Database, salary: SalaryReminder): void {
  if (readSalary(db)) db.update(salaryReminders).set(salary).run();
  else db.insert(salaryReminders).values(salary).run();
}

export function setSalaryNotification(db: Database, notificationId: string | null): void {
  db.update(salaryReminders).set({ notificationId }).run();
}
