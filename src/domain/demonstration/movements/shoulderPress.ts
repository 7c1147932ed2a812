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

const OVERHEAD = createPressingArm(168);

export const shoulderPress = defineMovement({
  camera: { yawDegrees: 24, pitchDegrees: 8 },
  posterSeconds: 0.9,
  dumbbells: 'pair',
  mistakeYawDegrees: { 'torso-lean': 76, asymmetry: 8 },
  form: { arms: createPair(OVERHEAD), lean: 0 },
  mistakes: {
    'insufficient-range': { arms: createPair(createPressingArm(112)) },
    asymmetry: { arms: { left: OVERHEAD, right: createPressingArm(118) } },
    // The arms stay upright as the trunk tips back, so they finish in front of it.
    'torso-lean': {
      lean: -25,
      arms: createPair({ ...OVERHEAD, flexion: 132, abduction: 44, externalRotation: -15, supination: -85 }),
    },
  },
  createKeyframes: ({ arms, lean }) =>
    createRepetition({
      start: { ...leanTrunk(STANDING, lean / 4), arms: createPair(createPressingArm(50)) },
      end: { ...leanTrunk(STANDING, lean), arms },
      firstPhase: 'lift',
    }),
});
