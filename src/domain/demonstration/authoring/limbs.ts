import { createPair, type Arm, type FootTarget, type HandTarget, type Pair } from '../posture';
import type { Point3 } from '../skeleton';
import { LEG_LENGTHS } from '../solver/solveLeg';

/** From hip to ankle, with the knee straight but not locked. */
export const STRAIGHT_LEG_LENGTH = (LEG_LENGTHS.upper + LEG_LENGTHS.lower) * 0.998;
export const STRAIGHT_ELBOW_DEGREES = 169;

const RELAXED_ARM: Arm = {
  flexion: 1,
  abduction: 10,
  externalRotation: -8,
  elbowFlexion: 12,
  supination: 0,
  protraction: 0,
  grip: 0.25,
};
/** The height of the wrist joint when the palm lies on the floor. */
export const RESTING_WRIST_HEIGHT = 0.027;

export function createArm(changes: Partial<Arm> = {}): Arm {
  return { ...RELAXED_ARM, ...changes };
}

export function createArms(changes: Partial<Arm> = {}): Pair<Arm> {
  return createPair(createArm(changes));
}

export function createFoot(ball: Point3, changes: Partial<FootTarget> = {}): FootTarget {
  return { ball, heelLift: 0, toeOut: 0, kneeOut: 0, ...changes };
}

/** Returns a hand that lies flat on the floor with its fingers toward +Z. */
export function createFloorHand(x: number, z: number, elbowDirection: Point3): HandTarget {
  return {
    space: 'world',
    wrist: [x, RESTING_WRIST_HEIGHT, z],
    elbowDirection,
    fingerDirection: [0.06, -0.08, 1],
    palmDirection: [0, -1, 0],
  };
}

export const HAND_ON_HIP: Arm = createArm({
  grip: 0.15,
  target: {
    space: 'pelvis',
    wrist: [0.197, 1.137, -0.02],
    elbowDirection: [1, 0, -0.55],
    fingerDirection: [-0.33, -0.25, 0.8],
    palmDirection: [-1, 0, -0.3],
  },
});

/** An overhand grip that holds a dumbbell just in front of the thigh. */
export const OVERHAND_CARRY: Arm = createArm({
  flexion: 13,
  abduction: 4,
  externalRotation: -35,
  elbowFlexion: 9,
  supination: -52,
  grip: 1,
});
