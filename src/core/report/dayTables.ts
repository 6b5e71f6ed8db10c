import { sourceText, statusText } from './content';
import { markup, type Markup } from './markup';
import type { CalendarDay } from '../attendance/calendar';
import { monthOf } from '../time/days';
import type { Locale } from '../time/locale';
import { fullDate, monthTitle, weekdayName } from '../wording/dates';

const LINES_A_TABLE = 31;
const CHARACTERS_A_LINE = 30;
// As many taller rows as fit on the first page, under the summary.
const ROOMY_ROWS = 23;

type Options = { locale: Locale; withNotes: boolean };

// iOS does not repeat a table's headings on a new page. So the days are cut into tables short
// enough to stay whole, each with its own headings.
function cutIntoTables(
  days: CalendarDay[],
  withNotes: boolean,
): { month: string; days: CalendarDay[] }[] {
  const tables: { month: string; days: CalendarDay[]; lines: number }[] = [];
  for (const day of days) {
    const noteLength = withNotes ? (day.entry?.note?.length ?? 0) : 0;
    const lines = Math.ceil(Math.max(statusText(day).length, noteLength) / CHARACTERS_A_LINE);
    const month = monthOf(day.date);
    const table = tables.at(-1);
    if (table?.month === month && table.lines + lines <= LINES_A_TABLE) {
      table.days.push(day);
      table.lines += lines;
    } else {
      tables.push({ month, days: [day], lines });
    }
  }
  return tables;
}

function dayRow(day: CalendarDay, { locale, withNotes }: Options): Markup {
  return markup`
    <tr class="${day.kind}">
      <td>${fullDate(day.date, locale, 'abbreviated')}</td>
      <td>${weekdayName(day.weekday)}</td>
      <td class="status">${statusText(day)}</td>
      <td>${sourceText(day)}</td>
      ${withNotes && markup`<td>${day.entry?.note}</td>`}
    </tr>`;
}

export function dayTables(days: CalendarDay[], options: Options): Markup[] {
  const tables = cutIntoTables(days, options.withNotes);
  return tables.map(
    (table) => markup`
      <section>
        <h2>Day by day · ${monthTitle(table.month)}</h2>
        <table class="list ${tables.length === 1 && days.length <= ROOMY_ROWS && 'roomy'}">
          <thead><tr>
            <th>Date</th><th>Weekday</th><th style="width: 30%">Status</th>
            <th style="width: 10%">Source</th>
            ${options.withNotes && markup`<th style="width: 30%">Note</th>`}
          </tr></thead>
          <tbody>${table.days.map((day) => dayRow(day, options))}</tbody>
        </table>
      </section>`,
  );
}
