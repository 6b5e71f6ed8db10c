import type { Area, NamedDay } from './types';
import { compareDates, daysBetween, shiftDay, type Day } from '../time/days';
import type { DayRange } from '../time/ranges';

// The shape of the bundled lists, which scripts/holiday_lists.py writes.
export const EPOCH: Day = '2020-01-01';

/** For each holiday's name, the index of its dates in `series`. Null where a region lacks it. */
type SeriesByName = Record<string, number | null>;

/** A region holds only its differences from its country. */
type Region = { name: string; aliases?: string[]; public?: SeriesByName; optional?: SeriesByName };
/** A country that the source covers in no year has no `years`. */
type Country = Region & { years?: [first: number, last: number]; regions: Record<string, Region> };

export type HolidayData = {
  countries: Record<string, Country>;
  /** Lists of dates, as the gaps between them in base 36. Arrays take far more bytecode. */
  series: string[];
};

export type ListedDay = NamedDay & { isPublic: boolean };

function daysSinceEpoch(series: string | undefined): number[] {
  const days: number[] = [];
  for (const gap of series?.split(' ') ?? []) days.push((days.at(-1) ?? 0) + parseInt(gap, 36));
  return days;
}

/** An area's public and optional days, in order. Two of them may share a date. */
export function areaHolidays(data: HolidayData, area: Area, range: DayRange): ListedDay[] {
  const country = data.countries[area.country];
  const region = country?.regions[area.region ?? ''];
  const [first, last] = [daysBetween(EPOCH, range.first), daysBetween(EPOCH, range.last)];

  const daysOf = (kind: 'public' | 'optional'): ListedDay[] =>
    Object.entries({ ...country?.[kind], ...region?.[kind] }).flatMap(([name, index]) =>
      (index === null ? [] : daysSinceEpoch(data.series[index]))
        .filter((day) => day >= first && day <= last)
        .map((day) => ({ date: shiftDay(EPOCH, day), name, isPublic: kind === 'public' })),
    );

  return [...daysOf('public'), ...daysOf('optional')].sort((a, b) => compareDates(a.date, b.date));
}

/** Whether the source has the country's whole list for that year. */
export function coversYear(data: HolidayData, { country }: Area, year: string): boolean {
  const years = data.countries[country]?.years;
  return years !== undefined && Number(year) >= years[0] && Number(year) <= years[1];
}

/** The name without "(observed)", "(estimated)" or version 1's "(substitute day)". */
export function baseName({ name }: NamedDay): string {
  return name.replace(/ \((observed|estimated|observed, estimated|substitute day)\)$/, '');
}

export function isEstimated({ name }: NamedDay): boolean {
  return name.endsWith('estimated)');
}

/** Puts each holiday together with its substitute days and its dates in other years. */
export function groupByHoliday<Item extends NamedDay>(
  days: Item[],
): { name: string; days: Item[] }[] {
  const groups = new Map<string, Item[]>();
  for (const day of days) {
    const name = baseName(day);
    groups.set(name, [...(groups.get(name) ?? []), day]);
  }
  return [...groups].map(([name, own]) => ({ name, days: own }));
}
