import { canBeMet, isOnTrack, wouldBeMet, type JudgedPeriod } from './judge';
import type { Attendance } from './summary';
import type { CalendarDay } from '../attendance/calendar';
import { shiftDay, type Day, type Weekday } from '../time/days';
import { isInRange, sliceDays, type DayRange } from '../time/ranges';

const DAYS_IN_A_MONTH = 31;

/** The days whose periods may get planned. */
export function autoPlanRange(today: Day): DayRange {
  return { first: today, last: shiftDay(today, DAYS_IN_A_MONTH) };
}

/**
 * The periods that can be met but lack plans. That is today's period and, under a weekly or
 * rolling target, those that start within a month.
 */
export function periodsToPlan({ today, periods }: Attendance): JudgedPeriod[] {
  const { last } = autoPlanRange(today);
  return periods
    .filter(({ target, interval, isCutShort }) => {
      const startsBy = target.unit === 'week' || target.rolling ? last : today;
      return interval.last >= today && interval.first <= startsBy && !isCutShort;
    })
    .filter((period) => canBeMet(period) && !isOnTrack(period));
}

function spreadEvenly(days: CalendarDay[], count: number): Day[] {
  const picked = new Set(
    Array.from({ length: count }, (_, index) => Math.floor(((index + 0.5) * days.length) / count)),
  );
  return days.filter((_, index) => picked.has(index)).map(({ date }) => date);
}

function pickDates(free: CalendarDay[], count: number, usualDays: Weekday[]): Day[] {
  const usual = spreadEvenly(
    free.filter(({ weekday }) => usualDays.includes(weekday)),
    count,
  );
  const others = free.filter(({ weekday }) => !usualDays.includes(weekday));
  return [...usual, ...spreadEvenly(others, count - usual.length)];
}

/** The dates to plan so that each period that can be met is met, on top of the plans there are. */
export function datesToPlan(attendance: Attendance, usualDays: Weekday[]): Day[] {
  const added: Day[] = [];

  /** Null if the range has too few free days. */
  function fewestDatesIn(range: DayRange, period: JudgedPeriod): Day[] | null {
    const free = sliceDays(attendance.days, range).filter(
      ({ kind, date }) => kind === 'open' && !added.includes(date),
    );
    for (let count = 0; count <= free.length; count += 1) {
      const picked = pickDates(free, count, usualDays);
      const dates = [...added, ...picked];
      const isEnough = wouldBeMet(
        period,
        (interval) =>
          interval.counts.plannedOffice + dates.filter((date) => isInRange(date, interval)).length,
      );
      if (isEnough) return picked;
    }
    return null;
  }

  for (const period of periodsToPlan(attendance)) {
    // A rolling period gets plans in its earlier weeks only if its last week is not enough.
    added.push(
      ...(fewestDatesIn(period.interval, period) ?? fewestDatesIn(period.range, period) ?? []),
    );
  }
  return added.sort();
}
