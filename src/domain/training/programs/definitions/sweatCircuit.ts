import { createBlock, defineProgram } from '../defineProgram';

/** Impact days alternate with days that are mostly on the floor. */
export const sweatCircuit = defineProgram({
  id: 'sweat-circuit',
  level: 3,
  goals: ['cardio', 'fitness'],
  proOnly: false,
  coverExerciseId: 'mountain-climber',
  weekPhases: ['intro', 'build', 'build', 'peak'],
  workouts: [
    {
      nameId: 'cardioAndLegs',
      blocks: [
        createBlock(
          { roundCount: 4, restSec: 30 },
          ['high-knees', 30, 4],
          ['squat', 15, 1],
          ['reverse-lunge', 12, 2],
        ),
      ],
    },
    {
      nameId: 'cardioAndCore',
      blocks: [
        createBlock(
          { roundCount: 4, restSec: 30 },
          ['mountain-climber', 24, 4],
          ['sit-up', 10, 1],
          ['plank', 30, 5],
        ),
      ],
    },
    {
      nameId: 'intervals',
      blocks: [
        createBlock({ roundCount: 4, restSec: 20 }, ['jumping-jack', 35, 5], ['high-knees', 36, 4]),
        createBlock({ roundCount: 3, restSec: 40 }, ['lunge', 14, 2]),
      ],
    },
    {
      nameId: 'fullBody',
      blocks: [
        createBlock({ roundCount: 3, restSec: 30 }, ['squat', 15, 2]),
        createBlock(
          { roundCount: 4, restSec: 30 },
          ['push-up', 7, 1],
          ['glute-bridge', 15, 1],
          ['mountain-climber', 20, 4],
        ),
      ],
    },
  ],
});
