/** Gives the fake store account a plan, which also survives a reload. */
export async function grantPro(app, planId = 'yearly') {
  await app.page.evaluate((id) => formcue.services.billing.grantPlan(id), planId);
  await app.page.waitForFunction(() => formcue.entitlement.getIsPro());
}

export async function revokePro(app) {
  await app.page.evaluate(() => formcue.services.billing.revokePlan());
  await app.page.waitForFunction(() => !formcue.entitlement.getIsPro());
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
