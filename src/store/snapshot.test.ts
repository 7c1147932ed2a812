import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { createSession } from '../../test/createSession';
import { createTestSnapshot } from '../../test/createTestSnapshot';
import { saveSession } from './historyStore';
import { hydrateStores } from './persistence/hydration';
import { applySnapshot, createSnapshot, restoreSnapshot } from './snapshot';

const UPDATED_AT = '2027-01-01T10:00:00.000Z';

let storage;

beforeEach(async () => {
  storage = new FakeStorage();
  await hydrateStores(storage);
});

async function reloadSnapshot() {
  await hydrateStores(storage);
  return createSnapshot();
}

test('stores every part of an applied snapshot', async () => {
  const snapshot = createTestSnapshot({
    sessions: [createSession({ localDate: '2019-03-01' }), createSession()],
    sessionTombstones: [{ id: 'deleted', localDate: '2026-12-01', updatedAt: UPDATED_AT }],
    routines: [{ id: 'r', name: 'Legs', items: [], createdAt: UPDATED_AT, updatedAt: UPDATED_AT }],
    routineTombstones: [{ id: 'old', updatedAt: UPDATED_AT }],
    program: {
      enrollment: { programId: 'everyday-fit', currentDay: 3, difficultyFactor: 1, startedAt: UPDATED_AT },
      updatedAt: UPDATED_AT,
    },
    profile: { weightKg: 80, units: 'lb', updatedAt: UPDATED_AT },
  });

  await applySnapshot(snapshot);

  expect(await reloadSnapshot()).toEqual(snapshot);
});

test('keeps local sessions that the snapshot lacks', async () => {
  await saveSession(createSession({ id: 'local' }));

  await applySnapshot(createTestSnapshot({ sessions: [createSession({ id: 'remote' })] }));

  expect((await reloadSnapshot()).sessions).toMatchObject([{ id: 'local' }, { id: 'remote' }]);
});

test('counts only the sessions that are new to this device', async () => {
  const knownSession = createSession();
  await saveSession(knownSession);

  const result = await restoreSnapshot(createTestSnapshot({ sessions: [knownSession, createSession()] }));

  expect(result.addedSessionCount).toBe(1);
});

test('removes sessions from before erasedAt without leaving tombstones', async () => {
  await saveSession(createSession());

  await applySnapshot(createTestSnapshot({ erasedAt: new Date().toISOString() }));

  expect(await reloadSnapshot()).toMatchObject({ sessions: [], sessionTombstones: [] });
});
