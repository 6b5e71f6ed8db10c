import type { Database } from './database';
import { readDay } from './months';
import { plans } from './schema';
import type { Moment } from '../core/clock';
import type { Day } from '../core/days';
import { whyNotPlan } from '../core/logging';
import type { Plan } from '../core/records';
import { Refusal } from '../core/refusal';

/** Sets or replaces a day's plan. Refuses a weekend, a holiday, a past day and a logged day. */
export function setPlan(
  db: Database,
  date: Day,
  plannedStatus: Plan['plannedStatus'],
  now: Moment,
): void {
  const reason = whyNotPlan(readDay(db, date, now.today), now.today);
  if (reason) throw new Refusal(reason);

  const plan = { date, plannedStatus, createdAt: now.timestamp };
  db.insert(plans).values(plan).onConflictDoUpdate({ target: plans.date, set: plan }).run();
}
