import { createPlannedSet } from '../training/plannedSets';
import { PROGRAMS } from '../training/programs/catalogue';
import { isProWorkout } from './isProWorkout';

const EXERCISE_CASES = [
  ['squat', false],
  ['burpee', true],
];

test.each(EXERCISE_CASES)('a camera set of %s needs Pro: %s', (exerciseId, expected) => {
  expect(isProWorkout({ items: [] }, exerciseId)).toBe(expected);
});

test.each(EXERCISE_CASES)('a routine with %s needs Pro: %s', (exerciseId, expected) => {
  expect(isProWorkout({ items: [createPlannedSet(exerciseId, 10, 60)] })).toBe(expected);
});

test.each(PROGRAMS)('every day of $id needs Pro: $proOnly', ({ id, days, proOnly }) => {
  const results = days.map(({ index, items }) =>
    isProWorkout({ items, program: { programId: id, dayIndex: index } }),
  );

  expect(new Set(results)).toEqual(new Set([proOnly]));
});
