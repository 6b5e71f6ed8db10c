import type { StoredTarget, Target, TargetSchedule } from './types';
import { daysBetween, monthOf, monthsBetween, shiftDay, shiftMonth, type Day } from '../time/days';
import { monthRange, type DayRange } from '../time/ranges';

/** The days that a target judges together. */
export type TargetPeriod<Schedule = Target> = {
  target: Schedule;
  range: DayRange;
  /** The days on which it is the running period: all of them, or a rolling one's last week or month. */
  interval: DayRange;
  /** A rolling period's weeks or months. Any other period is one interval. */
  intervals: DayRange[];
  /** A later target starts before it would end. It stops there, and gets no verdict. */
  isCutShort: boolean;
};

function unitsPerInterval({ rolling, length }: TargetSchedule): number {
  return rolling ? 1 : length;
}

/** The interval that starts on `from` has index 0. */
function indexOf(schedule: TargetSchedule, day: Day): number {
  const { from, unit } = schedule;
  const units = unit === 'week' ? daysBetween(from, day) / 7 : monthsBetween(from, day);
  return Math.floor(units / unitsPerInterval(schedule));
}

function intervalAt(schedule: TargetSchedule, index: number): DayRange {
  const units = unitsPerInterval(schedule);
  if (schedule.unit === 'month') {
    const month = shiftMonth(monthOf(schedule.from), index * units);
    return monthRange(month, shiftMonth(month, units - 1));
  }
  const first = shiftDay(schedule.from, 7 * index * units);
  return { first, last: shiftDay(first, 7 * units - 1) };
}

/** The interval that holds the day, or the one that many after it. */
export function intervalAround(schedule: TargetSchedule, day: Day, offset = 0): DayRange {
  return intervalAt(schedule, indexOf(schedule, day) + offset);
}

/** One target's periods that run in the range. A rolling one reaches back to `trackedFrom` at most. */
export function periodsOf<Schedule extends TargetSchedule>(
  target: Schedule,
  range: DayRange,
  trackedFrom: Day,
): TargetPeriod<Schedule>[] {
  const lookBack = target.rolling ? target.length - 1 : 0;
  const start = indexOf(target, range.first) - lookBack;
  const all = Array.from({ length: indexOf(target, range.last) - start + 1 }, (_, index) =>
    intervalAt(target, start + index),
  );

  return all.slice(lookBack).map((interval, index) => {
    const earlier = all.slice(index, index + lookBack).filter(({ last }) => last >= trackedFrom);
    return {
      target,
      range: { first: (earlier[0] ?? interval).first, last: interval.last },
      interval,
      intervals: [...earlier, interval],
      isCutShort: false,
    };
  });
}

export function periodOn<Schedule extends TargetSchedule>(
  target: Schedule,
  day: Day,
  trackedFrom: Day,
): TargetPeriod<Schedule> {
  const [period] = periodsOf(target, { first: day, last: day }, trackedFrom);
  if (!period) throw new Error(`No period holds ${day}.`);
  return period;
}

function cutShortAt(period: TargetPeriod, last: Day): TargetPeriod {
  const interval = { first: period.interval.first, last };
  return {
    ...period,
    range: { first: period.range.first, last },
    interval,
    intervals: [...period.intervals.slice(0, -1), interval],
    isCutShort: true,
  };
}

/** The periods that run in the range, each under the target in force at the time. */
export function periodsIn(
  targets: StoredTarget[],
  range: DayRange,
  trackedFrom: Day,
): TargetPeriod[] {
  return targets.flatMap((target, index) => {
    const next = targets[index + 1];
    const end = next && shiftDay(next.from, -1);
    const first = target.from > range.first ? target.from : range.first;
    const last = end && end < range.last ? end : range.last;
    if (target.type === 'none' || first > last) return [];

    return periodsOf<Target>(target, { first, last }, trackedFrom).map((period) =>
      end && end < period.range.last ? cutShortAt(period, end) : period,
    );
  });
}

export function targetOn(targets: StoredTarget[], day: Day): Target | null {
  const target = targets.findLast(({ from }) => from <= day);
  return !target || target.type === 'none' ? null : target;
}
