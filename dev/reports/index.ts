// Saves sample reports as PDFs in screenshots/. Arguments pick them by the start of their name.
import { mkdir, writeFile } from 'node:fs/promises';

import { CASES } from './cases';
import { PRINTERS, printReport } from './print';
import { launchChromium } from '../chromium';

async function main(): Promise<void> {
  const wanted = process.argv.slice(2);
  const cases = Object.entries(CASES).filter(
    ([name]) => wanted.length === 0 || wanted.some((start) => name.startsWith(start)),
  );
  await mkdir('screenshots', { recursive: true });

  const browser = await launchChromium();
  for (const [name, reportCase] of cases) {
    for (const [printer, options] of Object.entries(PRINTERS)) {
      const pdf = await printReport(browser, reportCase, options);
      await writeFile(`screenshots/${name}.${printer}.pdf`, pdf);
    }
  }
  await browser.close();
  console.log(`Saved ${cases.length * Object.keys(PRINTERS).length} PDFs in screenshots/.`);
}

void main();
