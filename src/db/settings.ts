import type { Database } from './database';
import { settings } from './schema';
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

export function updateSettings(db: Database, change: Partial<Settings>): void {
  const next = { ...readSettings(db), ...change };
  db.insert(settings)
    .values({ id: 1, ...next })
    .onConflictDoUpdate({ target: settings.id, set: next })
    .run();
}
