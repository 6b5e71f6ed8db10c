import { eq, max } from 'drizzle-orm/sql';

import type { Database } from './database';
import { prepareOnce } from './prepared';
import { plans } from './schema';
import type { CalendarDay } from '../core/attendance/calendar';
import { assertAllowed, whyNotPlan } from '../core/attendance/dayRules';
import type { Status } from '../core/attendance/types';
import type { Moment } from '../core/time/clock';
import type { Day } from '../core/time/days';

export function firstBookedLeaveDate(db: Database): Day | null {
  const leave = db.select({ date: plans.date }).from(plans).where(eq(plans.plannedStatus, 'leave'));
  return leave.orderBy(plans.date).limit(1).get()?.date ?? null;
}

/** Sets or replaces the days' plans. Refuses a weekend, a holiday, a past day and a logged day. */
export function upsertPlans(
  db: Database,
  days: CalendarDay[],
  plannedStatus: Status,
  now: Moment,
): void {
  if (days.length === 0) return;
  assertAllowed(days.map((day) => whyNotPlan(day, now.today)));

  const fields = { plannedStatus, createdAt: now.timestamp };
  db.insert(plans)
    .values(days.map(({ date }) => ({ date, ...fields })))
    .onConflictDoUpdate({ target: plans.date, set: fields })
    .run();
}

const lastDateQuery = prepareOnce((db) =>
  db
    .select({ date: max(plans.date) })
    .from(plans)
    .prepare(),
);

export function lastPlanDate(db: Database): Day | null {
  return lastDateQuery(db).get()?.date ?? null;
}
