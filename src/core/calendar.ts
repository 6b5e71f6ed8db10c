import { datesOf, type Day, type Weekday } from './days';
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

function byDate<Row extends { date: Day }>(rows: Row[]): Map<Day, Row> {
  const dated = new Map<Day, Row>();
  for (const row of rows) dated.set(row.date, row);
  return dated;
}

function kindOfWorkingDay(date: Day, plan: Plan | undefined, today: Day): DayKind {
  const onLeave = plan?.plannedStatus === 'leave';
  if (date < today) return onLeave ? 'leave' : 'unlogged';
  if (onLeave) return 'bookedLeave';
  return plan ? 'planned' : 'open';
}

export function calendarDays(records: MonthRecords, today: Day): CalendarDay[] {
  const entries = byDate(records.entries);
  const plans = byDate(records.plans);
  const holidays = byDate(records.holidays);

  return datesOf(records.month).map(({ date, weekday }) => {
    const entry = entries.get(date);
    const plan = plans.get(date);
    const holiday = holidays.get(date);

    let kind: DayKind;
    if (entry) kind = entry.status;
    else if (records.weekendDays.includes(weekday)) kind = 'weekend';
    else if (holiday) kind = 'holiday';
    else kind = kindOfWorkingDay(date, plan, today);

    return { date, weekday, kind, entry, plan, holiday };
  });
}
