import { act, fireEvent, screen } from '@testing-library/react-native';

import { WorkoutDriver } from '../../../test/WorkoutDriver';
import { navigationRef } from '../../navigation/navigationRef';
import { useHistoryStore } from '../../store/historyStore';

const SQUAT = { exerciseId: 'squat', targetReps: 10, restSec: 90 };
let app;

const getSessions = () => useHistoryStore.getState().sessions;
const listNotifications = () => [...app.services.push.notificationsById.values()];

beforeEach(async () => {
  app = await WorkoutDriver.launchApp();
  await app.navigateTo('Workout', { plan: { items: [SQUAT, SQUAT, SQUAT], routineName: 'Legs' } });
  await app.pressButton('Log manually');
});

test('leaves no workout open when closed before the first set', async () => {
  await app.pressButton('Close');

  expect(screen.queryByText('Workout in progress')).toBeNull();
});

test('leaves a free workout when its first exercise picker is closed', async () => {
  await app.pressButton('Close');
  await app.navigateTo('Workout', { plan: { items: [] } });

  await app.pressButton('Close');

  expect(navigationRef.getCurrentRoute().name).toBe('Tabs');
});

test('saves a count that was adjusted with a button', async () => {
  await app.pressButton('Count one less');

  await app.pressButton('Save set');

  expect(screen.getByText('Last set: Squat, 9 reps')).toBeOnTheScreen();
});

test('demonstrates the current exercise', async () => {
  await app.pressButton('How to do it');

  expect(screen.getByLabelText('Demonstration of Squat with correct form')).toBeOnTheScreen();
});

describe('after the first set', () => {
  beforeEach(() => app.pressButton('Save set'));

  test('speaks the next exercise, its target and the phone placement', () => {
    expect(app.services.speech.spokenTexts.at(-1)).toBe(
      'Rest for 90 seconds. Up next: Squat, 10 reps. Prop the phone upright, 2 to 3 meters away. Face the camera.',
    );
  });

  test('has 30 s of a 90 s rest left after 60 s in the background', async () => {
    await app.setAppState('background');
    jest.setSystemTime(Date.now() + 60_000);
    await app.setAppState('active');

    expect(screen.getByTestId('rest-time')).toHaveTextContent('0:30');
  });

  test('has one notification scheduled for the end of the rest', async () => {
    await app.setAppState('background');

    expect(listNotifications()).toMatchObject([{ trigger: { timestampMs: Date.now() + 90_000 } }]);
  });

  test('cancels the notification when the rest is skipped', async () => {
    await app.pressButton('Skip rest');

    expect(listNotifications()).toEqual([]);
  });

  test.each(['killAndRelaunchApp', 'goBack'])(
    'resumes at set 3 after two sets and %s',
    async (methodName) => {
      await app.advanceSeconds(90);
      await app.pressButton('Save set');

      await app[methodName]();
      await app.pressButton('Resume');

      expect(screen.getByText('Set 3 of 3')).toBeOnTheScreen();
    },
  );

  test('keeps the screen awake', () => {
    expect(app.services.screenWakeLock.isHeld).toBe(true);
  });

  test('releases the wake lock when the workout ends', async () => {
    await app.pressButton('Close');
    await app.pressButton('Finish workout');

    expect(app.services.screenWakeLock.isHeld).toBe(false);
  });

  test('saves one session for a double tap on Finish', async () => {
    await app.pressButton('Close');
    const finishButton = screen.getByLabelText('Finish workout');

    await act(async () => {
      fireEvent.press(finishButton);
      fireEvent.press(finishButton);
    });

    expect(getSessions()).toHaveLength(1);
  });

  test('replaces the player with the workout summary', async () => {
    await app.pressButton('Close');
    await app.pressButton('Finish workout');

    expect(navigationRef.getRootState().routes).toMatchObject([
      { name: 'Tabs' },
      { name: 'WorkoutSummary', params: { sessionId: getSessions()[0].id } },
    ]);
  });

  describe('when the user starts another workout in its place', () => {
    beforeEach(async () => {
      await app.goBack();
      await app.navigateTo('CameraSet', { exerciseId: 'plank' });
      await app.pressButton('Save it and start this one');
    });

    test('saves the open workout', () => {
      expect(getSessions()).toMatchObject([{ routineName: 'Legs' }]);
    });

    test('opens the new workout', () => {
      expect(screen.getByText('Plank')).toBeOnTheScreen();
    });
  });

  test('saves a workout that was left open for a day', async () => {
    jest.setSystemTime(Date.now() + 86_400_000);

    await app.killAndRelaunchApp();

    expect(getSessions()).toMatchObject([{ sets: [{ reps: 10 }] }]);
  });
});
