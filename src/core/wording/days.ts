import type { CalendarDay, DayKind } from '../attendance/calendar';
import type { SkipReason } from '../attendance/dayRules';
import { entryKindFor, type Statuses } from '../attendance/details';
import type { DayEntry, EntryKind, Status } from '../attendance/types';

export const KIND_NAMES: Record<DayKind, string> = {
  office: 'Office',
  wfh: 'WFH',
  leave: 'Leave',
  bookedLeave: 'Booked leave',
  planned: 'Planned',
  plannedWfh: 'Planned WFH',
  open: 'Nothing planned',
  unlogged: 'Not logged',
  weekend: 'Weekend',
  dayOff: 'Day off',
  holiday: 'Holiday',
};

export const ENTRY_KIND_NAMES: Record<EntryKind, string> = {
  otherSite: 'Other site',
  travel: 'Travel',
  sick: 'Sick',
  other: 'Other',
};

/** Null if the day is no holiday, or one that was given no name. */
export function holidayName({ holiday }: CalendarDay): string | null {
  return holiday && holiday.name !== KIND_NAMES.holiday ? holiday.name : null;
}

/** "Office", or "half Office, half Leave". */
export function statusesText(
  { status, otherHalf }: Statuses,
  nameOf: (status: Status) => string = (each) => KIND_NAMES[each],
): string {
  return otherHalf ? `half ${nameOf(status)}, half ${nameOf(otherHalf)}` : nameOf(status);
}

/** "Office (Travel)", or "Half Office, half Leave (Sick)". */
export function entryText(entry: DayEntry): string {
  const text = statusesText(entry, (status) => {
    const kind = entryKindFor(entry, status);
    return kind ? `${KIND_NAMES[status]} (${ENTRY_KIND_NAMES[kind]})` : KIND_NAMES[status];
  });
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** What a day holds, in words: "Office", "Holiday, Good Friday". */
export function dayStatusText(day: CalendarDay, isToday: boolean): string {
  const kind = isToday && day.kind === 'open' ? 'unlogged' : day.kind;
  const status = day.entry ? entryText(day.entry) : KIND_NAMES[kind];
  return [status, holidayName(day)].filter(Boolean).join(', ');
}

/** ". Skipped 3: weekend, holiday", to follow what was done. */
export function skippedText(skipped: SkipReason[]): string {
  return skipped.length === 0
    ? ''
    : `. Skipped ${skipped.length}: ${[...new Set(skipped)].join(', ')}`;
}
