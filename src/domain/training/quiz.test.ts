import { getExercise } from '../exercises/catalogue';
import { PROGRAMS } from './programs/catalogue';
import { GOALS } from './programs/types';
import { QUIZ_DAYS_PER_WEEK, QUIZ_EQUIPMENT, QUIZ_LEVELS, suggestProgram } from './quiz';

const ALL_ANSWERS = GOALS.flatMap((goal) =>
  QUIZ_LEVELS.flatMap((level) =>
    QUIZ_DAYS_PER_WEEK.flatMap((daysPerWeek) =>
      QUIZ_EQUIPMENT.map((equipment) => ({ goal, level, daysPerWeek, equipment })),
    ),
  ),
);

function listExercises(program) {
  return program.days.flatMap((day) => day.items).map((item) => getExercise(item.exerciseId));
}

function findCounterexamples(isExpected) {
  return ALL_ANSWERS.filter((answers) => !isExpected(suggestProgram(answers), answers));
}

describe('every quiz combination', () => {
  test('yields a free program', () => {
    expect(findCounterexamples((program) => !program.proOnly)).toEqual([]);
  });

  test('uses only free exercises', () => {
    const usesFreeExercises = (program) => listExercises(program).every((exercise) => !exercise.proOnly);

    expect(findCounterexamples(usesFreeExercises)).toEqual([]);
  });

  test('needs only the equipment that the user has', () => {
    const fitsEquipment = (program, answers) =>
      listExercises(program).every(
        ({ equipment }) => equipment === 'none' || equipment === answers.equipment,
      );

    expect(findCounterexamples(fitsEquipment)).toEqual([]);
  });

  test('needs no more days than the user has', () => {
    expect(findCounterexamples((program, answers) => program.daysPerWeek <= answers.daysPerWeek)).toEqual([]);
  });

  test('serves the chosen goal', () => {
    expect(findCounterexamples((program, answers) => program.goals.includes(answers.goal))).toEqual([]);
  });

  test('gives level 1 only to a beginner', () => {
    expect(
      findCounterexamples((program, answers) => answers.level === 'beginner' || program.level > 1),
    ).toEqual([]);
  });

  test('gives a beginner level 1 or 2', () => {
    expect(
      findCounterexamples((program, answers) => answers.level !== 'beginner' || program.level <= 2),
    ).toEqual([]);
  });
});

test('every free program is suggested for some answers', () => {
  const suggestedIds = new Set(ALL_ANSWERS.map((answers) => suggestProgram(answers).id));

  expect(suggestedIds).toEqual(new Set(PROGRAMS.filter((program) => !program.proOnly).map(({ id }) => id)));
});

test.each([
  ['strength', 'beginner', 3, 'dumbbells', 'dumbbell-foundations'],
  ['strength', 'intermediate', 3, 'dumbbells', 'dumbbell-strength'],
  ['strength', 'advanced', 4, 'none', 'bodyweight-strength'],
  ['fitness', 'beginner', 2, 'none', 'first-steps'],
  ['fitness', 'beginner', 5, 'none', 'weekday-habit'],
  ['cardio', 'intermediate', 4, 'none', 'sweat-circuit'],
])('%s, %s, %i days and %s suggest %s', (goal, level, daysPerWeek, equipment, expectedId) => {
  expect(suggestProgram({ goal, level, daysPerWeek, equipment }).id).toBe(expectedId);
});
