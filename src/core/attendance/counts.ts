import type { CalendarDay, DayKind } from './calendar';

export type DayCounts = {
  office: number;
  wfh: number;
  /** Logged and booked. */
  leave: number;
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
  workedPct: number | null;
};

/** Rounded half up to one decimal, in whole numbers: floating point takes 28.75 down. */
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
    holiday: 0,
  };
  for (const day of days) count[day.kind] += 1;

  const { office, wfh, unlogged } = count;
  const leave = count.leave + count.bookedLeave;
  const available = count.open + count.planned;
  const daysLeft = available + count.plannedWfh;
  const daysWorked = office + wfh;
  const countedDays = daysWorked + unlogged + daysLeft;
  return {
    office,
    wfh,
    leave,
    unlogged,
    daysLeft,
    available,
    plannedOffice: count.planned,
    holidays: count.holiday,
    workingDays: countedDays + leave,
    countedDays,
    officePct: percentOf(office, countedDays),
    daysWorked,
    workedPct: percentOf(office, daysWorked),
  };
}
