import * as fc from 'fast-check';

import { withFittingDetails } from '../../src/core/attendance/details';
import { ENTRY_KINDS, STATUSES } from '../../src/core/attendance/types';
import { consecutiveDays, eachMonth } from '../../src/core/time/days';

// Few keys, so that two backups often hold the same record.
const id = fc.constantFrom('a', 'b', 'c', 'd', "'; --");
const date = fc.constantFrom(...consecutiveDays('2026-09-12', 8));
const month = fc.constantFrom(...eachMonth('2026-07', '2026-11'));

const words = fc.string({ unit: 'grapheme', maxLength: 20 });
const stamp = fc.integer({ min: 1.7e12, max: 1.8e12 }).map((at) => new Date(at).toISOString());
const time = fc.constantFrom('00:00', '09:30', '23:59');
const weekendDays = fc.subarray([0, 1, 2, 3, 4, 5, 6], { maxLength: 6 });
const from = (min, max) => fc.integer({ min, max });
const record = (fields) => fc.record(fields, { noNullPrototype: true });
const listOf = (key, fields) =>
  fc.uniqueArray(record(fields), { selector: (row) => row[key], maxLength: 4 });

const hours = from(1, 24 * 60).map((minutes) => minutes / 60);

const start = { from: month.map((name) => `${name}-01`), oneOff: fc.boolean() };
const schedule = { ...start, unit: fc.constantFrom('week', 'month'), length: from(2, 12) };
const target = fc.oneof(
  record({ ...start, type: fc.constant('none') }),
  record({
    ...schedule,
    type: fc.constant('days'),
    value: from(1, 14).map((halves) => halves / 2),
    rolling: fc.constant(true),
    best: fc.option(from(1, 2)),
    timeOffCounts: fc.boolean(),
  }),
  record({
    ...schedule,
    type: fc.constant('percent'),
    value: from(100, 10_000).map((n) => n / 100),
    rolling: fc.boolean(),
    best: fc.constant(null),
    timeOffCounts: fc.constant(false),
  }),
);

export const anyBackup = record({
  exportedAt: stamp,
  settings: record({
    mode: fc.constant('manual'),
    weekendDays,
    coffeeLimit: fc.option(from(1, 99)),
    reportName: fc.option(words),
    holidayList: fc.option(
      record({
        country: fc.constantFrom('GB', 'DE'),
        region: fc.constantFrom(null, 'ENG', 'SCT'),
        unticked: fc.array(words, { maxLength: 3 }),
        extras: fc.array(words, { maxLength: 3 }),
        unmarked: fc.array(date, { maxLength: 2 }),
        filledTo: date,
      }),
    ),
    usualDays: weekendDays,
    repeatUsualDays: fc.boolean(),
    usualHomeHours: fc.option(hours),
    homeDayLimit: fc.option(from(1, 366)),
    catchUpDismissedAt: fc.option(date),
    checkIn: fc.boolean(),
    checkInTime: time,
    theme: fc.constantFrom('system', 'light', 'dark'),
  }),
  entries: listOf('date', {
    date,
    status: fc.constantFrom('office', 'wfh', 'leave'),
    source: fc.constantFrom('manual', 'auto', 'import'),
    kind: fc.constantFrom(null, ...ENTRY_KINDS),
    otherHalf: fc.constantFrom(null, ...STATUSES),
    homeHours: fc.option(hours),
    recordedOn: fc.option(date),
    note: fc.option(words),
    officeName: fc.option(words),
    arrivedAt: fc.option(time),
    leftAt: fc.option(time),
    createdAt: stamp,
    updatedAt: stamp,
  }).map((entries) => entries.map(withFittingDetails)),
  plans: listOf('date', {
    date,
    plannedStatus: fc.constantFrom('office', 'wfh', 'leave'),
    createdAt: stamp,
  }),
  targets: fc.uniqueArray(target, { selector: (row) => row.from, maxLength: 3 }),
  holidays: listOf('date', { date, name: words, fromList: fc.boolean(), dayOff: fc.boolean() }).map(
    (rows) => rows.map((row) => ({ ...row, dayOff: row.dayOff && !row.fromList })),
  ),
  daysOff: listOf('from', { from: date, weekdays: weekendDays, everyOtherWeek: fc.option(date) }),
  pastWeekends: listOf('month', { month, weekendDays }),
  overruledDays: listOf('date', { date }),
  officeLocation: fc.option(
    record({
      id,
      name: words,
      lat: from(-9e6, 9e6).map((n) => n / 1e5),
      lon: from(-18e6, 18e6).map((n) => n / 1e5),
      radiusM: from(100, 1000),
    }),
  ),
  notes: listOf('id', {
    id,
    title: words,
    bodyHtml: words.map((text) => `<p>${text.replace(/[<>]/g, '&lt;')}</p>`),
    linkedDate: fc.option(date),
    createdAt: stamp,
    updatedAt: stamp,
  }),
  reminders: listOf('id', {
    id,
    title: words,
    at: fc.tuple(date, time).map((parts) => parts.join('T')),
    repeat: fc.constantFrom('none', 'daily', 'weekdays', 'weekly', 'monthly'),
    enabled: fc.boolean(),
  }),
  coffeeDays: listOf('date', { date, count: from(0, 20) }),
  focusSessions: listOf('id', {
    id,
    startedAt: stamp,
    plannedMin: from(1, 180),
    actualSec: from(0, 60),
    state: fc.constantFrom('done', 'stopped'),
    pausedAt: fc.constant(null),
    pausedMs: from(0, 1e6),
    endedWhileClosed: fc.boolean(),
  }),
  salaryReminder: fc.option(
    record({ payday: from(1, 31), time, shiftWeekend: fc.boolean(), enabled: fc.boolean() }),
  ),
  secrets: listOf('id', { id, label: words, value: words.map((text) => `${text}!`) }),
});
