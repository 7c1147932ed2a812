import { createSession } from '../../../test/createSession';
import { setUpServices } from '../../../test/renderWithServices';
import { getDeviceId } from '../deviceStore';
import { applyHistoryChanges, deleteSession, saveSession } from '../historyStore';
import { getStorage, hydrateStores } from '../persistence/hydration';
import { exportToHealthStore, useHealthExportStore } from './healthExport';

let healthStore;
let storage;
let session;

beforeEach(async () => {
  ({ healthStore, storage } = await setUpServices());
  session = createSession({ deviceId: getDeviceId(), avgHeartRate: 132 });
  await saveSession(session);
});

test('writes nothing until export is switched on', async () => {
  await exportToHealthStore(healthStore);

  expect(healthStore.listWorkouts()).toEqual([]);
});

describe('while export is on', () => {
  beforeEach(() => useHealthExportStore.saveState({ isEnabled: true }));

  test('writes a session once, also after a restart', async () => {
    await exportToHealthStore(healthStore);
    await getStorage().writeQueue.flushWrites();
    await hydrateStores(storage);

    await exportToHealthStore(healthStore);

    expect(healthStore.saveCallCount).toBe(1);
  });

  test('writes a session once when two exports overlap', async () => {
    await Promise.all([exportToHealthStore(healthStore), exportToHealthStore(healthStore)]);

    expect(healthStore.saveCallCount).toBe(1);
  });

  test('leaves one entry when the export of a workout with a watch is retried', async () => {
    healthStore.setMode('failing');
    await exportToHealthStore(healthStore);
    healthStore.setMode('granted');

    await exportToHealthStore(healthStore);

    expect(healthStore.saveCallCount).toBe(2);
    expect(healthStore.listWorkouts()).toMatchObject([{ sessionId: session.id, calories: 100 }]);
  });

  test('replaces the entry of an edited session', async () => {
    await exportToHealthStore(healthStore);
    await saveSession({ ...session, calories: 150 });

    await exportToHealthStore(healthStore);

    expect(healthStore.listWorkouts()).toMatchObject([{ calories: 150 }]);
  });

  test('does not write a session again when it gets its coaching note', async () => {
    await exportToHealthStore(healthStore);
    await saveSession({ ...session, note: 'Strong squats today.' });

    await exportToHealthStore(healthStore);

    expect(healthStore.saveCallCount).toBe(1);
  });

  test.each(['granted', 'failing'])(
    'deletes the entry of a deleted session that was saved while %s',
    async (mode) => {
      healthStore.setMode(mode);
      await exportToHealthStore(healthStore);
      await deleteSession(session);

      await exportToHealthStore(healthStore);

      expect(healthStore.listWorkouts()).toEqual([]);
    },
  );

  test('writes the entry again when a deletion is undone', async () => {
    await exportToHealthStore(healthStore);
    await deleteSession(session);
    await exportToHealthStore(healthStore);
    await saveSession(session);

    await exportToHealthStore(healthStore);

    expect(healthStore.listWorkouts()).toHaveLength(1);
  });

  test('keeps the entry of a session that is missing without having been deleted', async () => {
    await exportToHealthStore(healthStore);
    await applyHistoryChanges({ sessions: [], tombstones: [] }, [session.id]);

    await exportToHealthStore(healthStore);

    expect(healthStore.listWorkouts()).toHaveLength(1);
  });

  test('leaves a synced session to the device that recorded it', async () => {
    await saveSession(createSession({ deviceId: 'tablet' }));

    await exportToHealthStore(healthStore);

    expect(healthStore.listWorkouts()).toMatchObject([{ sessionId: session.id }]);
  });

  test('writes nothing while access is denied', async () => {
    healthStore.setMode('denied');

    await exportToHealthStore(healthStore);

    expect(healthStore.saveCallCount).toBe(0);
  });
});
