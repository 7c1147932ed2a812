import { createBlock, defineProgram } from '../defineProgram';

/** Jumps come first, while the legs are fresh, and never on consecutive days. */
export const hiitEngine = defineProgram({
  id: 'hiit-engine',
  level: 4,
  goals: ['cardio', 'fitness'],
  proOnly: true,
  coverExerciseId: 'burpee',
  weekPhases: ['intro', 'build', 'build', 'recovery', 'build', 'peak'],
  workouts: [
    {
      nameId: 'power',
      blocks: [
        createBlock({ roundCount: 4, restSec: 60 }, ['jump-squat', 8, 1]),
        createBlock(
          { roundCount: 4, restSec: 30 },
          ['burpee', 8, 1],
          ['glute-bridge', 15, 1],
          ['push-up', 10, 1],
        ),
      ],
    },
    {
      nameId: 'cardioAndCore',
      blocks: [
        createBlock(
          { roundCount: 4, restSec: 25 },
          ['mountain-climber', 30, 4],
          ['sit-up', 15, 1],
          ['plank', 40, 5],
        ),
      ],
    },
    {
      nameId: 'intervals',
      blocks: [
        createBlock({ roundCount: 5, restSec: 40 }, ['burpee', 8, 1]),
        createBlock({ roundCount: 4, restSec: 20 }, ['high-knees', 40, 4], ['jumping-jack', 40, 5]),
      ],
    },
    {
      nameId: 'cardioAndLegs',
      blocks: [
        createBlock(
          { roundCount: 4, restSec: 25 },
          ['side-lunge', 12, 2],
          ['sumo-squat', 15, 1],
          ['reverse-lunge', 16, 2],
        ),
        createBlock({ roundCount: 3, restSec: 30 }, ['mountain-climber', 30, 4]),
      ],
    },
  ],
});
