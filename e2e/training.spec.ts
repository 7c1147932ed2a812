import { denyCamera } from './support/cameraSet';
import { expect, test } from './support/fixtures';
import { grantPro, setBillingOutcome, uninstallApp } from './support/pro';
import { answerQuestions, dragElement, getEnrollment, pickExercise } from './support/training';

const BEGINNER_ANSWERS = { goal: 'fitness', level: 'beginner', daysPerWeek: 2, equipment: 'none' };
const FIRST_DAY_SET_COUNT = 8;

async function acceptDisclaimer(app) {
  await app.getButton('Get started').click();
  await app.getButton('I understand and agree').click();
}

async function logPlannedSets(app, setCount) {
  await app.getButton('Log manually').click();
  for (let setNumber = 1; setNumber <= setCount; setNumber++) {
    await app.getButton('Save set').click();
    if (setNumber < setCount) await app.getButton('Skip rest').click();
  }
}

/** Enters 3×8 at 50 kg, typing each number once. */
async function enterThreeSets(app) {
  await app.getButton('Log manually').click();
  await pickExercise(app, 'manualLog:addExercise', 'chest-press');
  await app.page.getByLabel('Reps, set 1').fill('8');
  await app.page.getByLabel('Weight, set 1').fill('50');
  await app.getButton('Add set').click();
  await app.getButton('Add set').click();
}

test('a fresh install goes through the quiz to a finished program day', async ({ app, page }) => {
  await app.launchApp();
  await denyCamera(app);
  await acceptDisclaimer(app);
  await answerQuestions(app, BEGINNER_ANSWERS);
  await app.getButton('Skip').click();
  await app.getButton('Start program').click();

  await app.getButton('Start workout').click();
  await logPlannedSets(app, FIRST_DAY_SET_COUNT);

  await expect(page.getByText('1 of 8 days')).toBeVisible();
  await app.getButton('Done').click();
  await expect(page.getByText('Done for today')).toBeVisible();
});

test('acceptance: Manual log, 3×8 at 50 kg offline is in History with an est1RM record of 63.3', async ({
  app,
  page,
  context,
}) => {
  await app.openApp();
  await context.setOffline(true);

  await enterThreeSets(app);
  await app.getButton('Finish').click();
  await app.getButton('Done').click();

  await page.getByRole('tab', { name: 'Progress' }).click();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('button', { name: /Chest Press/ })).toContainText('3 sets');
  await page.getByRole('tab', { name: 'Records' }).click();
  await expect(page.getByText('63.3 kg')).toBeVisible();
});

test('a swipe deletes a logged set', async ({ app, page }) => {
  await app.openApp();
  await enterThreeSets(app);

  await dragElement(page, page.getByLabel('Set 2 done'), { x: -200, y: 0 });

  await expect(page.getByTestId('log-totals')).toContainText('2 sets');
});

test.describe('in Arabic', () => {
  test.use({ locale: 'ar-EG' });

  test('a swipe to the right deletes a logged set', async ({ app, page }) => {
    await app.openApp();
    await app.navigateTo('ManualLog', { exerciseId: 'squat' });
    await app.pressButton('manualLog:addSet');

    await dragElement(page, page.getByRole('checkbox').nth(1), { x: 200, y: 0 });

    await expect(page.getByRole('checkbox')).toHaveCount(1);
  });

  test('a drag reorders a routine', async ({ app, page }) => {
    await app.openApp('/programs');
    await grantPro(app);
    await app.pressButton('routines:builder.title');
    await page.getByLabel(await app.translateKey('routines:builder.name')).fill('Legs');
    await app.pressButton('catalogue:exercises.squat.name');
    await pickExercise(app, 'routines:builder.addExercise', 'wall-sit');

    await dragElement(page, page.getByTestId('drag-handle').first(), { x: 0, y: 200 });
    await app.pressButton('routines:builder.save');

    await expect(page.getByRole('img', { name: 'جلسة الحائط, سكوات' })).toBeVisible();
  });
});

test('acceptance: Pro gate, Routine Builder opens the paywall and then the builder', async ({
  app,
  page,
}) => {
  await app.openApp('/programs');
  await app.getButton('Routine Builder').click();
  await expect(app.getButton('Unlock Pro')).toBeVisible();
  await expect(page.getByLabel('Routine name')).toBeHidden();

  await app.getButton('Unlock Pro').click();

  await expect(page.getByLabel('Routine name')).toBeVisible();
});

test('acceptance: Pro gate, Restore opens the builder after a reinstall', async ({ app, page }) => {
  await app.openApp();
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

test('a link to the builder on a fresh install opens the paywall after onboarding', async ({ app }) => {
  await app.launchApp('/routines/new');
  await acceptDisclaimer(app);

  await app.getButton('Skip quiz').click();

  await expect(app.getButton('Unlock Pro')).toBeVisible();
});

test('a user with an account goes from the disclaimer to sign-in', async ({ app, page }) => {
  await app.launchApp();
  await app.getButton('I already have an account').click();

  await app.getButton('I understand and agree').click();

  await expect(page.getByLabel('Email address')).toBeVisible();
});

test('a linked Pro program starts only after a purchase', async ({ app }) => {
  await app.openApp('/programs/core-360');
  await app.getButton('Start with Pro').click();
  expect(await getEnrollment(app)).toBeNull();

  await app.getButton('Unlock Pro').click();

  await expect(app.getButton('Start day 1')).toBeVisible();
});

test('a routine runs in the order that its exercises were dragged into', async ({ app, page }) => {
  await app.openApp('/programs');
  await grantPro(app);
  await denyCamera(app);
  await app.getButton('Routine Builder').click();
  await page.getByLabel('Routine name').fill('Legs');
  await pickExercise(app, 'routines:builder.addExercise', 'squat');
  await pickExercise(app, 'routines:builder.addExercise', 'wall-sit');

  await dragElement(page, page.getByTestId('drag-handle').first(), { x: 0, y: 200 });
  await app.getButton('Save routine').click();
  await app.getButton('Start Legs').click();
  await app.getButton('Log manually').click();

  await expect(page.getByRole('heading', { name: 'Wall Sit' })).toBeVisible();
});
