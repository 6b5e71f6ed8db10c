// Each record is defined once: the schema checks a backup, and the app uses its type. Only the
// backup code imports the schemas, so the library is not loaded at launch.
import * as v from 'valibot';

import { RADIUS_M } from './auto/coordinates';
import * as field from './fields';
import { NOTE_LIMIT } from './logging';
import { LINE_LIMIT } from './parsed';
import { DEFAULT_SETTINGS } from './settings/settings';
import { LONGEST_FOCUS_MIN } from './tools/focus';
import { BODY_LIMIT, fitsBodyLimit } from './tools/notes';
import { parseSecretValue } from './tools/secrets';

export const dayEntry = v.object({
  date: field.day,
  status: field.oneOf('office', 'wfh', 'leave'),
  source: field.oneOf('manual', 'auto'),
  note: field.orNull(field.textUpTo(NOTE_LIMIT)),
  createdAt: field.timestamp,
  updatedAt: field.timestamp,
  /** Where and when Auto mode saw the user. */
  officeName: field.orNull(field.line),
  arrivedAt: field.orNull(field.time),
  leftAt: field.orNull(field.time),
});
export type DayEntry = v.InferOutput<typeof dayEntry>;
export type Status = DayEntry['status'];

/** A plan for `leave` is booked leave. */
export const plan = v.object({
  date: field.day,
  plannedStatus: field.oneOf('office', 'leave'),
  createdAt: field.timestamp,
});
export type Plan = v.InferOutput<typeof plan>;

export const holiday = v.object({
  date: field.day,
  name: field.line,
  fromList: v.nullish(field.flag, false),
});
export type Holiday = v.InferOutput<typeof holiday>;

export const pastWeekend = v.object({ month: field.month, weekendDays: field.weekend });

const percent = v.pipe(
  field.between(1, 100),
  v.check((value) => Number(value.toFixed(2)) === value, 'has more than two decimals'),
);

export const monthTarget = v.variant(
  'type',
  [
    v.object({ month: field.month, type: v.literal('days'), value: field.whole(1, 31) }),
    v.object({ month: field.month, type: v.literal('percent'), value: percent }),
    v.object({ month: field.month, type: v.literal('none') }),
  ],
  'is not one of days, percent, none',
);
export type MonthTarget = v.InferOutput<typeof monthTarget>;
export type Target = Omit<Exclude<MonthTarget, { type: 'none' }>, 'month'>;

// Capitals only, so that a code never names something that every object has, such as `constructor`.
const areaCode = field.shaped('[A-Z0-9-]{1,20}', 'is not a country or region code');

/** The country's list that was chosen, the holidays ticked in it, and how far it is stored. */
const holidayList = v.object({
  country: areaCode,
  region: field.orNull(areaCode),
  observed: v.array(field.line, 'is not a list'),
  /** Its days that the user removed. */
  unmarked: v.array(field.day, 'is not a list'),
  filledTo: field.day,
});
export type HolidayList = v.InferOutput<typeof holidayList>;

export const settings = v.object({
  mode: field.oneOf('manual', 'auto'),
  weekendDays: field.weekend,
  coffeeLimit: field.orNull(field.whole(0, 99)),
  reportName: field.orNull(field.line),
  holidayList: field.orNull(holidayList),
  usualDays: v.nullish(field.weekdays, DEFAULT_SETTINGS.usualDays),
  /** Today stops asking about this day and those before it. */
  catchUpDismissedAt: field.orNull(field.day),
  checkIn: v.nullish(field.flag, DEFAULT_SETTINGS.checkIn),
  checkInTime: v.nullish(field.time, DEFAULT_SETTINGS.checkInTime),
  theme: v.nullish(field.oneOf('system', 'light', 'dark'), DEFAULT_SETTINGS.theme),
});

export const officeLocation = v.object({
  id: field.line,
  name: field.line,
  lat: field.between(-90, 90),
  lon: field.between(-180, 180),
  radiusM: field.between(RADIUS_M.min, RADIUS_M.max),
});
export type OfficeLocation = v.InferOutput<typeof officeLocation>;

export const note = v.object({
  id: field.line,
  // The editor measures a title without the spaces round it, but stores them.
  title: v.pipe(
    field.textUpTo(BODY_LIMIT),
    v.check((title) => title.trim().length <= LINE_LIMIT, `is over ${LINE_LIMIT} characters`),
  ),
  bodyHtml: v.pipe(field.text, v.check(fitsBodyLimit, `is over ${BODY_LIMIT} characters`)),
  linkedDate: field.orNull(field.day),
  createdAt: field.timestamp,
  updatedAt: field.timestamp,
});
export type Note = v.InferOutput<typeof note>;

export const reminder = v.object({
  id: field.line,
  title: field.line,
  at: field.wallTime,
  repeat: field.oneOf('none', 'daily', 'weekdays', 'weekly', 'monthly'),
  enabled: field.flag,
});
export type Reminder = v.InferOutput<typeof reminder>;

export const salaryReminder = v.object({
  payday: field.whole(1, 31),
  time: field.time,
  shiftWeekend: field.flag,
  enabled: field.flag,
});
export type SalaryReminder = v.InferOutput<typeof salaryReminder>;

export const coffeeDay = v.object({ date: field.day, count: field.whole(0) });
export type CoffeeDay = v.InferOutput<typeof coffeeDay>;

export const focusSession = v.object({
  id: field.line,
  startedAt: field.timestamp,
  plannedMin: field.whole(1, LONGEST_FOCUS_MIN),
  actualSec: field.whole(0, LONGEST_FOCUS_MIN * 60),
  state: field.oneOf('running', 'paused', 'done', 'stopped'),
  pausedAt: field.orNull(field.timestamp),
  /** The pauses that have ended. It is negative if the clock was set back during one. */
  pausedMs: v.nullish(field.whole(Number.MIN_SAFE_INTEGER), 0),
  /** The app was killed during the session, so its real length is unknown. */
  endedWhileClosed: v.nullish(field.flag, false),
});
export type FocusSession = v.InferOutput<typeof focusSession>;

/** A secret with its value, as it exists only in memory and in a backup that includes secrets. */
export const openSecret = v.object({
  id: field.line,
  label: field.line,
  value: v.pipe(
    field.text,
    v.check((value) => parseSecretValue(value).ok, 'is empty or too long'),
  ),
});
export type OpenSecret = v.InferOutput<typeof openSecret>;
