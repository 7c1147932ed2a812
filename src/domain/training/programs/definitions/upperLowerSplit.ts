import { createBlock, defineProgram } from '../defineProgram';

/**
 * Each muscle is trained twice a week, once heavier and once lighter.
 * One-sided exercises appear once per side.
 */
export const upperLowerSplit = defineProgram({
  id: 'upper-lower-split',
  level: 4,
  goals: ['strength'],
  proOnly: true,
  coverExerciseId: 'romanian-deadlift',
  weekPhases: ['intro', 'build', 'build', 'build', 'recovery', 'build', 'build', 'peak'],
  workouts: [
    {
      nameId: 'upperBody',
      blocks: [
        createBlock({ roundCount: 4, restSec: 90 }, ['chest-press', 6, 1]),
        createBlock({ roundCount: 4, restSec: 90 }, ['dumbbell-row', 6, 1]),
        createBlock({ roundCount: 3, restSec: 75 }, ['shoulder-press', 6, 1]),
        createBlock({ roundCount: 3, restSec: 45 }, ['biceps-curl', 8, 0.5], ['triceps-extension', 8, 0.5]),
      ],
    },
    {
      nameId: 'lowerBody',
      blocks: [
        createBlock({ roundCount: 4, restSec: 120 }, ['squat', 6, 1]),
        createBlock({ roundCount: 4, restSec: 90 }, ['romanian-deadlift', 6, 1]),
        createBlock({ roundCount: 3, restSec: 45 }, ['split-squat', 8, 0.5], ['split-squat', 8, 0.5]),
        createBlock({ roundCount: 3, restSec: 45 }, ['plank', 40, 5]),
      ],
    },
    {
      nameId: 'shouldersAndArms',
      blocks: [
        createBlock({ roundCount: 4, restSec: 90 }, ['shoulder-press', 8, 0.5]),
        createBlock({ roundCount: 4, restSec: 75 }, ['dumbbell-row', 10, 0.5]),
        createBlock({ roundCount: 3, restSec: 45 }, ['lateral-raise', 12, 0.5], ['hammer-curl', 10, 0.5]),
        createBlock({ roundCount: 3, restSec: 75 }, ['push-up', 10, 1]),
      ],
    },
    {
      nameId: 'glutesAndCore',
      blocks: [
        createBlock({ roundCount: 4, restSec: 90 }, ['romanian-deadlift', 10, 0.5]),
        createBlock({ roundCount: 3, restSec: 75 }, ['sumo-squat', 10, 1]),
        createBlock({ roundCount: 3, restSec: 60 }, ['side-lunge', 10, 2]),
        createBlock({ roundCount: 3, restSec: 45 }, ['glute-bridge', 12, 1], ['leg-raise', 10, 1]),
      ],
    },
  ],
});
