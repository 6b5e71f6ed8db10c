import { between, desc, gt, lte } from 'drizzle-orm/sql';

import type { Database } from './database';
import { targets } from './schema';
import type { Month } from '../core/days';
import type { Target } from '../core/records';
import { monthToShield, type TargetChange } from '../core/targets';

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

/** The same for a run of months. */
export function readTargets(
  db: Database,
  first: Month,
  last: Month,
): (month: Month) => Target | null {
  const atFirst = targetFor(db, first);
  if (first === last) return () => atFirst;

  const rows = db
    .select()
    .from(targets)
    .where(between(targets.month, first, last))
    .orderBy(targets.month)
    .all();
  return (month) => {
    const latest = rows.findLast((row) => row.month <= month);
    return latest ? targetIn(latest) : atFirst;
  };
}

/** The next month with a target of its own: where this month's stops carrying forward. */
export function nextMonthWithOwnTarget(db: Database, month: Month): Month | null {
  const later = db.select().from(targets).where(gt(targets.month, month));
  return later.orderBy(targets.month).limit(1).get()?.month ?? null;
}

function putTarget(db: Database, month: Month, target: Target | null): void {
  const stored = target ?? { type: 'none' as const, value: null };
  db.insert(targets)
    .values({ month, ...stored })
    .onConflictDoUpdate({ target: targets.month, set: stored })
    .run();
}

export function saveTarget(db: Database, change: TargetChange, thisMonth: Month): void {
  db.transaction((tx) => {
    const shielded = monthToShield(change, thisMonth);
    if (shielded) putTarget(tx, shielded, targetFor(tx, shielded));
    putTarget(tx, change.month, change.target);
  });
}
