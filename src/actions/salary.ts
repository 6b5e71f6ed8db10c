import { commit } from './commit';
import type { Services } from './services';
import type { Day } from '../core/time/days';
import { nextPaydays } from '../core/tools/payday';
import type { SalaryReminder } from '../core/tools/types';
import type { Database } from '../db/database';
import { readSalary, upsertSalary } from '../db/salary';
import { readWeekends } from '../db/weekends';

export function readNextPayday(db: Database, today: Day): Day | null {
  const salary = readSalary(db);
  return salary && (nextPaydays(salary, readWeekends(db, today), today, 1)[0] ?? null);
}

export function saveSalary(services: Services, salary: SalaryReminder): void {
  commit(services, 'salary', (tx) => upsertSalary(tx, salary));
}
