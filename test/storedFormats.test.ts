/** The fixtures stand for data on users' phones. A failure here calls for a migration, not for an edit to them. */
import '../src/store/persistedStores';

import { listPendingWrites } from '../src/api/writes';
import { listRecords } from '../src/domain/workout/workout';
import { parseSnapshot } from '../src/domain/sync/snapshotFile';
import { useStorageStatusStore } from '../src/store/persistence/storageStatusStore';
import { VersionedStorage } from '../src/store/persistence/VersionedStorage';
import { createSnapshot, restoreSnapshot } from '../src/store/snapshot';
import { recoverWorkouts, useWorkoutStore } from '../src/store/workoutStore';
import {
  createAccountFixture,
  createPhoneFakes,
  getAccountSession,
  launchApp,
  runAction,
} from './account/accountApp';
import backupV1 from './fixtures/backupV1.json';
import storageV1 from './fixtures/storageV1.json';

/** The backup was exported from the storage fixture, so both hold this snapshot. */
const { format, schemaVersion, ...expectedSnapshot } = backupV1;

describe('version 1 storage', () => {
  const readers = ['readValue', 'readCache'].map((methodName) =>
    jest.spyOn(VersionedStorage.prototype, methodName),
  );

  /** Returns the validated value of each key that the app has read. */
  async function getLoadedValues() {
    const valuesByKey = {};
    for (const { mock } of readers)
      for (const [index, [key]] of mock.calls.entries()) valuesByKey[key] = await mock.results[index].value;
    return valuesByKey;
  }

  beforeEach(async () => {
    const { server } = createAccountFixture();
    server.setReachable(false);
    const entries = Object.entries(storageV1).map(([key, envelope]) => [key, JSON.stringify(envelope)]);
    await launchApp(createPhoneFakes(server, { entries, token: `${storageV1.account.data.userId}:token` }));
  });

  test('has a value for exactly the keys that the app reads', async () => {
    expect(Object.keys(storageV1).sort()).toEqual(Object.keys(await getLoadedValues()).sort());
  });

  test('loads without a read problem', () => {
    expect(useStorageStatusStore.getState().readProblemsByKey).toEqual({});
  });

  test('loses no field', async () => {
    const expectedValues = Object.fromEntries(
      Object.entries(storageV1).map(([key, { data }]) => [key, data]),
    );

    expect(await getLoadedValues()).toMatchObject(expectedValues);
  });

  test('gives the history, routines, program and profile', async () => {
    expect(await createSnapshot()).toMatchObject(expectedSnapshot);
  });

  test('resumes the open workout with its interrupted set', () => {
    recoverWorkouts();

    expect(listRecords(useWorkoutStore.getState().workout)).toMatchObject([{ reps: 3 }, { reps: 2 }]);
  });

  test("resumes the signed-in account's queue", () => {
    expect(listPendingWrites(getAccountSession().queryClient)).toMatchObject([{ type: 'cheer' }]);
  });
});

test('a version 1 backup restores whole on a new phone', async () => {
  const { services } = createAccountFixture();
  await launchApp(services);

  await runAction(() => restoreSnapshot(parseSnapshot(JSON.stringify(backupV1))));
  await launchApp(services);

  expect(await createSnapshot()).toMatchObject(expectedSnapshot);
});
