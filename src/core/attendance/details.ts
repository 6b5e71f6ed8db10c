import { ENTRY_KINDS, type DayEntry, type EntryKind, type Status } from './types';

/** A day's status, and its second one if it is a half day. */
export type Statuses = Pick<DayEntry, 'status' | 'otherHalf'>;

/** What can be changed in an entry without changing its statuses. */
export type EntryDetails = Partial<Pick<DayEntry, 'note' | 'kind' | 'homeHours'>>;

export const STATUS_OF_ENTRY_KIND: Record<EntryKind, Status> = {
  otherSite: 'office',
  travel: 'office',
  sick: 'leave',
  other: 'leave',
};

const NO_VISIT = { officeName: null, arrivedAt: null, leftAt: null };

/** Whether the whole day, or either half of it, has the status. */
export function hasStatus(entry: Statuses, status: Status): boolean {
  return entry.status === status || entry.otherHalf === status;
}

/** How much of the entry has the status: 1, 0.5 or 0. */
export function entryShare(entry: Statuses, status: Status): number {
  if (!hasStatus(entry, status)) return 0;
  return entry.otherHalf ? 0.5 : 1;
}

export function entryKindsOf(status: Status): EntryKind[] {
  return ENTRY_KINDS.filter((kind) => STATUS_OF_ENTRY_KIND[kind] === status);
}

export function fitsEntry(kind: EntryKind, entry: Statuses): boolean {
  return hasStatus(entry, STATUS_OF_ENTRY_KIND[kind]);
}

/** The entry's kind, if it describes this status and not the day's other half. */
export function entryKindFor({ kind }: DayEntry, status: Status): EntryKind | null {
  return kind && STATUS_OF_ENTRY_KIND[kind] === status ? kind : null;
}

/** The usual hours, halved for a half day. Null with no WFH, or while home hours are off. */
export function stampedHours(statuses: Statuses, usualHours: number | null): number | null {
  const share = entryShare(statuses, 'wfh');
  return usualHours === null || share === 0 ? null : usualHours * share;
}

/** Drops the details that don't apply to the day's statuses, such as home hours with no WFH. */
export function withFittingDetails(entry: DayEntry): DayEntry {
  return {
    ...entry,
    ...(hasStatus(entry, 'office') ? {} : NO_VISIT),
    otherHalf: entry.otherHalf === entry.status ? null : entry.otherHalf,
    kind: entry.kind && fitsEntry(entry.kind, entry) ? entry.kind : null,
    homeHours: hasStatus(entry, 'wfh') ? entry.homeHours : null,
  };
}

/** Applies the user's change of status. Its hours are reset if its share of WFH changed. */
export function withStatuses(
  entry: DayEntry,
  change: Partial<Statuses>,
  usualHours: number | null,
): DayEntry {
  const next = withFittingDetails({ ...entry, ...change, source: 'manual' });
  if (entryShare(next, 'wfh') === entryShare(entry, 'wfh')) return next;
  return { ...next, homeHours: stampedHours(next, usualHours) ?? next.homeHours };
}
