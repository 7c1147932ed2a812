import { createSetRecord } from '../../../test/createSession';
import { createWorkoutSession } from '../workout/createWorkoutSession';
import { reduceWorkout } from '../workout/reduceWorkout';
import { createWorkout } from '../workout/workout';
import { calculateDailyTotals, calculateMeanFormScore, calculateSetTotals } from './totals';

test('counts a workout from 23:55 to 00:20 once, on its start date', () => {
  const workout = createWorkout(
    { items: [{ exerciseId: 'squat', targetReps: 10, restSec: 0 }] },
    'workout-1',
    Date.parse('2027-01-07T23:55'),
  );
  const finishedWorkout = reduceWorkout(
    workout,
    { type: 'log-manual-set', record: createSetRecord({ reps: 10 }) },
    Date.parse('2027-01-08T00:20'),
  );

  const session = createWorkoutSession(finishedWorkout, { deviceId: 'device-a', bodyWeightKg: 70 });

  expect(calculateDailyTotals([session], '2027-01-07', '2027-01-08')).toMatchObject([
    { date: '2027-01-07', sessionCount: 1, reps: 10 },
    { date: '2027-01-08', sessionCount: 0, reps: 0 },
  ]);
});

test('sums weight × reps as volume', () => {
  const sets = [createSetRecord({ reps: 8, weightKg: 50 }), createSetRecord({ reps: 20 })];

  expect(calculateSetTotals(sets).volumeKg).toBe(400);
});

test.each([
  [[80, null, 90], 85],
  [[0, 100], 50],
  [[null], null],
])('averages the form scores %j as %s', (scores, expectedScore) => {
  expect(calculateMeanFormScore(scores.map((formScore) => createSetRecord({ formScore })))).toBe(
    expectedScore,
  );
});
