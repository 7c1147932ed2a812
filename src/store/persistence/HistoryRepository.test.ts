import { FakeStorage } from '../../../dev/fakes/FakeStorage';
import { createSampleSessions } from '../../../dev/history/createSampleSessions';
import { createSession } from '../../../test/createSession';
import { createDateRange } from '../../domain/progress/calendar';
import {
  applyHistoryChanges,
  deleteSession,
  getStreak,
  saveSession,
  useHistoryStore,
  waitForFullHistory,
} from '../historyStore';
import { eraseStores, getStorage, hydrateStores } from './hydration';
import { useStorageStatusStore } from './storageStatusStore';

const TODAY = '2024-06-30';
const DATES = createDateRange('2024-01-01', TODAY);
const SESSIONS = DATES.map((localDate) => createSession({ id: localDate, localDate }));

/** Reads take a turn of the event loop, as on a phone. Each write records what a kill would leave. */
class RecordingStorage extends FakeStorage {
  snapshots = [];

  async getItem(key) {
    await new Promise(setImmediate);
    return super.getItem(key);
  }

  async setItem(key, value) {
    await super.setItem(key, value);
    this.snapshots.push(new Map(this.valuesByKey));
  }

  async removeItem(key) {
    await super.removeItem(key);
    this.snapshots.push(new Map(this.valuesByKey));
  }
}

let storage;

async function waitForIdleStorage() {
  await waitForFullHistory();
  await new Promise(setImmediate);
}

async function launchApp(snapshot = storage.valuesByKey) {
  storage = new RecordingStorage();
  for (const [key, value] of snapshot) storage.valuesByKey.set(key, value);
  await hydrateStores(storage);
}

function getSessionIds() {
  return useHistoryStore
    .getState()
    .sessions.map(({ id }) => id)
    .sort();
}

async function reloadSessionIds(snapshot) {
  await launchApp(snapshot);
  await waitForIdleStorage();
  return getSessionIds();
}

async function recordSnapshots(changeHistory) {
  storage.snapshots = [];
  await changeHistory();
  await waitForIdleStorage();
  expect(storage.snapshots.length).toBeGreaterThan(1);
  return storage.snapshots;
}

beforeEach(async () => {
  await launchApp([]);
  await applyHistoryChanges({ sessions: SESSIONS, tombstones: [] });
  await waitForIdleStorage();
});
afterEach(() => getStorage().writeQueue.cancelWrites());

describe('while old months are loading', () => {
  beforeEach(() => launchApp());

  test('holds the latest three months', () => {
    expect(getSessionIds()).toEqual(createDateRange('2024-04-01', TODAY));
  });

  test('gives the whole streak', () => {
    expect(getStreak(TODAY).current).toBe(DATES.length);
  });

  test('shows a saved session at once', () => {
    void saveSession(createSession({ id: 'new', localDate: '2024-03-10' }));

    expect(getSessionIds()).toContain('new');
  });

  test('does not overwrite a month that is not loaded', async () => {
    await saveSession(createSession({ id: 'new', localDate: '2024-03-10' }));

    expect(await reloadSessionIds()).toEqual([...DATES, 'new']);
  });

  test('leaves nothing after all data is erased', async () => {
    void saveSession(createSession({ localDate: '2024-03-10' }));
    const previousLoad = waitForFullHistory();

    await eraseStores();
    await previousLoad;
    await waitForIdleStorage();

    expect([...getSessionIds(), ...storage.valuesByKey.keys()]).toEqual([]);
  });
});

describe('after a kill between any two writes', () => {
  const moveOldSession = () => saveSession({ ...SESSIONS[40], localDate: '2024-06-10' });
  const moveRecentSession = () => saveSession({ ...SESSIONS[170], localDate: '2024-02-20' });
  const MOVES = [
    ['an old session moves', moveOldSession],
    ['a recent session moves', moveRecentSession],
    ['two sessions exchange months', () => Promise.all([moveOldSession(), moveRecentSession()])],
  ];

  test.each(MOVES)('keeps one copy of each session when %s', async (_, changeHistory) => {
    for (const snapshot of await recordSnapshots(changeHistory)) {
      expect(await reloadSessionIds(snapshot)).toEqual(DATES);
    }
  });

  test.each([...MOVES, ['an old session is deleted', () => deleteSession(SESSIONS[40])]])(
    'launches with the true streak when %s',
    async (_, changeHistory) => {
      for (const snapshot of await recordSnapshots(changeHistory)) {
        await launchApp(snapshot);
        const launchStreak = getStreak(TODAY);
        await waitForIdleStorage();

        expect(launchStreak).toEqual(getStreak(TODAY));
      }
    },
  );
});

test('keeps a session in its old month while the new month cannot be written', async () => {
  storage.valuesByKey.set('history/2023-12', '{"schemaVersion":2,"data":{}}');
  await reloadSessionIds();

  void saveSession({ ...SESSIONS[170], localDate: '2023-12-01' });
  void saveSession(createSession({ id: 'new', localDate: TODAY }));
  await waitForIdleStorage();

  expect(await reloadSessionIds()).toEqual([...DATES, 'new']);
});

test('loads every month without a warning when the index is corrupt', async () => {
  storage.valuesByKey.set('cache/activeDays', '{"schemaV');

  await launchApp();

  expect(getSessionIds()).toEqual(DATES);
  expect(useStorageStatusStore.getState().readProblemsByKey).toEqual({});
});

test('drops removedIds without a tombstone', async () => {
  await applyHistoryChanges({ sessions: [], tombstones: [] }, DATES);
  await reloadSessionIds();

  expect(useHistoryStore.getState()).toEqual({ sessions: [], tombstones: [] });
});

test('stores an undo that follows its deletion at once', async () => {
  await Promise.all([deleteSession(SESSIONS[0]), saveSession(SESSIONS[0])]);

  expect(await reloadSessionIds()).toEqual(DATES);
});

test('loads all of 10 MB of history', async () => {
  const sessions = createSampleSessions(createDateRange('2010-01-01', '2023-12-31'));
  await applyHistoryChanges({ sessions, tombstones: [] });
  expect([...storage.valuesByKey.values()].join('').length).toBeGreaterThan(10 * 2 ** 20);

  expect(await reloadSessionIds()).toHaveLength(sessions.length + SESSIONS.length);
});
