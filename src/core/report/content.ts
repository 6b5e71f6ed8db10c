// What a report says. The preview and the PDF both show these, so they can't disagree.
import type { CalendarDay, DayKind } from '../attendance/calendar';
import type { DayCounts } from '../attendance/counts';
import { leaveShortfall } from '../targets/advice';
import type { Summary } from '../targets/summary';
import type { Target } from '../targets/types';
import { monthOf, type Day } from '../time/days';
import type { Locale } from '../time/locale';
import type { Period } from '../time/periods';
import { countOf, percentText } from '../wording/amounts';
import { fullDate, monthName } from '../wording/dates';
import { holidayName } from '../wording/days';

export type Report = {
  period: Period;
  summary: Summary;
  months: Summary[];
  firstEntry: Day | null;
  today: Day;
};

const SOURCE_WORDS = { manual: 'Manual', auto: 'Auto', import: 'Imported' };

const KIND_WORDS: Record<DayKind, string> = {
  office: 'Office',
  wfh: 'Work from home',
  leave: 'Leave',
  bookedLeave: 'Leave',
  planned: 'Planned office (not counted)',
  plannedWfh: 'Planned work from home',
  open: 'Still to come',
  unlogged: 'Not logged',
  weekend: 'Weekend',
  dayOff: 'Day off',
  holiday: 'Holiday',
};

export function statusText(day: CalendarDay): string {
  const otherHalf = day.entry?.otherHalf;
  const status = otherHalf
    ? `½ ${KIND_WORDS[day.kind]}, ½ ${KIND_WORDS[otherHalf]}`
    : KIND_WORDS[day.kind];
  const name = holidayName(day);
  return name ? `${status} · ${name}` : status;
}

function isLeave({ kind }: CalendarDay): boolean {
  return kind === 'leave' || kind === 'bookedLeave';
}

export function sourceText(day: CalendarDay): string {
  if (day.entry) return SOURCE_WORDS[day.entry.source];
  return isLeave(day) ? 'Booked' : '–';
}

export function workedShareText({ workedPct, office, daysWorked }: DayCounts): string {
  if (workedPct === null) return 'No days worked';
  return `${percentText(workedPct)} of days worked (${office} of ${daysWorked})`;
}

export function formulaLines({ office, workingDays, leave, officePct }: DayCounts): string[] {
  const words = 'Office days divided by working days not on leave';
  if (officePct === null) return [`${words}.`, 'This period has no such days.'];
  return [`${words}:`, `${office} ÷ (${workingDays} − ${leave}) × 100, to one decimal place.`];
}

function basisOf(target: Target, { countedDays, workingDays }: DayCounts): string {
  if (target.type === 'percent') return ` (${target.value}% of ${countedDays}, rounded up)`;
  return target.value > workingDays ? ' (capped at the working days)' : '';
}

/** The sentences under the verdict. */
export function targetLines({ period, summary, months }: Report): string[] {
  const { total, periods } = summary;
  if (!total) return ['No target was set for this period.'];

  const basis =
    period.type === 'month'
      ? periods.map(({ target }) => basisOf(target, summary.counts)).join('')
      : '';
  const lines = [`${total.done} of ${countOf(total.required, 'required office day')}${basis}.`];
  if (periods.length < months.length) lines.push('Only the months that have a target count.');
  if (total.verdict === 'inProgress') {
    const daysLeft = periods
      .flatMap(({ intervals }) => intervals)
      .reduce((sum, { counts }) => sum + counts.daysLeft, 0);
    lines.push(`${total.stillNeeded} more needed, ${countOf(daysLeft, 'working day')} left.`);
  }
  for (const judged of periods) {
    const shortfall = leaveShortfall(judged);
    if (shortfall) lines.push(`${shortfall} in ${monthName(judged.range.first)}.`);
  }
  return lines;
}

export function hasEntries(report: Report): boolean {
  return report.summary.days.some((day) => day.entry);
}

/** Working days since the records begin, and any leave or holiday that the totals depend on. */
export function listedDays(report: Report): CalendarDay[] {
  const days = report.summary.days.filter(({ kind }) => kind !== 'weekend');
  const from = hasEntries(report) || days.some(isLeave) ? report.firstEntry : null;
  return days.filter(
    (day) => isLeave(day) || day.kind === 'holiday' || (from !== null && day.date >= from),
  );
}

/** A month before the records begin, or still to come, has no percentage rather than 0%. */
export function shownPercent(
  { range, counts: { office, officePct } }: Summary,
  { firstEntry, today }: Report,
): number | null {
  const month = monthOf(range.first);
  const isTracked = month >= monthOf(firstEntry ?? month) && month <= monthOf(today);
  return isTracked || office > 0 ? officePct : null;
}

/** Null unless the period starts before the first entry. */
export function recordsBeginText(report: Report, locale: Locale): string | null {
  const { firstEntry } = report;
  if (firstEntry === null) return null;
  const earlier = report.summary.days.filter((day) => day.date < firstEntry);
  if (earlier.length === 0) return null;

  const begin = `Records begin on ${fullDate(firstEntry, locale)}.`;
  const unlogged = earlier.filter((day) => day.kind === 'unlogged').length;
  return unlogged === 0
    ? begin
    : `${begin} “Not logged” includes ${countOf(unlogged, 'working day')} before that.`;
}
