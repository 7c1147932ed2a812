import { createBlock, defineProgram } from '../defineProgram';

/** Two short full-body days that teach the squat, lunge, push and brace. */
export const firstSteps = defineProgram({
  id: 'first-steps',
  level: 1,
  goals: ['fitness', 'strength'],
  proOnly: false,
  coverExerciseId: 'squat',
  weekPhases: ['intro', 'build', 'build', 'peak'],
  workouts: [
    {
      nameId: 'fullBodyA',
      blocks: [
        createBlock({ roundCount: 3, restSec: 60 }, ['squat', 8, 1]),
        createBlock({ roundCount: 3, restSec: 60 }, ['knee-push-up', 5, 1]),
        createBlock({ roundCount: 3, restSec: 45 }, ['glute-bridge', 10, 1]),
        createBlock({ roundCount: 2, restSec: 45 }, ['plank', 15, 5]),
      ],
    },
    {
      nameId: 'fullBodyB',
      blocks: [
        createBlock({ roundCount: 3, restSec: 60 }, ['reverse-lunge', 8, 2]),
        createBlock({ roundCount: 2, restSec: 45 }, ['wall-sit', 20, 5]),
        createBlock({ roundCount: 3, restSec: 60 }, ['knee-push-up', 5, 1]),
        createBlock({ roundCount: 3, restSec: 45 }, ['crunch', 8, 1]),
      ],
    },
  ],
});
