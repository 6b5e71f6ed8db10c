import type { Browser } from 'playwright-core';

import type { ReportCase } from './cases';
import { buildReportHtml } from '../../src/actions/report';
import { paperFor } from '../../src/core/report/paper';
import { store } from '../sample/store';
import { createPhone, type PhoneOptions } from '../standIns';

const AMERICAN = { region: 'US', firstWeekday: 0, dayFirst: false, uses24HourClock: false };

export const PRINTERS: Record<string, PhoneOptions> = {
  'a4.android': { os: 'android' },
  'a4.ios': { os: 'ios' },
  'letter.android': { os: 'android', locale: AMERICAN },
  'letter.ios': { os: 'ios', locale: AMERICAN },
};

/** Prints the report in Chromium, with the page that the phone's printer would give it. */
export async function printReport(
  browser: Browser,
  { stored, period, choices }: ReportCase,
  options: PhoneOptions,
): Promise<Buffer> {
  const phone = await createPhone(options);
  store(phone, stored);
  const page = await browser.newPage();
  await page.setContent(buildReportHtml(phone, period, choices));

  const paper = paperFor(phone.readLocale().region);
  const inches = (points: number): string => `${points / 72}in`;
  const margin = inches(paper.margin);
  const pdf = await page.pdf(
    phone.printer.needsCssPaper
      ? { preferCSSPageSize: true }
      : {
          width: inches(paper.width),
          height: inches(paper.height),
          margin: { top: margin, right: margin, bottom: margin, left: margin },
          scale: phone.printer.scale,
        },
  );
  await page.close();
  return pdf;
}
