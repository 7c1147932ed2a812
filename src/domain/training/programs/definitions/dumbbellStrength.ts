import { createBlock, defineProgram } from '../defineProgram';

/** Double progression: the main lifts climb from 8 to 12 reps at one weight. */
export const dumbbellStrength = defineProgram({
  id: 'dumbbell-strength',
  level: 3,
  goals: ['strength', 'fitness'],
  proOnly: false,
  coverExerciseId: 'shoulder-press',
  weekPhases: ['intro', 'build', 'build', 'recovery', 'build', 'peak'],
  workouts: [
    {
      nameId: 'fullBodyA',
      blocks: [
        createBlock({ roundCount: 4, restSec: 90 }, ['squat', 8, 1]),
        createBlock({ roundCount: 4, restSec: 75 }, ['dumbbell-row', 8, 1]),
        createBlock({ roundCount: 4, restSec: 90 }, ['chest-press', 8, 1]),
        createBlock({ roundCount: 3, restSec: 45 }, ['plank', 30, 5]),
      ],
    },
    {
      nameId: 'fullBodyB',
      blocks: [
        createBlock({ roundCount: 4, restSec: 90 }, ['shoulder-press', 8, 1]),
        createBlock({ roundCount: 3, restSec: 75 }, ['reverse-lunge', 12, 2]),
        createBlock({ roundCount: 3, restSec: 45 }, ['lateral-raise', 10, 1], ['biceps-curl', 8, 1]),
        createBlock({ roundCount: 3, restSec: 60 }, ['glute-bridge', 12, 1]),
      ],
    },
    {
      nameId: 'fullBodyC',
      blocks: [
        createBlock({ roundCount: 4, restSec: 75 }, ['dumbbell-row', 10, 1]),
        createBlock({ roundCount: 3, restSec: 75 }, ['lunge', 12, 2]),
        createBlock({ roundCount: 3, restSec: 60 }, ['push-up', 8, 1], ['glute-bridge', 12, 1]),
        createBlock({ roundCount: 3, restSec: 45 }, ['leg-raise', 8, 1]),
      ],
    },
  ],
});
