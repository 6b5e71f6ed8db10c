import type { FileMonths } from './fileMonths';
import type { UserData } from './format';
import { everHeld, type PhoneData } from './history';
import { union } from './rows';
import type { Month, Weekday } from '../time/days';
import { sameWeekdays } from '../time/weeks';

export function mergedWeekends(
  phone: PhoneData,
  file: UserData,
  months: FileMonths,
): { weekendDays: Weekday[]; pastWeekends: UserData['pastWeekends'] } {
  const isSet = phone.changedSettings.has('weekendDays') || everHeld(phone, 'pastWeekends');
  const isFromFile = isSet ? (month: Month) => months.earlier.includes(month) : months.ifUnset;
  const { weekendDays } = (isSet ? phone : file).settings;

  const kept = [
    ...phone.pastWeekends.filter(({ month }) => !isFromFile(month)),
    ...file.pastWeekends.filter(({ month }) => isFromFile(month)),
  ];
  // A month that followed its side's current weekend needs a row where the other side's won.
  const differing = months.span
    .map((month) => ({
      month,
      weekendDays: (isFromFile(month) ? file : phone).settings.weekendDays,
    }))
    .filter((row) => !sameWeekdays(row.weekendDays, weekendDays));
  return { weekendDays, pastWeekends: union('month', kept, differing) };
}
