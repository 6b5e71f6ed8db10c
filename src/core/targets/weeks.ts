import type { JudgedPeriod } from './judge';
import { periodsOf } from './periods';
import { scorePeriod, shareOfDays } from './score';
import type { Attendance } from './summary';
import { countDays } from '../attendance/counts';
import { sliceDays, type DayRange } from '../time/ranges';

export type TargetWeek = {
  range: DayRange;
  office: number;
  plannedOffice: number;
  /** With time off, where the target counts that. */
  done: number;
  /** How much the office plans would add to `done`. */
  planned: number;
  /** The week's part of the target. In a longer period, other weeks can make up for it. */
  goal: number;
};

/** Each week of the attendance's periods, for the targets that are in weeks. */
export function targetWeeks(attendance: Attendance): TargetWeek[] {
  return attendance.periods
    .filter(({ target }) => target.unit === 'week')
    .flatMap((period) => weeksOf(attendance, period, period.interval));
}

/** The weeks of the range as the period's target counts them. The attendance must cover them. */
export function weeksOf({ days }: Attendance, period: JudgedPeriod, range: DayRange): TargetWeek[] {
  const { target } = period;
  const weeks = periodsOf({ ...target, length: 1 }, range, range.first);

  return weeks.map(({ interval }) => {
    const counts = countDays(sliceDays(days, interval));
    const week = { target, intervals: [{ ...interval, counts }] };
    const { done, required } = scorePeriod(week);
    const planned = scorePeriod(week, () => counts.plannedOffice).done - done;

    const daysAWeek = target.rolling ? target.value : target.value / target.length;
    const share =
      target.type === 'days' ? daysAWeek : shareOfDays(target.value, counts.countedDays);
    const goal = target.length === 1 ? required : Math.round(share * 10) / 10;
    const { office, plannedOffice } = counts;
    return { range: interval, office, plannedOffice, done, planned, goal };
  });
}
