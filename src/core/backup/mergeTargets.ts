import isEqual from 'fast-deep-equal';

import type { FileMonths } from './fileMonths';
import type { UserData } from './format';
import { everHeld, type PhoneData } from './history';
import { byKey } from './rows';
import type { MonthTarget } from '../targets/types';
import type { Month } from '../time/days';

function carriedTo(month: Month, target: MonthTarget | undefined): MonthTarget {
  return target ? { ...target, month } : { month, type: 'none' };
}

/** A target carries forward, so a row is added wherever the wrong side's would carry on. */
export function mergedTargets(phone: PhoneData, file: UserData, months: FileMonths): MonthTarget[] {
  const phoneRows = byKey('month', phone.targets);
  const fileRows = byKey('month', file.targets);
  const isFromFile = everHeld(phone, 'targets')
    ? months.ifSet([...phoneRows.keys()])
    : months.ifUnset;
  const steps = [...new Set([...months.span, ...phoneRows.keys(), ...fileRows.keys()])].sort();

  const targets: MonthTarget[] = [];
  let onPhone: MonthTarget | undefined;
  let inFile: MonthTarget | undefined;
  for (const month of steps) {
    onPhone = phoneRows.get(month) ?? onPhone;
    inFile = fileRows.get(month) ?? inFile;
    const source = isFromFile(month) ? (inFile ?? onPhone) : onPhone;
    const target = carriedTo(month, source);
    if (source?.month === month || !isEqual(target, carriedTo(month, targets.at(-1))))
      targets.push(target);
  }
  return targets;
}
