import type { Time } from '../clock';
import type { Figures } from '../figures';
import type { Locale } from '../locale';
import {
  formulaLines,
  hasEntries,
  listedDays,
  recordsBeginText,
  shownPercent,
  targetLines,
  verdictText,
  workedShareText,
  type Report,
} from './content';
import { dayTables } from './dayTables';
import { markup, type Markup } from './markup';
import type { Paper } from './paper';
import { STYLES } from './styles';
import { percentText, targetText } from '../wording/amounts';
import { fullDate, monthName, timeText } from '../wording/dates';
import { periodTitle } from '../wording/periods';

type Options = {
  name: string | null;
  withNotes: boolean;
  madeAt: Time;
  locale: Locale;
  /** Null where the printer sets the page itself. */
  cssPaper: Paper | null;
};

function header({ period, today }: Report, { name, madeAt, locale }: Options): Markup {
  return markup`
    <header>
      <div>
        <h1>Attendance report</h1>
        <p class="subject"><b>${periodTitle(period)}</b>${name && ` · ${name}`}</p>
      </div>
      <div class="maker">
        <b>Lanyard</b>
        <p class="quiet">Generated ${fullDate(today, locale)}, ${timeText(madeAt, locale)}</p>
      </div>
    </header>`;
}

function summary(report: Report): Markup {
  const { figures } = report;
  const totals = [
    ['Working days', figures.workingDays],
    ['Office', figures.office],
    ['Work from home', figures.wfh],
    ['Leave', figures.leave],
    ['Not logged', figures.unlogged],
    ['Still to come', figures.daysLeft],
  ].map(
    ([label, count]) =>
      markup`<td><p class="quiet">${label}</p><p class="figure">${count}</p></td>`,
  );

  return markup`
    <h2>Summary</h2>
    <table class="summary">
      <tr class="totals">${totals}</tr>
      <tr>
        <td colspan="3">
          <p class="quiet">Office percentage, whole ${report.period.type}</p>
          <p class="figure">${percentText(figures.officePct)}</p>
          ${formulaLines(figures).map((line) => markup`<p>${line}</p>`)}
          <p class="quiet">${workedShareText(figures)}</p>
        </td>
        <td colspan="3">
          <p class="quiet">Target</p>
          <p class="figure">${verdictText(figures)}</p>
          ${targetLines(report).map((line) => markup`<p>${line}</p>`)}
        </td>
      </tr>
    </table>`;
}

function monthCells(name: string, target: string, figures: Figures): Markup[] {
  const { workingDays, office, wfh, leave, unlogged, officePct, result } = figures;
  const counts = [workingDays, office, wfh, leave, unlogged, percentText(officePct)];
  const cells = [name, ...counts, target, result?.required ?? '–', verdictText(figures)];
  return cells.map((cell) => markup`<td>${cell}</td>`);
}

function monthTable(report: Report): Markup {
  const { figures } = report;
  const rows = figures.months.map((each) => {
    const target = each.target ? targetText(each.target) : '–';
    const shown = { ...each, officePct: shownPercent(each, report) };
    return markup`<tr>${monthCells(monthName(each.month), target, shown)}</tr>`;
  });
  return markup`
    <section>
      <h2>Month by month</h2>
      <table class="list roomy months">
        <thead><tr>
          <th>Month</th><th>Working days</th><th>Office</th><th>WFH</th><th>Leave</th>
          <th>Not logged</th><th>Office %</th><th>Target</th><th>Required</th><th>Result</th>
        </tr></thead>
        <tbody>${rows}<tr class="total">${monthCells('Total', '', figures)}</tr></tbody>
      </table>
    </section>`;
}

export function reportHtml(report: Report, options: Options): string {
  const paper = options.cssPaper;
  const pageRule =
    paper && markup`@page { size: ${paper.width}pt ${paper.height}pt; margin: ${paper.margin}pt; }`;
  const recordsBegin = recordsBeginText(report, options.locale);

  return markup`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
        <title>Attendance report, ${periodTitle(report.period)}</title>
        <style>${pageRule}${STYLES}</style>
      </head>
      <body>
        ${header(report, options)}
        ${summary(report)}
        ${!hasEntries(report) && markup`<p class="notice figure">No entries</p>`}
        ${recordsBegin && markup`<p class="notice">${recordsBegin}</p>`}
        ${report.period.type !== 'month' && monthTable(report)}
        ${dayTables(listedDays(report), options)}
        <footer>
          <p>Auto: logged on arrival at the saved office. Manual: entered by hand. Booked: leave entered in advance.</p>
          <p>Weekends and holidays are working days only when they were logged. Self-recorded with Lanyard.</p>
        </footer>
      </body>
    </html>`.source;
}
