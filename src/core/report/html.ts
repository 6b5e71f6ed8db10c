import {
  formulaLines,
  hasEntries,
  listedDays,
  recordsBeginText,
  shownPercent,
  targetLines,
  workedShareText,
  type Report,
} from './content';
import { dayTables } from './dayTables';
import { markup, type Markup } from './markup';
import type { Paper } from './paper';
import { STYLES } from './styles';
import type { Summary } from '../targets/summary';
import type { Time } from '../time/clock';
import type { Locale } from '../time/locale';
import { percentText } from '../wording/amounts';
import { fullDate, monthName, timeText } from '../wording/dates';
import { periodTitle } from '../wording/periods';
import { targetText, verdictText } from '../wording/targets';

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

function summaryTable(report: Report): Markup {
  const { counts, total } = report.summary;
  const totals = [
    ['Working days', counts.workingDays],
    ['Office', counts.office],
    ['Work from home', counts.wfh],
    ['Leave', counts.leave],
    ['Not logged', counts.unlogged],
    ['Still to come', counts.daysLeft],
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
          <p class="figure">${percentText(counts.officePct)}</p>
          ${formulaLines(counts).map((line) => markup`<p>${line}</p>`)}
          <p class="quiet">${workedShareText(counts)}</p>
        </td>
        <td colspan="3">
          <p class="quiet">Target</p>
          <p class="figure">${verdictText(total)}</p>
          ${targetLines(report).map((line) => markup`<p>${line}</p>`)}
        </td>
      </tr>
    </table>`;
}

function monthCells(
  name: string,
  target: string,
  percent: number | null,
  { counts, total }: Summary,
): Markup[] {
  const { workingDays, office, wfh, leave, unlogged } = counts;
  const figures = [workingDays, office, wfh, leave, unlogged, percentText(percent)];
  const cells = [name, ...figures, target, total?.required ?? '–', verdictText(total)];
  return cells.map((cell) => markup`<td>${cell}</td>`);
}

function monthTable(report: Report): Markup {
  const { summary, months } = report;
  const rows = months.map((month) => {
    const target = month.periods[0] ? targetText(month.periods[0].target) : '–';
    const name = monthName(month.range.first);
    return markup`<tr>${monthCells(name, target, shownPercent(month, report), month)}</tr>`;
  });
  return markup`
    <section>
      <h2>Month by month</h2>
      <table class="list roomy months">
        <thead><tr>
          <th>Month</th><th>Working days</th><th>Office</th><th>WFH</th><th>Leave</th>
          <th>Not logged</th><th>Office %</th><th>Target</th><th>Required</th><th>Result</th>
        </tr></thead>
        <tbody>${rows}<tr class="total">${monthCells('Total', '', summary.counts.officePct, summary)}</tr></tbody>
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
        ${summaryTable(report)}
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
