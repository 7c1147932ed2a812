import { createBlock, defineProgram } from '../defineProgram';

/** Rows on both days balance the presses. */
export const dumbbellFoundations = defineProgram({
  id: 'dumbbell-foundations',
  level: 1,
  goals: ['strength', 'fitness'],
  proOnly: false,
  coverExerciseId: 'biceps-curl',
  weekPhases: ['intro', 'build', 'build', 'recovery', 'build', 'peak'],
  workouts: [
    {
      nameId: 'fullBodyA',
      blocks: [
        createBlock({ roundCount: 3, restSec: 75 }, ['squat', 8, 1]),
        createBlock({ roundCount: 3, restSec: 60 }, ['dumbbell-row', 8, 1]),
        createBlock({ roundCount: 3, restSec: 60 }, ['chest-press', 8, 1]),
        createBlock({ roundCount: 3, restSec: 45 }, ['glute-bridge', 10, 1]),
        createBlock({ roundCount: 2, restSec: 45 }, ['plank', 20, 5]),
      ],
    },
    {
      nameId: 'fullBodyB',
      blocks: [
        createBlock({ roundCount: 3, restSec: 75 }, ['reverse-lunge', 10, 2]),
        createBlock({ roundCount: 3, restSec: 60 }, ['dumbbell-row', 8, 1]),
        createBlock({ roundCount: 3, restSec: 60 }, ['shoulder-press', 8, 1]),
        createBlock({ roundCount: 2, restSec: 45 }, ['biceps-curl', 8, 1]),
        createBlock({ roundCount: 2, restSec: 45 }, ['crunch', 10, 1]),
      ],
    },
  ],
});
