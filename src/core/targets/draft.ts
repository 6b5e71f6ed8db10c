import type { Target } from './types';
import { invalid, parseWholeNumber, valid, type Parsed } from '../input/parsed';
import type { Month } from '../time/days';
import { monthName } from '../wording/dates';

/** A target as it stands in a form. */
export type TargetDraft = { type: Target['type']; text: string };

/** A form's starting point. A carried days target starts as what it comes to in this month. */
export function draftOf(
  { target, workingDays }: { target: Target | null; workingDays: number },
  type = target?.type ?? 'days',
): TargetDraft {
  if (target?.type !== type) return { type, text: '' };
  return {
    type,
    text: String(type === 'days' ? Math.min(target.value, workingDays) : target.value),
  };
}

function parsePercent(text: string): Parsed<number> {
  const match = /^(\d+)(?:[.,](\d*))?\s*%?$/.exec(text.trim());
  const [, whole, decimals = ''] = match ?? [];
  const value = Number(`${whole}.${decimals}`);
  if (!match || value < 1 || value > 100) return invalid('Enter a percentage from 1 to 100.');
  return decimals.length > 2 ? invalid('Use at most two decimals.') : valid(value);
}

export function parseTarget(
  { type, text }: TargetDraft,
  { month, workingDays }: { month: Month; workingDays: number },
): Parsed<Target> {
  const daysError = `Enter 1 to ${workingDays}, ${monthName(month)}’s working days.`;
  const amount =
    type === 'percent'
      ? parsePercent(text)
      : parseWholeNumber(text, { min: 1, max: workingDays }, daysError);
  return amount.ok ? valid({ type, value: amount.value }) : amount;
}

/** The draft after a press of − or +: a day, or five percent, kept within the valid range. */
export function stepTarget(
  draft: TargetDraft,
  direction: 1 | -1,
  workingDays: number,
): TargetDraft {
  const [step, max] = draft.type === 'days' ? [1, workingDays] : [5, 100];
  const current = parseInt(draft.text, 10) || 0;
  const steps = direction > 0 ? Math.floor(current / step) + 1 : Math.ceil(current / step) - 1;
  return { type: draft.type, text: String(Math.max(1, Math.min(max, steps * step))) };
}
