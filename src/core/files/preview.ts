import { outcomeOf, type Write } from './outcome';
import {
  isStatus,
  SKIP_CAUSES,
  type FileDays,
  type DayContent,
  type FileDay,
  type FileStatus,
  type Skipped,
} from './types';
import type { CalendarDay } from '../attendance/calendar';
import { NOTE_LIMIT, whyNotWorked } from '../attendance/dayRules';
import type { DayEntry, Plan } from '../attendance/types';
import type { Holiday } from '../holidays/types';
import type { Moment } from '../time/clock';
import type { Day } from '../time/days';
import { rangeAround, type DayRange } from '../time/ranges';

/** What an import will store, and what it won't. */
export type ImportPreview = {
  entries: DayEntry[];
  plans: Plan[];
  holidays: Holiday[];
  /** The days that change, in order, as they are now. */
  before: CalendarDay[];
  /** Of the days that change. A half counts as 0.5. */
  counts: Record<FileStatus, number>;
  /** Days that are the same on the phone and in the file. */
  unchanged: number;
  /** Days on which the phone and the file disagree. */
  differing: number;
  shortenedNotes: number;
  /** A plan holds no note. */
  droppedNotes: number;
  /** In the order of SKIP_CAUSES. */
  skipped: Skipped[];
};

export type ImportChoices = {
  overwrites: boolean;
  extendsTarget: boolean;
  extendsHolidays: boolean;
};

// An earlier year had its holidays for certain, but may have had another target, or none.
export const DEFAULT_IMPORT_CHOICES: ImportChoices = {
  overwrites: false,
  extendsTarget: false,
  extendsHolidays: true,
};

/** The dates that a file covers, and the first that it gives a status. */
export type FileDates = { range: DayRange | null; firstWorkday: Day | null };

/** What the phone holds on the dates that a file covers. */
export type PhoneSide = {
  now: Moment;
  days: CalendarDay[];
  /** What extending the holiday list back over the file would add. */
  earlierHolidays: Day[];
};

export function fileDatesOf(file: FileDays | null): FileDates {
  const rangeOf = (days: FileDay[] = []): DayRange | null =>
    days.length > 0 ? rangeAround(days.map(({ date }) => date)) : null;
  const workdays = file?.days.filter(({ content }) => isStatus(content.status));
  return { range: rangeOf(file?.days), firstWorkday: rangeOf(workdays)?.first ?? null };
}

function withHolidays(days: CalendarDay[], dates: Day[]): CalendarDay[] {
  const holidays = new Set(dates);
  return days.map((day) =>
    holidays.has(day.date) && !day.entry && !whyNotWorked(day) ? { ...day, kind: 'holiday' } : day,
  );
}

export function previewImport(
  file: FileDays,
  { now, days, earlierHolidays }: PhoneSide,
  { overwrites, extendsHolidays }: ImportChoices,
): ImportPreview {
  const preview: ImportPreview = {
    entries: [],
    plans: [],
    holidays: [],
    before: [],
    counts: { office: 0, wfh: 0, leave: 0, holiday: 0, dayOff: 0 },
    unchanged: 0,
    differing: 0,
    shortenedNotes: 0,
    droppedNotes: 0,
    skipped: [...file.skipped],
  };

  function add(
    { entry, plan, holiday }: Write,
    { status, otherHalf, note = '' }: DayContent,
  ): void {
    if (entry) preview.entries.push(entry);
    if (plan) preview.plans.push(plan);
    if (holiday) preview.holidays.push(holiday);
    preview.counts[status] += 0.5;
    preview.counts[otherHalf ?? status] += 0.5;
    if (entry && note.length > NOTE_LIMIT) preview.shortenedNotes += 1;
    if (plan && note) preview.droppedNotes += 1;
  }

  const fileDays = new Map(file.days.map((day) => [day.date, day]));
  for (const day of extendsHolidays ? withHolidays(days, earlierHolidays) : days) {
    const fileDay = fileDays.get(day.date);
    if (!fileDay) continue;
    const { line, date, content } = fileDay;
    const outcome = outcomeOf(fileDay, day, now);

    if (outcome === 'unchanged') {
      preview.unchanged += 1;
    } else if (typeof outcome === 'string') {
      preview.skipped.push({ line, date, cause: outcome });
    } else if (outcome.overwrites && !overwrites) {
      preview.skipped.push({ line, date, cause: 'differsFromPhone' });
    } else {
      preview.before.push(day);
      add(outcome, content);
    }
    if (typeof outcome === 'object' && outcome.overwrites) preview.differing += 1;
  }

  const rank = ({ cause }: Skipped): number => SKIP_CAUSES.indexOf(cause);
  preview.skipped.sort((a, b) => rank(a) - rank(b) || a.line - b.line);
  return preview;
}
