import { EXERCISE_IDS, EXERCISES } from './catalogue';

test('has 31 distinct exercises', () => {
  expect(new Set(EXERCISE_IDS).size).toBe(31);
});

test('has 20 free exercises', () => {
  expect(EXERCISES.filter((exercise) => !exercise.proOnly)).toHaveLength(20);
});

describe.each(EXERCISES)('$id', ({ mode, formRules }) => {
  test('has at least three form rules, or two for a hold', () => {
    expect(formRules.length).toBeGreaterThanOrEqual(mode === 'hold' ? 2 : 3);
  });

  test('has one rule per faultId', () => {
    expect(new Set(formRules.map((rule) => rule.faultId)).size).toBe(formRules.length);
  });
});
