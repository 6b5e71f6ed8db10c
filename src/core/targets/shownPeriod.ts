import { isSameSchedule, newScheduleStart, nextLastingTarget } from './changes';
import { intervalAround, periodsIn, targetOn, type TargetPeriod } from './periods';
import { MONTHLY, type StoredTarget, type Target, type TargetSchedule } from './types';
import { monthStart, shiftDay, type Day } from '../time/days';
import type { DayRange } from '../time/ranges';

/** The period that the target form shows, and the stored targets that a save would affect. */
export type ShownPeriod = {
  /** Its `from` is the period's first day. */
  schedule: TargetSchedule;
  interval: DayRange;
  /** The target that holds there now. */
  stored: Target | null;
  /** The user changed "Counted over", so a save holds from here on and replaces later targets. */
  isNewSchedule: boolean;
  laterTargets: Target[];
  /** The target that would take over from one saved for later periods too. */
  nextLasting: StoredTarget | null;
  /** The period of an earlier target that a save would cut into. */
  cutsInto: TargetPeriod | null;
  /** A day in the period before, and one in the period after. */
  previous: Day;
  next: Day;
};

function isSet(target: StoredTarget): target is StoredTarget & Target {
  return target.type !== 'none';
}

/** Where no target holds, the form uses the nearest target's schedule. */
function scheduleNear(targets: StoredTarget[], day: Day): TargetSchedule {
  const set = targets.filter(isSet);
  const nearest = targetOn(targets, day) ?? set.find(({ from }) => from > day) ?? set.at(-1);
  return nearest ?? { ...MONTHLY, from: monthStart(day) };
}

/** `day` is null until the user steps to a period, and `chosen` until they change how it is counted. */
export function shownPeriod(
  targets: StoredTarget[],
  today: Day,
  day: Day | null,
  chosen: TargetSchedule | null,
): ShownPeriod {
  const usual = scheduleNear(targets, day ?? today);
  const counted = chosen ?? usual;
  const differs = (other: TargetSchedule): boolean => !isSameSchedule(other, counted);
  const start = day ?? (differs(usual) ? newScheduleStart(targets, counted, today) : today);
  const interval = intervalAround(counted, start);
  const from = interval.first;

  const later = targets.filter((target) => target.from > from);
  const isNewSchedule = chosen !== null && [usual, ...later.filter(isSet)].some(differs);
  const [atStart] = periodsIn(targets, { first: from, last: from }, from);
  // The arrows stop at each stored target, also at one that cuts this period short.
  const cutAt = chosen
    ? undefined
    : later.find((target) => target.from <= interval.last && isSet(target));

  return {
    schedule: { from, unit: counted.unit, length: counted.length, rolling: counted.rolling },
    interval,
    stored: targetOn(targets, start),
    isNewSchedule,
    laterTargets: later.filter(isSet),
    nextLasting: nextLastingTarget(targets, from),
    cutsInto: atStart && atStart.interval.first < from ? atStart : null,
    previous: shiftDay(from, -1),
    next: cutAt?.from ?? shiftDay(interval.last, 1),
  };
}
