import { createBlock, defineProgram } from '../defineProgram';

/** One day of bracing and one of trunk flexion. Bridges train the back of the hips on both. */
export const coreFoundations = defineProgram({
  id: 'core-foundations',
  level: 2,
  goals: ['core'],
  proOnly: false,
  coverExerciseId: 'plank',
  weekPhases: ['intro', 'build', 'build', 'peak'],
  workouts: [
    {
      nameId: 'coreStability',
      blocks: [
        createBlock({ roundCount: 3, restSec: 45 }, ['plank', 20, 5]),
        createBlock({ roundCount: 3, restSec: 40 }, ['glute-bridge', 12, 1], ['mountain-climber', 12, 2]),
        createBlock({ roundCount: 2, restSec: 45 }, ['knee-push-up', 6, 1]),
      ],
    },
    {
      nameId: 'coreStrength',
      blocks: [
        createBlock({ roundCount: 3, restSec: 40 }, ['crunch', 10, 2], ['glute-bridge', 12, 1]),
        createBlock({ roundCount: 3, restSec: 45 }, ['leg-raise', 6, 1]),
        createBlock({ roundCount: 2, restSec: 45 }, ['plank', 20, 5]),
      ],
    },
  ],
});
