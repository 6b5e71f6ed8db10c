import { areaHolidays, baseName, groupByHoliday, isEstimated, type HolidayData } from './data';
import type { Tick } from './lists';
import type { Area, HolidayList, NamedDay, StoredHolidayList, Version1List } from './types';
import { yearStart, daysBetween } from '../time/days';

// Version 1 took its lists from another source, whose names and region codes differ.
const RENAMED_AREAS: Record<string, [country: string, region: string | null]> = {
  'BQ-BO': ['BQ', 'BON'],
  'BQ-SA': ['BQ', 'SAB'],
  'BQ-SE': ['BQ', 'STA'],
  'CL-NU': ['CL', 'NB'],
  'FR-67': ['FR', '6AE'],
  'FR-68': ['FR', '6AE'],
  'FR-GF': ['FR', '973'],
  'FR-GP': ['FR', '971'],
  'FR-MQ': ['FR', '972'],
  'FR-RE': ['FR', '974'],
  'FR-YT': ['FR', '976'],
  'GB-ALD': ['GG', null],
  IC: ['ES', 'CN'],
  'IN-CT': ['IN', 'CG'],
  'IN-DD': ['IN', 'DH'],
  'IN-DN': ['IN', 'DH'],
  'IN-OR': ['IN', 'OD'],
  'IN-TG': ['IN', 'TS'],
  'IN-UT': ['IN', 'UK'],
  'IT-32': ['IT', 'BZ'],
};

export function isVersion1(list: StoredHolidayList): list is Version1List {
  return 'observed' in list;
}

/** The area under the codes that the bundled lists use. */
export function currentArea({ country, region }: Area): Area {
  const renamed = RENAMED_AREAS[`${country}-${region}`] ?? RENAMED_AREAS[country];
  return renamed ? { country: renamed[0], region: renamed[1] } : { country, region };
}

/**
 * Carries the ticks over by date. `stored` is the holidays of the list's last year, which is the
 * only one sure to follow its latest ticks.
 */
export function upgradeList(
  data: HolidayData,
  list: Version1List,
  stored: NamedDay[],
): HolidayList {
  const { observed, unmarked, filledTo } = list;
  const { country, region } = currentArea(list);
  const area = { country, region: data.countries[country]?.regions[region ?? ''] ? region : null };

  const listed = areaHolidays(data, area, { first: yearStart(filledTo), last: filledTo });
  const tickedDates = [...stored.map(({ date }) => date), ...unmarked];
  const unmatched = tickedDates.filter((date) => !listed.some((day) => day.date === date));

  const wasTicked = (day: NamedDay): boolean =>
    tickedDates.includes(day.date) ||
    observed.includes(baseName(day)) ||
    // Two sources' estimates of a lunar date can be a day apart.
    (isEstimated(day) && unmatched.some((date) => Math.abs(daysBetween(date, day.date)) === 1));

  const namesOf = ({ isPublic, isTicked }: Pick<Tick, 'isPublic' | 'isTicked'>): string[] =>
    groupByHoliday(listed.filter((day) => day.isPublic === isPublic))
      .filter(({ days }) => days.some(wasTicked) === isTicked)
      .map(({ name }) => name);

  return {
    ...area,
    unticked: namesOf({ isPublic: true, isTicked: false }),
    extras: namesOf({ isPublic: false, isTicked: true }),
    unmarked,
    filledTo,
    needsReview: true,
  };
}
