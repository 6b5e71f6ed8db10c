import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Settings } from '../../src/core/settings/settings';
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
