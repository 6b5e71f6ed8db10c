import isEqual from 'fast-deep-equal';

import type { Database } from './database';
import { changedSettings, settings } from './schema';
import type { Settings } from '../core/records';

const DEFAULT_SETTINGS: Settings = {
  mode: 'manual',
  weekendDays: [0, 6],
  reportName: null,
  coffeeLimit: null,
  holidayList: null,
  usualDays: [],
  catchUpDismissedAt: null,
  checkIn: false,
  checkInTime: '17:00',
  theme: 'system',
};

export function hasSettings(db: Database): boolean {
  return db.select({ id: settings.id }).from(settings).get() !== undefined;
}

export function readSettings(db: Database): Settings {
  const row = db.select().from(settings).get();
  if (!row) return DEFAULT_SETTINGS;
  const { id, ...stored } = row;
  return stored;
}

export function readChangedSettings(db: Database): Set<string> {
  const rows = db.select().from(changedSettings).all();
  return new Set(rows.map(({ name }) => name));
}

/** Also notes which settings it changed. Saving the value that one already has is no change. */
export function updateSettings(db: Database, change: Partial<Settings>): void {
  const current = readSettings(db);
  const next = { ...current, ...change };
  const changed = (Object.keys(change) as (keyof Settings)[])
    .filter((name) => !isEqual(next[name], current[name]))
    .map((name) => ({ name }));

  db.transaction((tx) => {
    tx.insert(settings)
      .values({ id: 1, ...next })
      .onConflictDoUpdate({ target: settings.id, set: next })
      .run();
    if (changed.length > 0) tx.insert(changedSettings).values(changed).onConflictDoNothing().run();
  });
}
