// Stored days never change by themselves. Where the bundled list differs, the user is asked.
import { coversYear, groupByHoliday, type HolidayData } from './data';
import { chosenDays } from './lists';
import type { Holiday, HolidayList, NamedDay } from './types';
import { yearOf, type Day } from '../time/days';

/** One holiday's coming days that are listed but not stored, or stored but no longer listed. */
export type ListUpdate = { action: 'add' | 'remove'; name: string; days: NamedDay[] };

/** `stored` is the holidays from today to the end of the list. */
export function findUpdates(
  data: HolidayData,
  list: HolidayList,
  stored: Holiday[],
  today: Day,
): ListUpdate[] {
  // After an upgrade, a holiday that version 1's list lacked can't be told from one that the user
  // unticked. So the first review offers all the unticked ones.
  const choice = list.needsReview ? { ...list, unticked: [] } : list;
  const listed = chosenDays(data, choice, { first: today, last: list.filledTo });
  const storedDates = new Set(stored.map(({ date }) => date));
  const listedDates = new Set(listed.map(({ date }) => date));

  const missing = listed.filter(({ date }) => !storedDates.has(date));
  const dropped = stored.filter(
    ({ date, fromList }) =>
      fromList && !listedDates.has(date) && coversYear(data, list, yearOf(date)),
  );
  return [
    ...groupByHoliday(missing).map((group) => ({ action: 'add' as const, ...group })),
    ...groupByHoliday(dropped).map((group) => ({ action: 'remove' as const, ...group })),
  ];
}

export function daysTo(action: ListUpdate['action'], updates: ListUpdate[]): NamedDay[] {
  return updates.filter((update) => update.action === action).flatMap(({ days }) => days);
}

/** The list with each added holiday ticked, and with no declined day left to offer again. */
export function reviewedList(
  { needsReview, ...list }: HolidayList,
  accepted: ListUpdate[],
  declined: ListUpdate[],
): HolidayList {
  const added = accepted.filter(({ action }) => action === 'add').map(({ name }) => name);
  const stillTicked = declined.filter(({ name }) => !list.unticked.includes(name));
  // A declined holiday's date stays if an accepted holiday falls on it too.
  const addedDates = daysTo('add', accepted).map(({ date }) => date);
  const declinedDates = daysTo('add', stillTicked).map(({ date }) => date);
  return {
    ...list,
    unticked: list.unticked.filter((name) => !added.includes(name)),
    unmarked: [...list.unmarked, ...declinedDates.filter((date) => !addedDates.includes(date))],
  };
}
