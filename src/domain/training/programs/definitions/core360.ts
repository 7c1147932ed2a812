import { createBlock, defineProgram } from '../defineProgram';

/** Trains the front, sides and back of the trunk. Side planks appear once per side. */
export const core360 = defineProgram({
  id: 'core-360',
  level: 4,
  goals: ['core'],
  proOnly: true,
  coverExerciseId: 'side-plank',
  weekPhases: ['intro', 'build', 'build', 'recovery', 'build', 'peak'],
  workouts: [
    {
      nameId: 'coreStability',
      blocks: [
        createBlock({ roundCount: 3, restSec: 20 }, ['side-plank', 25, 5], ['side-plank', 25, 5]),
        createBlock({ roundCount: 3, restSec: 45 }, ['plank', 45, 10]),
        createBlock({ roundCount: 3, restSec: 40 }, ['push-up', 10, 1], ['glute-bridge', 18, 1]),
      ],
    },
    {
      nameId: 'coreStrength',
      blocks: [
        createBlock({ roundCount: 4, restSec: 45 }, ['leg-raise', 12, 1]),
        createBlock({ roundCount: 4, restSec: 40 }, ['sit-up', 15, 1], ['glute-bridge', 18, 1]),
        createBlock({ roundCount: 2, restSec: 20 }, ['side-plank', 25, 5], ['side-plank', 25, 5]),
      ],
    },
    {
      nameId: 'cardioAndCore',
      blocks: [
        createBlock(
          { roundCount: 4, restSec: 30 },
          ['mountain-climber', 30, 4],
          ['crunch', 20, 2],
          ['burpee', 6, 1],
        ),
        createBlock({ roundCount: 3, restSec: 40 }, ['side-lunge', 12, 2]),
      ],
    },
  ],
});
