import { createSetRecord } from '../../../test/createSession';
import { listRecordHistory, selectCurrentRecords } from './records';

function createEntry(sessionId, ...sets) {
  return { sessionId, date: '2027-01-08', sets: sets.map((set) => createSetRecord(set)) };
}

function getRecords(...entries) {
  return Object.fromEntries(
    selectCurrentRecords(listRecordHistory(entries)).map((record) => [record.kind, record]),
  );
}

test('estimates a one-rep max of 63.3 kg from 8 reps at 50 kg', () => {
  expect(getRecords(createEntry('a', { reps: 8, weightKg: 50 })).est1RM.value).toBeCloseTo(63.3, 1);
});

test.each([
  [{ reps: 8, weightKg: 50 }, ['est1RM', 'maxWeight', 'maxReps']],
  [{ reps: 8, weightKg: 0 }, ['maxReps']],
  [{ reps: 0, seconds: 40 }, ['longestHold']],
  [{ reps: 0, weightKg: 50 }, []],
])('gives the set %j the records %j', (set, expectedKinds) => {
  expect(Object.keys(getRecords(createEntry('a', set)))).toEqual(expectedKinds);
});

test('links each kind to the session that set it', () => {
  const records = getRecords(
    createEntry('a', { reps: 3, weightKg: 60 }),
    createEntry('b', { reps: 12, weightKg: 50 }),
  );

  expect(records).toMatchObject({
    maxWeight: { sessionId: 'a', value: 60 },
    maxReps: { sessionId: 'b', value: 12, previousValue: 3 },
  });
});

test('leaves a tied record with the earlier session', () => {
  const records = getRecords(
    createEntry('a', { reps: 10, weightKg: 45 }),
    createEntry('b', { reps: 6, weightKg: 50 }),
  );

  expect(records.est1RM.sessionId).toBe('a');
});
