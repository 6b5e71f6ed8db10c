import { baseName, groupByHoliday, areaHolidays, type HolidayData, type ListedDay } from './data';
import type { HolidayChoice, NamedDay } from './types';
import { dayIn, monthOf, yearOf, type Day } from '../time/days';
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
    last: lastStoredDay(today),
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
  const key = tick.isPublic ? 'unticked' : 'extras';
  const others = choice[key].filter((name) => name !== tick.name);
  const wasDefault = tick.isTicked === tick.isPublic;
  return {
    ...choice,
    [key]: wasDefault ? [...others, tick.name] : others,
    unmarked: choice.unmarked.filter((date) => !tick.removed.includes(date)),
  };
}

export function yearStart(day: Day): Day {
  return `${yearOf(day)}-01-01`;
}

/** The first day of a newly chosen list. All months include last year, which may yet be logged. */
export function listStart(scope: ChangeScope, today: Day, firstEntry: Day | null): Day {
  if (scope === 'fromThisMonth') return dayIn(monthOf(today), 1);
  const lastYear = `${Number(yearOf(today)) - 1}-01-01`;
  return firstEntry !== null && firstEntry < lastYear ? yearStart(firstEntry) : lastYear;
}

/** Holidays are stored up to the end of next year. */
export function lastStoredDay(today: Day): Day {
  return `${Number(yearOf(today)) + 1}-12-31`;
}
