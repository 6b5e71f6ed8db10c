import { desc, gt, gte, lte, max, sql } from 'drizzle-orm/sql';

import type { Database } from './database';
import { targets } from './schema';
import { resumeMonth, type TargetChange } from '../core/targets/carryForward';
import type { MonthTarget, Target } from '../core/targets/types';
import type { Month } from '../core/time/days';

export function targetIn({ type, value }: typeof targets.$inferSelect): Target | null {
  return type === 'none' || value === null ? null : { type, value };
}

/** The month's own target, or else the latest earlier month's. */
export function targetFor(db: Database, month: Month): Target | null {
  const row = db
    .select()
    .from(targets)
    .where(lte(targets.month, month))
    .orderBy(desc(targets.month))
    .limit(1)
    .get();
  return row ? targetIn(row) : null;
}

/** The target in force in that month and all later ones, in order. */
export function readTargetsFrom(db: Database, month: Month): MonthTarget[] {
  const inForce = db
    .select({ month: max(targets.month) })
    .from(targets)
    .where(lte(targets.month, month));
  return db
    .select()
    .from(targets)
    .where(gte(targets.month, sql`coalesce((${inForce}), ${month})`))
    .orderBy(targets.month)
    .all()
    .map((row) => ({ month: row.month, ...(targetIn(row) ?? { type: 'none' }) }));
}

/** The next month with a target of its own: where this month's stops carrying forward. */
export function nextMonthWithOwnTarget(db: Database, month: Month): Month | null {
  const later = db.select().from(targets).where(gt(targets.month, month));
  return later.orderBy(targets.month).limit(1).get()?.month ?? null;
}

function upsertTarget(db: Database, month: Month, target: Target | null): void {
  const stored = target ?? { type: 'none' as const, value: null };
  db.insert(targets)
    .values({ month, ...stored })
    .onConflictDoUpdate({ target: targets.month, set: stored })
    .run();
}

export function saveTarget(db: Database, change: TargetChange, thisMonth: Month): void {
  db.transaction((tx) => {
    const resumed = resumeMonth(change, thisMonth);
    if (resumed) upsertTarget(tx, resumed, targetFor(tx, resumed));
    upsertTarget(tx, change.month, change.target);
  });
}
