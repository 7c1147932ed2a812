import { createBlock, defineProgram } from '../defineProgram';

/** Stability, strength and endurance each get a day. */
export const coreControl = defineProgram({
  id: 'core-control',
  level: 3,
  goals: ['core'],
  proOnly: false,
  coverExerciseId: 'leg-raise',
  weekPhases: ['intro', 'build', 'build', 'peak'],
  workouts: [
    {
      nameId: 'coreStability',
      blocks: [
        createBlock({ roundCount: 4, restSec: 40 }, ['plank', 35, 5], ['glute-bridge', 15, 1]),
        createBlock({ roundCount: 3, restSec: 45 }, ['push-up', 8, 1], ['mountain-climber', 20, 4]),
      ],
    },
    {
      nameId: 'coreStrength',
      blocks: [
        createBlock({ roundCount: 4, restSec: 45 }, ['leg-raise', 10, 1]),
        createBlock({ roundCount: 3, restSec: 40 }, ['sit-up', 12, 1], ['glute-bridge', 15, 1]),
        createBlock({ roundCount: 2, restSec: 30 }, ['crunch', 15, 2]),
      ],
    },
    {
      nameId: 'cardioAndCore',
      blocks: [
        createBlock({ roundCount: 3, restSec: 30 }, ['high-knees', 30, 4], ['squat', 15, 1]),
        createBlock(
          { roundCount: 3, restSec: 30 },
          ['mountain-climber', 24, 4],
          ['crunch', 15, 2],
          ['plank', 30, 5],
        ),
      ],
    },
  ],
});
