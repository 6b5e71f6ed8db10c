import type { TargetPeriod } from './periods';
import { scorePeriod, type CountedInterval, type ExtraOfficeDays } from './score';
import type { CalendarDay } from '../attendance/calendar';
import { countDays } from '../attendance/counts';
import type { Day } from '../time/days';
import { sliceDays, type DayRange } from '../time/ranges';

export type TargetResult = {
  required: number;
  done: number;
  /** How much `done` would grow if every office plan were kept. */
  planned: number;
  stillNeeded: number;
  /** Null for a period that has not begun, or that a later target cut short. */
  verdict: 'met' | 'inProgress' | 'notMet' | null;
};

export type JudgedPeriod = Omit<TargetPeriod, 'intervals'> &
  TargetResult & {
    intervals: CountedInterval[];
    /** The intervals that count: all of them, or the best. */
    counted: DayRange[];
  };

export function withVerdict(
  { required, done, planned }: Pick<TargetResult, 'required' | 'done' | 'planned'>,
  { first, last }: DayRange,
  today: Day,
): TargetResult {
  const stillNeeded = Math.max(0, required - done);
  const unmet = last < today ? 'notMet' : 'inProgress';
  const verdict = stillNeeded === 0 ? 'met' : unmet;
  return { required, done, planned, stillNeeded, verdict: first > today ? null : verdict };
}

function judgePeriod(period: TargetPeriod, intervals: CountedInterval[], today: Day): JudgedPeriod {
  const withCounts = { ...period, intervals };
  const { required, done, counted } = scorePeriod(withCounts);
  const planned = scorePeriod(withCounts, ({ counts }) => counts.plannedOffice).done - done;
  const result = withVerdict({ required, done, planned }, period.interval, today);
  return { ...withCounts, ...result, counted, verdict: period.isCutShort ? null : result.verdict };
}

/** The days must cover every period. */
export function judgePeriods(
  periods: TargetPeriod[],
  days: CalendarDay[],
  today: Day,
): JudgedPeriod[] {
  // Rolling periods share most of their weeks, which need counting only once.
  const counted = new Map<DayRange, CountedInterval>();
  function count(interval: DayRange): CountedInterval {
    const result = counted.get(interval) ?? {
      ...interval,
      counts: countDays(sliceDays(days, interval)),
    };
    counted.set(interval, result);
    return result;
  }

  return periods.map((period) => judgePeriod(period, period.intervals.map(count), today));
}

export function wouldBeMet(period: JudgedPeriod, extra: ExtraOfficeDays): boolean {
  const { done, required } = scorePeriod(period, extra);
  return done >= required;
}

/** Whether it is met if every available day is spent in the office. */
export function canBeMet(period: JudgedPeriod): boolean {
  return wouldBeMet(period, ({ counts }) => counts.available);
}

/** Whether it is met if every office plan is kept. */
export function isOnTrack(period: JudgedPeriod): boolean {
  return wouldBeMet(period, ({ counts }) => counts.plannedOffice);
}

/**
 * How many more office days its last week or month needs, on top of the extra ones. That can be
 * more than `stillNeeded`: the first days may only bring the week into the best ones, or only
 * replace time off that counts already.
 */
export function officeDaysNeeded(period: JudgedPeriod, extra: ExtraOfficeDays = () => 0): number {
  const isEnough = (days: number): boolean =>
    wouldBeMet(period, (each) => extra(each) + (each.last === period.range.last ? days : 0));

  const { done, required } = scorePeriod(period, extra);
  let needed = Math.max(0, required - done);
  while (!isEnough(needed)) needed += 0.5;
  return needed;
}
