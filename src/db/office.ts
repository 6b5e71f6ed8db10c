import type { Database } from './database';
import { offices } from './schema';
import type { OfficeLocation } from '../core/auto/coordinates';

export function readOffice(db: Database): OfficeLocation | null {
  return db.select().from(offices).get() ?? null;
}

/** There is one office at most. */
export function replaceOffice(db: Database, office: OfficeLocation | null): void {
  db.transaction((tx) => {
    tx.delete(offices).run();
    if (office) tx.insert(offices).values(office).run();
  });
}
