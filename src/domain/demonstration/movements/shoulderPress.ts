import { defineMovement } from '../authoring/defineMovement';
import { createRepetition } from '../authoring/keyframes';
import { createArm } from '../authoring/limbs';
import { leanTrunk, STANDING } from '../authoring/postures';
import { createPair, type Arm } from '../posture';

/** Raises the upper arm in the plane of the shoulder blade, 28 degrees forward, with the forearm upright. */
function createPressingArm(elevation: number): Arm {
  return createArm({
    flexion: 0.47 * elevation,
    abduction: 0.883 * elevation,
    externalRotation: 62,
    elbowFlexion: 179 - elevation,
    supination: -72,
    grip: 1,
  });
}

export const shoulderPress = defineMovement({
  camera: { yawDegrees: 24, pitchDegrees: 8 },
  dumbbells: 'pair',
  form: { leftElevation: 168, rightElevation: 168, lean: 0 },
  mistakes: {
    'insufficient-range': { leftElevation: 112, rightElevation: 112 },
    asymmetry: { rightElevation: 118 },
    'torso-lean': { lean: -25 },
  },
  createKeyframes: ({ leftElevation, rightElevation, lean }) =>
    createRepetition({
      start: { ...leanTrunk(STANDING, lean / 4), arms: createPair(createPressingArm(50)) },
      end: {
        ...leanTrunk(STANDING, lean),
        arms: { left: createPressingArm(leftElevation), right: createPressingArm(rightElevation) },
      },
      firstPhase: 'lift',
    }),
});
