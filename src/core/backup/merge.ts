import type { Backup, UserData } from './format';
import { keysDeletedSince, withoutDeleted, type DeletedPart, type PhoneData } from './history';
import { mergedHolidays, singleDaysOffToTake, withHolidaysRestored } from './mergeHolidays';
import { mergeMonths, type MergeMonths } from './mergeMonths';
import { mergedDaysOff, mergedTargets } from './mergeTimelines';
import { mergedWeekends } from './mergeWeekends';
import { byKey, union } from './rows';
import type { DayEntry, Plan } from '../attendance/types';
import { usableSettings, type Settings } from '../settings/settings';
import { monthOf, type Day, type Month } from '../time/days';
import type { OpenSecret } from '../tools/types';

export type MergeOptions = { thisMonth: Month; restoresDeleted: boolean };

function later<Row extends { updatedAt: string }>(onPhone: Row, inFile: Row): Row {
  return inFile.updatedAt > onPhone.updatedAt ? inFile : onPhone;
}

function mergedEntry(onPhone: DayEntry, inFile: DayEntry): DayEntry {
  // An imported entry came from the user too, so it counts as a manual one.
  const isAuto = ({ source }: DayEntry): boolean => source === 'auto';
  const manual = isAuto(inFile) ? onPhone : inFile;
  const winner = isAuto(onPhone) === isAuto(inFile) ? later(onPhone, inFile) : manual;
  return { ...winner, note: winner.note || onPhone.note };
}

/** Booked leave counts in a month's figures, so a phone-only month takes only restored plans. */
function plansToTake(file: UserData, months: MergeMonths, restored: Set<Day>): Plan[] {
  return file.plans.filter(({ date }) => !months.isPhoneOnly(monthOf(date)) || restored.has(date));
}

function settingsChangedOn({ settings, changedSettings }: PhoneData): Partial<Settings> {
  return Object.fromEntries(Object.entries(settings).filter(([name]) => changedSettings.has(name)));
}

/** Adds what the phone never had, and undoes nothing that the user did since the file was made. */
export function merged(phone: PhoneData, backup: Backup, options: MergeOptions): UserData {
  const file = options.restoresDeleted ? backup : withoutDeleted(backup, phone);
  const months = mergeMonths(phone, file, options.thisMonth);
  const restored = (part: DeletedPart): Set<string> =>
    keysDeletedSince(options.restoresDeleted ? phone.deletions : [], part, backup.exportedAt);

  const { weekendDays, pastWeekends } = mergedWeekends(phone, file, months);
  const marked = mergedHolidays(phone, file, months);
  const { holidays, holidayList } = withHolidaysRestored(marked, file, restored('holidays'));
  const singleDaysOff = singleDaysOffToTake(phone, file, months, restored('singleDaysOff'));
  const settings = { ...file.settings, ...settingsChangedOn(phone), weekendDays, holidayList };

  const entries = union('date', phone.entries, file.entries, mergedEntry);
  const logged = byKey('date', entries);
  const filePlans = plansToTake(file, months, restored('plans'));
  const officeLocation = phone.officeLocation ?? file.officeLocation;

  return {
    settings: usableSettings(settings, officeLocation),
    entries,
    plans: union('date', phone.plans, filePlans).filter(({ date }) => !logged.has(date)),
    targets: mergedTargets(phone, file, months),
    holidays: union('date', holidays, singleDaysOff),
    daysOff: mergedDaysOff(phone, file, months, restored('daysOff')),
    pastWeekends,
    overruledDays: union('date', phone.overruledDays, file.overruledDays),
    officeLocation,
    notes: union('id', phone.notes, file.notes, later),
    reminders: union('id', phone.reminders, file.reminders),
    coffeeDays: union('date', phone.coffeeDays, file.coffeeDays),
    focusSessions: union('id', phone.focusSessions, file.focusSessions),
    salaryReminder: phone.salaryReminder ?? file.salaryReminder,
  };
}

/** The file's secrets that a merge adds. They are separate because the secure store holds them. */
export function secretsToAdd(
  phone: Pick<PhoneData, 'secrets' | 'deletions'>,
  file: Backup,
  { restoresDeleted }: MergeOptions,
): OpenSecret[] {
  const held = byKey('id', phone.secrets);
  const deleted = keysDeletedSince(phone.deletions, 'secrets', file.exportedAt);
  return file.secrets.filter(({ id }) => !held.has(id) && (restoresDeleted || !deleted.has(id)));
}
