import * as v from 'valibot';

import * as field from './fields';
import { MAX_DAYS_IN, MAX_LENGTH, MONTHLY, type StoredTarget } from '../targets/types';
import { dayIn, dayOfMonth } from '../time/days';

const NOT_A_TYPE = 'is not one of days, percent, none';

const percent = v.pipe(
  field.between(1, 100),
  v.check((value) => Number(value.toFixed(2)) === value, 'has more than two decimals'),
);

const start = { from: field.day, oneOff: v.nullish(field.flag, false) };
const schedule = {
  ...start,
  unit: field.oneOf('week', 'month'),
  length: field.whole(1, MAX_LENGTH.week),
  rolling: field.flag,
};
const options = {
  best: field.orNull(field.whole(1, MAX_LENGTH.week)),
  timeOffCounts: v.nullish(field.flag, false),
};

/** What is wrong between a target's fields, each of which is right on its own. */
function faultIn(target: StoredTarget): string | null {
  if (target.type === 'none') return null;
  const { from, type, value, unit, length, rolling, best, timeOffCounts } = target;

  if (length > MAX_LENGTH[unit]) return `is longer than ${MAX_LENGTH[unit]} ${unit}s`;
  if (unit === 'month' && dayOfMonth(from) !== 1)
    return 'counts months, but doesn’t start on the 1st';
  if (best !== null && (!rolling || type !== 'days'))
    return 'has a best, but is not a rolling days target';
  if (best !== null && best > length) return 'has a best above its length';
  if (type === 'percent') return timeOffCounts ? 'counts time off, but is not a days target' : null;

  const most = MAX_DAYS_IN[unit] * (rolling ? 1 : length);
  if (value > most) return `asks for more than ${most} days`;
  return Number.isInteger(rolling ? value * 2 : value) ? null : 'asks for part of a day';
}

export const target = v.pipe(
  v.variant(
    'type',
    [
      v.object({
        ...schedule,
        type: v.literal('days'),
        value: field.between(0.5, 372),
        ...options,
      }),
      v.object({ ...schedule, type: v.literal('percent'), value: percent, ...options }),
      v.object({ ...start, type: v.literal('none') }),
    ],
    NOT_A_TYPE,
  ),
  v.check(
    (input) => faultIn(input) === null,
    ({ input }) => String(faultIn(input)),
  ),
);

/** Version 1 had monthly targets only. */
export const version1Target = v.pipe(
  v.variant(
    'type',
    [
      v.object({ month: field.month, type: v.literal('days'), value: field.whole(1, 31) }),
      v.object({ month: field.month, type: v.literal('percent'), value: percent }),
      v.object({ month: field.month, type: v.literal('none') }),
    ],
    NOT_A_TYPE,
  ),
  v.transform(({ month, ...amount }): StoredTarget => {
    const carried = { from: dayIn(month, 1), oneOff: false };
    return amount.type === 'none'
      ? { ...carried, ...amount }
      : { ...carried, ...amount, ...MONTHLY, best: null, timeOffCounts: false };
  }),
);
