import type { Services } from './services';
import { readClock, type Moment } from '../core/clock';
import type { Day } from '../core/days';
import type { Status } from '../core/records';
import type { Database } from '../db/database';
import { clearDays, readDayRows, restoreDayRows } from '../db/dayRows';
import { addEntry, amendEntry } from '../db/entries';
import { markOverruled } from '../db/overruledDays';
import { setPlan } from '../db/plans';

export type Undo = () => void;

function undoable(
  { db, clock }: Services,
  date: Day,
  edit: (tx: Database, now: Moment) => void,
): Undo {
  const before = readDayRows(db, [date]);
  const automatic = before.entries
    .filter(({ source }) => source === 'auto')
    .map((entry) => entry.date);
  db.transaction((tx) => {
    edit(tx, readClock(clock));
    markOverruled(tx, automatic);
  });
  return () => restoreDayRows(db, before);
}

/** Logs a day by hand, keeping its note unless one is given. Null when nothing would change. */
export function logDay(
  services: Services,
  date: Day,
  status: Status,
  newNote?: string | null,
): Undo | null {
  const [entry] = readDayRows(services.db, [date]).entries;
  const note = newNote === undefined ? (entry?.note ?? null) : newNote;
  if (entry?.status === status && entry.source === 'manual' && entry.note === note) return null;

  const write = entry ? amendEntry : addEntry;
  return undoable(services, date, (tx, now) =>
    write(tx, date, { status, source: 'manual', note }, now),
  );
}

export function setDayNote(services: Services, date: Day, note: string | null): Undo {
  return undoable(services, date, (tx, now) => amendEntry(tx, date, { note }, now));
}

export function planOfficeDay(services: Services, date: Day): Undo {
  return undoable(services, date, (tx, now) => setPlan(tx, date, 'office', now));
}

export function clearDay(services: Services, date: Day): Undo {
  return undoable(services, date, (tx) => clearDays(tx, [date]));
}
