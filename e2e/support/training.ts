const DRAG_STEP_COUNT = 20;

export async function enrollInProgram(app, programId, overrides = {}) {
  const enrollment = {
    programId,
    currentDay: 0,
    difficultyFactor: 1,
    startedAt: new Date().toISOString(),
    ...overrides,
  };
  await app.page.evaluate((value) => formcue.useEnrollmentStore.saveState({ enrollment: value }), enrollment);
}

export function getEnrollment(app) {
  return app.page.evaluate(() => formcue.useEnrollmentStore.getState().enrollment);
}

export async function answerQuestions(app, answers) {
  for (const [question, answer] of Object.entries(answers)) {
    await app.page.getByTestId(`quiz-${question}-${answer}`).click();
    await app.pressButton('common:actions.continue');
  }
}

/** Opens the exercise picker with the button `buttonKey` and selects `exerciseId`. */
export async function pickExercise(app, buttonKey, exerciseId) {
  await app.pressButton(buttonKey);
  const picker = app.page.getByRole('dialog');
  await picker.locator('input').fill(await app.translateKey(`catalogue:exercises.${exerciseId}.name`));
  await picker.getByTestId(`exercise-row-${exerciseId}`).click();
  await picker.waitFor({ state: 'hidden' });
}

export async function dragElement(page, locator, offset) {
  await locator.hover();
  const { x, y, height } = await locator.boundingBox();
  const start = { x: x + 20, y: y + height / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    const fraction = step / DRAG_STEP_COUNT;
    await page.mouse.move(start.x + offset.x * fraction, start.y + offset.y * fraction);
    // Gestures are evaluated once per frame.
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await page.mouse.up();
}
