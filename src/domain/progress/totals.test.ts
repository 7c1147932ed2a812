import { createSession, createSetRecord } from '../../../test/createSession';
import { calculateDailyTotals, calculateMeanFormScore, calculateSetTotals } from './totals';

test('counts a workout from 23:55 to 00:20 once, on its start date', () => {
  const session = createSession({
    localDate: '2027-01-07',
    startedAt: '2027-01-07T23:55:00.000Z',
    endedAt: '2027-01-08T00:20:00.000Z',
  });

  expect(calculateDailyTotals([session], '2027-01-07', '2027-01-08')).toMatchObject([
    { date: '2027-01-07', sessionCount: 1, calories: 100 },
    { date: '2027-01-08', sessionCount: 0, calories: 0 },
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
