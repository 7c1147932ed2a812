import { defineMovement } from '../authoring/defineMovement';
import { createRepetition } from '../authoring/keyframes';
import { createSupine } from '../authoring/postures';
import { MAT } from '../authoring/props';
import { createPair, type Posture } from '../posture';

function createRaise(hipFlexion: number, kneeFlexion: number): Posture {
  return {
    ...createSupine(0),
    legs: createPair({ hipFlexion, hipAbduction: -2, kneeFlexion, plantarFlexion: 25 }),
  };
}

export const legRaise = defineMovement({
  camera: { yawDegrees: 98, pitchDegrees: 22 },
  props: [MAT],
  form: { hipFlexion: 88, kneeFlexion: 5 },
  mistakes: {
    'insufficient-range': { hipFlexion: 45 },
    'bent-knees': { hipFlexion: 98, kneeFlexion: 80 },
  },
  createKeyframes: ({ hipFlexion, kneeFlexion }) =>
    createRepetition({
      start: createRaise(7, 4),
      end: createRaise(hipFlexion, kneeFlexion),
      firstPhase: 'lift',
      liftSeconds: 1.4,
      lowerSeconds: 2,
    }),
});
