import { defineMovement } from '../authoring/defineMovement';
import { createRepetition } from '../authoring/keyframes';
import { createArms } from '../authoring/limbs';
import { createSupine } from '../authoring/postures';
import { MAT } from '../authoring/props';
import type { Posture } from '../posture';

const START: Posture = {
  ...createSupine(0.68),
  neckFlexion: -10,
  arms: createArms({
    grip: 0.15,
    target: {
      space: 'head',
      wrist: [0.165, 1.69, 0.14],
      elbowDirection: [1, -0.1, 0.5],
      fingerDirection: [-0.5, 0.15, -0.85],
      palmDirection: [-0.85, -0.2, 0.5],
    },
  }),
};

export const crunch = defineMovement({
  camera: { yawDegrees: 66, pitchDegrees: 28 },
  props: [MAT],
  form: { pitch: -94, spineFlexion: 40, neckFlexion: 8 },
  mistakes: {
    'insufficient-range': { pitch: -90, spineFlexion: 7, neckFlexion: 18 },
    'excessive-range': { pitch: -56 },
  },
  createKeyframes: (top) =>
    createRepetition({
      start: START,
      end: { ...START, ...top },
      firstPhase: 'lift',
      liftSeconds: 0.9,
      lowerSeconds: 1.3,
    }),
});
