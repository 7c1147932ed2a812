import sharp from 'sharp';

import { expect, test } from './support/fixtures';
import { importBackgroundPhoto } from './support/pro';

test.beforeEach(({ app }) => app.openApp('/settings'));

test('a Pro theme applies right after its purchase', async ({ app, page }) => {
  await page.getByTestId('theme-cobalt').click();

  await app.getButton('Unlock Pro').click();

  await expect(app.getButton('Manage subscription')).toBeVisible();
  await expect(page.getByTestId('pro-status')).toHaveCSS('background-color', 'rgb(13, 24, 56)');
});

test('the System theme follows the device', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'light' });
  await page.getByTestId('theme-system').click();
  await expect(page.getByTestId('pro-status')).toHaveCSS('background-color', 'rgb(248, 250, 252)');

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(page.getByTestId('pro-status')).toHaveCSS('background-color', 'rgb(18, 23, 31)');
});

test('the picker opens with the selected theme in view', async ({ app, page }) => {
  await page.evaluate(() => formcue.useSettingsStore.saveState({ theme: 'sage' }));
  await app.openApp('/settings');

  await page.getByRole('heading', { name: 'Appearance' }).evaluate((element) => element.scrollIntoView());

  await expect(page.getByTestId('theme-sage')).toBeInViewport();
});

test('a switch keeps its value across a restart', async ({ app, page }) => {
  await page.getByRole('switch', { name: 'Skeleton overlay' }).uncheck();

  await app.openApp('/settings');

  await expect(page.getByRole('switch', { name: 'Skeleton overlay' })).not.toBeChecked();
});

test('a 12-megapixel photo is stored downscaled and shown after a restart', async ({ app, page }) => {
  const photo = sharp({ create: { width: 3000, height: 4000, channels: 3, background: 'white' } });
  await importBackgroundPhoto(app, {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await photo.jpeg().toBuffer(),
  });
  await expect(app.getButton('Change photo')).toBeVisible();

  await app.openApp('/settings');

  await expect(page.getByTestId('background-photo').locator('img').last()).toHaveJSProperty(
    'naturalHeight',
    1280,
  );
});
