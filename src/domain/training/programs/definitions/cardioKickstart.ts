import { createBlock, defineProgram } from '../defineProgram';

/** Each fast movement alternates with a slow one, so that breathing recovers within the circuit. */
export const cardioKickstart = defineProgram({
  id: 'cardio-kickstart',
  level: 1,
  goals: ['cardio'],
  proOnly: false,
  coverExerciseId: 'jumping-jack',
  weekPhases: ['intro', 'build', 'peak'],
  workouts: [
    {
      nameId: 'cardioAndLegs',
      blocks: [
        createBlock({ roundCount: 3, restSec: 40 }, ['high-knees', 20, 4], ['squat', 8, 1]),
        createBlock({ roundCount: 3, restSec: 40 }, ['mountain-climber', 10, 2], ['glute-bridge', 10, 2]),
      ],
    },
    {
      nameId: 'cardioAndCore',
      blocks: [
        createBlock({ roundCount: 3, restSec: 40 }, ['jumping-jack', 20, 4], ['reverse-lunge', 8, 2]),
        createBlock({ roundCount: 3, restSec: 40 }, ['knee-push-up', 5, 1], ['crunch', 8, 2]),
      ],
    },
  ],
});
