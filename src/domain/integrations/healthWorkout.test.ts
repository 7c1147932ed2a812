import { createSession, createSetRecord } from '../../../test/createSession';
import { createHealthWorkout } from './healthWorkout';

test.each([
  ['bodyweight', [{ exerciseId: 'squat' }, { exerciseId: 'burpee' }]],
  ['weights', [{ exerciseId: 'squat' }, { exerciseId: 'biceps-curl', weightKg: 10 }]],
  ['intervals', [{ exerciseId: 'squat' }, { exerciseId: 'burpee' }, { exerciseId: 'high-knees' }]],
])('classifies a workout as %s', (expectedActivity, sets) => {
  const session = createSession({ sets: sets.map(createSetRecord) });

  expect(createHealthWorkout(session, 'Title').activity).toBe(expectedActivity);
});

test('leaves an overnight pause out of the duration', () => {
  const session = createSession({ endedAt: '2027-01-09T08:00:00.000Z', durationSeconds: 600 });

  const { startMs, endMs } = createHealthWorkout(session, 'Title');

  expect(endMs - startMs).toBe(600_000);
});

test('gives a session without duration a non-empty interval', () => {
  const { startMs, endMs } = createHealthWorkout(createSession({ durationSeconds: 0 }), 'Title');

  expect(endMs).toBeGreaterThan(startMs);
});
