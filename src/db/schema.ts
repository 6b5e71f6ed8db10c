import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Weekday } from '../core/days';

export const entries = sqliteTable('entries', {
  date: text().primaryKey(),
  status: text({ enum: ['office', 'wfh', 'leave'] }).notNull(),
  source: text({ enum: ['manual', 'auto'] }).notNull(),
  note: text(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
});

export const plans = sqliteTable('plans', {
  date: text().primaryKey(),
  plannedStatus: text({ enum: ['office', 'leave'] }).notNull(),
  createdAt: text().notNull(),
});

export const holidays = sqliteTable('holidays', {
  date: text().primaryKey(),
  name: text().notNull(),
});

export const targets = sqliteTable('targets', {
  month: text().primaryKey(),
  type: text({ enum: ['days', 'percent', 'none'] }).notNull(),
  value: real(),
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
  theme: text({ enum: ['system', 'light', 'dark'] }).notNull(),
});

export const offices = sqliteTable('offices', {
  id: text().primaryKey(),
  name: text().notNull(),
  lat: real().notNull(),
  lon: real().notNull(),
  radiusM: integer().notNull(),
});

/** Days whose automatic entry the user changed or deleted. Auto mode leaves them alone. */
export const overruledDays = sqliteTable('overruledDays', { date: text().primaryKey() });

export const memos = sqliteTable('memos', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
