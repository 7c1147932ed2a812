import { createBlock, defineProgram } from '../defineProgram';

/** Five short days. Consecutive days load different muscles. */
export const weekdayHabit = defineProgram({
  id: 'weekday-habit',
  level: 2,
  goals: ['fitness', 'cardio'],
  proOnly: false,
  coverExerciseId: 'high-knees',
  weekPhases: ['intro', 'build', 'peak'],
  workouts: [
    {
      nameId: 'lowerBody',
      blocks: [
        createBlock({ roundCount: 3, restSec: 40 }, ['squat', 10, 2], ['reverse-lunge', 10, 2]),
        createBlock({ roundCount: 2, restSec: 30 }, ['wall-sit', 25, 5]),
      ],
    },
    {
      nameId: 'upperBody',
      blocks: [
        createBlock({ roundCount: 4, restSec: 60 }, ['knee-push-up', 7, 1]),
        createBlock({ roundCount: 3, restSec: 40 }, ['plank', 20, 5]),
      ],
    },
    {
      nameId: 'intervals',
      blocks: [createBlock({ roundCount: 4, restSec: 30 }, ['high-knees', 24, 4], ['jumping-jack', 25, 5])],
    },
    {
      nameId: 'glutesAndCore',
      blocks: [
        createBlock(
          { roundCount: 3, restSec: 30 },
          ['glute-bridge', 12, 2],
          ['crunch', 10, 2],
          ['leg-raise', 6, 1],
        ),
      ],
    },
    {
      nameId: 'fullBody',
      blocks: [
        createBlock({ roundCount: 3, restSec: 45 }, ['lunge', 10, 2]),
        createBlock({ roundCount: 3, restSec: 40 }, ['knee-push-up', 7, 1], ['mountain-climber', 12, 4]),
      ],
    },
  ],
});
