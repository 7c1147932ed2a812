import { createBlock, defineProgram } from '../defineProgram';

/** Every day has a leg exercise, a floor pair and a short cardio effort. */
export const everydayFit = defineProgram({
  id: 'everyday-fit',
  level: 2,
  goals: ['fitness', 'cardio', 'strength'],
  proOnly: false,
  coverExerciseId: 'lunge',
  weekPhases: ['intro', 'build', 'build', 'peak'],
  workouts: [
    {
      nameId: 'fullBodyA',
      blocks: [
        createBlock({ roundCount: 3, restSec: 45 }, ['squat', 10, 2], ['high-knees', 20, 4]),
        createBlock({ roundCount: 3, restSec: 45 }, ['knee-push-up', 8, 1], ['glute-bridge', 12, 1]),
        createBlock({ roundCount: 2, restSec: 30 }, ['plank', 20, 5]),
      ],
    },
    {
      nameId: 'cardioAndCore',
      blocks: [
        createBlock({ roundCount: 3, restSec: 30 }, ['high-knees', 24, 4], ['jumping-jack', 25, 5]),
        createBlock({ roundCount: 3, restSec: 40 }, ['mountain-climber', 12, 4], ['crunch', 10, 2]),
      ],
    },
    {
      nameId: 'fullBodyB',
      blocks: [
        createBlock({ roundCount: 3, restSec: 60 }, ['reverse-lunge', 10, 2]),
        createBlock({ roundCount: 2, restSec: 45 }, ['wall-sit', 25, 5], ['jumping-jack', 25, 5]),
        createBlock({ roundCount: 3, restSec: 45 }, ['knee-push-up', 8, 1], ['leg-raise', 6, 1]),
      ],
    },
  ],
});
