import isEqual from 'fast-deep-equal';

import type { Database } from './database';
import { prepareOnce } from './prepared';
import { changedSettings, settings } from './schema';
import { DEFAULT_SETTINGS, type Settings } from '../core/settings/settings';

const settingsQuery = prepareOnce((db) => db.select().from(settings).prepare());

export function hasSettings(db: Database): boolean {
  return settingsQuery(db).get() !== undefined;
}

export function readSettings(db: Database): Settings {
  const row = settingsQuery(db).get();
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
  const stored: Record<string, unknown> = current;
  const changed = Object.entries(change)
    .filter(([name, value]) => !isEqual(value, stored[name]))
    .map(([name]) => ({ name }));

  db.transaction((tx) => {
    tx.insert(settings)
      .values({ id: 1, ...next })
      .onConflictDoUpdate({ target: settings.id, set: next })
      .run();
    if (changed.length > 0) tx.insert(changedSettings).values(changed).onConflictDoNothing().run();
  });
}
