import { denyCamera, startSyntheticSet } from './support/cameraSet';
import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.openApp());

test.describe('Camera reps', () => {
  test.beforeEach(async ({ app, page }) => {
    await startSyntheticSet(app, 'squat', [{ repCount: 10 }]);
    await expect(page.getByTestId('live-count')).toHaveText('10');
    await app.getButton('Done').click();
  });

  test('shows a form score between 0 and 100 after 10 squats', async ({ page }) => {
    await expect(page.getByTestId('form-score')).toHaveText(/^(100|\d{1,2})$/);
  });

  test('plays one haptic per rep', async ({ page }) => {
    expect(await page.evaluate(() => formcue.services.haptics.tickCount)).toBe(10);
  });

  test('keeps the set after a restart', async ({ app }) => {
    await app.openApp();

    expect(await app.getSessions()).toMatchObject([{ sets: [{ exerciseId: 'squat', reps: 10 }] }]);
  });
});

test.describe('Camera denied', () => {
  test.beforeEach(async ({ app }) => {
    await denyCamera(app);
    await app.navigateTo('CameraSet', { exerciseId: 'squat' });
  });

  test('links the explanation to the system settings', async ({ app, page }) => {
    await expect(page.getByText('Formcue needs the camera')).toBeVisible();
    await app.getButton('Open Settings').click();

    expect(await page.evaluate(() => formcue.services.systemSettings.openCount)).toBe(1);
  });

  test('saves a set through Log manually', async ({ app, page }) => {
    await app.getButton('Log manually').click();
    await page.getByLabel('Reps').fill('12');
    await app.getButton('Save').click();

    expect(await app.getSessions()).toMatchObject([{ sets: [{ reps: 12, formScore: null }] }]);
  });
});

test.describe('Plank hold', () => {
  test('totals 40 s for 30 s held, a 3 s break and 10 s held', async ({ app, page }) => {
    await startSyntheticSet(app, 'plank', [
      { seconds: 30 },
      { seconds: 3, depth: 1 },
      { seconds: 10 },
      { seconds: 1, depth: 1 },
    ]);
    await expect(page.getByTestId('live-count')).toHaveText('0:40');
    await app.getButton('Done').click();

    await expect(page.getByTestId('summary-count')).toHaveText('40');
  });
});
