import { judgePeriods } from '../core/targets/judge';
import { periodsIn, targetOn } from '../core/targets/periods';
import { rangeAhead, standingOf, type Standing } from '../core/targets/standing';
import type { Attendance } from '../core/targets/summary';
import type { StoredTarget } from '../core/targets/types';
import { monthOf, type Day } from '../core/time/days';
import { joinRanges, monthRange, type DayRange } from '../core/time/ranges';
import type { Database } from '../db/database';
import { readDays } from '../db/days';
import { firstEntryDate } from '../db/entries';
import { lastPlanDate } from '../db/plans';
import { readTargetsFrom } from '../db/targets';

type Ranges = { judged: DayRange; shown: DayRange };

/** Judges the periods that run in one range. It reads their days, and those of the other range. */
function readAndJudge(
  db: Database,
  targets: StoredTarget[],
  { judged, shown }: Ranges,
  today: Day,
): Attendance {
  const firstEntry = firstEntryDate(db);
  const periods = periodsIn(targets, judged, firstEntry ?? today);
  const days = readDays(db, joinRanges([shown, ...periods.map(({ range }) => range)]), today);
  return { today, firstEntry, days, periods: judgePeriods(periods, days, today) };
}

/** The range's periods judged, with their days. `shown` may ask for more days than the range. */
export function readAttendance(
  db: Database,
  range: DayRange,
  today: Day,
  shown = range,
): Attendance {
  return readAndJudge(db, readTargetsFrom(db, range.first), { judged: range, shown }, today);
}

/** Today's period and what lies ahead. Its days include the range that is shown. */
export function readStanding(
  db: Database,
  today: Day,
  shown = monthRange(monthOf(today)),
): Standing & Attendance {
  const targets = readTargetsFrom(db, today);
  const lastPlan = lastPlanDate(db);
  const judged = rangeAhead(targetOn(targets, today), today, lastPlan);
  const attendance = readAndJudge(db, targets, { judged, shown }, today);
  return { ...attendance, ...standingOf(attendance, lastPlan) };
}
