import { configureCamera, denyCamera, setPhotoPermission } from '../support/cameraSet';
import { expect, test } from '../support/fixtures';

const SQUAT = { exerciseId: 'squat', targetReps: 12, restSec: 90 };
const PUSH_UP = { exerciseId: 'push-up', targetReps: 10, restSec: 60 };
const PLANK = { exerciseId: 'plank', targetSeconds: 45, restSec: 60 };
const LUNGE = { exerciseId: 'lunge', targetReps: 10, restSec: 60 };
/** Leaves frames after the last cue, which draw its fault ring. */
const FAULT_PLAYBACK_RATE = 10;

async function startWorkout(app, items, cameraSettings) {
  await app.openApp();
  await configureCamera(app, cameraSettings);
  await app.navigateTo('Workout', { plan: { items, routineName: 'Full body' } });
}

/** Waits until the synthetic athlete has performed every step. */
async function waitForLastStep(page) {
  await page.locator('canvas[data-frozen]').waitFor({ timeout: 90_000 });
}

test('camera set', async ({ app, page }) => {
  const steps = [
    { type: 'reps', repCount: 4 },
    { type: 'reps', repCount: 1, faultId: 'insufficient-range' },
    { type: 'reps', repCount: 3 },
    { type: 'reps', repCount: 1.45, faultId: 'knee-valgus' },
  ];
  await startWorkout(app, [SQUAT, PUSH_UP, SQUAT, PUSH_UP], { steps, playbackRate: 4, isPhoneMoving: true });
  await page.getByTestId('cue-banner').waitFor();
  await app.saveScreenshot('camera-framing');
  await configureCamera(app, { playbackRate: 1, isPhoneMoving: false });
  await page.getByTestId('countdown').waitFor();
  await configureCamera(app, { playbackRate: 0 });
  await app.saveScreenshot('camera-countdown');
  await configureCamera(app, { playbackRate: FAULT_PLAYBACK_RATE });
  await waitForLastStep(page);
  await page.evaluate(() => formcue.recordHeartRate(128));
  await app.saveScreenshot('camera-set');

  await app.pressButton('common:actions.done');
  await app.saveScreenshot('set-summary');
  await setPhotoPermission(app, 'denied');
  await app.pressButton('setVideo:save');
  await app.saveScreenshot('photos-denied');
  await app.pressButton('common:actions.cancel');
  await setPhotoPermission(app, 'granted');
  await app.pressButton('setVideo:save');
  await app.saveScreenshot('set-video');

  await app.pressButton('common:actions.continue');
  await app.saveScreenshot('rest');
  await app.pressButton('workout:options.title');
  await app.saveScreenshot('workout-options');
  await app.pressButton('workout:options.pause');
  await app.saveScreenshot('workout-paused');
});

test('camera set in landscape', async ({ app, page }) => {
  const { width, height } = page.viewportSize();
  await page.setViewportSize({ width: Math.max(width, height), height: Math.min(width, height) });
  const steps = [
    { type: 'reps', repCount: 5 },
    { type: 'reps', repCount: 1.3, faultId: 'hip-sag' },
  ];
  await startWorkout(app, [PUSH_UP, PLANK], { steps, isPhoneMoving: true });
  await app.saveScreenshot('camera-framing-landscape');
  await configureCamera(app, { playbackRate: FAULT_PLAYBACK_RATE, isPhoneMoving: false });
  await waitForLastStep(page);
  await app.saveScreenshot('camera-set-landscape');
  await app.pressButton('common:actions.done');
  await app.saveScreenshot('set-summary-landscape');
  await app.pressButton('common:actions.continue');
  await app.saveScreenshot('rest-landscape');
});

test('camera set past its target, without a video', async ({ app, page }) => {
  await page.addInitScript(() => delete window.MediaRecorder);
  await startWorkout(app, [LUNGE], { steps: [{ type: 'reps', repCount: 10.45 }] });
  await waitForLastStep(page);
  await app.saveScreenshot('camera-target-reached');
  await app.pressButton('common:actions.done');
  await page.getByText(await app.translateKey('setVideo:unavailable')).click();
  await app.saveScreenshot('set-summary-no-video');
  await app.pressButton('cameraSet:summary.redo-set.action');
  await app.saveScreenshot('set-redo');
});

test('camera hold', async ({ app, page }) => {
  await startWorkout(app, [PLANK], { steps: [{ type: 'hold', seconds: 24.5 }] });
  await waitForLastStep(page);
  await app.saveScreenshot('camera-hold');
  await app.pressButton('common:actions.done');
  await app.saveScreenshot('hold-summary');
  await app.pressButton('common:actions.continue');
  await page
    .getByText(await app.translateKey('setVideo:listTitle'), { exact: true })
    .scrollIntoViewIfNeeded();
  await app.saveScreenshot('unsaved-videos');
});

test('camera failure and empty set', async ({ app, page }) => {
  await startWorkout(app, [SQUAT], { steps: [{ type: 'rest', seconds: 1 }], failsToStart: true });
  await app.saveScreenshot('camera-failure');
  await configureCamera(app, { failsToStart: false });
  await app.pressButton('common:actions.retry');
  await waitForLastStep(page);
  await app.pressButton('common:actions.done');
  await app.saveScreenshot('set-summary-empty');
});

test('instructions and a manual set', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await startWorkout(app, [LUNGE], { playbackRate: 1, isPhoneMoving: true });
  await app.pressButton('library:detail.steps');
  await app.saveScreenshot('workout-instructions');
  await app.pressButton('demonstration:close');
  await app.pressButton('common:actions.logManually');
  await app.saveScreenshot('manual-set');
});

test('free workout without the camera', async ({ app, page }) => {
  await app.openApp();
  await denyCamera(app);
  await app.navigateTo('CameraSet', { exerciseId: 'biceps-curl' });
  await app.saveScreenshot('camera-denied');
  await app.pressButton('common:actions.logManually');
  await page.getByRole('textbox').first().fill('12');
  await page.getByRole('textbox').last().fill('10');
  await app.pressButton('workout:manual.save');
  await expect(page.getByTestId('rest-time')).toBeVisible();
  await app.saveScreenshot('rest-free-workout');
  await app.pressButton('common:actions.close');
  await app.saveScreenshot('workout-exit');
  await app.pressButton('workout:exit.later');
  await app.saveScreenshot('resume-banner');
  await app.navigateTo('Workout', { plan: { items: [SQUAT] } });
  await app.saveScreenshot('workout-conflict');
});
