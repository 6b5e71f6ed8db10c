import { withVerdict, type JudgedPeriod, type TargetResult } from './judge';
import type { CalendarDay } from '../attendance/calendar';
import { countDays, type DayCounts } from '../attendance/counts';
import type { Day } from '../time/days';
import { isInRange, sliceDays, type DayRange } from '../time/ranges';

/** A run of days, and the target's periods that overlap it. */
export type Attendance = { today: Day; days: CalendarDay[]; periods: JudgedPeriod[] };

/** The figures of one range, such as a calendar month, quarter or year. */
export type Summary = {
  range: DayRange;
  days: CalendarDay[];
  counts: DayCounts;
  periods: JudgedPeriod[];
  /** The periods added up. Null if there are none. */
  total: TargetResult | null;
};

function addUp(periods: JudgedPeriod[], isOver: boolean): TargetResult | null {
  if (periods.length === 0) return null;
  const sum = (name: 'required' | 'done' | 'planned'): number =>
    periods.reduce((total, period) => total + period[name], 0);
  return withVerdict(
    { required: sum('required'), done: sum('done'), planned: sum('planned') },
    isOver,
  );
}

export function summarize(attendance: Attendance, range: DayRange): Summary {
  const days = sliceDays(attendance.days, range);
  const periods = attendance.periods.filter((period) => isInRange(period.range.last, range));
  const total = addUp(periods, range.last < attendance.today);
  return { range, days, counts: countDays(days), periods, total };
}
