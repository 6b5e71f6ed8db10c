import { gte, lte, max, sql } from 'drizzle-orm/sql';

import { replaceRows } from './bulkRows';
import type { Database } from './database';
import { prepareOnce } from './prepared';
import { targets } from './schema';
import type { StoredTarget } from '../core/targets/types';
import type { Day } from '../core/time/days';

function toTarget(row: typeof targets.$inferSelect): StoredTarget {
  const { from, type, oneOff } = row;
  return type === 'none' ? { from, type, oneOff } : (row as StoredTarget);
}

export function readTargets(db: Database): StoredTarget[] {
  return db.select().from(targets).orderBy(targets.from).all().map(toTarget);
}

const targetsFromQuery = prepareOnce((db) => {
  const day = sql.placeholder('day');
  const inForce = db
    .select({ from: max(targets.from) })
    .from(targets)
    .where(lte(targets.from, day));
  return db
    .select()
    .from(targets)
    .where(gte(targets.from, sql`coalesce((${inForce}), ${day})`))
    .orderBy(targets.from)
    .prepare();
});

/** The target in force on that day, and all later ones. */
export function readTargetsFrom(db: Database, day: Day): StoredTarget[] {
  return targetsFromQuery(db).all({ day }).map(toTarget);
}

export function replaceTargets(tx: Database, list: StoredTarget[]): void {
  replaceRows(tx, targets, list);
}
