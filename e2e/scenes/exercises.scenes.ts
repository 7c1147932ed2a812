import { EXERCISES } from '../../src/domain/exercises/catalogue';
import { disableWebGl, getFigureCanvas } from '../support/exercises';
import { test } from '../support/fixtures';
import { loadSampleHistory } from '../support/history';
import { grantPro } from '../support/pro';

test('exercise library', async ({ app, page }) => {
  await app.openApp('/exercises');
  await app.saveScreenshot('exercises');
  await app.pressButton('catalogue:equipment.dumbbells');
  await app.saveScreenshot('exercises-filtered');
  await page.getByTestId('exercise-search').fill('zumba');
  await app.saveScreenshot('exercises-empty');
});

test('exercise detail', async ({ app, page }) => {
  await app.openApp();
  await loadSampleHistory(app, 'three-months');
  await app.navigateTo('ExerciseDetail', { exerciseId: 'squat' });
  await getFigureCanvas(page).waitFor();
  await app.pressButton('demonstration:controls.pause');
  await app.pressButton('coaching:messages.knee-valgus.mistake');
  await app.saveScreenshot('exercise-detail-mistake');
  await app.pressButton('common:actions.close');
  await app.saveScreenshot('exercise-detail');
  const scrollView = page.getByTestId('exercise-detail');
  await scrollView.evaluate((element) => (element.scrollTop = 520));
  await app.saveScreenshot('exercise-detail-steps');
  await scrollView.evaluate((element) => (element.scrollTop = element.scrollHeight));
  await app.saveScreenshot('exercise-detail-best');
});

test('BETA exercise', async ({ app, page }) => {
  await app.openApp(`/exercises/${EXERCISES.find(({ beta }) => beta).id}`);
  await grantPro(app);
  await getFigureCanvas(page).waitFor();
  await app.pressButton('demonstration:controls.pause');
  await app.saveScreenshot('exercise-detail-badge');
  await app.pressButton('library:beta.title');
  await app.saveScreenshot('exercise-detail-beta');
});

test('form correction', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.openApp();
  await app.navigateTo('FormCorrection', { exerciseId: 'push-up', faultId: 'hip-sag' });
  await getFigureCanvas(page).waitFor();
  await app.saveScreenshot('form-correction');
});

test('exercise errors', async ({ app, page }) => {
  await disableWebGl(page);
  await app.openApp('/exercises/lunge');
  await page.getByText(await app.translateKey('demonstration:unavailable')).waitFor();
  await app.saveScreenshot('exercise-detail-without-3d');
  await app.navigateTo('ExerciseDetail', { exerciseId: 'cartwheel' });
  await app.saveScreenshot('exercise-not-found');
});
