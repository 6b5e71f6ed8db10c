import type { CalendarDay, DayKind } from '../calendar';

export const KIND_NAMES: Record<DayKind, string> = {
  office: 'Office',
  wfh: 'WFH',
  leave: 'Leave',
  bookedLeave: 'Booked leave',
  planned: 'Planned',
  open: 'Nothing planned',
  unlogged: 'Not logged',
  weekend: 'Weekend',
  holiday: 'Holiday',
};

/** What a day holds, in words: "Office", "Holiday, Good Friday". */
export function dayStatusText(day: CalendarDay, isToday: boolean): string {
  const status = KIND_NAMES[isToday && day.kind === 'open' ? 'unlogged' : day.kind];
  return day.holiday ? `${status}, ${day.holiday.name}` : status;
}
