import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { createSetRecord } from '../../test/createSession';
import { listRecords } from '../domain/workout/workout';
import { useHistoryStore } from './historyStore';
import { hydrateStores } from './persistence/hydration';
import {
  dispatchWorkoutAction,
  retryPendingSessions,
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

async function logTwoSets() {
  startWorkout({ items: [SQUAT, SQUAT, SQUAT] });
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
  retryPendingSessions();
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
