import type { CalendarDay, DayKind } from '../attendance/calendar';
import type { SkipReason } from '../attendance/dayRules';
import type { EntryKind } from '../attendance/types';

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

/** What a day holds, in words: "Office", "Holiday, Good Friday". */
export function dayStatusText(day: CalendarDay, isToday: boolean): string {
  const status = KIND_NAMES[isToday && day.kind === 'open' ? 'unlogged' : day.kind];
  return [status, holidayName(day)].filter(Boolean).join(', ');
}

/** ". Skipped 3: weekend, holiday", to follow what was done. */
export function skippedText(skipped: SkipReason[]): string {
  return skipped.length === 0
    ? ''
    : `. Skipped ${skipped.length}: ${[...new Set(skipped)].join(', ')}`;
}
