import type { DayEntry } from '../records';
import type { Everything } from './format';
import { monthOf, type Day, type Month, type Weekday } from '../days';
import { sameWeekdays } from '../weeks';

/** Where both hold a record, the phone's stays unless `fileWins`. */
function union<Row>(
  key: keyof Row,
  phone: Row[],
  file: Row[],
  fileWins?: (inFile: Row, onPhone: Row) => boolean,
): Row[] {
  const rows = new Map(phone.map((row) => [row[key], row]));
  for (const row of file) {
    const onPhone = rows.get(row[key]);
    if (!onPhone || fileWins?.(row, onPhone)) rows.set(row[key], row);
  }
  return [...rows.values()];
}

function isLater(a: { updatedAt: string }, b: { updatedAt: string }): boolean {
  return a.updatedAt > b.updatedAt;
}

function entryBeats(a: DayEntry, b: DayEntry): boolean {
  return a.source === b.source ? isLater(a, b) : a.source === 'manual';
}

/** Past months that only the file has logged keep the file's weekend, so their reports stand. */
function mergedWeekends(
  phone: Everything,
  file: Everything,
  current: Weekday[],
  today: Day,
): Everything['pastWeekends'] {
  const monthsOf = ({ entries }: Everything): Set<Month> =>
    new Set(entries.map(({ date }) => monthOf(date)));
  const weekendIn = (rows: Everything['pastWeekends'], month: Month): Weekday[] | undefined =>
    rows.find((row) => row.month === month)?.weekendDays;

  const rows = union('month', phone.pastWeekends, file.pastWeekends);
  const onPhone = monthsOf(phone);
  const corrections = [...monthsOf(file)]
    .filter((month) => month < monthOf(today) && !onPhone.has(month))
    .map((month) => ({
      month,
      weekendDays: weekendIn(file.pastWeekends, month) ?? file.settings.weekendDays,
    }))
    .filter(
      ({ month, weekendDays }) => !sameWeekdays(weekendDays, weekendIn(rows, month) ?? current),
    );
  return union('month', corrections, rows);
}

export function merged(phone: Everything, file: Everything, today: Day): Everything {
  const settings = phone.entries.length > 0 ? phone.settings : file.settings;
  const entries = union('date', phone.entries, file.entries, entryBeats);
  const logged = new Set(entries.map(({ date }) => date));

  return {
    settings,
    entries,
    plans: union('date', phone.plans, file.plans).filter(({ date }) => !logged.has(date)),
    targets: union('month', phone.targets, file.targets),
    holidays: union('date', phone.holidays, file.holidays),
    pastWeekends: mergedWeekends(phone, file, settings.weekendDays, today),
    overruledDays: union('date', phone.overruledDays, file.overruledDays),
    officeLocation: phone.officeLocation ?? file.officeLocation,
    notes: union('id', phone.notes, file.notes, isLater),
    reminders: union('id', phone.reminders, file.reminders),
    coffeeDays: union('date', phone.coffeeDays, file.coffeeDays),
    focusSessions: union('id', phone.focusSessions, file.focusSessions),
    salaryReminder: phone.salaryReminder ?? file.salaryReminder,
  };
}
