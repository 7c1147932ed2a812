import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { createSetRecord } from '../../test/createSession';
import { listRecords } from '../domain/workout/workout';
import { enrollInProgram, useEnrollmentStore } from './enrollmentStore';
import { deleteSession, saveSession, useHistoryStore } from './historyStore';
import { hydrateStores } from './persistence/hydration';
import {
  clearSetCheckpoint,
  dispatchWorkoutAction,
  recoverWorkouts,
  saveSetCheckpoint,
  saveWorkout,
  startWorkout,
  useWorkoutStore,
} from './workoutStore';

const SQUAT = { exerciseId: 'squat', targetReps: 10, restSec: 0 };
const RETRY_DELAY_MS = 3000;

let storage;

function rejectWrites(shouldReject) {
  const setItem = FakeStorage.prototype.setItem.bind(storage);
  let writeIndex = 0;
  storage.setItem = async (key, value) => {
    if (shouldReject(key, writeIndex++)) throw new Error('Storage is full');
    await setItem(key, value);
  };
}

async function logTwoSets(program) {
  startWorkout({ items: [SQUAT, SQUAT, SQUAT], program });
  for (const reps of [8, 9]) {
    await jest.advanceTimersByTimeAsync(0);
    dispatchWorkoutAction({ type: 'log-manual-set', record: createSetRecord({ reps }) });
  }
  await jest.advanceTimersByTimeAsync(0);
}

async function restartApp() {
  await jest.advanceTimersByTimeAsync(0);
  const hydration = hydrateStores(storage);
  rejectWrites(() => false);
  await hydration;
  recoverWorkouts();
}

/** Returns an array that gains the storage that a kill would leave after each write. */
function recordStorageStates() {
  const states = [];
  const { valuesByKey } = storage;
  storage.setItem = async (key, value) => {
    valuesByKey.set(key, value);
    states.push(Object.assign(new FakeStorage(), { valuesByKey: new Map(valuesByKey) }));
  };
  return states;
}

function createCameraResult(reps) {
  return { record: createSetRecord({ reps }), reps: [], durationMs: reps * 3000 };
}

function listStoredReps() {
  const { workout } = useWorkoutStore.getState();
  const sessionSets = useHistoryStore.getState().sessions.flatMap((session) => session.sets);
  return [...sessionSets, ...(workout ? listRecords(workout) : [])].map((set) => set.reps);
}

beforeEach(async () => {
  jest.useFakeTimers();
  storage = new FakeStorage();
  await hydrateStores(storage);
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  'stores each finished set once when write %i fails',
  async (failingIndex) => {
    rejectWrites((_, writeIndex) => writeIndex === failingIndex);
    await logTwoSets();
    saveWorkout();

    await restartApp();

    expect(listStoredReps()).toEqual([8, 9]);
  },
);

test.each(['history', 'workout'])('keeps a finished workout when every %s write fails', async (keyPrefix) => {
  rejectWrites((key) => key.startsWith(keyPrefix));
  await logTwoSets();
  saveWorkout();

  await restartApp();

  expect(listStoredReps()).toEqual([8, 9]);
});

test('stores the open workout once storage has space again', async () => {
  storage.rejectsWrites = true;
  await logTwoSets();
  storage.rejectsWrites = false;
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  await restartApp();

  expect(listStoredReps()).toEqual([8, 9]);
});

describe('when the workout cannot be written after it is finished', () => {
  beforeEach(async () => {
    await logTwoSets();
  });

  test('does not reopen it', async () => {
    rejectWrites((key) => key === 'workout');
    saveWorkout();

    await restartApp();

    expect(listStoredReps()).toEqual([8, 9]);
  });

  test.each([
    ['an edit', (session) => saveSession({ ...session, sets: [createSetRecord({ reps: 5 })] }), [5]],
    ['a deletion', deleteSession, []],
  ])('keeps %s of its session', async (_description, changeSession, expectedReps) => {
    rejectWrites((key, writeIndex) => key === 'workout' && writeIndex > 1);
    saveWorkout();
    await changeSession(useHistoryStore.getState().sessions[0]);

    await restartApp();

    expect(listStoredReps()).toEqual(expectedReps);
  });
});

test('a kill after any write of a camera workout keeps the latest count once', async () => {
  const storageStates = recordStorageStates();
  for (const performStep of [
    () => startWorkout({ items: [SQUAT] }),
    () => saveSetCheckpoint(createCameraResult(1)),
    () => saveSetCheckpoint(createCameraResult(2)),
    () => dispatchWorkoutAction({ type: 'finish-camera-set', ...createCameraResult(3) }),
    clearSetCheckpoint,
    () => dispatchWorkoutAction({ type: 'accept-set' }),
    saveWorkout,
  ]) {
    performStep();
    await jest.advanceTimersByTimeAsync(0);
  }

  const storedReps = [];
  for (storage of storageStates) {
    await restartApp();
    storedReps.push(listStoredReps());
  }

  expect(storedReps).toEqual([[], [1], [2], ...Array(storageStates.length - 3).fill([3])]);
});

test('a kill after any write of Finish advances the program exactly when the session is in history', async () => {
  await enrollInProgram('everyday-fit');
  await logTwoSets({ programId: 'everyday-fit', dayIndex: 0 });
  const storageStates = recordStorageStates();
  saveWorkout();
  await jest.advanceTimersByTimeAsync(0);

  for (storage of storageStates) {
    await restartApp();

    expect(useHistoryStore.getState().sessions).toHaveLength(
      useEnrollmentStore.getState().enrollment.currentDay,
    );
  }
});

test('ignores the checkpoint of an earlier set', async () => {
  startWorkout({ items: [SQUAT, SQUAT] });
  saveSetCheckpoint(createCameraResult(4));
  dispatchWorkoutAction({ type: 'skip-set' });

  await restartApp();

  expect(listStoredReps()).toEqual([]);
});
