import type { Day } from '../time/days';

/** With `dayOff`, it is no public holiday but a single day that the user doesn't work. */
export type Holiday = { date: Day; name: string; fromList: boolean; dayOff: boolean };
export type NamedDay = Pick<Holiday, 'date' | 'name'>;

export type Area = { country: string; region: string | null };

/** Only the user's changes to the list are stored, so a holiday that is new next year is ticked. */
export type HolidayChoice = Area & {
  /** The names of the public holidays that the user unticked. */
  unticked: string[];
  /** The names of the optional days that the user ticked. */
  extras: string[];
  /** The single dates that the user removed. */
  unmarked: Day[];
};

export type HolidayList = HolidayChoice & {
  /** Its days are stored up to this one. */
  filledTo: Day;
  /** Its ticks came from version 1, and the user has not yet been offered the unticked days. */
  needsReview?: boolean;
};

/** Version 1 had another source, with its own names and region codes, and kept the ticked names. */
export type Version1List = Area & { observed: string[]; unmarked: Day[]; filledTo: Day };

export type StoredHolidayList = HolidayList | Version1List;
