import { monthOf, weekdayOf, type Day, type Month, type Weekday } from '../time/days';
import type { ChangeScope } from '../time/periods';
import { sameWeekdays } from '../time/weeks';

export type WeekendScope = ChangeScope | 'fromNextMonth';

export type Weekends = {
  weekendDays: Weekday[];
  /** The months that keep an earlier weekend. After a change from next month, this month is one. */
  pastWeekends: { month: Month; weekendDays: Weekday[] }[];
};

export function weekendIn(month: Month, weekends: Weekends): Weekday[] {
  return (weekends.pastWeekends.find((row) => row.month === month) ?? weekends).weekendDays;
}

export function isWeekend(day: Day, weekends: Weekends): boolean {
  return weekendIn(monthOf(day), weekends).includes(weekdayOf(day));
}

export function weekendChangesAfter(day: Day, weekends: Weekends): boolean {
  return weekends.pastWeekends.some(
    (row) => row.month >= monthOf(day) && !sameWeekdays(row.weekendDays, weekends.weekendDays),
  );
}
