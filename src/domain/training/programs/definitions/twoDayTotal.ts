import { createBlock, defineProgram } from '../defineProgram';

/** A full week of volume in two longer days. */
export const twoDayTotal = defineProgram({
  id: 'two-day-total',
  level: 3,
  goals: ['fitness', 'strength', 'cardio'],
  proOnly: false,
  coverExerciseId: 'reverse-lunge',
  weekPhases: ['intro', 'build', 'build', 'recovery', 'peak'],
  workouts: [
    {
      nameId: 'fullBodyA',
      blocks: [
        createBlock({ roundCount: 4, restSec: 45 }, ['squat', 15, 2], ['high-knees', 30, 4]),
        createBlock({ roundCount: 4, restSec: 45 }, ['push-up', 8, 1], ['glute-bridge', 15, 2]),
        createBlock({ roundCount: 3, restSec: 40 }, ['plank', 35, 5]),
      ],
    },
    {
      nameId: 'fullBodyB',
      blocks: [
        createBlock({ roundCount: 4, restSec: 45 }, ['lunge', 16, 2], ['jumping-jack', 30, 5]),
        createBlock({ roundCount: 4, restSec: 45 }, ['push-up', 8, 1], ['leg-raise', 10, 1]),
        createBlock({ roundCount: 3, restSec: 40 }, ['mountain-climber', 24, 4]),
      ],
    },
  ],
});
