import { test } from '../support/fixtures';
import { grantPro, setBillingOutcome } from '../support/pro';

test('paywall', async ({ app, page }) => {
  await app.openApp();
  await app.navigateTo('Paywall');
  await app.saveScreenshot('paywall');
  await page.getByTestId('plan-lifetime').click();
  for (const outcome of ['pending', 'denied', 'unreachable']) {
    await setBillingOutcome(app, outcome);
    await app.pressButton('pro:paywall.purchase');
    await page.getByRole('link').last().scrollIntoViewIfNeeded();
    await app.saveScreenshot(`paywall-${outcome}`);
  }
  await app.pressButton('common:actions.close');
  await app.navigateTo('Paywall');
  await app.saveScreenshot('paywall-offline');
});

test('pro status', async ({ app, page }) => {
  await app.openApp();
  await app.navigateTo('Settings');
  await page.evaluate(() =>
    formcue.entitlement.setInviteGrants([{ id: 'grant-1', grantedAt: new Date().toISOString(), days: 7 }]),
  );
  await app.saveScreenshot('settings-invite-days');
  await grantPro(app, 'yearly');
  await app.saveScreenshot('settings-yearly');
  await grantPro(app, 'lifetime');
  await app.saveScreenshot('settings-lifetime');
});
