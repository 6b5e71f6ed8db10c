import { consecutiveDays, shiftDay, weekdayOf, type Day, type Weekday } from './days';
import { toggleItem } from '../input/toggle';

/** The seven weekdays in the order that the phone's locale shows them. */
export function weekOrder(firstWeekday: Weekday): Weekday[] {
  return Array.from({ length: 7 }, (_, column) => (firstWeekday + column) % 7);
}

export function weekStart(day: Day, firstWeekday: Weekday): Day {
  return shiftDay(day, -weekOrder(firstWeekday).indexOf(weekdayOf(day)));
}

export function weekAround(day: Day, firstWeekday: Weekday): Day[] {
  return consecutiveDays(weekStart(day, firstWeekday), 7);
}

/** A month's days as rows of seven, with null before the 1st and after the last day. */
export function inWeeks<Cell extends { weekday: Weekday }>(
  days: Cell[],
  firstWeekday: Weekday,
): (Cell | null)[][] {
  const order = weekOrder(firstWeekday);
  const lead = order.indexOf(days[0]?.weekday ?? firstWeekday);
  return Array.from({ length: Math.ceil((lead + days.length) / 7) }, (_, row) =>
    order.map((_weekday, column) => days[row * 7 + column - lead] ?? null),
  );
}

export function toggleWeekday(chosen: Weekday[], weekday: Weekday): Weekday[] {
  return toggleItem(chosen, weekday).sort();
}

export function sameWeekdays(a: Weekday[], b: Weekday[]): boolean {
  return a.length === b.length && a.every((weekday) => b.includes(weekday));
}
