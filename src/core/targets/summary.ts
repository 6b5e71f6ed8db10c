import { withVerdict, type JudgedPeriod, type TargetResult } from './judge';
import { isMonthly } from './types';
import type { CalendarDay } from '../attendance/calendar';
import { countDays, type DayCounts } from '../attendance/counts';
import { officeShare, type OfficeShare } from '../attendance/share';
import type { Day } from '../time/days';
import { isInRange, joinRanges, sliceDays, type DayRange } from '../time/ranges';

/** A run of days, and the target's periods that run in it. */
export type Attendance = {
  today: Day;
  firstEntry: Day | null;
  days: CalendarDay[];
  periods: JudgedPeriod[];
};

/** The figures of one range, such as a calendar month, quarter or year. */
export type Summary = {
  range: DayRange;
  days: CalendarDay[];
  counts: DayCounts;
  share: OfficeShare;
  /** The target's periods that end in the range, and today's if the range holds today. */
  periods: JudgedPeriod[];
  /** Monthly targets added up. Null if there are none, or if another kind holds beside them. */
  total: TargetResult | null;
};

/** Only monthly targets are added up. Other periods overlap, or run outside the range. */
function addUpMonths(periods: JudgedPeriod[], today: Day): TargetResult | null {
  const months = periods.filter(({ target, isCutShort }) => isMonthly(target) && !isCutShort);
  if (months.length === 0) return null;
  const sum = (name: 'required' | 'done' | 'planned'): number =>
    months.reduce((total, month) => total + month[name], 0);
  return withVerdict(
    { required: sum('required'), done: sum('done'), planned: sum('planned') },
    joinRanges(months.map(({ range }) => range)),
    today,
  );
}

export function summarize(attendance: Attendance, range: DayRange): Summary {
  const { today, firstEntry } = attendance;
  const days = sliceDays(attendance.days, range);
  const periods = attendance.periods.filter(
    ({ interval }) =>
      isInRange(interval.last, range) || (isInRange(today, range) && isInRange(today, interval)),
  );
  const addsUp = periods.every(({ target }) => isMonthly(target));
  const total = addsUp ? addUpMonths(periods, today) : null;
  return {
    range,
    days,
    counts: countDays(days),
    share: officeShare(days, firstEntry, today),
    periods,
    total,
  };
}
