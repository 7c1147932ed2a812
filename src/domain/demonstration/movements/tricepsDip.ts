import { defineMovement } from '../authoring/defineMovement';
import { fitElbowAngle } from '../authoring/fitPosture';
import { createRepetition } from '../authoring/keyframes';
import { createArms, createFoot, RESTING_WRIST_HEIGHT, STRAIGHT_ELBOW_DEGREES } from '../authoring/limbs';
import { SHOULDER_OFFSET, STANDING } from '../authoring/postures';
import { BENCH_HEIGHT, createBench } from '../authoring/props';
import { createPair, type Posture } from '../posture';

const HANDS_ON_EDGE = createArms({
  grip: 0.55,
  protraction: -8,
  target: {
    space: 'world',
    wrist: [0.24, BENCH_HEIGHT + RESTING_WRIST_HEIGHT, -0.365],
    elbowDirection: [0.12, 0.2, -1],
    fingerDirection: [0.06, -0.05, 1],
    palmDirection: [0, -1, 0],
  },
});

function createDip(elbowAngle: number): Posture {
  // The shoulders travel forward as the elbows bend, and the hips stay just clear of the bench.
  const depth = (STRAIGHT_ELBOW_DEGREES - elbowAngle) / 80;
  return fitElbowAngle(elbowAngle, [0.55, 1.1], (shoulderY) => ({
    ...STANDING,
    pivot: [0, shoulderY, -0.27 + 0.13 * depth],
    pivotOffset: SHOULDER_OFFSET,
    pitch: -13 + 14 * Math.min(depth, 1),
    neckFlexion: 10 - 12 * depth,
    arms: HANDS_ON_EDGE,
    legs: createPair(createFoot([0.13, 0, 0.72], { heelLift: -18, toeOut: 5, kneeOut: 2 })),
  }));
}

export const tricepsDip = defineMovement({
  camera: { yawDegrees: 100, pitchDegrees: 14 },
  props: [createBench(-0.43, 1, 0.3)],
  form: { topElbowAngle: STRAIGHT_ELBOW_DEGREES, bottomElbowAngle: 90 },
  mistakes: {
    'insufficient-range': { bottomElbowAngle: 134 },
    'excessive-range': { bottomElbowAngle: 64 },
    'incomplete-lockout': { topElbowAngle: 129, bottomElbowAngle: 85 },
  },
  createKeyframes: ({ topElbowAngle, bottomElbowAngle }) =>
    createRepetition({
      start: createDip(topElbowAngle),
      end: createDip(bottomElbowAngle),
      firstPhase: 'lower',
      lowerSeconds: 1.5,
    }),
});
