// What a file's days do to the days that the phone holds.
import isEqual from 'fast-deep-equal';

import { shorten } from './text';
import { isStatus, type DayContent, type FileDay, type SkipCause } from './types';
import type { CalendarDay } from '../attendance/calendar';
import { NOTE_LIMIT } from '../attendance/dayRules';
import { withFittingDetails } from '../attendance/details';
import type { DayEntry, Plan, Status } from '../attendance/types';
import type { Holiday } from '../holidays/types';
import { LINE_LIMIT } from '../input/parsed';
import type { Moment } from '../time/clock';
import { KIND_NAMES } from '../wording/days';

/** The one row to store. It `overwrites` if the phone holds something different for that day. */
export type Write = { entry?: DayEntry; plan?: Plan; holiday?: Holiday; overwrites: boolean };

function holidayOutcome({ status, note }: DayContent, day: CalendarDay): Write | 'unchanged' {
  const dayOff = status === 'dayOff';
  if (day.holiday || day.dayOff === 'single' || (dayOff && day.dayOff)) return 'unchanged';
  const name = note ? shorten(note, LINE_LIMIT) : KIND_NAMES[status];
  return { holiday: { date: day.date, name, fromList: false, dayOff }, overwrites: false };
}

function planOutcome(
  status: Status,
  { date, plan }: CalendarDay,
  now: Moment,
): Write | 'unchanged' {
  if (plan?.plannedStatus === status) return 'unchanged';
  return {
    plan: { date, plannedStatus: status, createdAt: now.timestamp },
    overwrites: plan !== undefined,
  };
}

function importedEntry(
  status: Status,
  content: DayContent,
  day: CalendarDay,
  now: Moment,
): DayEntry {
  return withFittingDetails({
    date: day.date,
    status,
    source: 'import',
    note: content.note ? shorten(content.note, NOTE_LIMIT) : (day.entry?.note ?? null),
    kind: content.kind ?? null,
    otherHalf: content.otherHalf ?? null,
    homeHours: content.homeHours ?? null,
    officeName: null,
    arrivedAt: null,
    leftAt: null,
    recordedOn: now.today,
    createdAt: day.entry?.createdAt ?? now.timestamp,
    updatedAt: now.timestamp,
  });
}

function entryOutcome(imported: DayEntry, { entry, kind }: CalendarDay): Write | 'unchanged' {
  if (!entry) {
    const isBooked = kind === 'leave' || kind === 'bookedLeave';
    const isAllLeave = imported.status === 'leave' && !imported.otherHalf;
    return { entry: imported, overwrites: isBooked && !isAllLeave };
  }
  if (entry.status !== imported.status || entry.otherHalf !== imported.otherHalf)
    return { entry: imported, overwrites: true };

  // The same status keeps its source and times, which are better evidence than a file.
  const details = {
    note: imported.note,
    kind: imported.kind ?? entry.kind,
    homeHours: imported.homeHours ?? entry.homeHours,
  };
  if (isEqual({ ...entry, ...details }, entry)) return 'unchanged';
  return { entry: { ...entry, ...details, updatedAt: imported.updatedAt }, overwrites: true };
}

export function outcomeOf(
  { content, isRun }: FileDay,
  day: CalendarDay,
  now: Moment,
): Write | 'unchanged' | SkipCause {
  const { status } = content;
  if (day.kind === 'weekend') return 'weekend';
  if (!isStatus(status)) return holidayOutcome(content, day);
  if (content.isPlan && (day.date < now.today || day.entry)) return 'pastPlan';

  const isPlan = content.isPlan || (day.date > now.today && !day.entry);
  if ((isPlan || isRun) && (day.kind === 'holiday' || day.kind === 'dayOff')) return day.kind;
  if (isPlan) return content.otherHalf ? 'halfPlan' : planOutcome(status, day, now);
  return entryOutcome(importedEntry(status, content, day, now), day);
}
