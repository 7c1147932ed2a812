import { startSyntheticSet } from '../support/cameraSet';
import { test } from '../support/fixtures';
import { loadSampleHistory, openProgress } from '../support/history';
import { enrollInProgram } from '../support/training';

test('main screens of a language', async ({ app, page }) => {
  await app.openApp();
  await loadSampleHistory(app, 'three-months');
  await enrollInProgram(app, 'everyday-fit', { currentDay: 2 });
  await app.saveScreenshot('language-home');
  await openProgress(app, 'overview');
  await app.saveScreenshot('language-progress');
  await openProgress(app, 'history');
  await app.saveScreenshot('language-calendar');

  await app.navigateTo('Settings');
  await app.saveScreenshot('language-settings');
  await page.getByRole('button', { name: await app.translateKey('settings:language.title') }).click();
  await app.saveScreenshot('language-picker');
  await page.keyboard.press('Escape');

  await startSyntheticSet(app, 'squat', [
    { type: 'reps', repCount: 10 },
    { type: 'reps', repCount: 1.45, faultId: 'knee-valgus' },
  ]);
  await page.locator('canvas[data-frozen]').waitFor();
  await app.saveScreenshot('language-camera-set');
});
