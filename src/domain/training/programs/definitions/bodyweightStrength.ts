import { createBlock, defineProgram } from '../defineProgram';

/** Push-ups follow a heavy, light and medium day, with long rests. */
export const bodyweightStrength = defineProgram({
  id: 'bodyweight-strength',
  level: 3,
  goals: ['strength'],
  proOnly: false,
  coverExerciseId: 'push-up',
  weekPhases: ['intro', 'build', 'build', 'recovery', 'build', 'peak'],
  workouts: [
    {
      nameId: 'fullBodyA',
      blocks: [
        createBlock({ roundCount: 4, restSec: 90 }, ['push-up', 8, 1]),
        createBlock({ roundCount: 3, restSec: 45 }, ['plank', 30, 5]),
        createBlock({ roundCount: 4, restSec: 75 }, ['squat', 15, 2]),
      ],
    },
    {
      nameId: 'lowerBody',
      blocks: [
        createBlock({ roundCount: 4, restSec: 75 }, ['reverse-lunge', 14, 2]),
        createBlock({ roundCount: 3, restSec: 60 }, ['wall-sit', 35, 5]),
        createBlock({ roundCount: 3, restSec: 45 }, ['glute-bridge', 15, 2], ['knee-push-up', 10, 1]),
      ],
    },
    {
      nameId: 'fullBodyB',
      blocks: [
        createBlock({ roundCount: 3, restSec: 75 }, ['lunge', 14, 2]),
        createBlock({ roundCount: 3, restSec: 90 }, ['push-up', 7, 1]),
        createBlock({ roundCount: 3, restSec: 45 }, ['glute-bridge', 15, 2], ['leg-raise', 8, 1]),
      ],
    },
  ],
});
