import type { DayEntry, EntryKind, Status } from './types';

type Halves = Pick<DayEntry, 'status' | 'otherHalf'>;

export const STATUS_OF_ENTRY_KIND: Record<EntryKind, Status> = {
  otherSite: 'office',
  travel: 'office',
  sick: 'leave',
  other: 'leave',
};

/** Whether the whole day, or either half of it, has the status. */
export function hasStatus(entry: Halves, status: Status): boolean {
  return entry.status === status || entry.otherHalf === status;
}

export function fitsEntry(kind: EntryKind, entry: Halves): boolean {
  return hasStatus(entry, STATUS_OF_ENTRY_KIND[kind]);
}

/** Drops each detail that the day's statuses leave no room for. */
export function withFittingDetails<Entry extends Halves & Pick<DayEntry, 'kind' | 'homeHours'>>(
  entry: Entry,
): Entry {
  return {
    ...entry,
    otherHalf: entry.otherHalf === entry.status ? null : entry.otherHalf,
    kind: entry.kind && fitsEntry(entry.kind, entry) ? entry.kind : null,
    homeHours: hasStatus(entry, 'wfh') ? entry.homeHours : null,
  };
}
