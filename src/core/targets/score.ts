import type { Target } from './types';
import type { DayCounts } from '../attendance/counts';
import type { DayRange } from '../time/ranges';

// Days come in halves, which floating point holds exactly. Percentages are turned into whole numbers.
export type CountedInterval = DayRange & { counts: DayCounts };

type IntervalScore = {
  interval: DayRange;
  done: number;
  /** The most office days that it has room for. */
  capacity: number;
};

type Score = {
  done: number;
  required: number;
  /** The intervals that `done` is made of: all of them, or the best. */
  counted: DayRange[];
};

/** For asking "what if?": how many more of an interval's days to take as office days. */
export type ExtraOfficeDays = (interval: CountedInterval) => number;

/** One of the counts, added up over a period's weeks or months. */
export function periodCount(
  { intervals }: { intervals: CountedInterval[] },
  name: 'workingDays' | 'countedDays' | 'office' | 'leave' | 'holidays' | 'daysLeft',
): number {
  return intervals.reduce((sum, { counts }) => sum + counts[name], 0);
}

function scoreInterval(target: Target, interval: CountedInterval, extra: number): IntervalScore {
  const { leave, holidays, workingDays } = interval.counts;
  const office = interval.counts.office + extra;
  if (!target.timeOffCounts) return { interval, done: office, capacity: workingDays };

  // In a rolling average, time off counts only up to its own week's or month's target. Otherwise
  // a week of leave would make up for other weeks.
  const room = target.rolling ? Math.max(0, target.value - office) : Infinity;
  const done = office + Math.min(leave + holidays, room);
  return { interval, done, capacity: workingDays + holidays };
}

/** To a whole day, or to a half day if a half has been done. */
function roundUp(required: number, done: number): number {
  return Number.isInteger(done) ? Math.ceil(required) : Math.ceil(required * 2) / 2;
}

function addUp(target: Target, scores: IntervalScore[]): Score {
  const done = scores.reduce((sum, score) => sum + score.done, 0);
  const capacity = scores.reduce((sum, score) => sum + score.capacity, 0);
  const required = roundUp(Math.min(target.value * scores.length, capacity), done);
  return { done, required, counted: scores.map(({ interval }) => interval) };
}

function addUpBest(target: Target, scores: IntervalScore[], best: number): Score {
  // A tie goes to the week with fewer working days, which requires less, and then to the later one.
  const ranked = [...scores].reverse().sort((a, b) => b.done - a.done || a.capacity - b.capacity);
  const top = addUp(target, ranked.slice(0, best));
  if (top.done >= top.required) return top;

  // Short weeks spent wholly in the office can rank low, yet enough of them meet the capped target.
  const full = ranked.filter(({ done, capacity }) => done >= capacity);
  return full.length >= best ? addUp(target, full.slice(0, best)) : top;
}

/** That share of the days. In floating point, 28% of 25 would be a little over 7. */
export function shareOfDays(percent: number, days: number): number {
  return (Math.round(percent * 100) * days) / 10_000;
}

export function scorePeriod(
  { target, intervals }: { target: Target; intervals: CountedInterval[] },
  extra: ExtraOfficeDays = () => 0,
): Score {
  const scores = intervals.map((interval) => scoreInterval(target, interval, extra(interval)));
  if (target.type === 'days')
    return target.best === null ? addUp(target, scores) : addUpBest(target, scores, target.best);

  const done = scores.reduce((sum, score) => sum + score.done, 0);
  const days = periodCount({ intervals }, 'countedDays');
  return { done, required: roundUp(shareOfDays(target.value, days), done), counted: intervals };
}
