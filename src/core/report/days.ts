import { isKindShown, type ReportChoices } from './choices';
import { partsText, planCounts } from './figures';
import type { Report } from './types';
import type { CalendarDay, DayKind } from '../attendance/calendar';
import { countDays } from '../attendance/counts';
import { entryKindFor } from '../attendance/details';
import type { DayEntry, Status } from '../attendance/types';
import { weekdayOf } from '../time/days';
import type { Locale } from '../time/locale';
import type { DayRange } from '../time/ranges';
import { countOf, listText } from '../wording/amounts';
import { fullRangeText } from '../wording/dates';
import { ENTRY_KIND_NAMES, holidayName, KIND_NAMES } from '../wording/days';

/** The part of a week that the report covers, and its listed days. */
export type ReportWeek = { range: DayRange; days: CalendarDay[] };

const KIND_WORDS: Record<DayKind, string> = {
  ...KIND_NAMES,
  wfh: 'Work from home',
  bookedLeave: 'Leave',
  planned: 'Planned office',
};

const NOT_YET_LOGGED: DayKind[] = ['open', 'planned', 'plannedWfh'];
const RECORDED: DayKind[] = ['office', 'wfh', 'leave', 'bookedLeave', 'planned', 'plannedWfh'];

/** Each holiday and recorded day, and the other weekdays since the records begin. */
export function listedDays({ summary, firstEntry, today }: Report): CalendarDay[] {
  const isEmpty = !summary.days.some(({ kind }) => RECORDED.includes(kind));
  return summary.days.filter(({ date, kind }) => {
    if (kind === 'holiday' || RECORDED.includes(kind)) return true;
    return kind !== 'weekend' && !isEmpty && date >= (firstEntry ?? today);
  });
}

/** Whether the day goes into the "Still to come" line, in place of a row of its own. */
function isToCome({ date, kind, entry }: CalendarDay, { today, isPlan }: Report): boolean {
  return !isPlan && !entry && (date > today || NOT_YET_LOGGED.includes(kind));
}

/** The days that get a row. Under a target in weeks, the weeks are the target's. */
export function reportWeeks(report: Report, locale: Locale): ReportWeek[] {
  const weekly = report.overlapping.findLast(({ target }) => target.unit === 'week');
  const firstWeekday = weekly ? weekdayOf(weekly.target.from) : locale.firstWeekday;
  const listed = new Set(listedDays(report));

  const weeks: ReportWeek[] = [];
  let week: ReportWeek | undefined;
  for (const day of report.summary.days) {
    if (!week || day.weekday === firstWeekday) {
      week = { range: { first: day.date, last: day.date }, days: [] };
      weeks.push(week);
    }
    week.range.last = day.date;
    if (listed.has(day) && !isToCome(day, report)) week.days.push(day);
  }
  return weeks.filter(({ days }) => days.length > 0);
}

/** "3 office, 1 WFH, 1 leave". A plan counts what is planned. */
export function subtotalText({ days }: ReportWeek, isPlan: boolean): string {
  const counts = countDays(days);
  const { office, wfh } = isPlan ? planCounts(counts) : counts;
  const others = partsText([
    [wfh, 'WFH'],
    [counts.leave, 'leave'],
    [counts.unlogged, 'not logged'],
    [counts.homeHours, counts.homeHours === 1 ? 'home hour' : 'home hours'],
  ]);
  return [`${office} office`, others].filter(Boolean).join(', ');
}

/** The one line for all the days to come. Null if none of them would be worked. */
export function toComeText(report: Report, locale: Locale): string | null {
  const days = report.summary.days.filter((day) => isToCome(day, report));
  const { daysLeft, plannedOffice, leave, holidays } = countDays(days);
  const planned = plannedOffice > 0 ? ` (${plannedOffice} planned in the office)` : '';
  const parts = [
    daysLeft > 0 && countOf(daysLeft, 'working day') + planned,
    leave > 0 && `${countOf(leave, 'day')} of booked leave`,
    holidays > 0 && countOf(holidays, 'holiday'),
  ].filter((part) => part !== false);
  if (!days[0] || parts.length === 0) return null;

  const dates = fullRangeText({ first: days[0].date, last: report.summary.range.last }, locale);
  return `Still to come, ${dates}: ${listText(parts)}.`;
}

function entryStatusText(entry: DayEntry, choices: ReportChoices): string {
  function nameOf(status: Status): string {
    const kind = entryKindFor(entry, status);
    const name = entry.otherHalf ? `½ ${KIND_NAMES[status]}` : KIND_WORDS[status];
    return kind && isKindShown(kind, choices) ? `${name} (${ENTRY_KIND_NAMES[kind]})` : name;
  }
  return [entry.status, ...(entry.otherHalf ? [entry.otherHalf] : [])].map(nameOf).join(', ');
}

/** "Office (Travel)", "½ Office, ½ Leave" or "Holiday · Good Friday". */
export function statusText(day: CalendarDay, choices: ReportChoices): string {
  const status = day.entry ? entryStatusText(day.entry, choices) : KIND_WORDS[day.kind];
  return [status, holidayName(day)].filter(Boolean).join(' · ');
}
