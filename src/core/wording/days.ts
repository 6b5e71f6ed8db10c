import { countOf } from './amounts';
import type { CalendarDay, DayKind } from '../attendance/calendar';
import type { SkipReason } from '../attendance/dayRules';
import { entryKindFor, type Statuses } from '../attendance/details';
import {
  STATUSES,
  type DayEntry,
  type DayStatus,
  type EntryKind,
  type Status,
} from '../attendance/types';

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
  return [status, day.isRepeated && 'repeats every week', holidayName(day)]
    .filter(Boolean)
    .join(', ');
}

export function earlierDaysText(count: number): string {
  return `${countOf(count, 'earlier day is', 'earlier days are')} not logged`;
}

/** "3 Office, 2 WFH", or "Office" for a single day. */
export function tallyText(days: DayStatus[]): string {
  return STATUSES.flatMap((status) => {
    const count = days.filter((day) => day.status === status).length;
    if (count === 0) return [];
    return days.length === 1 ? KIND_NAMES[status] : `${count} ${KIND_NAMES[status]}`;
  }).join(', ');
}

/** ". Skipped 3: weekend, holiday", to follow what was done. */
export function skippedText(skipped: SkipReason[]): string {
  return skipped.length === 0
    ? ''
    : `. Skipped ${skipped.length}: ${[...new Set(skipped)].join(', ')}`;
}
