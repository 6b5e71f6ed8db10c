import { createDayOffCheck } from './daysOff';
import { entryShare } from './details';
import type { DayEntry, DaysOffPattern, Plan, Status } from './types';
import type { Holiday } from '../holidays/types';
import { monthOf, type Day, type Month, type Weekday } from '../time/days';
import { datesIn, type DayRange } from '../time/ranges';

/** What a date counts as. Each date has exactly one kind, and every figure is a count of kinds. */
export type DayKind =
  | Status
  | 'bookedLeave'
  | 'planned'
  | 'plannedWfh'
  | 'open'
  | 'unlogged'
  | 'weekend'
  | 'dayOff'
  | 'holiday';

export type CalendarDay = {
  date: Day;
  weekday: Weekday;
  kind: DayKind;
  entry: DayEntry | undefined;
  plan: Plan | undefined;
  /** Never a single day off, although those are stored among the holidays. */
  holiday: Holiday | undefined;
  /** What makes the date a day off, even if it was then logged. */
  dayOff: 'single' | 'pattern' | undefined;
  /** It is planned because usual days repeat every week, which needs no stored plan. */
  isRepeated: boolean;
};

/** The stored rows that decide what each date of a range is. */
export type DayRecords = {
  range: DayRange;
  weekendDays: Weekday[];
  pastWeekends: { month: Month; weekendDays: Weekday[] }[];
  entries: DayEntry[];
  plans: Plan[];
  holidays: Holiday[];
  /** In order. */
  daysOff: DaysOffPattern[];
  /** The usual office days, if they repeat every week. */
  repeatedWeekdays: Weekday[];
};

function byDate<Row extends { date: Day }>(rows: Row[]): Map<Day, Row> {
  return new Map(rows.map((row) => [row.date, row]));
}

const PLAN_KINDS = { office: 'planned', wfh: 'plannedWfh', leave: 'bookedLeave' } as const;

function kindOfWorkingDay(date: Day, plan: Plan | undefined, today: Day): DayKind {
  if (date < today) return plan?.plannedStatus === 'leave' ? 'leave' : 'unlogged';
  return plan ? PLAN_KINDS[plan.plannedStatus] : 'open';
}

export function toDates(rows: { date: Day }[]): Day[] {
  return rows.map(({ date }) => date);
}

/** A day that could still be spent in the office. */
export function isAvailable({ kind }: Pick<CalendarDay, 'kind'>): boolean {
  return kind === 'open' || kind === 'planned';
}

/** How much of the day counts as the status: 1, 0.5 or 0. */
export function shareOf({ kind, entry }: CalendarDay, status: Status): number {
  if (entry) return entryShare(entry, status);
  return kind === status ? 1 : 0;
}

export function calendarDays(records: DayRecords, today: Day): CalendarDay[] {
  const entries = byDate(records.entries);
  const plans = byDate(records.plans);
  const holidays = byDate(records.holidays);
  const pastWeekends = new Map(records.pastWeekends.map((row) => [row.month, row.weekendDays]));
  const isOff = createDayOffCheck(records.daysOff);

  function dayOffOn(date: Day, weekday: Weekday): CalendarDay['dayOff'] {
    if (holidays.get(date)?.dayOff) return 'single';
    return isOff(date, weekday) ? 'pattern' : undefined;
  }

  return datesIn(records.range).map(({ date, weekday }) => {
    const entry = entries.get(date);
    const plan = plans.get(date);
    const dayOff = dayOffOn(date, weekday);
    const holiday = dayOff === 'single' ? undefined : holidays.get(date);
    const weekendDays = pastWeekends.get(monthOf(date)) ?? records.weekendDays;

    let kind: DayKind;
    if (entry) kind = entry.status;
    else if (weekendDays.includes(weekday)) kind = 'weekend';
    else if (dayOff) kind = 'dayOff';
    else if (holiday) kind = 'holiday';
    else kind = kindOfWorkingDay(date, plan, today);

    const isRepeated = isAvailable({ kind }) && records.repeatedWeekdays.includes(weekday);
    if (isRepeated) kind = 'planned';

    return { date, weekday, kind, entry, plan, holiday, dayOff, isRepeated };
  });
}
