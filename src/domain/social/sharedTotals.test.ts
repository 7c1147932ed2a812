import { createSession } from '../../../test/createSession';
import { calculateChangedTotals } from './sharedTotals';

const TODAY = '2027-01-08';
const ONE_SESSION_TOTAL = { deviceId: 'device-a', date: TODAY, reps: 10, minutes: 20, calories: 100 };
const ZERO_TOTAL = { ...ONE_SESSION_TOTAL, reps: 0, minutes: 0, calories: 0 };

function calculateChanges(overrides) {
  const defaults = {
    sessions: [],
    tombstones: [],
    uploadedTotals: [],
    ownDeviceId: 'device-a',
    today: TODAY,
  };
  return calculateChangedTotals({ ...defaults, ...overrides });
}

test('adds up the sessions of one device and date', () => {
  const totals = calculateChanges({ sessions: [createSession(), createSession({ calories: 50.4 })] });

  expect(totals).toEqual([{ deviceId: 'device-a', date: TODAY, reps: 20, minutes: 40, calories: 150 }]);
});

test('reports a session under the device that recorded it', () => {
  const totals = calculateChanges({ sessions: [createSession({ deviceId: 'device-b' })] });

  expect(totals).toEqual([{ ...ONE_SESSION_TOTAL, deviceId: 'device-b' }]);
});

test('omits a total that is already uploaded', () => {
  expect(calculateChanges({ sessions: [createSession()], uploadedTotals: [ONE_SESSION_TOTAL] })).toEqual([]);
});

test('omits dates that the server does not retain', () => {
  expect(calculateChanges({ sessions: [createSession({ localDate: '2026-11-01' })] })).toEqual([]);
});

test('clears an uploaded total that has no sessions left', () => {
  expect(calculateChanges({ uploadedTotals: [ONE_SESSION_TOTAL] })).toEqual([ZERO_TOTAL]);
});

test('clears the date of a session that was deleted while signed out', () => {
  expect(calculateChanges({ tombstones: [{ id: 'a', localDate: TODAY }] })).toEqual([ZERO_TOTAL]);
});
