import type { Day } from '../time/days';

export type Holiday = { date: Day; name: string; fromList: boolean };

/** The country's list that was chosen, the holidays ticked in it, and how far it is stored. */
export type HolidayList = {
  country: string;
  region: string | null;
  observed: string[];
  /** Its days that the user removed. */
  unmarked: Day[];
  filledTo: Day;
};
