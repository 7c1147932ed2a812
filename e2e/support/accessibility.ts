import { expect, type Page } from '@playwright/test';

/** In an ARIA snapshot, a quoted name follows the role. */
const UNNAMED_CONTROL =
  /^\s*- '?(button|checkbox|link|progressbar|radio|searchbox|slider|switch|tab|textbox)\b(?! ["/])/;

export async function assertControlsAreNamed(page: Page) {
  const lines = (await page.locator('body').ariaSnapshot()).split('\n');
  const unnamedControls = lines.filter((line) => UNNAMED_CONTROL.test(line));
  expect.soft(unnamedControls, 'Controls without an accessible name').toEqual([]);
}
