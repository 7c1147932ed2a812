import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { createSession } from '../../test/createSession';
import { deleteSession, saveSession, useHistoryStore } from './historyStore';
import { getStorage, hydrateStores } from './persistence/hydration';
import { useStorageStatusStore } from './persistence/storageStatusStore';

let storage;

beforeEach(async () => {
  storage = new FakeStorage();
  await hydrateStores(storage);
});
afterEach(() => getStorage().writeQueue.cancelWrites());

async function reloadSessionIds() {
  await hydrateStores(storage);
  return useHistoryStore.getState().sessions.map((session) => session.id);
}

test('loads a saved session after a restart', async () => {
  await saveSession(createSession({ id: 'a' }));

  expect(await reloadSessionIds()).toEqual(['a']);
});

test('keeps one copy of a session that moves to another month', async () => {
  await saveSession(createSession({ id: 'a', localDate: '2027-01-01' }));
  await saveSession(createSession({ id: 'a', localDate: '2026-12-31' }));

  expect(await reloadSessionIds()).toEqual(['a']);
});

test('replaces a deleted session with a tombstone', async () => {
  const session = createSession({ id: 'a' });
  await saveSession(session);

  await deleteSession(session);

  expect(useHistoryStore.getState()).toMatchObject({ sessions: [], tombstones: [{ id: 'a' }] });
});

describe('with one corrupt month', () => {
  beforeEach(async () => {
    await saveSession(createSession({ id: 'a' }));
    storage.valuesByKey.set('history/2026-12', '{"schemaVersion":1,"da');
  });

  test('loads the other months', async () => {
    expect(await reloadSessionIds()).toEqual(['a']);
  });

  test('keeps the corrupt value under a quarantine key', async () => {
    await hydrateStores(storage);

    const [key] = await getStorage().listKeys('quarantine/history/2026-12');
    expect(storage.valuesByKey.get(key)).toBe('{"schemaVersion":1,"da');
  });
});

test('does not overwrite a month that has a newer schemaVersion', async () => {
  const newerValue = '{"schemaVersion":2,"data":{}}';
  storage.valuesByKey.set('history/2027-01', newerValue);
  await hydrateStores(storage);

  void saveSession(createSession());
  await getStorage().writeQueue.flushWrites();

  expect(storage.valuesByKey.get('history/2027-01')).toBe(newerValue);
});

describe('when the keys cannot be listed', () => {
  beforeEach(async () => {
    await saveSession(createSession({ id: 'a' }));
    jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('The database is locked'));
    await hydrateStores(storage);
  });

  test('launches and reports the failure', () => {
    expect(useStorageStatusStore.getState().readProblemsByKey).toEqual({ 'history/': 'readFailed' });
  });

  test('does not overwrite a month', async () => {
    void saveSession(createSession({ id: 'b' }));
    await getStorage().writeQueue.flushWrites();

    expect(await reloadSessionIds()).toEqual(['a']);
  });
});

describe('after a failed write', () => {
  beforeEach(async () => {
    storage.rejectsWrites = true;
    void saveSession(createSession({ id: 'a' }));
    await getStorage().writeQueue.flushWrites();
  });

  test('reports the failure', () => {
    expect(useStorageStatusStore.getState().hasFailedWrite).toBe(true);
  });

  test('stores the session on the next attempt', async () => {
    storage.rejectsWrites = false;

    await getStorage().writeQueue.flushWrites();

    expect(await reloadSessionIds()).toEqual(['a']);
  });
});
