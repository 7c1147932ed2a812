import { denyCamera, startSyntheticSet } from '../support/cameraSet';
import { expect, test } from '../support/fixtures';

test('camera set', async ({ app, page }) => {
  await app.openApp();
  await app.saveScreenshot('exercises');
  await startSyntheticSet(app, 'squat', [
    { repCount: 6 },
    { repCount: 1, depth: 0.5 },
    { seconds: 1, depth: 0.9 },
  ]);
  await expect(page.getByTestId('live-count')).toHaveText('6');
  await app.saveScreenshot('camera-set');
  await app.pressButton('common:actions.done');
  await app.saveScreenshot('set-summary');
  await app.openDevPanel();
  await app.saveScreenshot('dev-panel');
});

test('camera denied', async ({ app }) => {
  await app.openApp();
  await denyCamera(app);
  await app.navigateTo('CameraSet', { exerciseId: 'squat' });
  await app.saveScreenshot('camera-denied');
});
