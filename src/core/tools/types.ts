import type { Time } from '../time/clock';
import type { Day } from '../time/days';
import type { WallTime } from '../time/wallTime';

export type Note = {
  id: string;
  title: string;
  bodyHtml: string;
  linkedDate: Day | null;
  createdAt: string;
  updatedAt: string;
};

export const REPEAT_TYPES = ['none', 'daily', 'weekdays', 'weekly', 'monthly'] as const;

export type Reminder = {
  id: string;
  title: string;
  at: WallTime;
  repeat: (typeof REPEAT_TYPES)[number];
  enabled: boolean;
};

export type SalaryReminder = {
  payday: number;
  time: Time;
  shiftWeekend: boolean;
  enabled: boolean;
};

export type CoffeeDay = { date: Day; count: number };

export const FOCUS_STATES = ['running', 'paused', 'done', 'stopped'] as const;

export type FocusSession = {
  id: string;
  startedAt: string;
  plannedMin: number;
  actualSec: number;
  state: (typeof FOCUS_STATES)[number];
  pausedAt: string | null;
  /** The pauses that have ended. It is negative if the clock was set back during one. */
  pausedMs: number;
  /** The app was killed during the session, so its real length is unknown. */
  endedWhileClosed: boolean;
};

/** It exists only in memory, and in a backup that includes secrets. */
export type OpenSecret = { id: string; label: string; value: string };
