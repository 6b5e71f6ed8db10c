// The checks that several records share. Each message completes "<field> …".
import { isExists } from 'date-fns/isExists';
import * as v from 'valibot';

import { whyNotWeekend } from '../attendance/dayRules';
import { LINE_LIMIT } from '../input/parsed';

const MONTH = String.raw`(19|2\d)\d\d-(0[1-9]|1[0-2])`;
const DAY = String.raw`${MONTH}-(0[1-9]|[12]\d|3[01])`;
const TIME = String.raw`([01]\d|2[0-3]):[0-5]\d`;
const STORED_FORM = /^.{10}T.{12}Z$/;

function dayExists(text: string): boolean {
  const dayOfMonth = Number(text.slice(8, 10));
  return (
    dayOfMonth <= 28 || isExists(Number(text.slice(0, 4)), Number(text.slice(5, 7)) - 1, dayOfMonth)
  );
}

export function shaped(
  pattern: string,
  message: string,
  holds: (text: string) => boolean = () => true,
): v.GenericSchema<string> {
  const whole = new RegExp(`^${pattern}$`);
  return v.pipe(
    v.string(message),
    v.check((text) => whole.test(text) && holds(text), message),
  );
}

export const text = v.string('is not text');

export function textUpTo(limit: number): v.GenericSchema<string> {
  return v.pipe(text, v.maxLength(limit, `is over ${limit} characters`));
}

/** A name, a title, a label or an id. */
export const line = textUpTo(LINE_LIMIT);
export const flag = v.boolean('is not true or false');
export const month = shaped(MONTH, 'is not a month');
export const day = shaped(DAY, 'is not a date', dayExists);
export const time = shaped(TIME, 'is not a time of day');

export const localTime = v.pipe(
  shaped(String.raw`${DAY}[T ]${TIME}(:00(\.0+)?)?`, 'is not a local time with no zone', dayExists),
  v.transform((at) => at.slice(0, 16).replace(' ', 'T')),
);

/** Stored in one form, so that timestamps compare and sort as text. */
export const timestamp = v.pipe(
  shaped(
    String.raw`${DAY}[T ]${TIME}(:[0-5]\d(\.\d+)?)?(Z|[+-]${TIME})`,
    'is not a time with a zone',
    dayExists,
  ),
  v.transform((at) => (STORED_FORM.test(at) ? at : new Date(at.replace(' ', 'T')).toISOString())),
  v.check((at) => at >= '1900' && at < '3000', 'is outside the years 1900 to 2999'),
);

export function between(min: number, max: number): v.GenericSchema<number> {
  const message = `is not a number from ${min} to ${max}`;
  return v.pipe(v.number(message), v.minValue(min, message), v.maxValue(max, message));
}

export function whole(min: number, max = Number.MAX_SAFE_INTEGER): v.GenericSchema<number> {
  return v.pipe(between(min, max), v.integer('is not a whole number'));
}

export function oneOf<const Word extends string>(...words: Word[]): v.GenericSchema<Word> {
  return v.picklist(words, `is not one of ${words.join(', ')}`);
}

/** Missing and null both mean unset. */
export function orNull<Value>(
  schema: v.GenericSchema<unknown, Value>,
): v.NullishSchema<v.GenericSchema<unknown, Value>, null> {
  return v.nullish(schema, null);
}

export const weekdays = v.pipe(
  v.array(whole(0, 6), 'is not a list'),
  v.transform((days) => [...new Set(days)]),
);

export const weekend = v.pipe(
  weekdays,
  v.check((days) => whyNotWeekend(days) === null, 'leaves no working day'),
);
