import { judgePeriods } from '../core/targets/judge';
import { periodsIn } from '../core/targets/periods';
import { summarize, type Attendance, type Summary } from '../core/targets/summary';
import { monthOf, type Day } from '../core/time/days';
import { rangeAround, type DayRange } from '../core/time/ranges';
import type { Database } from '../db/database';
import { readDays } from '../db/days';
import { readTargetsFrom } from '../db/targets';

/** Reads the range's days, and any beyond it that its periods need, and judges those periods. */
export function readAttendance(db: Database, range: DayRange, today: Day): Attendance {
  const periods = periodsIn(readTargetsFrom(db, monthOf(range.first)), range);
  const ends = [{ range }, ...periods].flatMap((each) => [each.range.first, each.range.last]);
  const days = readDays(db, rangeAround(ends), today);
  return { today, days, periods: judgePeriods(periods, days, today) };
}

export function readSummary(db: Database, range: DayRange, today: Day): Summary {
  return summarize(readAttendance(db, range, today), range);
}
