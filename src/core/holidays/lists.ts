import { areaHolidays, baseName, groupByHoliday, type HolidayData, type ListedDay } from './data';
import type { HolidayChoice, NamedDay } from './types';
import { toggleItem } from '../input/toggle';
import { endOfNextYear, monthStart, yearOf, yearStart, type Day } from '../time/days';
import type { ChangeScope } from '../time/periods';
import type { DayRange } from '../time/ranges';

/** Every public holiday, and no optional day. */
export const DEFAULT_TICKS = { unticked: [], extras: [], unmarked: [] };

/** One row of the list: a holiday with its dates this year and next. */
export type Tick = {
  name: string;
  isPublic: boolean;
  days: NamedDay[];
  /** Its dates that were removed one by one. While there are any, it shows as unticked. */
  removed: Day[];
  isTicked: boolean;
};

function isChosen(choice: HolidayChoice, name: string, isPublic: boolean): boolean {
  return isPublic ? !choice.unticked.includes(name) : choice.extras.includes(name);
}

/** The days that the choice makes holidays. */
export function chosenDays(data: HolidayData, choice: HolidayChoice, range: DayRange): ListedDay[] {
  return areaHolidays(data, choice, range).filter(
    (day) => isChosen(choice, baseName(day), day.isPublic) && !choice.unmarked.includes(day.date),
  );
}

export function ticksFor(data: HolidayData, choice: HolidayChoice, today: Day): Tick[] {
  const listed = areaHolidays(data, choice, {
    first: yearStart(today),
    last: endOfNextYear(today),
  });
  return [true, false].flatMap((isPublic) =>
    groupByHoliday(listed.filter((day) => day.isPublic === isPublic)).map(({ name, days }) => {
      const removed = days.map(({ date }) => date).filter((date) => choice.unmarked.includes(date));
      const isTicked = isChosen(choice, name, isPublic) && removed.length === 0;
      return { name, isPublic, days, removed, isTicked };
    }),
  );
}

/** Ticking a holiday also puts back its removed dates. */
export function toggleTick(choice: HolidayChoice, tick: Tick): HolidayChoice {
  const { name, isPublic, isTicked, removed } = tick;
  const unmarked = choice.unmarked.filter((date) => !removed.includes(date));
  return isPublic
    ? { ...choice, unmarked, unticked: toggleItem(choice.unticked, name, isTicked) }
    : { ...choice, unmarked, extras: toggleItem(choice.extras, name, !isTicked) };
}

/** The first day of a newly chosen list. All months include last year, which may yet be logged. */
export function listStart(scope: ChangeScope, today: Day, firstEntry: Day | null): Day {
  if (scope === 'fromThisMonth') return monthStart(today);
  const lastYear = `${Number(yearOf(today)) - 1}-01-01`;
  return firstEntry !== null && firstEntry < lastYear ? yearStart(firstEntry) : lastYear;
}
