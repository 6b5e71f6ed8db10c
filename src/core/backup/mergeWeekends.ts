import type { UserData } from './format';
import { hasEverHad, type PhoneData } from './history';
import type { MergeMonths } from './mergeMonths';
import { union } from './rows';
import type { Month, Weekday } from '../time/days';
import { sameWeekdays } from '../time/weeks';

export function mergedWeekends(
  phone: PhoneData,
  file: UserData,
  months: MergeMonths,
): { weekendDays: Weekday[]; pastWeekends: UserData['pastWeekends'] } {
  const isSet = phone.changedSettings.has('weekendDays') || hasEverHad(phone, 'pastWeekends');
  const isFromFile = (month: Month): boolean =>
    isSet ? months.beforePhone.includes(month) : !months.isPhoneOnly(month);
  const { weekendDays } = (isSet ? phone : file).settings;

  const kept = [
    ...phone.pastWeekends.filter(({ month }) => !isFromFile(month)),
    ...file.pastWeekends.filter(({ month }) => isFromFile(month)),
  ];
  // A month with no row follows the weekend setting. If the merge changes that, it needs a row.
  const differing = months.all
    .map((month) => ({
      month,
      weekendDays: (isFromFile(month) ? file : phone).settings.weekendDays,
    }))
    .filter((row) => !sameWeekdays(row.weekendDays, weekendDays));
  return { weekendDays, pastWeekends: union('month', kept, differing) };
}
