// What a backup's records must look like. Only an import loads this, and the library with it.

import * as v from 'valibot';

import * as field from './fields';
import { NOTE_LIMIT } from '../attendance/dayRules';
import { fitsEntry, hasStatus } from '../attendance/details';
import { MAX_HOME_DAY_LIMIT } from '../attendance/homeDayLimit';
import { MAX_HOME_HOURS } from '../attendance/homeHours';
import { ENTRY_KINDS, SOURCES, STATUSES } from '../attendance/types';
import { RADIUS_M } from '../auto/coordinates';
import { LINE_LIMIT } from '../input/parsed';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { MAX_FOCUS_MIN } from '../tools/focus';
import { BODY_LIMIT, fitsBodyLimit } from '../tools/notes';
import { parseSecretValue } from '../tools/secrets';
import { FOCUS_STATES, REPEAT_TYPES } from '../tools/types';

const hours = field.between(0, MAX_HOME_HOURS);

const entryFields = v.object({
  date: field.day,
  status: field.oneOf(...STATUSES),
  source: field.oneOf(...SOURCES),
  note: field.orNull(field.textUpTo(NOTE_LIMIT)),
  createdAt: field.timestamp,
  updatedAt: field.timestamp,
  officeName: field.orNull(field.line),
  arrivedAt: field.orNull(field.time),
  leftAt: field.orNull(field.time),
  kind: field.orNull(field.oneOf(...ENTRY_KINDS)),
  otherHalf: field.orNull(field.oneOf(...STATUSES)),
  homeHours: field.orNull(hours),
  recordedOn: field.orNull(field.day),
});

export const dayEntry = v.pipe(
  entryFields,
  v.check(({ status, otherHalf }) => otherHalf !== status, 'has the same status for both halves'),
  v.check(
    (entry) => entry.kind === null || fitsEntry(entry.kind, entry),
    'has a kind that does not fit its status',
  ),
  v.check(
    (entry) => entry.homeHours === null || hasStatus(entry, 'wfh'),
    'has home hours but no WFH',
  ),
);

export const plan = v.object({
  date: field.day,
  plannedStatus: field.oneOf(...STATUSES),
  createdAt: field.timestamp,
});

export const holiday = v.object({
  date: field.day,
  name: field.line,
  fromList: v.nullish(field.flag, false),
  dayOff: v.nullish(field.flag, false),
});

export const daysOffPattern = v.object({
  from: field.day,
  weekdays: v.nullish(field.weekdays, []),
  everyOtherWeek: field.orNull(field.day),
});

export const pastWeekend = v.object({ month: field.month, weekendDays: field.weekend });

// Capitals only, so that a code never names something that every object has, such as `constructor`.
const areaCode = field.shaped('[A-Z0-9-]{1,20}', 'is not a country or region code');

const holidayNames = v.array(field.line, 'is not a list');
const listFields = {
  country: areaCode,
  region: field.orNull(areaCode),
  unmarked: v.array(field.day, 'is not a list'),
  filledTo: field.day,
};
const version1List = v.object({ ...listFields, observed: holidayNames });
const currentList = v.object({
  ...listFields,
  unticked: holidayNames,
  extras: holidayNames,
  needsReview: v.optional(field.flag),
});

// A union would not say which field is wrong.
const holidayList = v.lazy((list) =>
  v.is(v.object({ observed: v.unknown() }), list) ? version1List : currentList,
);

export const settings = v.object({
  mode: field.oneOf('manual', 'auto'),
  weekendDays: field.weekend,
  coffeeLimit: field.orNull(field.whole(0, 99)),
  reportName: field.orNull(field.line),
  holidayList: field.orNull(holidayList),
  usualDays: v.nullish(field.weekdays, DEFAULT_SETTINGS.usualDays),
  repeatUsualDays: v.nullish(field.flag, DEFAULT_SETTINGS.repeatUsualDays),
  usualHomeHours: field.orNull(hours),
  homeDayLimit: field.orNull(field.whole(1, MAX_HOME_DAY_LIMIT)),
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

export const reminder = v.object({
  id: field.line,
  title: field.line,
  at: field.localTime,
  repeat: field.oneOf(...REPEAT_TYPES),
  enabled: field.flag,
});

export const salaryReminder = v.object({
  payday: field.whole(1, 31),
  time: field.time,
  shiftWeekend: field.flag,
  enabled: field.flag,
});

export const coffeeDay = v.object({ date: field.day, count: field.whole(0) });

export const focusSession = v.object({
  id: field.line,
  startedAt: field.timestamp,
  plannedMin: field.whole(1, MAX_FOCUS_MIN),
  actualSec: field.whole(0, MAX_FOCUS_MIN * 60),
  state: field.oneOf(...FOCUS_STATES),
  pausedAt: field.orNull(field.timestamp),
  pausedMs: v.nullish(field.whole(Number.MIN_SAFE_INTEGER), 0),
  endedWhileClosed: v.nullish(field.flag, false),
});

export const openSecret = v.object({
  id: field.line,
  label: field.line,
  value: v.pipe(
    field.text,
    v.check((value) => parseSecretValue(value).ok, 'is empty or too long'),
  ),
});
