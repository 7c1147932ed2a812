import { denyCamera, startSyntheticSet } from './support/cameraSet';
import { expect, test } from './support/fixtures';

const VIEWPORT_WIDTH = 390;

async function getCenterX(locator) {
  const { x, width } = await locator.boundingBox();
  return x + width / 2;
}

/** Selects a language of the other direction in Settings, and waits for the reload. */
async function switchDirection(app, languageName) {
  await app.navigateTo('Settings');
  await app.page.getByRole('button', { name: await app.translateKey('settings:language.title') }).click();
  const reload = app.page.waitForEvent('load');
  await app.page.getByRole('radio', { name: languageName }).click();
  await reload;
  await app.waitForLaunch();
}

async function measureSettings(app) {
  const title = app.page.getByRole('heading', { name: await app.translateKey('settings:title') });
  const titleStartX = await title.evaluate((element) => {
    const range = new Range();
    range.selectNodeContents(element);
    return range.getBoundingClientRect()[document.dir === 'rtl' ? 'right' : 'left'];
  });
  return [
    titleStartX,
    await getCenterX(app.getButton(await app.translateKey('common:actions.back'))),
    await getCenterX(app.page.getByRole('switch').first()),
  ].map(Math.round);
}

async function measureTabs(app) {
  const tabs = app.page.getByRole('tab');
  await expect(tabs).toHaveCount(5);
  return (await Promise.all((await tabs.all()).map(getCenterX))).map(Math.round);
}

function mirrorPositions(positions) {
  return positions.map((x) => VIEWPORT_WIDTH - x);
}

test.beforeEach(({ app }) => app.openApp());

test('acceptance: Arabic layout', async ({ app, page }) => {
  await test.step('leave a workout open', async () => {
    await denyCamera(app);
    await app.navigateTo('CameraSet', { exerciseId: 'squat' });
    await app.getButton('Log manually').click();
    await page.getByRole('textbox', { name: 'Reps' }).fill('12');
    await app.getButton('Save set').click();
    await app.getButton('Close').click();
    await app.getButton('Continue later').click();
  });
  const englishTabs = await measureTabs(app);
  await app.navigateTo('Settings');
  const englishSettings = await measureSettings(app);

  await switchDirection(app, 'العربية');

  await test.step('Settings reopens mirrored', async () => {
    await expect.poll(() => measureSettings(app)).toEqual(mirrorPositions(englishSettings));
  });
  await test.step('the tabs run from right to left', async () => {
    await app.getButton('رجوع').click();
    expect(await measureTabs(app)).toEqual(mirrorPositions(englishTabs));
  });
  await test.step('the open workout keeps its set', async () => {
    await app.pressButton('workout:resume');
    await app.pressButton('workout:finish');
    await expect.poll(() => app.getSessions()).toMatchObject([{ sets: [{ exerciseId: 'squat', reps: 12 }] }]);
  });
});

test('English on an Arabic layout restores left to right', async ({ app }) => {
  await app.navigateTo('Settings');
  const englishSettings = await measureSettings(app);
  await switchDirection(app, 'العربية');

  await switchDirection(app, 'English');

  await expect.poll(() => measureSettings(app)).toEqual(englishSettings);
});

test('the skeleton overlay does not mirror in Arabic', async ({ app, page }) => {
  async function measureFirstJointX() {
    await startSyntheticSet(app, 'plank', [{ type: 'hold', seconds: 2 }]);
    await page.locator('canvas[data-frozen]').waitFor();
    const bones = page.getByTestId('skeleton-overlay').locator('path').first();
    return bones.evaluate((path) => path.getPointAtLength(0).matrixTransform(path.getScreenCTM()).x);
  }
  const englishJointX = await measureFirstJointX();
  await app.openApp();

  await switchDirection(app, 'العربية');

  expect(await measureFirstJointX()).toBeCloseTo(englishJointX, -1);
});
