import isEqual from 'fast-deep-equal';


import type { FileMonths } from './fileMonths';
import type { UserData } from './format';
import { everHeld, type PhoneData } from './history';
import { byKey } from './rows';
import { intervalAround } from '../targets/periods';
import type { StoredTarget } from '../targets/types';
import { dayIn, monthOf, type Day } from '../time/days';

/** The target as it would take over on that day: from the start of its period, which stays whole. */
function carriedTo(day: Day, target: StoredTarget | undefined): StoredTarget {
  if (!target || target.type === 'none') return { from: day, type: 'none', oneOff: true };
  return { ...target, from: intervalAround(target, day).first };
}

/** A target carries forward, so a row is added wherever the wrong side's would carry on. */
export function mergedTargets(
  phone: PhoneData,
  file: UserData,
  months: FileMonths,
): StoredTarget[] {
  const phoneRows = byKey('from', phone.targets);
  const fileRows = byKey('from', file.targets);
  const isFromFile = everHeld(phone, 'targets')
    ? months.ifSet([...phoneRows.keys()].map(monthOf))
    : months.ifUnset;
  const monthStarts = months.span.map((month) => dayIn(month, 1));
  const steps = [...new Set([...monthStarts, ...phoneRows.keys(), ...fileRows.keys()])].sort();

  const targets: StoredTarget[] = [];
  let onPhone: StoredTarget | undefined;
  let inFile: StoredTarget | undefined;
  for (const day of steps) {
    onPhone = phoneRows.get(day) ?? onPhone;
    inFile = fileRows.get(day) ?? inFile;
    const source = isFromFile(monthOf(day)) ? (inFile ?? onPhone) : onPhone;
    const isOwnRow = source?.from === day;
    const target = isOwnRow ? source : carriedTo(day, source);
    if (isOwnRow || !isEqual(target, carriedTo(day, targets.at(-1)))) {
      const earlier = targets.findLastIndex(({ from }) => from < target.from);
      targets.splice(earlier + 1, targets.length, target);
    }
  }
  return targets;
}
