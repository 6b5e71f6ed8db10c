// What a save does to the list of targets.
import { intervalAround, targetOn } from './periods';
import type { StoredTarget, TargetAmount, TargetSchedule } from './types';
import { shiftDay, type Day } from '../time/days';

export type TargetChange = {
  schedule: TargetSchedule;
  /** Null removes the target. */
  amount: TargetAmount | null;
  /** `untilNext` replaces later one-period changes, and stops at the next lasting target. */
  scope: 'onePeriod' | 'untilNext' | 'replaceLater';
};

export function isSameShape(a: TargetSchedule, b: TargetSchedule): boolean {
  return a.unit === b.unit && a.length === b.length && a.rolling === b.rolling;
}

/** Whether the two divide time in the same way, wherever each begins. */
export function isSameSchedule(a: TargetSchedule, b: TargetSchedule): boolean {
  return isSameShape(a, b) && intervalAround(a, b.from).first === b.from;
}

/** The next target that was set for good, not for one period. */
export function nextLastingTarget(targets: StoredTarget[], after: Day): StoredTarget | null {
  return targets.find(({ from, oneOff }) => from > after && !oneOff) ?? null;
}

export function applyTargetChange(
  targets: StoredTarget[],
  { schedule, amount, scope }: TargetChange,
): StoredTarget[] {
  const { from } = schedule;
  const earlier = targets.filter((target) => target.from < from);
  const later = targets.filter((target) => target.from > from);
  const saved = amount ? { ...schedule, ...amount } : ({ from, type: 'none' } as const);

  if (scope !== 'onePeriod') {
    const next = scope === 'untilNext' ? nextLastingTarget(targets, from) : null;
    const kept = later.filter((target) => next !== null && target.from >= next.from);
    return [...earlier, { ...saved, oneOff: false }, ...kept];
  }

  const inForce = targets.findLast((target) => target.from <= from);
  const { last } = intervalAround(schedule, from);
  const resumeOn = intervalAround(targetOn(targets, from) ?? schedule, last, 1).first;
  const resumed: StoredTarget = { ...(inForce ?? { type: 'none' }), from: resumeOn, oneOff: true };
  // A lasting target stays one when its first period is changed, so `untilNext` still stops at it.
  const oneOff = inForce?.from === from ? inForce.oneOff : true;
  const needsResuming = later.every((target) => target.from > resumeOn);
  return [...earlier, { ...saved, oneOff }, ...(needsResuming ? [resumed] : []), ...later];
}

/** The last day of the latest period that has ended. */
function lastFinishedDay(targets: StoredTarget[], today: Day): Day | null {
  const target = targetOn(targets, today);
  const runningSince = target ? intervalAround(target, today).first : today;
  const dayBefore = (day: Day): Day => shiftDay(day, -1);
  const ends = [
    ...targets.map(({ from }) => from).filter((from) => from < runningSince),
    runningSince,
  ];
  return ends.map(dayBefore).findLast((day) => targetOn(targets, day) !== null) ?? null;
}

/** Where a new schedule starts: its first period that cuts into no finished one. */
export function newScheduleStart(
  targets: StoredTarget[],
  schedule: TargetSchedule,
  today: Day,
): Day {
  const running = intervalAround(schedule, today).first;
  const finished = lastFinishedDay(targets, today);
  if (finished === null) return running;

  const free = intervalAround(schedule, finished, 1).first;
  // If no target has held since, the new one starts with today's period and leaves that gap.
  const followsOn = targetOn(targets, shiftDay(finished, 1)) !== null;
  return followsOn || free > running ? free : running;
}
