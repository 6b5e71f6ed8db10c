import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { ENTRY_KINDS, SOURCES, STATUSES } from '../core/attendance/types';
import type { StoredHolidayList } from '../core/holidays/types';
import type { Weekday } from '../core/time/days';
import { FOCUS_STATES, REPEAT_TYPES } from '../core/tools/types';

export const entries = sqliteTable('entries', {
  date: text().primaryKey(),
  status: text({ enum: STATUSES }).notNull(),
  source: text({ enum: SOURCES }).notNull(),
  note: text(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  officeName: text(),
  arrivedAt: text(),
  leftAt: text(),
  kind: text({ enum: ENTRY_KINDS }),
  otherHalf: text({ enum: STATUSES }),
  homeHours: real(),
  recordedOn: text(),
});

export const plans = sqliteTable('plans', {
  date: text().primaryKey(),
  plannedStatus: text({ enum: STATUSES }).notNull(),
  createdAt: text().notNull(),
});

export const holidays = sqliteTable('holidays', {
  date: text().primaryKey(),
  name: text().notNull(),
  fromList: integer({ mode: 'boolean' }).notNull().default(false),
  dayOff: integer({ mode: 'boolean' }).notNull().default(false),
});

export const daysOff = sqliteTable('daysOff', {
  from: text().primaryKey(),
  weekdays: text({ mode: 'json' }).$type<Weekday[]>().notNull(),
  everyOtherWeek: text(),
});

/** Type `none` fills only `from` and `oneOff`. */
export const targets = sqliteTable('targets', {
  from: text().primaryKey(),
  type: text({ enum: ['days', 'percent', 'none'] }).notNull(),
  value: real(),
  unit: text({ enum: ['week', 'month'] }),
  length: integer(),
  rolling: integer({ mode: 'boolean' }),
  best: integer(),
  timeOffCounts: integer({ mode: 'boolean' }),
  oneOff: integer({ mode: 'boolean' }).notNull(),
});

/** Months that keep an earlier weekend. */
export const pastWeekends = sqliteTable('pastWeekends', {
  month: text().primaryKey(),
  weekendDays: text({ mode: 'json' }).$type<Weekday[]>().notNull(),
});

/** One row, written when onboarding ends. */
export const settings = sqliteTable('settings', {
  id: integer().primaryKey(),
  mode: text({ enum: ['manual', 'auto'] }).notNull(),
  weekendDays: text({ mode: 'json' }).$type<Weekday[]>().notNull(),
  reportName: text(),
  coffeeLimit: integer(),
  holidayList: text({ mode: 'json' }).$type<StoredHolidayList>(),
  usualDays: text({ mode: 'json' }).$type<Weekday[]>().notNull(),
  catchUpDismissedAt: text(),
  checkIn: integer({ mode: 'boolean' }).notNull(),
  checkInTime: text().notNull(),
  theme: text({ enum: ['system', 'light', 'dark'] }).notNull(),
  repeatUsualDays: integer({ mode: 'boolean' }).notNull().default(false),
  usualHomeHours: real(),
  homeDayLimit: integer(),
});

export const offices = sqliteTable('offices', {
  id: text().primaryKey(),
  name: text().notNull(),
  lat: real().notNull(),
  lon: real().notNull(),
  radiusM: integer().notNull(),
});

/** Days whose automatic entry the user touched. Auto mode neither logs nor withdraws them. */
export const overruledDays = sqliteTable('overruledDays', { date: text().primaryKey() });

// The table keeps the name that version 1 gave it.
export const metadata = sqliteTable('memos', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});

// The long columns come last, so that reading a list row never walks through them.
export const notes = sqliteTable(
  'notes',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    linkedDate: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    preview: text().notNull(),
    searchText: text().notNull(),
    bodyHtml: text().notNull(),
  },
  (table) => [
    index('notesByUpdate').on(table.updatedAt),
    index('notesByDate').on(table.linkedDate),
  ],
);

export const reminders = sqliteTable(
  'reminders',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    at: text().notNull(),
    repeat: text({ enum: REPEAT_TYPES }).notNull(),
    enabled: integer({ mode: 'boolean' }).notNull(),
    notificationId: text(),
  },
  (table) => [index('remindersByTime').on(table.repeat, table.at)],
);

/** One row at most. */
export const salaryReminders = sqliteTable('salaryReminders', {
  payday: integer().notNull(),
  time: text().notNull(),
  shiftWeekend: integer({ mode: 'boolean' }).notNull(),
  enabled: integer({ mode: 'boolean' }).notNull(),
  notificationId: text(),
});

/** A secret's value is in the secure store, under its key. */
export const secrets = sqliteTable('secrets', {
  id: text().primaryKey(),
  label: text().notNull(),
  secureKey: text().notNull(),
});

export const coffeeDays = sqliteTable('coffeeDays', {
  date: text().primaryKey(),
  count: integer().notNull(),
});

export const focusSessions = sqliteTable(
  'focusSessions',
  {
    id: text().primaryKey(),
    startedAt: text().notNull(),
    plannedMin: integer().notNull(),
    actualSec: integer().notNull(),
    state: text({ enum: FOCUS_STATES }).notNull(),
    pausedAt: text(),
    pausedMs: integer().notNull(),
    endedWhileClosed: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('focusByStart').on(table.startedAt), index('focusByState').on(table.state)],
);

/** The settings that were ever changed on this phone. A merge leaves them alone. */
export const changedSettings = sqliteTable('changedSettings', { name: text().primaryKey() });

/**
 * When each record was last deleted, so that a merge doesn't bring it back. Triggers fill it: see
 * drizzle/0001_version_2.sql. A new or rebuilt table needs a trigger of its own.
 */
export const deletions = sqliteTable(
  'deletions',
  {
    /** The record's part of a backup, such as `notes`. */
    part: text().notNull(),
    key: text().notNull(),
    deletedAt: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.part, table.key] })],
);
