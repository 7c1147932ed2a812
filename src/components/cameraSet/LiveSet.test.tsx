import { act, screen } from '@testing-library/react-native';

import { WorkoutDriver } from '../../../test/WorkoutDriver';
import { useHistoryStore } from '../../store/historyStore';
import { useSettingsStore } from '../../store/settingsStore';

let app;

const openCameraSet = () => app.navigateTo('CameraSet', { exerciseId: 'squat' });

beforeEach(async () => {
  app = await WorkoutDriver.launchApp();
});

test('commits nothing for frames without an event', async () => {
  await openCameraSet();
  await app.performSquats(1);
  const { commitCount } = app;

  await app.performSteps({ type: 'reps', repCount: 0.5 });

  expect(app.commitCount).toBe(commitCount);
});

test('plays one haptic per rep', async () => {
  await openCameraSet();

  await app.performSquats(3);

  expect(app.services.haptics.tickCount).toBe(3);
});

test('speaks the count', async () => {
  await openCameraSet();

  await app.performSquats(1);

  expect(app.services.speech.spokenTexts.slice(-2)).toEqual(['Go', '1']);
});

test('speaks nothing after the mute button is pressed', async () => {
  await openCameraSet();
  const spokenTexts = [...app.services.speech.spokenTexts];

  await app.pressButton('Mute voice');
  await app.performSquats(1);

  expect(app.services.speech.spokenTexts).toEqual(spokenTexts);
});

test('hides the overlay when its setting is off', async () => {
  await openCameraSet();
  const overlay = screen.getByTestId('skeleton-overlay', { includeHiddenElements: true });

  await act(() => useSettingsStore.saveState({ overlay: false }));

  expect(overlay).not.toBeOnTheScreen();
});

test('keeps the reps and counts down again after backgrounding', async () => {
  await openCameraSet();
  await app.performSquats(2);

  await app.setAppState('background');
  await app.setAppState('active');
  await app.performSteps({ type: 'reps', repCount: 1 });
  await app.performSquats(1);

  expect(screen.getByTestId('live-count')).toHaveTextContent('3');
});

test('keeps the reps after a back gesture', async () => {
  await openCameraSet();
  await app.performSquats(2);

  await app.goBack();
  await app.pressButton('Resume');

  expect(screen.getByTestId('summary-count')).toHaveTextContent('2');
});

test('keeps the reps when the app is killed mid-set', async () => {
  await openCameraSet();
  await app.performSquats(2);

  await app.killAndRelaunchApp();
  await app.pressButton('Resume');

  expect(screen.getByTestId('summary-count')).toHaveTextContent('2');
});

test('keeps the reps when the camera fails mid-set', async () => {
  await openCameraSet();
  await app.performSquats(2);

  await act(async () => app.services.camera.reportError(new Error('Camera disconnected')));

  expect(screen.getByTestId('summary-count')).toHaveTextContent('2');
});

test('counts after Retry when the camera failed to start', async () => {
  await openCameraSet();
  await act(async () => app.services.camera.reportError(new Error('Camera in use')));

  await app.pressButton('Retry');
  await app.performSquats(1);

  expect(screen.getByTestId('live-count')).toHaveTextContent('1');
});

test('continues when permission is granted in the system settings', async () => {
  app.services.camera.permissionStatus = 'denied';
  await openCameraSet();

  await app.setAppState('background');
  app.services.camera.permissionStatus = 'granted';
  await app.setAppState('active');

  expect(screen.getByLabelText('Start')).toBeOnTheScreen();
});

test('pauses the workout when nothing is counted for 5 minutes', async () => {
  await openCameraSet();

  await app.advanceSeconds(300);

  expect(screen.getByText('Workout paused')).toBeOnTheScreen();
});

test('runs a workout of two sets to its saved session without a touch', async () => {
  const set = { exerciseId: 'squat', targetReps: 2, restSec: 5 };
  await app.navigateTo('Workout', { plan: { items: [set, set] } });

  for (const repCount of [2, 3]) {
    await app.performSquats(repCount);
    await app.performSteps({ type: 'rest', seconds: 5 });
    await app.runTimersFor(16);
  }

  expect(useHistoryStore.getState().sessions).toMatchObject([{ sets: [{ reps: 2 }, { reps: 3 }] }]);
});
