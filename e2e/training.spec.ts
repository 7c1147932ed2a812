import { expect, test } from './support/fixtures';
import { grantPro, setBillingOutcome, uninstallApp } from './support/pro';
import {
  answerQuestions,
  dragElement,
  enrollInProgram,
  getEnrollment,
  pickExercise,
} from './support/training';

const BEGINNER_ANSWERS = { goal: 'fitness', level: 'beginner', daysPerWeek: 2, equipment: 'none' };

async function acceptDisclaimer(app) {
  await app.getButton('Get started').click();
  await app.getButton('I understand and agree').click();
}

test.describe('Onboarding', () => {
  test('a link opened on a fresh install opens after the quiz is skipped', async ({ app, page }) => {
    await app.launchApp('/programs/core-360');
    await acceptDisclaimer(app);

    await app.getButton('Skip quiz').click();

    await expect(page.getByRole('heading', { name: 'Core 360' })).toBeVisible();
  });

  test('retaking the quiz switches the program after a confirmation', async ({ app }) => {
    await app.openApp('/programs');
    await enrollInProgram(app, 'core-control', { currentDay: 3 });
    await app.getButton('Take the quiz').click();
    await answerQuestions(app, BEGINNER_ANSWERS);
    await app.getButton('Skip').click();

    await app.getButton('Start program').click();
    await app.getButton('Switch program').click();

    await expect(app.getButton('First Steps')).toContainText('0 of 8 days');
  });
});

test.describe('Manual log', () => {
  test.beforeEach(async ({ app, page, context }) => {
    await app.openApp();
    await context.setOffline(true);
    await app.getButton('Log manually').click();
    await pickExercise(app, 'manualLog:addExercise', 'chest-press');
    await page.getByLabel('Reps, set 1').pressSequentially('8');
    await page.getByLabel('Weight, set 1').pressSequentially('50');
    await app.getButton('Add set').click();
    await app.getButton('Add set').click();
  });

  test('3×8 at 50 kg logged offline appears in History with an est1RM record of 63.3', async ({
    app,
    page,
  }) => {
    await app.getButton('Finish').click();
    await app.getButton('Done').click();

    await page.getByRole('tab', { name: 'Progress' }).click();
    await page.getByRole('tab', { name: 'History' }).click();
    await expect(page.getByRole('button', { name: /Chest Press/ })).toContainText('3 sets');
    await page.getByRole('tab', { name: 'Records' }).click();
    await expect(page.getByText('63.3 kg')).toBeVisible();
  });

  test('a swipe deletes a set', async ({ page }) => {
    await dragElement(page, page.getByLabel('Set 2 done'), { x: -200, y: 0 });

    await expect(page.getByTestId('log-totals')).toContainText('2 sets');
  });
});

test.describe('Pro gate', () => {
  test.beforeEach(({ app }) => app.openApp('/programs'));

  test('Routine Builder opens the paywall, and the builder after a purchase', async ({ app, page }) => {
    await app.getButton('Routine Builder').click();
    await app.pressButton('pro:paywall.purchase');

    await expect(page.getByLabel('Routine name')).toBeVisible();
  });

  test('Restore opens the builder after a reinstall', async ({ app, page }) => {
    await grantPro(app);
    // A reachable store would restore the purchase at launch, before the paywall could open.
    await setBillingOutcome(app, 'unreachable');
    await uninstallApp(app);
    await app.openApp('/programs');
    await app.getButton('Routine Builder').click();
    await setBillingOutcome(app, 'granted');

    await app.getButton('Restore purchases').click();

    await expect(page.getByLabel('Routine name')).toBeVisible();
  });

  test('a Pro program starts only after a purchase', async ({ app }) => {
    await app.getButton('Core 360').click();
    await app.getButton('Start with Pro').click();
    expect(await getEnrollment(app)).toBeNull();

    await app.pressButton('pro:paywall.purchase');

    await expect(app.getButton('Start day 1')).toBeVisible();
  });
});

test.describe('Routine Builder', () => {
  async function saveRoutine(app) {
    await app.getButton('Save routine').click();
    await app.getButton('Start Legs').waitFor();
    const [routine] = await app.page.evaluate(() => formcue.useRoutineStore.getState().routines);
    return routine;
  }

  test.beforeEach(async ({ app, page }) => {
    await app.openApp('/programs');
    await grantPro(app);
    await app.getButton('Routine Builder').click();
    await page.getByLabel('Routine name').fill('Legs');
    await pickExercise(app, 'routines:builder.addExercise', 'squat');
    await pickExercise(app, 'routines:builder.addExercise', 'wall-sit');
  });

  test('dragging reorders the exercises', async ({ app, page }) => {
    await dragElement(page, page.getByTestId('drag-handle').first(), { x: 0, y: 200 });

    expect((await saveRoutine(app)).items[0].exerciseId).toBe('wall-sit');
  });
});
