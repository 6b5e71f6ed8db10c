import type { ReportChoices } from './choices';
import type { Report } from './types';
import type { CalendarDay } from '../attendance/calendar';
import { countDays, type DayCounts } from '../attendance/counts';
import { entryShare } from '../attendance/details';
import type { EntryKind } from '../attendance/types';
import type { Summary } from '../targets/summary';
import type { Locale } from '../time/locale';
import { countOf, percentText, shareQualifier } from '../wording/amounts';
import { fullDate } from '../wording/dates';

export type Figure = { label: string; value: string | number };

type Percentage = Figure & { meaning: string; formula: string };

/** In more than a year, "since 17 Nov" could mean several days. */
function qualifierOf({ share, days }: Summary, locale: Locale): string | null {
  return share.since && days.length > 366
    ? `since ${fullDate(share.since, locale, 'abbreviated')}`
    : shareQualifier(share, locale);
}

/** "61.8%", "60.0% so far" or "55.6% since 17 Nov". */
export function shareText(summary: Summary, locale: Locale): string {
  const { percent } = summary.share;
  return [percentText(percent), percent !== null && qualifierOf(summary, locale)]
    .filter(Boolean)
    .join(' ');
}

function partialPercentage({ summary, firstEntry }: Report, locale: Locale): Percentage | null {
  const { share, days } = summary;
  if (!share.isPartial || share.percent === null || firstEntry === null) return null;
  const { office, wfh, unlogged } = countDays(days.filter(({ date }) => date >= firstEntry));
  return {
    label: `Office, ${qualifierOf(summary, locale)}`,
    value: percentText(share.percent),
    meaning: 'Share of the days worked or not logged',
    formula: `${office} ÷ (${office + wfh} + ${unlogged}) × 100`,
  };
}

function wholePercentage({ period, summary }: Report): Percentage {
  const { office, workingDays, leave, officePct, daysLeft } = summary.counts;
  const sum =
    officePct === null
      ? 'this period has no such days'
      : `${office} ÷ (${workingDays} − ${leave}) × 100`;
  const toCome = daysLeft > 0 ? `, with ${countOf(daysLeft, 'day')} to come` : '';
  return {
    label: `Office, whole ${'last' in period ? 'period' : period.type}`,
    value: percentText(officePct),
    meaning: 'Share of the working days not on leave',
    formula: sum + toCome,
  };
}

/** The percentage that leads, and then the whole period's if that is another one. */
export function percentages(report: Report, locale: Locale): Percentage[] {
  if (report.isPlan) return [];
  const partial = partialPercentage(report, locale);
  return partial ? [partial, wholePercentage(report)] : [wholePercentage(report)];
}

/** How the days left divide up. */
export function planCounts({ daysLeft, available, plannedOffice }: DayCounts): {
  office: number;
  wfh: number;
  open: number;
} {
  return { office: plannedOffice, wfh: daysLeft - available, open: available - plannedOffice };
}

/** The working days, and the parts that add up to them. */
export function totals({ summary: { counts }, isPlan }: Report): Figure[] {
  const planned = planCounts(counts);
  const parts = isPlan
    ? [
        { label: 'Planned office', value: planned.office },
        { label: 'Planned WFH', value: planned.wfh },
        { label: 'Leave', value: counts.leave },
        { label: 'Nothing planned', value: planned.open },
      ]
    : [
        { label: 'Office', value: counts.office },
        { label: 'Work from home', value: counts.wfh },
        { label: 'Leave', value: counts.leave },
        { label: 'Not logged', value: counts.unlogged },
        ...(counts.daysLeft > 0 ? [{ label: 'Still to come', value: counts.daysLeft }] : []),
      ];
  return [{ label: 'Working days', value: counts.workingDays }, ...parts];
}

/** "2 office, 1 leave": the counts that are above zero. A line breaks only between them. */
export function partsText(parts: [count: number, words: string][]): string {
  return parts
    .filter(([count]) => count > 0)
    .map(([count, words]) => `${count} ${words}`.replaceAll(' ', '\u00a0'))
    .join(', ');
}

function leaveKindsText(days: CalendarDay[]): string {
  const entries = days.flatMap(({ entry }) => entry ?? []);
  const count = (kind: EntryKind): number =>
    entries
      .filter((entry) => entry.kind === kind)
      .reduce((sum, entry) => sum + entryShare(entry, 'leave'), 0);
  return partsText([
    [count('sick'), 'sick'],
    [count('other'), 'other'],
  ]);
}

function homeHoursText(days: CalendarDay[], { homeHours, homeDays }: DayCounts): string {
  if (homeHours === 0) return '';
  const timed = days.filter(({ entry }) => entry && entry.homeHours !== null).length;
  return timed < homeDays ? `${homeHours}, kept on ${timed} of the home days` : `${homeHours}`;
}

/** The figures that only some people have. */
export function details(report: Report, { showsLeaveKinds }: ReportChoices): Figure[] {
  if (report.isPlan) return [];
  const { days, counts } = report.summary;
  const halves = days.filter(({ entry }) => entry?.otherHalf).length;
  const wholeHalves = counts.homeDays > counts.wfh ? ', with a half as a whole day' : '';
  const officeKinds = partsText([
    [counts.otherSite, 'at another site'],
    [counts.travel, 'of travel'],
  ]);

  return [
    { label: 'Split days', value: halves > 0 ? `${halves}, with each half as 0.5` : '' },
    { label: 'Office days include', value: officeKinds },
    { label: 'Leave includes', value: showsLeaveKinds ? leaveKindsText(days) : '' },
    { label: 'Home days', value: report.showsHomeDays ? `${counts.homeDays}${wholeHalves}` : '' },
    { label: 'Home hours', value: homeHoursText(days, counts) },
  ].filter(({ value }) => value !== '');
}

/** Null unless the period has working days before the first entry. */
export function recordsBeginText({ summary, firstEntry }: Report, locale: Locale): string | null {
  if (firstEntry === null) return null;
  const earlier = summary.days.filter(({ date, kind }) => date < firstEntry && kind === 'unlogged');
  if (earlier.length === 0) return null;
  return `Records begin on ${fullDate(firstEntry, locale)}. “Not logged” includes ${countOf(earlier.length, 'working day')} before that.`;
}
