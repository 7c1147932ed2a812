/** Gives the fake store account a plan, which also survives a reload. */
export async function grantPro(app, planId = 'yearly') {
  await app.page.evaluate((id) => formcue.services.billing.grantPlan(id), planId);
  await app.page.waitForFunction(() => formcue.entitlement.getIsPro());
}

export async function setBillingOutcome(app, outcome) {
  await app.page.evaluate((value) => formcue.services.billing.setOutcome(value), outcome);
}

/** `file` is a path or a Playwright file payload. Settings must be open, with no photo imported. */
export async function importBackgroundPhoto(app, file) {
  const pendingChooser = app.page.waitForEvent('filechooser');
  await app.page.getByTestId('background-option-photo').click();
  await (await pendingChooser).setFiles(file);
  await app.page.waitForFunction(() => formcue.useSettingsStore.getState().background === 'photo');
}

/** Deletes the app's storage and keeps the fake store account. Launch the app again afterwards. */
export async function uninstallApp({ page }) {
  const { origin } = new URL(page.url());
  await page.goto('about:blank');
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('Storage.clearDataForOrigin', { origin, storageTypes: 'indexeddb' });
}
