import { createSession } from '../../../test/createSession';
import { createTestSnapshot } from '../../../test/createTestSnapshot';
import { mergeSnapshots } from './mergeSnapshots';
import { EMPTY_SNAPSHOT } from './snapshot';

const EARLIER = '2027-01-08T10:00:00.000Z';
const LATER = '2027-01-08T11:00:00.000Z';

const session = createSession({ id: 'a', updatedAt: EARLIER });
const tombstone = { id: 'a', localDate: session.localDate, updatedAt: LATER };
const routine = { id: 'r', name: 'Legs', items: [], createdAt: EARLIER, updatedAt: EARLIER };
const enrollment = { programId: 'start', currentDay: 12, difficultyFactor: 1, startedAt: EARLIER };

function mergeParts(a, b) {
  return mergeSnapshots(createTestSnapshot(a), createTestSnapshot(b));
}

test('keeps the sessions of both snapshots', () => {
  const otherSession = createSession({ id: 'b' });

  const merged = mergeParts({ sessions: [session] }, { sessions: [otherSession] });

  expect(merged.sessions).toEqual([session, otherSession]);
});

test('keeps the later edit of a session', () => {
  const editedSession = { ...session, calories: 5, updatedAt: LATER };

  const merged = mergeParts({ sessions: [session] }, { sessions: [editedSession] });

  expect(merged.sessions).toEqual([editedSession]);
});

test('compares timestamps by time, whatever their precision', () => {
  const olderSession = { ...session, updatedAt: '2027-01-08T10:00:00Z' };
  const newerSession = { ...session, updatedAt: '2027-01-08T10:00:00.500Z' };

  const merged = mergeParts({ sessions: [olderSession] }, { sessions: [newerSession] });

  expect(merged.sessions).toEqual([newerSession]);
});

test('breaks a tie on the device id', () => {
  const otherCopy = { ...session, deviceId: 'device-z', calories: 1 };

  const merged = mergeParts({ sessions: [session] }, { sessions: [otherCopy] });

  expect(merged.sessions).toEqual([otherCopy]);
});

test('keeps a session deleted when another device still has it', () => {
  const merged = mergeParts({ sessions: [session] }, { sessionTombstones: [tombstone] });

  expect(merged).toMatchObject({ sessions: [], sessionTombstones: [tombstone] });
});

test('restores a session that was saved after its deletion', () => {
  const restoredSession = { ...session, updatedAt: '2027-01-08T11:00:00.001Z' };

  const merged = mergeParts({ sessions: [restoredSession] }, { sessionTombstones: [tombstone] });

  expect(merged).toMatchObject({ sessions: [restoredSession], sessionTombstones: [] });
});

test('keeps a routine deleted when another device still has it', () => {
  const merged = mergeParts({ routines: [routine] }, { routineTombstones: [{ id: 'r', updatedAt: LATER }] });

  expect(merged.routines).toEqual([]);
});

test('keeps a heart rate that the newer copy omits', () => {
  const merged = mergeParts(
    { sessions: [{ ...session, avgHeartRate: 128 }] },
    { sessions: [{ ...session, calories: 5, updatedAt: LATER }] },
  );

  expect(merged.sessions).toMatchObject([{ avgHeartRate: 128, calories: 5 }]);
});

test('keeps a body weight that the newer profile omits', () => {
  const merged = mergeParts(
    { profile: { weightKg: 80, units: 'kg', updatedAt: EARLIER } },
    { profile: { weightKg: null, units: 'lb', updatedAt: LATER } },
  );

  expect(merged.profile).toEqual({ weightKg: 80, units: 'lb', updatedAt: LATER });
});

test('prefers a recorded enrollment to one without updatedAt', () => {
  const merged = mergeParts(
    { program: { enrollment: { ...enrollment, currentDay: 0 }, updatedAt: null } },
    { program: { enrollment, updatedAt: EARLIER } },
  );

  expect(merged.program.enrollment.currentDay).toBe(12);
});

test('prefers an enrollment without updatedAt to none', () => {
  const merged = mergeParts({}, { program: { enrollment, updatedAt: null } });

  expect(merged.program.enrollment).toEqual(enrollment);
});

test('drops every record from before erasedAt', () => {
  const merged = mergeParts(
    {
      sessions: [session],
      routines: [routine],
      program: { enrollment, updatedAt: EARLIER },
      profile: { weightKg: 80, units: 'lb', updatedAt: EARLIER },
    },
    { erasedAt: LATER },
  );

  expect(merged).toEqual({ ...EMPTY_SNAPSHOT, erasedAt: LATER });
});

test('keeps a session recorded after erasedAt', () => {
  const newSession = { ...session, updatedAt: LATER };

  expect(mergeParts({ sessions: [newSession] }, { erasedAt: EARLIER }).sessions).toEqual([newSession]);
});

test('keeps the identity of an unchanged session of the first snapshot', () => {
  const merged = mergeParts({ sessions: [session] }, { sessions: [{ ...session }] });

  expect(merged.sessions[0]).toBe(session);
});
