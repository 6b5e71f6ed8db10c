import type { CalendarDay, DayKind } from '../../attendance/calendar';
import { chosenNote, isKindShown, type ReportChoices } from '../../report/choices';
import { recordedText } from '../../report/recorded';
import type { Locale } from '../../time/locale';
import { weekdayName } from '../../wording/dates';
import { ENTRY_KIND_NAMES, holidayName, KIND_NAMES } from '../../wording/days';
import { FORMULA } from '../formulas';
import { loadPapa } from '../libraries';

const HEADER = [
  'Date',
  'Weekday',
  'Status',
  'Other half',
  'Kind',
  'Home hours',
  'Office',
  'Arrived',
  'Left',
  'Recorded',
  'Note',
];

// These words import again with no question, which "Holiday" and "Day off" would raise.
const STATUS_WORDS: Record<DayKind, string> = {
  ...KIND_NAMES,
  planned: 'Planned office',
  open: '',
  holiday: 'Public holiday',
  dayOff: 'Non-working day',
};

function kindText(day: CalendarDay, choices: ReportChoices): string | null {
  if (day.kind === 'holiday') return holidayName(day);
  const kind = day.entry?.kind;
  return kind && isKindShown(kind, choices) ? ENTRY_KIND_NAMES[kind] : null;
}

/** A row for each of the days. The byte order mark and CRLF make Excel open it rightly. */
export function csvText(days: CalendarDay[], choices: ReportChoices, locale: Locale): string {
  const rows = days.map((day) => {
    const { date, weekday, kind, entry } = day;
    return [
      date,
      weekdayName(weekday),
      STATUS_WORDS[kind],
      entry?.otherHalf && STATUS_WORDS[entry.otherHalf],
      kindText(day, choices),
      entry?.homeHours,
      entry?.officeName,
      entry?.arrivedAt,
      entry?.leftAt,
      recordedText(day, locale),
      chosenNote(day, choices),
    ];
  });
  const table = loadPapa().unparse([HEADER, ...rows], { newline: '\r\n', escapeFormulae: FORMULA });
  return `\ufeff${table}\r\n`;
}
