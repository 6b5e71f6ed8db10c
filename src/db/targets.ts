import { gte, lte, max, sql, type SQL } from 'drizzle-orm/sql';

import { replaceRows } from './bulkRows';
import type { Database } from './database';
import { targets } from './schema';
import type { StoredTarget } from '../core/targets/types';
import type { Day } from '../core/time/days';

function selectTargets(db: Database, where?: SQL): StoredTarget[] {
  const rows = db.select().from(targets).where(where).orderBy(targets.from).all();
  return rows.map((row) =>
    row.type === 'none'
      ? { from: row.from, type: row.type, oneOff: row.oneOff }
      : (row as StoredTarget),
  );
}

export function readTargets(db: Database): StoredTarget[] {
  return selectTargets(db);
}

/** The target in force on that day, and all later ones. */
export function readTargetsFrom(db: Database, day: Day): StoredTarget[] {
  const inForce = db
    .select({ from: max(targets.from) })
    .from(targets)
    .where(lte(targets.from, day));
  return selectTargets(db, gte(targets.from, sql`coalesce((${inForce}), ${day})`));
}

export function replaceTargets(tx: Database, list: StoredTarget[]): void {
  replaceRows(tx, targets, list);
}
