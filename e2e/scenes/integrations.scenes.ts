import { test } from '../support/fixtures';
import { logWorkoutWithNote } from '../support/integrations';

const SWITCH_KEYS = ['cloud.iCloud.name', 'health.healthKit.name', 'reminders.switch'];

async function scrollToGroup(app, titleKey) {
  await app.page
    .getByRole('heading', { name: await app.translateKey(titleKey) })
    .evaluate((element) => element.scrollIntoView());
}

async function switchOnIntegrations(app) {
  for (const key of SWITCH_KEYS)
    await app.page.getByRole('switch', { name: await app.translateKey(`integrations:${key}`) }).click();
  await scrollToGroup(app, 'integrations:reminders.title');
}

test.beforeEach(({ app }) => app.openApp('/settings'));

test('integrations', async ({ app, page }) => {
  await switchOnIntegrations(app);
  await app.pressButton('integrations:reminders.addTime');
  await app.saveScreenshot('reminder-time');
  await app.pressButton('common:actions.save');
  await page.getByRole('button', { name: await app.translateKey('integrations:reminders.everyDay') }).click();
  for (const weekdayIndex of [1, 3, 5, 6])
    await page.getByRole('dialog').getByRole('switch').nth(weekdayIndex).click();
  await app.saveScreenshot('reminder-days');
  await app.pressButton('common:actions.done');
  await app.saveScreenshot('reminders');
  await scrollToGroup(app, 'integrations:syncTitle');
  await app.saveScreenshot('sync');
});

test('integrations without access', async ({ app, page }) => {
  await page.evaluate(() => {
    formcue.services.push.setPermissionStatus('denied');
    formcue.services.healthStore.setMode('denied');
    formcue.services.platformCloud.setMode('signedOut');
  });
  await switchOnIntegrations(app);
  await app.saveScreenshot('reminders-denied');
  await scrollToGroup(app, 'integrations:syncTitle');
  await app.saveScreenshot('sync-denied');
});

test('coaching note', async ({ app, page }) => {
  await app.navigateTo('WorkoutSummary', { sessionId: await logWorkoutWithNote(app) });
  await page
    .getByText(await app.translateKey('progress:session.note'))
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await app.saveScreenshot('coaching-note');
});
