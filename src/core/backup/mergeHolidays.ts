import isEqual from 'fast-deep-equal';

import type { UserData } from './format';
import { hasEverHad, type PhoneData } from './history';
import type { MergeMonths } from './mergeMonths';
import { byKey, splitHolidays, union } from './rows';
import { toDates } from '../attendance/calendar';
import type { Holiday, StoredHolidayList } from '../holidays/types';
import { currentArea, isVersion1 } from '../holidays/version1';
import { monthOf, yearOf, type Day } from '../time/days';

type Holidays = { holidays: Holiday[]; holidayList: StoredHolidayList | null };

const isListed = ({ fromList }: Holiday): boolean => fromList;

/** A list runs from the month of its first day to the end of the year of its last. */
function coveredByList(holidays: Holiday[]): (date: Day) => boolean {
  const dates = holidays
    .filter(isListed)
    .map(({ date }) => date)
    .sort();
  const [first, last] = [dates[0], dates.at(-1)];
  if (!first || !last) return () => false;
  return (date) => monthOf(date) >= monthOf(first) && yearOf(date) <= yearOf(last);
}

export function mergedHolidays(phone: PhoneData, file: UserData, months: MergeMonths): Holidays {
  const isSet = phone.changedSettings.has('holidayList') || hasEverHad(phone, 'holidays');
  const isFromFile = months.takenFromFile({
    isSet,
    dates: toDates(phone.holidays.filter(isListed)),
  });
  const taken = splitHolidays(file).holidays.filter(({ date }) => isFromFile(monthOf(date)));

  // Where the file's list applies, it replaces the phone's. Days marked by hand always stay.
  const isCovered = coveredByList(file.holidays);
  const kept = phone.holidays.filter(
    ({ date, fromList }) => !(fromList && isCovered(date) && isFromFile(monthOf(date))),
  );

  return {
    holidays: union('date', kept, taken),
    holidayList: (isSet ? phone : file).settings.holidayList,
  };
}

/** Ticks whatever either list has ticked. Version 1's names don't compare with today's. */
function combineTicks(list: StoredHolidayList, other: StoredHolidayList): StoredHolidayList {
  if (isVersion1(list) || isVersion1(other)) return list;
  return {
    ...list,
    unticked: list.unticked.filter((name) => other.unticked.includes(name)),
    extras: [...new Set([...list.extras, ...other.extras])],
  };
}

/** The list to store with the restored holidays. Null if they are from another area's list. */
function listRestoring(
  { holidays, holidayList }: Holidays,
  file: UserData,
): StoredHolidayList | null {
  const fileList = file.settings.holidayList;
  const inFile = byKey('date', file.holidays);
  if (!holidayList)
    return holidays.filter(isListed).every(({ date }) => inFile.has(date)) ? fileList : null;
  if (!fileList || !isEqual(currentArea(holidayList), currentArea(fileList))) return null;

  return {
    ...combineTicks(holidayList, fileList),
    unmarked: holidayList.unmarked.filter((date) => !inFile.has(date)),
  };
}

/** Brings back the file's holidays on the deleted dates. */
export function withHolidaysRestored(
  current: Holidays,
  file: UserData,
  deleted: Set<Day>,
): Holidays {
  const held = byKey('date', current.holidays);
  const missing = file.holidays.filter(({ date }) => deleted.has(date) && !held.has(date));
  const list = missing.some(isListed) ? listRestoring(current, file) : null;
  return {
    holidays: [...current.holidays, ...missing.filter(({ fromList }) => list || !fromList)],
    holidayList: list ?? current.holidayList,
  };
}

/** The file's single days off that a merge adds, wherever the date is still free. */
export function singleDaysOffToTake(
  phone: PhoneData,
  file: UserData,
  months: MergeMonths,
  restored: Set<Day>,
): Holiday[] {
  const isFromFile = months.takenFromFile({ isSet: hasEverHad(phone, 'singleDaysOff'), dates: [] });
  return splitHolidays(file).singleDaysOff.filter(
    ({ date }) => isFromFile(monthOf(date)) || restored.has(date),
  );
}
