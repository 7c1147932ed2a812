import dayjs from 'dayjs';

import { createSession, createSetRecord } from '../../test/createSession';
import { denyCamera, startSyntheticSet } from '../support/cameraSet';
import { test } from '../support/fixtures';
import { addSessions, loadSampleHistory } from '../support/history';
import { grantPro } from '../support/pro';
import { enrollInProgram, pickExercise } from '../support/training';

const ANSWERS = { goal: 'strength', level: 'intermediate', daysPerWeek: 3, equipment: 'dumbbells' };
const PROGRAM_ID = 'dumbbell-strength';

function createProgramSession(dayIndex, ageInDays) {
  return createSession({
    id: `day-${dayIndex}`,
    localDate: dayjs().subtract(ageInDays, 'day').format('YYYY-MM-DD'),
    source: 'camera',
    durationSeconds: 1860,
    calories: 164,
    program: { programId: PROGRAM_ID, dayIndex, completion: 1 },
    sets: ['squat', 'dumbbell-row', 'chest-press'].flatMap((exerciseId) =>
      [94, 91, 86].map((formScore) =>
        createSetRecord({ exerciseId, reps: 9, weightKg: 16 + dayIndex, formScore }),
      ),
    ),
  });
}

async function fillField(app, key, text) {
  await app.page.getByLabel(await app.translateKey(key, { number: 1 }), { exact: true }).fill(text);
}

test('onboarding', async ({ app, page }) => {
  await app.launchApp();
  await page.locator('canvas').waitFor();
  await app.saveScreenshot('onboarding-welcome');
  await app.pressButton('onboarding:welcome.start');
  await app.saveScreenshot('onboarding-disclaimer');
  await app.pressButton('onboarding:disclaimer.accept');
  for (const [question, answer] of Object.entries(ANSWERS)) {
    await page.getByTestId(`quiz-${question}-${answer}`).click();
    await app.saveScreenshot(`quiz-${question}`);
    await app.pressButton('common:actions.continue');
  }
  await page.getByTestId('body-weight').fill('74');
  await app.saveScreenshot('quiz-body-weight');
  await app.pressButton('common:actions.continue');
  await app.saveScreenshot('quiz-suggestion');
  await app.pressButton('programs:start.label');
  await app.saveScreenshot('home-first-day');
});

test('home', async ({ app, page }) => {
  await app.openApp();
  await app.saveScreenshot('home-empty');
  await loadSampleHistory(app, 'three-months');
  await enrollInProgram(app, PROGRAM_ID, { currentDay: 7, startedAt: dayjs().endOf('day').toISOString() });
  await app.saveScreenshot('home');
  await page.getByTestId('today-calories').evaluate((element) => element.scrollIntoView());
  await app.saveScreenshot('home-activity');
  await app.getButton(await app.translateKey('home:settings')).scrollIntoViewIfNeeded();
  await enrollInProgram(app, PROGRAM_ID, { currentDay: 18 });
  await app.saveScreenshot('home-program-finished');
  await denyCamera(app);
  await app.navigateTo('CameraSet', { exerciseId: 'squat' });
  await app.pressButton('common:actions.logManually');
  await app.pressButton('workout:manual.save');
  await enrollInProgram(app, PROGRAM_ID);
  await app.openApp();
  await app.saveScreenshot('home-open-workout');
});

test('programs and workout summary', async ({ app }) => {
  await app.openApp();
  await addSessions(
    app,
    [7, 5, 3, 0].map((ageInDays, dayIndex) => createProgramSession(dayIndex, ageInDays)),
  );
  await enrollInProgram(app, PROGRAM_ID, {
    currentDay: 4,
    difficultyFactor: 1.05,
    startedAt: dayjs().subtract(9, 'day').toISOString(),
    lastSessionId: 'day-3',
    lastAdjustment: { direction: 'up', completion: 1, formScore: 90 },
  });
  await app.saveScreenshot('home-trained-today');
  await app.navigateTo('WorkoutSummary', { sessionId: 'day-3' });
  await app.saveScreenshot('workout-summary');
  await app.getButton(await app.translateKey('workoutSummary:editSets')).scrollIntoViewIfNeeded();
  await app.saveScreenshot('workout-summary-exercises');
  await app.pressButton('workoutSummary:editSets');
  await app.saveScreenshot('manual-log-edit');
  await app.openApp('/programs');
  await app.saveScreenshot('programs');
  await app.getButton(await app.translateKey('programs:catalogue.core-360.title')).scrollIntoViewIfNeeded();
  await app.saveScreenshot('programs-catalogue');
  await app.navigateTo('ProgramDetail', { programId: PROGRAM_ID });
  await app.saveScreenshot('program-current');
  await app.navigateTo('ProgramDetail', { programId: 'complete-athlete' });
  await app.saveScreenshot('program-pro-preview');
  await app.navigateTo('ProgramDetail', { programId: 'core-foundations' });
  await app.pressButton('programs:start.label');
  await app.saveScreenshot('program-switch');
});

test('workout summary with a set video', async ({ app, page }) => {
  await app.openApp();
  await startSyntheticSet(app, 'squat', [{ type: 'reps', repCount: 3 }]);
  await page.getByTestId('live-count').getByText(/[3٣]/).waitFor();
  await app.pressButton('common:actions.done');
  await app.pressButton('workout:finish');
  await app.saveScreenshot('workout-summary-first');
  await app.getButton(await app.translateKey('setVideo:play')).scrollIntoViewIfNeeded();
  await app.saveScreenshot('workout-summary-videos');
});

test('routines', async ({ app, page }) => {
  await app.openApp('/programs');
  await grantPro(app);
  await app.pressButton('routines:builder.title');
  await app.pressButton('routines:builder.save');
  await app.saveScreenshot('routine-builder-errors');
  await fillField(app, 'routines:builder.name', await app.translateKey('routines:builder.namePlaceholder'));
  for (const exerciseId of ['squat', 'romanian-deadlift', 'wall-sit'])
    await pickExercise(app, 'routines:builder.addExercise', exerciseId);
  await app.saveScreenshot('routine-builder');
  await app.pressButton('routines:options', {
    name: await app.translateKey('catalogue:exercises.romanian-deadlift.name'),
  });
  await app.saveScreenshot('routine-builder-menu');
  await app.pressButton('routines:builder.moveUp');
  await app.pressButton('routines:builder.save');
  await app.saveScreenshot('routines');
});

test('manual log', async ({ app, page }) => {
  await app.openApp();
  await addSessions(app, [createProgramSession(0, 2)]);
  await app.pressButton('common:actions.logManually');
  await app.saveScreenshot('manual-log-empty');
  await pickExercise(app, 'manualLog:addExercise', 'chest-press');
  await pickExercise(app, 'manualLog:addExercise', 'plank');
  await fillField(app, 'manualLog:row.weight', '1,000');
  await app.pressButton('manualLog:create.submit');
  await app.saveScreenshot('manual-log-errors');
  await fillField(app, 'manualLog:row.weight', '17.5');
  await fillField(app, 'manualLog:row.seconds', '45');
  await page.getByRole('checkbox').first().click();
  await app.saveScreenshot('manual-log');
  await page.getByTestId('log-date').click();
  await app.saveScreenshot('manual-log-date');
  await page.keyboard.press('Escape');
  await app.pressButton('manualLog:create.submit');
  await app.saveScreenshot('manual-log-unchecked');
  await app.pressButton('manualLog:unchecked.saveAll');
  await app.saveScreenshot('workout-summary-manual');
});
