import { configureCamera } from '../support/cameraSet';
import { setWatchConnection } from '../support/devices';
import { expect, test } from '../support/fixtures';
import { loadSampleHistory } from '../support/history';
import { enrollInProgram } from '../support/training';

const SQUAT = { exerciseId: 'squat', targetReps: 12, restSec: 90 };

async function savePanelScreenshot(app, testId, name) {
  await app.openDevPanel();
  // The sheet scrolls only after it has opened, which a hover waits for.
  await app.page.getByText('Dev panel').hover();
  await app.page.getByTestId(testId).evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await app.saveScreenshot(name);
  await app.page.keyboard.press('Escape');
}

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await setWatchConnection(app, { availability: 'ready' });
});

test('watch and live activity', async ({ app, page }) => {
  await configureCamera(app, { steps: [{ type: 'reps', repCount: 7 }] });
  await app.navigateTo('Workout', { plan: { items: [SQUAT, SQUAT, SQUAT] } });
  await expect(page.getByTestId('live-count')).toHaveText(/[7٧]/);
  await savePanelScreenshot(app, 'live-activity', 'devices-set');
  await app.pressButton('common:actions.done');
  await page.waitForFunction(() => formcue.services.liveActivity.store.getState().status.rest);
  await savePanelScreenshot(app, 'live-activity', 'devices-rest');
});

test('widgets', async ({ app }) => {
  await savePanelScreenshot(app, 'widgets', 'widgets-empty');
  await loadSampleHistory(app, 'three-months');
  await enrollInProgram(app, 'everyday-fit', { currentDay: 4 });
  await savePanelScreenshot(app, 'widgets', 'widgets');
});

test('device settings', async ({ app, page }) => {
  await page.evaluate(() => (formcue.services.liveActivity.needsNotificationPermission = true));
  await app.navigateTo('Settings');
  await page.getByText(await app.translateKey('devices:settings.notificationsOff')).scrollIntoViewIfNeeded();
  await app.saveScreenshot('settings-devices');
});
