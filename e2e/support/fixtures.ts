import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

export const test = baseTest.extend<{ app: AppDriver; themeId?: string }>({
  themeId: [undefined, { option: true }],
  app: async ({ page, themeId }, provideFixture) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack));
    await provideFixture(new AppDriver(page, themeId));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
