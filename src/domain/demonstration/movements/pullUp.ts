import { defineMovement } from '../authoring/defineMovement';
import { fitElbowAngle } from '../authoring/fitPosture';
import { createRepetition } from '../authoring/keyframes';
import { createArms, STRAIGHT_ELBOW_DEGREES } from '../authoring/limbs';
import { SHOULDER_OFFSET, STANDING } from '../authoring/postures';
import { createPair, type Posture } from '../posture';
import { HANDLE_OFFSET } from '../solver/solveHand';
import type { Prop } from '../types';

const BAR_HEIGHT = 2.35;
const BAR: Prop = { kind: 'bar', center: { x: 0, y: BAR_HEIGHT, z: 0 }, size: { x: 1.3, y: 0.03, z: 0.03 } };

const ARMS_ON_BAR = createArms({
  grip: 1,
  target: {
    space: 'world',
    wrist: [0.34, BAR_HEIGHT - HANDLE_OFFSET.distal, -HANDLE_OFFSET.palmar],
    elbowDirection: [0.7, -0.7, 0.45],
    fingerDirection: [0, 1, 0],
    palmDirection: [0, 0, 1],
  },
});

/** `drop` and `setback` are the shoulders' distances below and behind the bar. */
function createHang(drop: number, setback: number, pitch: number): Posture {
  return {
    ...STANDING,
    pivot: [0, BAR_HEIGHT - drop, -setback],
    pivotOffset: SHOULDER_OFFSET,
    pitch,
    legs: createPair({ hipFlexion: 6, hipAbduction: -1.5, kneeFlexion: 24, plantarFlexion: 22 }),
    arms: ARMS_ON_BAR,
  };
}

export const pullUp = defineMovement({
  camera: { yawDegrees: 152, pitchDegrees: 8 },
  props: [BAR],
  mistakeYawDegrees: { 'torso-swing': 112 },
  form: { hangElbowAngle: STRAIGHT_ELBOW_DEGREES, topDrop: 0.125, hangPitch: 0, topPitch: -12 },
  mistakes: {
    'insufficient-range': { topDrop: 0.6, topPitch: -5 },
    'incomplete-lockout': { hangElbowAngle: 123 },
    'torso-swing': { hangPitch: 4, topPitch: -42 },
  },
  createKeyframes({ hangElbowAngle, topDrop, hangPitch, topPitch }) {
    const start = fitElbowAngle(hangElbowAngle, [0.3, 0.8], (drop) => createHang(drop, 0.04, hangPitch));
    const middleDrop = (BAR_HEIGHT - start.pivot[1] + topDrop) / 2;
    // The shoulders move back early in the pull, so that the face passes behind the bar.
    const topSetback = Math.min(0.17, 0.7 - topDrop);
    return createRepetition({
      start,
      middle: createHang(middleDrop, 0.8 * topSetback, 0.35 * hangPitch + 0.65 * topPitch),
      end: createHang(topDrop, topSetback, topPitch),
      firstPhase: 'lift',
      liftSeconds: 1.3,
    });
  },
});
