import isEqual from 'fast-deep-equal';

import type { FileMonths } from './fileMonths';
import type { UserData } from './format';
import { everHeld, type PhoneData } from './history';
import { byKey } from './rows';
import type { DaysOffPattern } from '../attendance/types';
import { dayIn, monthOf, type Day } from '../time/days';

function carriedTo(from: Day, pattern: DaysOffPattern | undefined): DaysOffPattern {
  return { weekdays: [], everyOtherWeek: null, ...pattern, from };
}

/** A pattern holds until the next, so a row is added wherever the wrong side's would carry on. */
export function mergedDaysOff(
  phone: PhoneData,
  file: UserData,
  months: FileMonths,
): DaysOffPattern[] {
  const phoneRows = byKey('from', phone.daysOff);
  const fileRows = byKey('from', file.daysOff);
  const isFromFile = everHeld(phone, 'daysOff')
    ? months.ifSet([...phoneRows.keys()].map(monthOf))
    : months.ifUnset;
  const monthStarts = months.span.map((month) => dayIn(month, 1));
  const steps = [...new Set([...monthStarts, ...phoneRows.keys(), ...fileRows.keys()])].sort();

  const patterns: DaysOffPattern[] = [];
  let onPhone: DaysOffPattern | undefined;
  let inFile: DaysOffPattern | undefined;
  for (const from of steps) {
    onPhone = phoneRows.get(from) ?? onPhone;
    inFile = fileRows.get(from) ?? inFile;
    const source = isFromFile(monthOf(from)) ? (inFile ?? onPhone) : onPhone;
    const pattern = carriedTo(from, source);
    if (source?.from === from || !isEqual(pattern, carriedTo(from, patterns.at(-1))))
      patterns.push(pattern);
  }
  return patterns;
}
