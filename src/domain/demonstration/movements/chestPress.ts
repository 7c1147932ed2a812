import { defineMovement } from '../authoring/defineMovement';
import { createRepetition } from '../authoring/keyframes';
import { createArm, createFoot } from '../authoring/limbs';
import { STANDING } from '../authoring/postures';
import { BENCH_HEIGHT, createBench } from '../authoring/props';
import { createPair, type Arm, type Posture } from '../posture';

/** `extension` runs from 0, beside the chest, to 1, over the shoulder. */
function createPressingArm(extension: number): Arm {
  return createArm({
    grip: 1,
    protraction: -6 + 10 * extension,
    target: {
      space: 'chest',
      wrist: [0.43 - 0.23 * extension, 1.31 + 0.11 * extension, 0.2 + 0.377 * extension],
      elbowDirection: [0.8, -0.6, -0.7],
      fingerDirection: [-0.05, 0.05, 1],
      palmDirection: [-0.35 + 0.3 * extension, -1, 0],
    },
  });
}

function createBenchPress(leftExtension: number, rightExtension: number): Posture {
  return {
    ...STANDING,
    pivot: [0, BENCH_HEIGHT + 0.102, 0.1],
    pitch: -90,
    neckFlexion: -14,
    arms: { left: createPressingArm(leftExtension), right: createPressingArm(rightExtension) },
    legs: createPair(createFoot([0.3, 0, 0.68], { toeOut: 15, kneeOut: 10 })),
  };
}

export const chestPress = defineMovement({
  camera: { yawDegrees: 60, pitchDegrees: 30 },
  mistakeYawDegrees: { asymmetry: 168, 'insufficient-range': 150 },
  props: [createBench(-0.3, 0.28, 1)],
  dumbbells: 'pair',
  form: { leftExtension: 1, rightExtension: 1 },
  mistakes: {
    'insufficient-range': { leftExtension: 0.7, rightExtension: 0.7 },
    asymmetry: { rightExtension: 0.6 },
  },
  createKeyframes: ({ leftExtension, rightExtension }) =>
    createRepetition({
      start: createBenchPress(0, 0),
      end: createBenchPress(leftExtension, rightExtension),
      firstPhase: 'lift',
    }),
});
