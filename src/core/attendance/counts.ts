import type { CalendarDay, DayKind } from './calendar';
import { hasStatus } from './details';
import { sumHours } from './homeHours';
import type { EntryKind } from './types';
import type { Day } from '../time/days';

/** A half day counts as 0.5 of each of its two statuses. */
export type DayCounts = {
  office: number;
  /** The parts of `office` that were spent at another site, and travelling. */
  otherSite: number;
  travel: number;
  wfh: number;
  /** Logged and booked. */
  leave: number;
  /** The leave that is still to come. */
  bookedLeave: number;
  /** Past working days with no entry and no booked leave. */
  unlogged: number;
  daysLeft: number;
  /** The days left that have no WFH plan. */
  available: number;
  plannedOffice: number;
  /** Holidays on days that would have been worked. */
  holidays: number;
  workingDays: number;
  /** Working days outside leave: what the office percentage is a share of. */
  countedDays: number;
  officePct: number | null;
  daysWorked: number;
  /** Entries with any WFH. A half is a whole day here, as cross-border tax rules count it. */
  homeDays: number;
  homeHours: number;
};

/**
 * Rounded half up to one decimal, with a single division: floating point takes 28.75 down. Halves
 * are exact in binary, so they are as safe as whole numbers.
 */
export function percentOf(part: number, whole: number): number | null {
  return whole === 0 ? null : Math.floor((part * 2000 + whole) / (whole * 2)) / 10;
}

export function countDays(days: CalendarDay[]): DayCounts {
  const count: Record<DayKind, number> = {
    office: 0,
    wfh: 0,
    leave: 0,
    bookedLeave: 0,
    planned: 0,
    plannedWfh: 0,
    open: 0,
    unlogged: 0,
    weekend: 0,
    dayOff: 0,
    holiday: 0,
  };
  const byEntryKind: Record<EntryKind, number> = { otherSite: 0, travel: 0, sick: 0, other: 0 };
  const hoursOfHomeDays: number[] = [];
  for (const { kind, entry } of days) {
    const share = entry?.otherHalf ? 0.5 : 1;
    count[kind] += share;
    if (!entry) continue;
    if (entry.otherHalf) count[entry.otherHalf] += share;
    if (entry.kind) byEntryKind[entry.kind] += share;
    if (hasStatus(entry, 'wfh')) hoursOfHomeDays.push(entry.homeHours ?? 0);
  }

  const { office, wfh, unlogged } = count;
  const leave = count.leave + count.bookedLeave;
  const available = count.open + count.planned;
  const daysLeft = available + count.plannedWfh;
  const daysWorked = office + wfh;
  const countedDays = daysWorked + unlogged + daysLeft;
  return {
    office,
    otherSite: byEntryKind.otherSite,
    travel: byEntryKind.travel,
    wfh,
    leave,
    bookedLeave: count.bookedLeave,
    unlogged,
    daysLeft,
    available,
    plannedOffice: count.planned,
    holidays: count.holiday,
    workingDays: countedDays + leave,
    countedDays,
    officePct: percentOf(office, countedDays),
    daysWorked,
    homeDays: hoursOfHomeDays.length,
    homeHours: sumHours(hoursOfHomeDays),
  };
}

/** The office's share of the days worked, and of those left unlogged since the first entry. */
export function soFarPct(days: CalendarDay[], firstEntry: Day | null): number | null {
  if (firstEntry === null) return null;
  const { office, daysWorked, unlogged } = countDays(days.filter(({ date }) => date >= firstEntry));
  return percentOf(office, daysWorked + unlogged);
}
