import { act, fireEvent, screen } from '@testing-library/react-native';

import { WorkoutDriver } from '../../../test/WorkoutDriver';
import { navigationRef } from '../../navigation/navigationRef';
import { useHistoryStore } from '../../store/historyStore';
import { useSetVideoStore } from '../../store/setVideoStore';

const VideoPlayer = jest.fn(() => null);
let app;

async function finishWorkout() {
  await app.pressButton('Finish workout');
  return useHistoryStore.getState().sessions[0].sets;
}

function typeWeight(text) {
  return act(async () => fireEvent.changeText(screen.getByLabelText('Weight (kg)'), text));
}

beforeEach(async () => {
  app = await WorkoutDriver.launchApp({ VideoPlayer });
  await app.finishCameraSet(2, 'knee-valgus');
});

test('speaks the result', () => {
  expect(app.services.speech.spokenTexts.at(-1)).toMatch(/^Set done\. 2 reps\. Form score \d+\. Next time: /);
});

test('stores a corrected count', async () => {
  await app.pressButton('Count one more');

  expect(await finishWorkout()).toMatchObject([{ reps: 3 }]);
});

test('announces a corrected count', async () => {
  await app.pressButton('Count one more');

  expect(app.services.screenReader.announcedTexts).toEqual(['3 reps']);
});

test('carries a typed weight forward to the next set', async () => {
  await typeWeight('62,5');

  await app.finishCameraSet();

  expect(await finishWorkout()).toMatchObject([{ weightKg: 62.5 }, { weightKg: 62.5 }]);
});

test('names the cause of an invalid weight', async () => {
  await typeWeight('-5');

  expect(screen.getByText("This can't be negative.")).toBeOnTheScreen();
});

test('opens the correction for a top fix', async () => {
  await app.pressButton('Push your knees out');

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'FormCorrection',
    params: { exerciseId: 'squat', faultId: 'knee-valgus' },
  });
});

test('seeks the video to a tapped rep', () => {
  const [{ countChanges, startMs }] = useSetVideoStore.getState().videos;

  fireEvent.press(screen.getAllByTestId('rep-bar', { includeHiddenElements: true })[1]);

  const setTimeMs = startMs + VideoPlayer.mock.lastCall[0].seekRequest.timeMs;
  expect(setTimeMs).toBeGreaterThanOrEqual(countChanges[0].timeMs);
  expect(setTimeMs).toBeLessThan(countChanges[1].timeMs);
});

test('moves on to the rest by itself', async () => {
  await app.runTimersFor(11);

  expect(screen.getByTestId('rest-time')).toBeOnTheScreen();
});

test('stays when asked to', async () => {
  await app.pressButton('Stay here');

  await app.runTimersFor(11);

  expect(screen.getByTestId('summary-count')).toBeOnTheScreen();
});
