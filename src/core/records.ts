import type { Day, Month, Weekday } from './days';

export type Status = 'office' | 'wfh' | 'leave';

export type DayEntry = {
  date: Day;
  status: Status;
  source: 'manual' | 'auto';
  note: string | null;
  createdAt: string;
  updatedAt: string;
};

/** A plan for `leave` is booked leave. */
export type Plan = { date: Day; plannedStatus: 'office' | 'leave'; createdAt: string };

export type Holiday = { date: Day; name: string };

export type Target = { type: 'days' | 'percent'; value: number };

export type Settings = {
  mode: 'manual' | 'auto';
  weekendDays: Weekday[];
  reportName: string | null;
  coffeeLimit: number | null;
  theme: 'system' | 'light' | 'dark';
};

/** All that decides one month's figures. */
export type MonthRecords = {
  month: Month;
  weekendDays: Weekday[];
  entries: DayEntry[];
  plans: Plan[];
  holidays: Holiday[];
  /** The month's own target, or the one that it inherits. */
  target: Target | null;
};

export type OfficeLocation = {
  id: string;
  name: string;
  lat: number;
  lon: number;
  radiusM: number;
};

export type Note = {
  id: string;
  title: string;
  bodyHtml: string;
  linkedDate: Day | null;
  createdAt: string;
  updatedAt: string;
};

export type Reminder = {
  id: string;
  title: string;
  at: string;
  repeat: 'none' | 'daily' | 'weekdays' | 'weekly' | 'monthly';
  enabled: boolean;
};

export type SalaryReminder = {
  payday: number;
  time: string;
  shiftWeekend: boolean;
  enabled: boolean;
};

export type CoffeeDay = { date: Day; count: number };

export type FocusSession = {
  id: string;
  startedAt: string;
  plannedMin: number;
  actualSec: number;
  state: 'running' | 'paused' | 'done' | 'stopped';
  pausedAt: string | null;
  pausedMs: number;
};

export type OpenSecret = { id: string; label: string; value: string };
