import {
  disableWebGl,
  getFigureCanvas,
  getWebGlUsage,
  isDrawing,
  readExpoGlSupport,
  recordWebGlCalls,
} from './support/exercises';
import { expect, test } from './support/fixtures';
import { grantPro } from './support/pro';

/** three defines this global when its module is evaluated. */
function isThreeEvaluated(page) {
  return page.evaluate(() => '__THREE__' in window);
}

test('three is not evaluated until an exercise opens', async ({ app, page }) => {
  await app.openApp('/exercises');
  await page.getByTestId('exercise-search').fill('PUSHUP');
  expect(await isThreeEvaluated(page)).toBe(false);

  await app.getButton('Push-Up').click();

  await expect(getFigureCanvas(page)).toBeVisible();
  expect(await isThreeEvaluated(page)).toBe(true);
});

test('the canvas draws only while it is playing and focused', async ({ app, page }) => {
  await recordWebGlCalls(page);
  await app.openApp('/exercises/squat');
  await expect.poll(() => isDrawing(page)).toBe(true);

  await app.getButton('Pause').click();
  await expect.poll(() => isDrawing(page)).toBe(false);
  await app.getButton('Play').click();
  await expect.poll(() => isDrawing(page)).toBe(true);
  await app.navigateTo('Settings');

  await expect(getFigureCanvas(page)).toHaveCount(0);
  await expect.poll(() => isDrawing(page)).toBe(false);
});

test('the scene uses only WebGL calls that expo-gl implements', async ({ app, page }) => {
  const expoGl = readExpoGlSupport();
  await recordWebGlCalls(page);
  // This scene has every material: body, floor, equipment and marker.
  await app.openApp('/exercises/chest-press?faultId=asymmetry');
  await grantPro(app);
  await expect.poll(() => isDrawing(page)).toBe(true);
  // A change of variant disposes of the first scene.
  await page.getByRole('tab', { name: 'Correct form' }).click();
  await expect.poll(async () => (await getWebGlUsage(page)).methodNames).toContain('deleteProgram');

  const { methodNames, parameterNames } = await getWebGlUsage(page);

  expect(methodNames.filter((name) => !expoGl.methodNames.includes(name))).toEqual([]);
  expect(parameterNames.filter((name) => expoGl.rejectedParameterNames.includes(name))).toEqual([]);
});

test('a still image replaces the canvas when WebGL is unavailable', async ({ app, page }) => {
  await disableWebGl(page);

  await app.openApp('/exercises/squat');

  await expect(page.getByText("The 3D view couldn't start")).toBeVisible();
  await expect(page.getByTestId('demonstration-still')).toBeVisible();
});
