import fc from 'fast-check';

import { createSession } from '../../../test/createSession';
import { createUpdatedAt } from '../dates';
import { omitHealthData } from '../integrations/cloudCopies';
import { mergeSnapshots } from './mergeSnapshots';
import { EMPTY_SNAPSHOT } from './snapshot';
import { parseSnapshot, serializeSnapshot } from './snapshotFile';

const RUN_OPTIONS = { seed: 20270108, numRuns: 300 };
const START_MS = Date.parse('2027-01-08T10:00:00.000Z');

const deviceIndex = fc.nat(2);
const operationLists = fc.array(
  fc.record({
    type: fc.constantFrom('add', 'edit', 'delete', 'editProfile', 'merge', 'mergeWithoutHealthData'),
    deviceIndex,
    sourceIndex: deviceIndex,
    value: fc.integer({ min: 1, max: 200 }),
    // A clock that jumps within 5 ms produces skew, backward steps and ties.
    nowMs: fc.integer({ min: START_MS, max: START_MS + 5 }),
  }),
  { maxLength: 60, size: 'max' },
);

/** Runs `operations` on three devices, and returns their snapshots and the ids that no device deleted. */
function simulateDevices(operations) {
  const snapshots = [EMPTY_SNAPSHOT, EMPTY_SNAPSHOT, EMPTY_SNAPSHOT];
  const undeletedIds = new Set();

  function calculateChanges(snapshot, { type, deviceIndex, sourceIndex, value, nowMs }, id) {
    const target = snapshot.sessions[value % snapshot.sessions.length];
    const otherSessions = snapshot.sessions.filter((session) => session !== target);
    const updatedAt = createUpdatedAt(nowMs, target?.updatedAt);
    switch (type) {
      case 'add': {
        undeletedIds.add(id);
        const deviceId = `device-${deviceIndex}`;
        return {
          sessions: [...snapshot.sessions, createSession({ id, deviceId, updatedAt, avgHeartRate: value })],
        };
      }
      case 'edit':
        return target && { sessions: [...otherSessions, { ...target, calories: value, updatedAt }] };
      case 'delete': {
        if (!target) return {};
        undeletedIds.delete(target.id);
        const tombstone = { id: target.id, localDate: target.localDate, updatedAt };
        return { sessions: otherSessions, sessionTombstones: [...snapshot.sessionTombstones, tombstone] };
      }
      case 'editProfile':
        return {
          profile: {
            weightKg: value,
            units: value % 2 ? 'kg' : 'lb',
            updatedAt: createUpdatedAt(nowMs, snapshot.profile.updatedAt),
          },
        };
      case 'merge':
        return mergeSnapshots(snapshot, snapshots[sourceIndex]);
      case 'mergeWithoutHealthData':
        return mergeSnapshots(snapshot, omitHealthData(snapshots[sourceIndex]));
    }
  }

  operations.forEach((operation, operationIndex) => {
    const snapshot = snapshots[operation.deviceIndex];
    const changes = calculateChanges(snapshot, operation, `session-${operationIndex}`);
    snapshots[operation.deviceIndex] = parseSnapshot(serializeSnapshot({ ...snapshot, ...changes }));
  });
  return { snapshots, undeletedIds };
}

/** Each device merges into one shared copy, in `deviceOrder`, and then merges that copy back. */
function syncDevices(snapshots, deviceOrder = [0, 1, 2]) {
  const sharedCopy = deviceOrder.map((index) => snapshots[index]).reduce(mergeSnapshots);
  return snapshots.map((snapshot) => mergeSnapshots(snapshot, sharedCopy));
}

function checkProperty(checkDevices) {
  fc.assert(
    fc.property(
      operationLists,
      fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
      (operations, deviceOrder) => {
        checkDevices({ ...simulateDevices(operations), deviceOrder });
      },
    ),
    RUN_OPTIONS,
  );
}

test('three devices converge', () => {
  checkProperty(({ snapshots, deviceOrder }) => {
    const [first, second, third] = syncDevices(snapshots, deviceOrder);

    expect([second, third]).toEqual([first, first]);
  });
});

test('the result does not depend on the order of merges', () => {
  checkProperty(({ snapshots, deviceOrder }) => {
    expect(syncDevices(snapshots, deviceOrder)).toEqual(syncDevices(snapshots));
  });
});

test('a session that no device deleted survives with its heart rate', () => {
  checkProperty(({ snapshots, deviceOrder, undeletedIds }) => {
    const [{ sessions }] = syncDevices(snapshots, deviceOrder);

    const completeIds = sessions.filter((session) => session.avgHeartRate).map(({ id }) => id);
    expect(completeIds).toEqual(expect.arrayContaining([...undeletedIds]));
  });
});

test('merging is commutative', () => {
  checkProperty(({ snapshots: [a, b] }) => {
    expect(mergeSnapshots(a, b)).toEqual(mergeSnapshots(b, a));
  });
});

test('merging is idempotent', () => {
  checkProperty(({ snapshots: [a, b] }) => {
    const merged = mergeSnapshots(a, b);

    expect(mergeSnapshots(merged, b)).toEqual(merged);
  });
});
