import type { Database } from './database';
import { readDates } from './days';
import { plans } from './schema';
import type { Moment } from '../core/clock';
import type { Day } from '../core/days';
import { refuseIfAny, whyNotPlan } from '../core/logging';
import type { Plan } from '../core/records';

/** Sets or replaces the days' plans. Refuses a weekend, a holiday, a past day and a logged day. */
export function setPlans(
  db: Database,
  dates: Day[],
  plannedStatus: Plan['plannedStatus'],
  now: Moment,
): void {
  if (dates.length === 0) return;
  refuseIfAny(readDates(db, dates, now.today).map((day) => whyNotPlan(day, now.today)));

  const fields = { plannedStatus, createdAt: now.timestamp };
  db.insert(plans)
    .values(dates.map((date) => ({ date, ...fields })))
    .onConflictDoUpdate({ target: plans.date, set: fields })
    .run();
}
