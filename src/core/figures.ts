import { calendarDays, type CalendarDay, type DayKind } from './calendar';
import { monthOf, type Day, type Month } from './days';
import type { MonthRecords, Target } from './records';
import { requiredDays } from './targets';

type TargetResult = {
  required: number;
  /** The office days of the months that have a target. */
  office: number;
  stillNeeded: number;
  verdict: 'met' | 'inProgress' | 'notMet';
};

type Counts = {
  office: number;
  wfh: number;
  /** Logged and booked. */
  leave: number;
  /** Past working days with no entry and no booked leave. */
  unlogged: number;
  daysLeft: number;
  plannedOffice: number;
};

export type Figures = Counts & {
  workingDays: number;
  /** Working days outside leave: what the office percentage is a share of. */
  countedDays: number;
  officePct: number | null;
  daysWorked: number;
  workedPct: number | null;
  result: TargetResult | null;
};

export type MonthFigures = Figures & { month: Month; target: Target | null; days: CalendarDay[] };
export type PeriodFigures = Figures & { months: MonthFigures[] };

/** Rounded half up to one decimal, in whole numbers: floating point takes 28.75 down. */
export function percentOf(part: number, whole: number): number | null {
  return whole === 0 ? null : Math.floor((part * 2000 + whole) / (whole * 2)) / 10;
}

function countDays(days: CalendarDay[]): Counts {
  const count: Record<DayKind, number> = {
    office: 0,
    wfh: 0,
    leave: 0,
    bookedLeave: 0,
    planned: 0,
    open: 0,
    unlogged: 0,
    weekend: 0,
    holiday: 0,
  };
  for (const day of days) count[day.kind] += 1;

  return {
    office: count.office,
    wfh: count.wfh,
    leave: count.leave + count.bookedLeave,
    unlogged: count.unlogged,
    daysLeft: count.open + count.planned,
    plannedOffice: count.planned,
  };
}

function withTotals(counts: Counts): Omit<Figures, 'result'> {
  const { office, wfh, leave, unlogged, daysLeft } = counts;
  const daysWorked = office + wfh;
  const countedDays = daysWorked + unlogged + daysLeft;
  return {
    ...counts,
    workingDays: countedDays + leave,
    countedDays,
    officePct: percentOf(office, countedDays),
    daysWorked,
    workedPct: percentOf(office, daysWorked),
  };
}

function judge(required: number, office: number, isOver: boolean): TargetResult {
  if (office >= required) return { required, office, stillNeeded: 0, verdict: 'met' };
  const verdict = isOver ? 'notMet' : 'inProgress';
  return { required, office, stillNeeded: required - office, verdict };
}

export function monthFigures(records: MonthRecords, today: Day): MonthFigures {
  const { month, target } = records;
  const days = calendarDays(records, today);
  const counts = withTotals(countDays(days));
  const isOver = month < monthOf(today);
  const result =
    target && judge(requiredDays(target, counts.workingDays, counts.leave), counts.office, isOver);
  return { ...counts, result, month, target, days };
}

/** Adds months up into a quarter or a year. */
export function periodFigures(months: MonthFigures[], today: Day): PeriodFigures {
  const results = months.flatMap(({ result }) => result ?? []);
  const required = results.reduce((sum, result) => sum + result.required, 0);
  const office = results.reduce((sum, result) => sum + result.office, 0);
  const isOver = months.every(({ month }) => month < monthOf(today));
  const total = (name: keyof Counts): number => months.reduce((sum, month) => sum + month[name], 0);
  return {
    ...withTotals({
      office: total('office'),
      wfh: total('wfh'),
      leave: total('leave'),
      unlogged: total('unlogged'),
      daysLeft: total('daysLeft'),
      plannedOffice: total('plannedOffice'),
    }),
    result: results.length > 0 ? judge(required, office, isOver) : null,
    months,
  };
}
