import type { Holiday, HolidayList } from './types';
import { normalizeForSearch } from '../input/normalize';
import { dayIn, daysBetween, monthOf, shiftDay, yearOf, type Day } from '../time/days';
import type { ChangeScope } from '../time/periods';

export const EPOCH: Day = '2020-01-01';

/** For each holiday's name, its dates as days since the epoch. */
export type DaysByName = Record<string, number[]>;

/** A region is stored as its differences from its country. */
type Region = { name: string; added: DaysByName; removed: DaysByName };
export type HolidayData = Record<
  string,
  { name: string; days: DaysByName; regions: Record<string, Region> }
>;

type Area = Pick<HolidayList, 'country' | 'region'>;
export type HolidayChoice = Area & Pick<HolidayList, 'observed' | 'unmarked'>;
export type NamedDay = Pick<Holiday, 'date' | 'name'>;

/** An area's holidays between two days, in order. Two of them may share a date. */
export function holidaysOf(data: HolidayData, area: Area, from: Day, to: Day): NamedDay[] {
  const country = data[area.country];
  const region = area.region === null ? undefined : country?.regions[area.region];
  const [first, last] = [daysBetween(EPOCH, from), daysBetween(EPOCH, to)];

  return [country?.days, region?.added]
    .flatMap((named) => Object.entries(named ?? {}))
    .flatMap(([name, days]) => days.map((day) => ({ name, day })))
    .filter(({ name, day }) => day >= first && day <= last && !region?.removed[name]?.includes(day))
    .sort((a, b) => a.day - b.day)
    .map(({ name, day }) => ({ date: shiftDay(EPOCH, day), name }));
}

/** One tick covers a holiday and the day that stands in for it when it falls on a weekend. */
function tickName({ name }: NamedDay): string {
  return name.replace(' (substitute day)', '');
}

/** This year's and next year's holidays, by the name that the user ticks. */
function tickableDays(data: HolidayData, area: Area, today: Day): NamedDay[] {
  const holidays = holidaysOf(data, area, `${yearOf(today)}-01-01`, lastStoredDay(today));
  return holidays.map((holiday) => ({ date: holiday.date, name: tickName(holiday) }));
}

/** Each name that can be ticked, with its first date. */
export function ticksFor(data: HolidayData, area: Area, today: Day): NamedDay[] {
  const ticks = tickableDays(data, area, today);
  return ticks.filter((tick, index) => ticks.findIndex(({ name }) => name === tick.name) === index);
}

/** The days of a list that were removed one by one, by the name that the user ticks. */
export function removedDays(data: HolidayData, choice: HolidayChoice, today: Day): NamedDay[] {
  return tickableDays(data, choice, today).filter(({ date }) => choice.unmarked.includes(date));
}

export function observedHolidays(data: HolidayData, list: HolidayList, from: Day): NamedDay[] {
  return holidaysOf(data, list, from, list.filledTo).filter(
    (holiday) => list.observed.includes(tickName(holiday)) && !list.unmarked.includes(holiday.date),
  );
}

/** The first day that a newly chosen list applies to. */
export function listStart(scope: ChangeScope, today: Day, firstEntry: Day | null): Day {
  if (scope === 'fromThisMonth') return dayIn(monthOf(today), 1);
  return `${yearOf(firstEntry !== null && firstEntry < today ? firstEntry : today)}-01-01`;
}

/** Holidays are stored up to the end of next year. */
export function lastStoredDay(today: Day): Day {
  return `${Number(yearOf(today)) + 1}-12-31`;
}

export function areaName(data: HolidayData, { country, region }: Area): string {
  return data[country]?.regions[region ?? '']?.name ?? data[country]?.name ?? country;
}

/** Countries or regions whose name holds the query, in order of name. */
export function findAreas(
  areas: Record<string, { name: string }>,
  query: string,
): { code: string; name: string }[] {
  const wanted = normalizeForSearch(query);
  return Object.entries(areas)
    .map(([code, { name }]) => ({ code, name, key: normalizeForSearch(name) }))
    .filter(({ key }) => key.includes(wanted))
    .sort((a, b) => (a.key < b.key ? -1 : 1));
}
