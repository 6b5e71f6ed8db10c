import { chosenNote, type ReportChoices } from './choices';
import { statusText, subtotalText, type ReportWeek } from './days';
import { markup, type Markup } from './markup';
import { recordedWithVisitText } from './recorded';
import { cutIntoParts } from './sections';
import type { Report } from './types';
import { shareOf, type CalendarDay } from '../attendance/calendar';
import { hoursText } from '../attendance/homeHours';
import type { Locale } from '../time/locale';
import { dayRangeText, fullDate, weekdayName } from '../wording/dates';

// About how many characters fit on a line of each cell.
const LINE_LENGTH = { subtotal: 25, status: 25, recorded: 38, note: 56 };

type Options = { choices: ReportChoices; locale: Locale; isPlan: boolean; hasHours: boolean };

/** Table rows, with an estimate of the lines that they take. */
type Rows = { rows: Markup; lines: number };

function linesOf(text: string | null, cell: keyof typeof LINE_LENGTH): number {
  return Math.ceil((text?.length ?? 0) / LINE_LENGTH[cell]);
}

function dayRows(day: CalendarDay, weekCell: Markup | false, options: Options): Rows {
  const { choices, locale, hasHours } = options;
  const status = statusText(day, choices);
  const recorded = recordedWithVisitText(day, locale);
  const note = chosenNote(day, choices);
  const hours = day.entry?.homeHours ?? null;
  const look = (shareOf(day, 'office') > 0 || day.kind === 'planned') && 'office';

  const noteRow = markup`
    <tr class="note ${look}">
      <td colspan="2"></td><td colspan="${hasHours ? 3 : 2}">Note: <bdi>${note}</bdi></td>
    </tr>`;
  return {
    rows: markup`
      <tr class="${look}">
        ${weekCell}
        <td>${fullDate(day.date, locale, 'abbreviated')}</td>
        <td>${weekdayName(day.weekday)}</td>
        <td class="status">${status}</td>
        <td>${recorded}</td>
        ${hasHours && markup`<td class="hours">${hours !== null && hoursText(hours)}</td>`}
      </tr>
      ${note && noteRow}`,
    lines:
      Math.max(linesOf(status, 'status'), linesOf(recorded, 'recorded')) + linesOf(note, 'note'),
  };
}

function weekRows(week: ReportWeek, options: Options): Rows {
  const subtotal = subtotalText(week, options.isPlan);
  const notes = week.days.filter((day) => chosenNote(day, options.choices));
  const weekCell = markup`
    <th scope="rowgroup" rowspan="${week.days.length + notes.length}">
      ${dayRangeText(week.range, options.locale)}<p>${subtotal}</p>
    </th>`;
  const days = week.days.map((day, index) => dayRows(day, index === 0 && weekCell, options));
  const dayLines = days.reduce((sum, { lines }) => sum + lines, 0);

  return {
    rows: markup`<tbody>${days.map(({ rows }) => rows)}</tbody>`,
    lines: Math.max(dayLines, 1 + linesOf(subtotal, 'subtotal')),
  };
}

/** The days, grouped by week. No week is split between two tables. */
export function dayTables(
  report: Report,
  weeks: ReportWeek[],
  choices: ReportChoices,
  locale: Locale,
): Markup[] {
  const hasHours = report.summary.counts.homeHours > 0;
  const options = { choices, locale, hasHours, isPlan: report.isPlan };
  const bodies = weeks.map((week) => weekRows(week, options));

  return cutIntoParts(bodies, ({ lines }) => lines).map(
    (part) => markup`
      <table class="list days">
        <thead><tr>
          <th class="week">Week and subtotal</th>
          <th class="date">Date</th>
          <th class="weekday">Weekday</th>
          <th class="status">Status</th>
          <th>Recorded</th>
          ${hasHours && markup`<th class="hours">Hours</th>`}
        </tr></thead>
        ${part.map(({ rows }) => rows)}
      </table>`,
  );
}
