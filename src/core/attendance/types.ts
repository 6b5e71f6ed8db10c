import type { Time } from '../time/clock';
import type { Day } from '../time/days';

export const STATUSES = ['office', 'wfh', 'leave'] as const;
export type Status = (typeof STATUSES)[number];

export const SOURCES = ['manual', 'auto'] as const;

export type DayEntry = {
  date: Day;
  status: Status;
  source: (typeof SOURCES)[number];
  note: string | null;
  createdAt: string;
  updatedAt: string;
  /** Where and when Auto mode saw the user. */
  officeName: string | null;
  arrivedAt: Time | null;
  leftAt: Time | null;
};

/** A plan for `leave` is booked leave. */
export type Plan = { date: Day; plannedStatus: Status; createdAt: string };
