import type { ReportChoices } from './choices';
import { reportWeeks, toComeText } from './days';
import { dayTables } from './dayTables';
import { details, percentages, recordsBeginText, totals } from './figures';
import type { FigureTable } from './figureTable';
import { headline } from './headline';
import { markup, type Markup } from './markup';
import type { Paper } from './paper';
import { reportTitle } from './period';
import { recordedLegend } from './recorded';
import { headlineRemarks } from './remarks';
import { cutIntoParts, sections } from './sections';
import { STYLES } from './styles';
import { figureTables } from './tables';
import type { Report } from './types';
import type { CalendarDay } from '../attendance/calendar';
import type { Time } from '../time/clock';
import type { Locale } from '../time/locale';
import { fullDate, timeText } from '../wording/dates';

// As many taller rows as fit on one Letter page, under the summary.
const ROOMY_ROWS = 24;

type Options = {
  name: string | null;
  choices: ReportChoices;
  madeAt: Time;
  locale: Locale;
  /** Null where the printer sets the page itself. */
  cssPaper: Paper | null;
  printerScale: number;
};

function documentName({ isPlan }: Report): string {
  return isPlan ? 'Attendance plan' : 'Attendance report';
}

function header(report: Report, { name, madeAt, locale }: Options): Markup {
  return markup`
    <header>
      <div>
        <h1>${documentName(report)}</h1>
        <p class="subject">
          <b>${reportTitle(report.period, locale)}</b>${name && markup` · <bdi>${name}</bdi>`}
        </p>
      </div>
      <div class="maker">
        <p>Self-recorded with <b>Lanyard</b></p>
        <p class="quiet">Generated ${fullDate(report.today, locale)}, ${timeText(madeAt, locale)}</p>
      </div>
    </header>`;
}

function remark(text: string | null | undefined): Markup | null {
  return text ? markup`<p class="remark">${text}</p>` : null;
}

function summaryBox(report: Report, { choices, locale }: Options): Markup {
  const rows = {
    percentages: percentages(report, locale).map(
      ({ label, value, meaning, formula }) => markup`
        <div>
          <div><p class="quiet">${label}</p><p class="figure">${value}</p></div>
          <p>${meaning}:<br>${formula}</p>
        </div>`,
    ),
    totals: totals(report).map(
      ({ label, value }) =>
        markup`<div><p class="quiet">${label}</p><p class="figure">${value}</p></div>`,
    ),
    details: details(report, choices).map(
      ({ label, value }) => markup`<div><p class="quiet">${label}</p><p>${value}</p></div>`,
    ),
  };
  return markup`
    <div class="summary">
      ${Object.entries(rows).map(
        ([name, cells]) => cells.length > 0 && markup`<div class="${name}">${cells}</div>`,
      )}
    </div>`;
}

function figureTableParts({ headings, rows, total, remarks }: FigureTable): Markup[] {
  const cells = (row: (string | number)[]): Markup[] => row.map((cell) => markup`<td>${cell}</td>`);

  return cutIntoParts(rows, () => 1).map((part, index, parts) => {
    const isLast = index === parts.length - 1;
    return markup`
      <table class="list figures">
        <thead><tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr></thead>
        <tbody>
          ${part.map((row) => markup`<tr>${cells(row)}</tr>`)}
          ${isLast && total && markup`<tr class="total">${cells(total)}</tr>`}
        </tbody>
      </table>
      ${isLast && remark(remarks)}`;
  });
}

function footer(report: Report, days: CalendarDay[]): Markup {
  const basis = report.isPlan
    ? 'No entries: this period has not begun. A plan is not a record of attendance.'
    : 'Self-recorded on the user’s own phone. Weekends, holidays and days off are working days only when logged.';
  return markup`<footer><p>${recordedLegend(days)}</p><p>${basis}</p></footer>`;
}

export function reportHtml(report: Report, options: Options): string {
  const { name, choices, locale, cssPaper: paper } = options;
  const pageRule =
    paper && markup`@page { size: ${paper.width}pt ${paper.height}pt; margin: ${paper.margin}pt; }`;
  const title = reportTitle(report.period, locale);
  const subject = [title, name].filter(Boolean).join(' · ');
  const tables = figureTables(report, locale);
  const weeks = reportWeeks(report, locale);
  const days = weeks.flatMap((week) => week.days);
  const daySections = sections('Day by day', subject, dayTables(report, weeks, choices, locale));
  const rowCount =
    days.length + choices.noteDates.length + tables.flatMap(({ rows }) => rows).length;

  return markup`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
        <title>${documentName(report)}, ${title}</title>
        <style>${pageRule} html { font-size: ${10 / options.printerScale}pt; } ${STYLES}</style>
      </head>
      <body class="${rowCount <= ROOMY_ROWS && 'roomy'}">
        ${header(report, options)}
        ${headline(report, locale).map((sentence) => markup`<p class="headline">${sentence}</p>`)}
        ${remark(headlineRemarks(report, locale))}
        ${summaryBox(report, options)}
        ${remark(recordsBeginText(report, locale))}
        ${tables.map((table) => sections(table.title, subject, figureTableParts(table)))}
        ${daySections.slice(0, -1)}
        <div class="ending">
          ${daySections.at(-1)}
          ${remark(toComeText(report, locale))}
          ${footer(report, days)}
        </div>
      </body>
    </html>`.source;
}
