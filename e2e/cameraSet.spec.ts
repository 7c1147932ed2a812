import { configureCamera, denyCamera, setPhotoPermission, startSyntheticSet } from './support/cameraSet';
import { expect, test } from './support/fixtures';

async function performSquats(app, repCount) {
  await startSyntheticSet(app, 'squat', [{ type: 'reps', repCount }]);
  await expect(app.page.getByTestId('live-count')).toHaveText(String(repCount));
  await app.getButton('Done').click();
}

test.beforeEach(({ app }) => app.openApp());

test.describe('Camera reps', () => {
  test('acceptance: counts 10 squats and shows a form score between 0 and 100', async ({ app, page }) => {
    await performSquats(app, 10);

    await expect(page.getByTestId('form-score')).toHaveText(/^(100|\d{1,2})$/);
  });

  test('keeps the set after a restart', async ({ app }) => {
    await performSquats(app, 3);
    await app.getButton('Save to Photos').waitFor();

    await app.openApp();
    await app.getButton('Resume').click();
    await app.getButton('Finish workout').click();

    await expect.poll(() => app.getSessions()).toMatchObject([{ sets: [{ exerciseId: 'squat', reps: 3 }] }]);
  });
});

test.describe('Camera denied', () => {
  test.beforeEach(async ({ app }) => {
    await denyCamera(app);
    await app.navigateTo('CameraSet', { exerciseId: 'squat' });
  });

  test('acceptance: links the explanation to the system settings', async ({ app, page }) => {
    await expect(page.getByText('Formcue needs the camera')).toBeVisible();
    await app.getButton('Open Settings').click();

    expect(await page.evaluate(() => formcue.services.systemSettings.openCount)).toBe(1);
  });

  test('acceptance: saves a set through Log manually', async ({ app, page }) => {
    await app.getButton('Log manually').click();
    await page.getByRole('textbox', { name: 'Reps' }).fill('12');
    await app.getButton('Save set').click();
    await app.getButton('Finish workout').click();

    await expect.poll(() => app.getSessions()).toMatchObject([{ sets: [{ reps: 12, formScore: null }] }]);
  });
});

test.describe('Plank hold', () => {
  test('acceptance: totals about 40 s for 30 s held, a 3 s break and 10 s held', async ({ app, page }) => {
    const steps = [
      { type: 'hold', seconds: 30 },
      { type: 'break', seconds: 3 },
      { type: 'hold', seconds: 10 },
      { type: 'break', seconds: 1 },
    ];
    await configureCamera(app, { steps, freezesAtEnd: false });

    await app.navigateTo('CameraSet', { exerciseId: 'plank' });

    await expect(page.getByTestId('summary-count')).toHaveText(/^(39|40)$/);
  });
});

test.describe('Photos denied', () => {
  test.beforeEach(async ({ app }) => {
    await setPhotoPermission(app, 'denied');
    await performSquats(app, 3);
    await app.getButton('Save to Photos').click();
  });

  test('acceptance: explains the permission in a sheet that links to Settings', async ({ app, page }) => {
    await expect(page.getByText('Allow access to Photos')).toBeVisible();
    await app.getButton('Open Settings').click();

    expect(await page.evaluate(() => formcue.services.systemSettings.openCount)).toBe(1);
  });

  test('saves the kept video once access is granted', async ({ app, page }) => {
    await app.getButton('Open Settings').click();
    await setPhotoPermission(app, 'granted');

    await app.getButton('Save to Photos').click();

    await expect(page.getByText('Saved to Photos')).toBeVisible();
  });
});

test.describe('Hands-free set', () => {
  test('acceptance: goes from framing to the summary without a tap', async ({ app, page }) => {
    const items = [{ exerciseId: 'squat', targetReps: 3, restSec: 60 }];
    await configureCamera(app, { steps: [{ type: 'reps', repCount: 3 }], freezesAtEnd: false });

    await app.navigateTo('Workout', { plan: { items } });

    await expect(page.getByTestId('summary-count')).toHaveText('3');
  });
});

test('makes no network request during a set', async ({ app, page }) => {
  await page.waitForLoadState('networkidle');
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));
  page.on('websocket', (socket) => urls.push(socket.url()));

  await performSquats(app, 3);
  await app.getButton('Save to Photos').waitFor();

  expect(urls.filter((url) => !url.startsWith('blob:'))).toEqual([]);
});
