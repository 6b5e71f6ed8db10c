import { MAX_LENGTH, type TargetSchedule } from './types';
import { parseWholeNumber, type Parsed } from '../input/parsed';
import {
  monthOf,
  shiftMonth,
  yearOf,
  yearStart,
  type Day,
  type Month,
  type Weekday,
} from '../time/days';
import { weekStart } from '../time/weeks';

// The "Counted over" part of the target form.

/** What each choice starts as. */
const CHOICES = {
  week: { unit: 'week', length: 1 },
  twoWeeks: { unit: 'week', length: 2 },
  month: { unit: 'month', length: 1 },
  quarter: { unit: 'month', length: 3 },
  year: { unit: 'month', length: 12 },
  rolling: { unit: 'week', length: 12 },
  other: { unit: 'week', length: 4 },
} as const;

export type CountedOver = keyof typeof CHOICES;

const FIXED_CHOICES: CountedOver[] = ['week', 'twoWeeks', 'month', 'quarter', 'year'];

export type ScheduleDraft = {
  countedOver: CountedOver;
  unit: TargetSchedule['unit'];
  length: string;
  /** For each unit, any day on which a period starts. */
  startsOn: Record<TargetSchedule['unit'], Day>;
};

export function hasOwnLength({ countedOver }: ScheduleDraft): boolean {
  return !FIXED_CHOICES.includes(countedOver);
}

export function scheduleDraftOf(
  schedule: TargetSchedule,
  today: Day,
  firstWeekday: Weekday,
): ScheduleDraft {
  const { from, unit, length, rolling } = schedule;
  const fixed = FIXED_CHOICES.find(
    (name) => CHOICES[name].unit === unit && CHOICES[name].length === length,
  );
  return {
    countedOver: rolling ? 'rolling' : (fixed ?? 'other'),
    unit,
    length: String(length),
    startsOn: {
      week: weekStart(today, firstWeekday),
      month: yearStart(today),
      [unit]: from,
    },
  };
}

export function withCountedOver(
  draft: ScheduleDraft,
  countedOver: CountedOver,
  today: Day,
): ScheduleDraft {
  if (countedOver === draft.countedOver) return draft;
  const { unit, length } = CHOICES[countedOver];
  // The month in which an earlier target began says nothing about when a quarter starts.
  const startsOn = { ...draft.startsOn, month: yearStart(today) };
  return { countedOver, unit, length: String(length), startsOn };
}

export function withUnit(draft: ScheduleDraft, unit: TargetSchedule['unit']): ScheduleDraft {
  if (unit === draft.unit) return draft;
  const months = draft.countedOver === 'rolling' ? 3 : 6;
  return {
    ...draft,
    unit,
    length: String(unit === 'week' ? CHOICES[draft.countedOver].length : months),
  };
}

export function parseLength({ countedOver, unit, length }: ScheduleDraft): Parsed<number> {
  const range = { min: countedOver === 'rolling' ? 2 : 1, max: MAX_LENGTH[unit] };
  return parseWholeNumber(length, range, `Enter ${range.min} to ${range.max} ${unit}s.`);
}

/** While the length is being typed, the form goes by a single week or month. */
export function scheduleOf(draft: ScheduleDraft): TargetSchedule {
  const { countedOver, unit, startsOn } = draft;
  return {
    from: startsOn[unit],
    unit,
    length: parseLength(draft).value ?? 1,
    rolling: countedOver === 'rolling',
  };
}

/**
 * The ways in which periods of that many months can fall, each as the months in which they start.
 * A length that doesn't divide the year can start in any of the last few months.
 */
export function startingMonths(length: number, today: Day): Month[][] {
  const dividesYear = 12 % length === 0;
  const first = dividesYear ? `${yearOf(today)}-01` : shiftMonth(monthOf(today), 1 - length);
  return Array.from({ length }, (_, offset) =>
    Array.from({ length: dividesYear ? 12 / length : 1 }, (_month, index) =>
      shiftMonth(first, offset + index * length),
    ),
  );
}
