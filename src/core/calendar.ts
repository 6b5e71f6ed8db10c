import { datesOf, dayOfMonth, type Day, type Weekday } from './days';
import type { DayEntry, Holiday, MonthRecords, Plan, Status } from './records';

export const STATUSES: Status[] = ['office', 'wfh', 'leave'];

/** What a date counts as. Each date has exactly one kind, and every figure is a count of kinds. */
export type DayKind =
  Status | 'bookedLeave' | 'planned' | 'open' | 'unlogged' | 'weekend' | 'holiday';

export type CalendarDay = {
  date: Day;
  weekday: Weekday;
  kind: DayKind;
  entry: DayEntry | undefined;
  plan: Plan | undefined;
  holiday: Holiday | undefined;
};

/** One month's rows, each at its day's index: the 1st is at 0. */
function byDayIndex<Row extends { date: Day }>(rows: Row[]): Row[] {
  const indexed: Row[] = [];
  for (const row of rows) indexed[dayOfMonth(row.date) - 1] = row;
  return indexed;
}

function kindOfWorkingDay(date: Day, plan: Plan | undefined, today: Day): DayKind {
  const onLeave = plan?.plannedStatus === 'leave';
  if (date < today) return onLeave ? 'leave' : 'unlogged';
  if (onLeave) return 'bookedLeave';
  return plan ? 'planned' : 'open';
}

export function calendarDays(records: MonthRecords, today: Day): CalendarDay[] {
  const entries = byDayIndex(records.entries);
  const plans = byDayIndex(records.plans);
  const holidays = byDayIndex(records.holidays);

  return datesOf(records.month).map(({ date, weekday }, index) => {
    const entry = entries[index];
    const plan = plans[index];
    const holiday = holidays[index];

    let kind: DayKind;
    if (entry) kind = entry.status;
    else if (records.weekendDays.includes(weekday)) kind = 'weekend';
    else if (holiday) kind = 'holiday';
    else kind = kindOfWorkingDay(date, plan, today);

    return { date, weekday, kind, entry, plan, holiday };
  });
}
