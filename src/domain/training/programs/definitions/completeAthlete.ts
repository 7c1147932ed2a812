import { createBlock, defineProgram } from '../defineProgram';

/** Push, pull and legs, then conditioning and a full-body day. One-sided exercises appear once per side. */
export const completeAthlete = defineProgram({
  id: 'complete-athlete',
  level: 5,
  goals: ['fitness', 'strength'],
  proOnly: true,
  coverExerciseId: 'pull-up',
  weekPhases: ['intro', 'build', 'build', 'build', 'recovery', 'build', 'build', 'peak'],
  workouts: [
    {
      nameId: 'push',
      blocks: [
        createBlock({ roundCount: 4, restSec: 90 }, ['chest-press', 6, 1]),
        createBlock({ roundCount: 3, restSec: 75 }, ['push-up', 15, 1]),
        createBlock({ roundCount: 4, restSec: 90 }, ['shoulder-press', 6, 1]),
        createBlock({ roundCount: 3, restSec: 45 }, ['lateral-raise', 12, 0.5], ['triceps-dip', 12, 1]),
      ],
    },
    {
      nameId: 'pull',
      blocks: [
        createBlock({ roundCount: 5, restSec: 120 }, ['pull-up', 5, 0.5]),
        createBlock({ roundCount: 4, restSec: 90 }, ['dumbbell-row', 8, 1]),
        createBlock({ roundCount: 3, restSec: 60 }, ['hammer-curl', 10, 0.5]),
        createBlock({ roundCount: 3, restSec: 45 }, ['leg-raise', 12, 1]),
      ],
    },
    {
      nameId: 'lowerBody',
      blocks: [
        createBlock({ roundCount: 4, restSec: 75 }, ['jump-squat', 6, 0.5]),
        createBlock({ roundCount: 4, restSec: 120 }, ['romanian-deadlift', 6, 1]),
        createBlock({ roundCount: 3, restSec: 45 }, ['split-squat', 8, 1], ['split-squat', 8, 1]),
        createBlock({ roundCount: 2, restSec: 60 }, ['wall-sit', 60, 5]),
      ],
    },
    {
      nameId: 'cardioAndCore',
      blocks: [
        createBlock(
          { roundCount: 5, restSec: 30 },
          ['burpee', 10, 1],
          ['sit-up', 15, 1],
          ['mountain-climber', 30, 4],
        ),
        createBlock({ roundCount: 2, restSec: 20 }, ['side-plank', 40, 5], ['side-plank', 40, 5]),
      ],
    },
    {
      nameId: 'fullBody',
      blocks: [
        createBlock({ roundCount: 4, restSec: 75 }, ['sumo-squat', 10, 1], ['pull-up', 4, 0.5]),
        createBlock({ roundCount: 3, restSec: 60 }, ['side-lunge', 12, 2], ['dumbbell-row', 10, 1]),
        createBlock({ roundCount: 3, restSec: 60 }, ['push-up', 15, 1], ['glute-bridge', 15, 1]),
      ],
    },
  ],
});
