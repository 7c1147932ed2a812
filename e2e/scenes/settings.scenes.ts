import { BUILT_IN_BACKGROUND_IDS } from '../../src/theme/backgrounds';
import { test } from '../support/fixtures';
import { importBackgroundPhoto } from '../support/pro';

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.navigateTo('Settings');
});

test('settings', async ({ app, page }) => {
  await app.saveScreenshot('settings');
  await page.getByRole('button', { name: await app.translateKey('settings:profile.bodyWeight') }).click();
  await page.getByRole('textbox').fill('7');
  await app.pressButton('common:actions.save');
  await app.saveScreenshot('settings-body-weight');
  await app.pressButton('common:actions.cancel');
  await page.getByTestId('app-version').scrollIntoViewIfNeeded();
  await app.saveScreenshot('settings-about');
  await app.pressButton('settings:about.disclaimer');
  await app.saveScreenshot('settings-disclaimer');
});

test('appearance', async ({ app, page }) => {
  await page
    .getByTestId('background-option-none')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await app.saveScreenshot('settings-appearance');
  await importBackgroundPhoto(app, 'assets/images/icon-daylight.png');
  await app.saveScreenshot('background-photo');
  for (const backgroundId of BUILT_IN_BACKGROUND_IDS) {
    await page.getByTestId(`background-option-${backgroundId}`).click();
    await app.pressButton('common:actions.back');
    await app.saveScreenshot(`background-${backgroundId}`);
    await app.navigateTo('Settings');
  }
});

test('licenses', async ({ app }) => {
  await app.pressButton('settings:licenses.title');
  await app.saveScreenshot('licenses');
  await app.getButton('Inter').click();
  await app.saveScreenshot('license-terms');
});
