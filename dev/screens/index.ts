// Saves a picture of each screen in screenshots/. Arguments pick shots by the start of their name.
import type { Browser } from 'playwright-core';

import { launchChromium } from '../chromium';
import { perform } from '../pageActions';
import { servePreview } from '../previewServer';
import { SHOTS } from './shots';
import type { Shot } from './shots/common';

const PHONES = [
  { name: 'light', colorScheme: 'light', width: 390, height: 844, top: 47, bottom: 34 },
  { name: 'dark', colorScheme: 'dark', width: 430, height: 932, top: 59, bottom: 34 },
  { name: 'short', colorScheme: 'light', width: 375, height: 667, top: 20, bottom: 0 },
  { name: 'narrow', colorScheme: 'light', width: 320, height: 568, top: 20, bottom: 0 },
] as const;

/** Returns what went wrong in the page, if anything. */
async function capture(
  browser: Browser,
  address: string,
  shot: Shot,
  phone: (typeof PHONES)[number],
): Promise<string[]> {
  const { colorScheme, width, height, top, bottom } = phone;
  const name = `${shot.name}.${phone.name}`;
  const errors: string[] = [];

  const page = await browser.newPage({
    viewport: { width, height },
    colorScheme,
    reducedMotion: 'reduce',
  });
  page.on('pageerror', (error) => errors.push(`${name}: ${error.message}`));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(`${name}: ${message.text()}`);
  });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top, bottom } });

  await page.goto(`${address}/?${shot.query ?? ''}`);
  await page.getByRole('heading').first().waitFor();
  await perform(page, shot.steps ?? []);
  await page.waitForTimeout(300);
  await page.screenshot({
    path: `screenshots/${name}.png`,
    style: '* { outline: none !important }',
  });
  await page.close();
  return errors;
}

async function main(): Promise<void> {
  const wanted = process.argv.slice(2).filter((argument) => !argument.startsWith('--'));
  const shots = SHOTS.filter(
    ({ name }) => wanted.length === 0 || wanted.some((start) => name.startsWith(start)),
  );
  const address = await servePreview();
  const browser = await launchChromium();

  const errors: string[] = [];
  for (const shot of shots) {
    const results = await Promise.all(
      PHONES.map((phone) => capture(browser, address, shot, phone)),
    );
    errors.push(...results.flat());
  }
  await browser.close();

  console.log(`Saved ${shots.length * PHONES.length} pictures in screenshots/.`);
  if (errors.length > 0) throw new Error(`The preview logged errors:\n${errors.join('\n')}`);
}

void main();
