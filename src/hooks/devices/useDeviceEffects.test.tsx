import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';

import { createSession, createSetRecord } from '../../../test/createSession';
import { SET_STATUS } from '../../../test/deviceSamples';
import { setUpServices } from '../../../test/renderWithServices';
import { getLocalDate } from '../../domain/dates';
import { navigationRef } from '../../navigation/navigationRef';
import { ServicesContext } from '../../services/ServicesContext';
import { useDeviceSettingsStore } from '../../store/deviceSettingsStore';
import { eraseLocalData } from '../../store/eraseLocalData';
import { useHeartRateStore } from '../../store/heartRateStore';
import { saveSession, useHistoryStore } from '../../store/historyStore';
import { useLiveSetStore } from '../../store/liveSetStore';
import { dispatchWorkoutAction, saveWorkout, startWorkout } from '../../store/workoutStore';
import { useDeviceEffects } from './useDeviceEffects';

const SQUAT = { exerciseId: 'squat', targetReps: 12, restSec: 60 };
const PLANK = { exerciseId: 'plank', targetSeconds: 30, restSec: 60 };
const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

let services;

function TestApp() {
  useDeviceEffects();
  return (
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={EmptyScreen} />
        <Stack.Screen name="Workout" component={EmptyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const runAction = (action) => act(async () => void action());
const getWatch = () => services.watch.store.getState();
const getActivityStatus = () => services.liveActivity.store.getState().status;
const logSet = () =>
  runAction(() => dispatchWorkoutAction({ type: 'log-manual-set', record: createSetRecord() }));

async function launchApp() {
  render(
    <ServicesContext value={services}>
      <TestApp />
    </ServicesContext>,
  );
  await act(async () => {});
}

async function openWorkout(items = [SQUAT, PLANK]) {
  await launchApp();
  await runAction(() => navigationRef.navigate('Workout'));
  await runAction(() => startWorkout({ items }));
}

async function countTo(lastCount, exerciseId = 'squat') {
  for (let count = 0; count <= lastCount; count++)
    await runAction(() => useLiveSetStore.setState({ liveSet: { exerciseId, count, isRunning: true } }));
}

beforeEach(async () => {
  services = await setUpServices();
  services.watch.setConnection({ availability: 'ready' });
  useLiveSetStore.setState({ liveSet: null });
  useHeartRateStore.setState({ bpm: null });
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

describe('watch', () => {
  test('opens once for a workout', async () => {
    await openWorkout();
    await countTo(3);

    expect(getWatch().launchCount).toBe(1);
  });

  test('shows the exercise and the count', async () => {
    await openWorkout();
    await countTo(3);

    expect(getWatch().receivedState.status).toMatchObject({
      title: 'Squat',
      count: '3',
      countLabel: 'of 12 reps',
    });
  });

  test('taps once for each rep, and not for other changes', async () => {
    await openWorkout();
    await countTo(5);
    await runAction(() => dispatchWorkoutAction({ type: 'pause' }));

    expect(getWatch().tapCount).toBe(5);
  });

  test('does not tap for the seconds of a hold', async () => {
    await openWorkout([PLANK]);
    await countTo(5, 'plank');

    expect(getWatch()).toMatchObject({ tapCount: 0, receivedState: { status: { count: '5' } } });
  });

  test('does not tap when taps are turned off', async () => {
    useDeviceSettingsStore.setState({ repTaps: false });
    await openWorkout();
    await countTo(2);

    expect(getWatch().tapCount).toBe(0);
  });

  test('stays idle when it is turned off', async () => {
    useDeviceSettingsStore.setState({ watch: false });
    await openWorkout();
    await countTo(2);

    expect(getWatch()).toMatchObject({ launchCount: 0, tapCount: 0, receivedState: { status: null } });
  });

  test('catches up without a late tap after a disconnection', async () => {
    await openWorkout();
    services.watch.setConnection({ isReachable: false });
    await countTo(4);

    await runAction(() => jest.advanceTimersByTime(2000));
    services.watch.setConnection({ isReachable: true });

    expect(getWatch()).toMatchObject({ tapCount: 0, receivedState: { status: { count: '4' } } });
  });

  test('delays nothing when it never answers', async () => {
    services.watch.sendState = () => new Promise(() => {});
    await openWorkout();
    await countTo(4);

    expect(getActivityStatus().count).toBe('4');
  });
});

describe('heart rate', () => {
  beforeEach(() => openWorkout());

  test('disappears 15 seconds after the last reading', async () => {
    services.watch.sendHeartRate(128);
    expect(useHeartRateStore.getState().bpm).toBe(128);

    await runAction(() => jest.advanceTimersByTime(15_000));

    expect(useHeartRateStore.getState().bpm).toBeNull();
  });

  test('ignores a reading that arrives late', () => {
    services.watch.sendHeartRate(128, Date.now() - 11_000);

    expect(useHeartRateStore.getState().bpm).toBeNull();
  });

  test("stores the session's average, without the readings of a pause", async () => {
    services.watch.sendHeartRate(120);
    services.watch.sendHeartRate(140);
    await logSet();
    await runAction(() => dispatchWorkoutAction({ type: 'pause' }));
    services.watch.sendHeartRate(70);

    await runAction(saveWorkout);

    expect(useHistoryStore.getState().sessions).toMatchObject([{ avgHeartRate: 130 }]);
  });
});

describe('live activity', () => {
  test('carries the end of a rest and the set after it', async () => {
    await openWorkout();
    await countTo(12);

    await logSet();

    expect(getActivityStatus()).toMatchObject({
      title: 'Plank',
      count: '0',
      rest: { endsAtMs: Date.now() + 60_000 },
    });
  });

  test('stops the countdown while the workout is paused', async () => {
    await openWorkout();
    await logSet();

    await runAction(() => dispatchWorkoutAction({ type: 'pause' }));

    expect(getActivityStatus()).toMatchObject({ subtitle: 'Paused', rest: undefined });
  });

  test('runs in a free workout before an exercise is chosen', async () => {
    await openWorkout([]);

    expect(getActivityStatus().title).toBe('Free workout');
  });

  test.each([
    ['the workout is finished', () => dispatchWorkoutAction({ type: 'finish' })],
    ['the player is closed', () => navigationRef.goBack()],
    ['it is turned off', () => useDeviceSettingsStore.saveState({ liveActivity: false })],
  ])('ends when %s', async (_, action) => {
    await openWorkout();

    await runAction(action);

    expect(getActivityStatus()).toBeNull();
  });

  test('is cleared at launch after the app was killed during a workout', async () => {
    startWorkout({ items: [SQUAT] });
    await services.liveActivity.showStatus(SET_STATUS);

    await launchApp();

    expect(getActivityStatus()).toBeNull();
  });

  test('recovers after the system refuses an update', async () => {
    jest.spyOn(services.liveActivity, 'showStatus').mockRejectedValueOnce(new Error('Denied'));
    await openWorkout();

    await countTo(1);

    expect(getActivityStatus().count).toBe('1');
  });
});

describe('widgets', () => {
  const getSummary = () =>
    services.widgets.store.getState().days[0].widgets.CaloriesWidget.accessibilityLabel;

  beforeEach(async () => {
    await launchApp();
    await runAction(() => saveSession(createSession({ localDate: getLocalDate(Date.now()), calories: 248 })));
  });

  test('follow a saved session', () => {
    expect(getSummary()).toMatch(/^248 kcal today/);
  });

  test('are cleared when all data is erased', async () => {
    await act(() => eraseLocalData(services));

    expect(getSummary()).toBe('0 kcal today and 0 kcal in 7 days. Streak: 0 days.');
  });
});
