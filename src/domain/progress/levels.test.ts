import { createSession, createSetRecord } from '../../../test/createSession';
import { calculateLevel, calculateXp } from './levels';

test('adds hold seconds before dividing them by 5', () => {
  const holds = [13, 12].map((seconds) => createSession({ sets: [createSetRecord({ reps: 0, seconds })] }));

  expect(calculateXp([...holds, createSession({ sets: [createSetRecord({ reps: 10 })] })])).toBe(15);
});

test.each([
  [0, 1],
  [49, 1],
  [50, 2],
  [199, 2],
  [200, 3],
  [5000, 11],
])('puts %i XP at level %i', (xp, expectedLevel) => {
  expect(calculateLevel(xp).level).toBe(expectedLevel);
});

test('reports the progress toward the next level', () => {
  expect(calculateLevel(125)).toMatchObject({ fraction: 0.5, xpToNextLevel: 75 });
});
