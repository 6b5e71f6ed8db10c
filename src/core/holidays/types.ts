import type { Day } from '../time/days';

/** With `dayOff`, it is no public holiday but a single day that the user doesn't work. */
export type Holiday = { date: Day; name: string; fromList: boolean; dayOff: boolean };

/** The country's list that was chosen, the holidays ticked in it, and how far it is stored. */
export type HolidayList = {
  country: string;
  region: string | null;
  observed: string[];
  /** Its days that the user removed. */
  unmarked: Day[];
  filledTo: Day;
};
