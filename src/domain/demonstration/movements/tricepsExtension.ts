import { defineMovement } from '../authoring/defineMovement';
import { createRepetition } from '../authoring/keyframes';
import { createArms } from '../authoring/limbs';
import { leanTrunk, STANDING } from '../authoring/postures';
import type { Arm, Pair } from '../posture';

/** Cups both palms under the dumbbell's upper plate. `tilt` is the slope of the fingers, which point back. */
function createCuppedHands(wristY: number, wristZ: number, tilt: number, elbowFlare = 0.3): Pair<Arm> {
  return createArms({
    grip: 0.08,
    target: {
      space: 'chest',
      wrist: [0.095, wristY, wristZ],
      elbowDirection: [elbowFlare, 0.6 - elbowFlare, 1.1 - elbowFlare],
      fingerDirection: [-0.45, tilt, -1],
      palmDirection: [0, 1, tilt],
    },
  });
}

const OVERHEAD = createCuppedHands(2.058, 0.04, 0.65);

export const tricepsExtension = defineMovement({
  camera: { yawDegrees: 72, pitchDegrees: 8 },
  dumbbells: 'single',
  mistakeYawDegrees: { 'elbow-drift': 160, 'insufficient-range': 84 },
  form: {
    middle: createCuppedHands(1.93, -0.135, 0.25),
    end: createCuppedHands(1.69, -0.165, -0.25),
    lean: 0,
  },
  mistakes: {
    'insufficient-range': {
      middle: createCuppedHands(2.025, -0.05, 0.5),
      end: createCuppedHands(1.97, -0.115, 0.3),
    },
    'elbow-drift': {
      middle: createCuppedHands(1.9, -0.115, 0.25, 0.8),
      end: createCuppedHands(1.72, -0.13, 0.1, 1),
    },
    'torso-lean': { lean: -24 },
  },
  createKeyframes: ({ middle, end, lean }) =>
    createRepetition({
      start: { ...leanTrunk(STANDING, 0.4 * lean), arms: OVERHEAD },
      middle: { ...leanTrunk(STANDING, 0.7 * lean), arms: middle },
      end: { ...leanTrunk(STANDING, lean), arms: end },
      firstPhase: 'lower',
    }),
});
