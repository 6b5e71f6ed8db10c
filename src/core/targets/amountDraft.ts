import { isSameShape } from './changes';
import { isMonthly, type Target, type TargetAmount, type TargetSchedule } from './types';
import type { CalendarDay } from '../attendance/calendar';
import { countDays } from '../attendance/counts';
import { invalid, parseWholeNumber, valid, type Parsed } from '../input/parsed';
import { countOf } from '../wording/amounts';
import { monthName } from '../wording/dates';
import { intervalNoun } from '../wording/targets';

// The part of the target form that says how much.

export type AmountDraft = {
  type: TargetAmount['type'];
  days: string;
  percent: string;
  /** Null while "Count only the best" is off. */
  best: string | null;
  timeOffCounts: boolean;
};

/** The period on screen, and the most days that can be asked of it. */
export type AmountLimits = { schedule: TargetSchedule; maxDays: number };

/** A rule in weeks, or an average, isn't limited by the holidays of the week that it is set in. */
export function maxDaysIn({ unit, rolling }: TargetSchedule, days: CalendarDay[]): number {
  const ignoresHolidays = unit === 'week' || rolling;
  return ignoresHolidays
    ? days.filter(({ kind }) => kind !== 'weekend').length
    : countDays(days).workingDays;
}

/** The form's first values. A target in days is capped at this period's working days. */
export function amountDraftOf(
  target: Target | null,
  { schedule, maxDays }: AmountLimits,
): AmountDraft {
  // A number of days means nothing over another length of time. A percentage does.
  const alike = target?.type === 'days' && isSameShape(target, schedule) ? target : null;
  return {
    type: target?.type ?? 'days',
    days: alike ? String(Math.min(alike.value, maxDays)) : '',
    percent: target?.type === 'percent' ? String(target.value) : '',
    best: alike?.best?.toString() ?? null,
    // A single week of leave would fail a target this short.
    timeOffCounts: alike?.timeOffCounts ?? (schedule.unit === 'week' && schedule.length <= 2),
  };
}

function parsePercent(text: string): Parsed<number> {
  const match = /^(\d+)(?:[.,](\d*))?\s*%?$/.exec(text.trim());
  const [, whole, decimals = ''] = match ?? [];
  const value = Number(`${whole}.${decimals}`);
  if (!match || value < 1 || value > 100) return invalid('Enter a percentage from 1 to 100.');
  return decimals.length > 2 ? invalid('Use at most two decimals.') : valid(value);
}

function parseDays(text: string, { schedule, maxDays }: AmountLimits): Parsed<number> {
  if (schedule.rolling) {
    const value = Number(text.replace(',', '.'));
    const fits = /^\d*([.,][05]?0*)?$/.test(text.trim()) && value > 0 && value <= maxDays;
    return fits
      ? valid(value)
      : invalid(`Enter 0.5 to ${maxDays} days a ${schedule.unit}, in whole or half days.`);
  }
  const whose = isMonthly(schedule) ? monthName(schedule.from) : `the ${intervalNoun(schedule)}`;
  return parseWholeNumber(
    text,
    { min: 1, max: maxDays },
    `Enter 1 to ${maxDays}, ${whose}’s working days.`,
  );
}

export function parseValue(draft: AmountDraft, limits: AmountLimits): Parsed<number> {
  return draft.type === 'percent' ? parsePercent(draft.percent) : parseDays(draft.days, limits);
}

export function parseBest(
  { type, best }: AmountDraft,
  { rolling, length, unit }: TargetSchedule,
): Parsed<number | null> {
  if (best === null || type !== 'days' || !rolling) return valid(null);
  return parseWholeNumber(best, { min: 1, max: length }, `Enter 1 to ${countOf(length, unit)}.`);
}

/** Null while a field is wrong. */
export function amountOf(draft: AmountDraft, limits: AmountLimits): TargetAmount | null {
  const value = parseValue(draft, limits);
  const best = parseBest(draft, limits.schedule);
  if (!value.ok || !best.ok) return null;
  const timeOffCounts = draft.type === 'days' && draft.timeOffCounts;
  return { type: draft.type, value: value.value, best: best.value, timeOffCounts };
}

/** The text after a press of − or +: a day, or five percent, kept within the valid range. */
export function stepValue(draft: AmountDraft, direction: 1 | -1, maxDays: number): string {
  const [step, max] = draft.type === 'days' ? [1, maxDays] : [5, 100];
  const current = parseFloat(draft[draft.type].replace(',', '.')) || 0;
  const steps = direction > 0 ? Math.floor(current / step) + 1 : Math.ceil(current / step) - 1;
  return String(Math.max(1, Math.min(max, steps * step)));
}

/** Common numbers of days for the period: from one to four or five a week. */
export function commonDays({ unit, length, rolling }: TargetSchedule): number[] {
  const units = rolling ? 1 : length;
  const weeks = unit === 'week' ? units : Math.floor((units * 13) / 3);
  return weeks === 1 ? [1, 2, 3, 4, 5] : [1, 2, 2.5, 3, 4].map((days) => Math.ceil(days * weeks));
}
