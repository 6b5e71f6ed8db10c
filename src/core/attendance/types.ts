import type { Time } from '../time/clock';
import type { Day, Weekday } from '../time/days';

export const STATUSES = ['office', 'wfh', 'leave'] as const;
export type Status = (typeof STATUSES)[number];

export const SOURCES = ['manual', 'auto', 'import'] as const;

/** What sort of office day or leave an entry was. It changes no figure. */
export const ENTRY_KINDS = ['otherSite', 'travel', 'sick', 'other'] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

export type DayEntry = {
  date: Day;
  status: Status;
  source: (typeof SOURCES)[number];
  note: string | null;
  kind: EntryKind | null;
  /** A second status for the same day. Each then counts as half a day. */
  otherHalf: Status | null;
  homeHours: number | null;
  /** The day on which the status was last set. */
  recordedOn: Day | null;
  createdAt: string;
  updatedAt: string;
  /** Where and when Auto mode saw the user. */
  officeName: string | null;
  arrivedAt: Time | null;
  leftAt: Time | null;
};

/** What a date is to be logged as. */
export type DayStatus = Pick<DayEntry, 'date' | 'status'>;

/** A plan for `leave` is booked leave. */
export type Plan = { date: Day; plannedStatus: Status; createdAt: string };

/** The days that a part-time worker doesn't work. A pattern holds until the next one begins. */
export type DaysOffPattern = {
  from: Day;
  weekdays: Weekday[];
  /** One date that is off, as is every 14th day before and after it. */
  everyOtherWeek: Day | null;
};
