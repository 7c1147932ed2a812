import { createSession, createSetRecord } from '../../../test/createSession';
import { adaptDifficulty, scaleTargets } from './difficulty';

function createResult(completion, formScore) {
  return createSession({
    program: { programId: 'first-steps', dayIndex: 0, completion },
    sets: [createSetRecord({ formScore })],
  });
}

test('needs two sessions', () => {
  expect(adaptDifficulty(1, [createResult(1, 100)]).factor).toBe(1);
});

test('rises at exactly 95% completion and form 80 on average', () => {
  expect(adaptDifficulty(1, [createResult(0.9, 70), createResult(1, 90)])).toEqual({
    factor: 1.05,
    adjustment: { direction: 'up', completion: 0.95, formScore: 80 },
  });
});

test('stays when form is below 80', () => {
  expect(adaptDifficulty(1, [createResult(1, 79), createResult(1, 80)]).factor).toBe(1);
});

test('stays at exactly 70% completion', () => {
  expect(adaptDifficulty(1, [createResult(0.6, 90), createResult(0.8, 90)]).factor).toBe(1);
});

test('falls below 70% completion, also without a form score', () => {
  expect(adaptDifficulty(1, [createResult(0.69, null), createResult(0.69, null)]).factor).toBe(0.95);
});

test('does not rise without a form score', () => {
  expect(adaptDifficulty(1, [createResult(1, null), createResult(1, null)]).factor).toBe(1);
});

test('ignores sessions before the last two', () => {
  expect(adaptDifficulty(1, [createResult(0, 10), createResult(1, 90), createResult(1, 90)]).factor).toBe(
    1.05,
  );
});

test.each([
  [1.3, 1],
  [0.7, 0],
])('reports no adjustment at the limit %d', (factor, completion) => {
  expect(adaptDifficulty(factor, [createResult(completion, 90), createResult(completion, 90)])).toEqual({
    factor,
  });
});

test('scales targets and keeps the rest', () => {
  const items = [
    { exerciseId: 'squat', targetReps: 10, restSec: 60 },
    { exerciseId: 'plank', targetSeconds: 40, restSec: 30 },
  ];

  expect(scaleTargets(items, 1.15)).toEqual([
    { exerciseId: 'squat', targetReps: 12, restSec: 60 },
    { exerciseId: 'plank', targetSeconds: 46, restSec: 30 },
  ]);
});

test('never scales a hold below 5 s', () => {
  expect(scaleTargets([{ exerciseId: 'plank', targetSeconds: 5, restSec: 0 }], 0.7)).toMatchObject([
    { targetSeconds: 5 },
  ]);
});

test.each([
  [14, 1.05, 14],
  [14, 1.1, 16],
  [2, 0.7, 2],
])('scales %i lunges by %d to the even target %i', (targetReps, factor, expectedReps) => {
  expect(scaleTargets([{ exerciseId: 'lunge', targetReps, restSec: 0 }], factor)).toMatchObject([
    { targetReps: expectedReps },
  ]);
});
