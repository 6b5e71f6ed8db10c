import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { entryOn, historyUpTo, planOn } from './attendance';
import { readClock } from '../../src/core/clock';
import { monthOf, shiftMonth } from '../../src/core/days';
import type { Settings } from '../../src/core/records';
import { prepareDatabase } from '../../src/db/database';
import * as tables from '../../src/db/schema';
import { updateSettings } from '../../src/db/settings';
import type { Phone } from '../standIns';

type Tables = Omit<typeof tables, 'settings'>;

export type Stored = { settings?: Partial<Settings> } & {
  [Name in keyof Tables]?: Tables[Name]['$inferInsert'][];
};

/** Puts rows straight into the tables, as a phone that has been in use would hold them. */
export function store({ db }: Phone, { settings = {}, ...rows }: Stored): void {
  prepareDatabase(db);
  db.transaction((tx) => {
    updateSettings(tx, settings);
    for (const [name, table] of Object.entries<SQLiteTable>({ ...tables })) {
      const list = rows[name as keyof Tables] ?? [];
      for (let start = 0; start < list.length; start += 500) {
        tx.insert(table)
          .values(list.slice(start, start + 500))
          .run();
      }
    }
  });
}

export const OFFICE = { id: 'office', name: 'Head office', lat: 53.481, lon: -2.237, radiusM: 200 };

/** A year of use, up to 16 September 2026. */
export const SAMPLE: Stored = {
  entries: [
    ...historyUpTo('2026-09-01', 11),
    ...['01', '09', '15', '16'].map((day) => entryOn(`2026-09-${day}`, 'office')),
    ...['03', '08'].map((day) => entryOn(`2026-09-${day}`, 'office', { source: 'auto' })),
    ...['02', '04'].map((day) => entryOn(`2026-09-${day}`, 'wfh')),
    entryOn('2026-09-07', 'wfh', { note: 'Train strike' }),
    ...['10', '11'].map((day) => entryOn(`2026-09-${day}`, 'leave')),
  ],
  plans: [planOn('2026-09-17'), planOn('2026-09-22'), planOn('2026-10-09', 'leave')],
  targets: [
    { month: '2025-10', type: 'days', value: 8 },
    { month: '2026-04', type: 'percent', value: 50 },
  ],
  offices: [OFFICE],
  holidays: [{ date: '2026-12-25', name: 'Christmas Day' }],
};

export function longHistory({ clock }: Phone, months: number): Stored {
  const { today } = readClock(clock);
  return {
    entries: historyUpTo(today, months),
    targets: [{ month: shiftMonth(monthOf(today), -months), type: 'percent', value: 50 }],
  };
}
