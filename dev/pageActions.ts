import type { Locator, Page } from 'playwright-core';

import { DOUBLE_TAP_MS, HOLD_MS } from '../src/theme/tokens';

export type Step = (page: Page) => Promise<unknown>;

/** The control with that spoken name. The last match is the one in a sheet, when one is open. */
function control(page: Page, name: string | RegExp): Locator {
  const roles = ['button', 'tab', 'radio', 'checkbox', 'switch'] as const;
  return roles
    .map((role) => page.getByRole(role, { name, exact: true }))
    .reduce((either, other) => either.or(other))
    .last();
}

/** It pauses first, as a person does, or two taps on one spot would be a double tap. */
export function tap(name: string | RegExp): Step {
  return async (page) => {
    await page.waitForTimeout(DOUBLE_TAP_MS);
    await control(page, name).click();
  };
}

export function type(label: string, text: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).last().fill(text);
}

export async function perform(page: Page, steps: Step[]): Promise<void> {
  for (const step of steps) await step(page);
}

export function scrollTo(text: string): Step {
  return (page) =>
    page
      .getByText(text)
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

export function waitUntilGone(text: string): Step {
  return (page) => page.getByText(text).waitFor({ state: 'detached' });
}

export function holdAndDrag(from: RegExp, to: RegExp): Step {
  return async (page) => {
    await control(page, from).hover();
    await page.mouse.down();
    await page.waitForTimeout(2 * HOLD_MS);
    await control(page, to).hover({ force: true });
    await page.mouse.up();
  };
}
