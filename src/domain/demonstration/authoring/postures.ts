import { DEGREES_PER_RADIAN } from '../../pose/geometry';
import { createPair, type FootTarget, type Posture } from '../posture';
import type { Point3 } from '../skeleton';
import { BIND } from '../solver/joint';
import { locateAnkle } from '../solver/solveLeg';
import { createArms, createFloorHand, createFoot, STRAIGHT_LEG_LENGTH } from './limbs';

/** The `pivotOffset` that turns the body about its shoulders. */
export const SHOULDER_OFFSET: Point3 = [0, BIND.upperArm.y - BIND.thigh.y, 0];

/** Stands on straight legs, with the hips over the ankles. */
export function createStanding(foot: FootTarget): Posture {
  const ankle = locateAnkle(foot);
  const legHeight = Math.sqrt(STRAIGHT_LEG_LENGTH ** 2 - (ankle.x - BIND.thigh.x) ** 2);
  return {
    pivot: [0, ankle.y + legHeight, ankle.z],
    pivotOffset: [0, 0, 0],
    pitch: 0,
    roll: 0,
    spineFlexion: 0,
    spineSideBend: 0,
    neckFlexion: 0,
    breath: 0,
    arms: createArms(),
    legs: createPair(foot),
  };
}

export const STANDING = createStanding(createFoot([0.16, 0, 0.145], { toeOut: 8, kneeOut: 8 }));

/** Leans an upright `posture` forward by `degrees` (back if negative). The hips shift to keep its balance. */
export function leanTrunk(posture: Posture, degrees: number): Posture {
  const [x, y, z] = posture.pivot;
  return {
    ...posture,
    pivot: [x, y - 0.0006 * Math.abs(degrees), z - 0.004 * degrees],
    pitch: posture.pitch + 0.5 * degrees,
    spineFlexion: posture.spineFlexion + 0.85 * degrees,
    neckFlexion: posture.neckFlexion - 0.6 * degrees,
  };
}

/** Lies on the back with the head toward -Z, knees bent, and the balls of the feet at `footZ`. */
export function createSupine(footZ: number): Posture {
  // Beyond 0.8 m the ankle cannot keep the sole flat, so the toes lift.
  const heelLift = Math.min(0, 160 * (0.8 - footZ));
  return {
    ...STANDING,
    pivot: [0, 0.103, 0],
    pitch: -90,
    neckFlexion: -14,
    arms: createArms({ grip: 0, target: createFloorHand(0.28, 0.05, [1, -0.3, 0]) }),
    legs: createPair(createFoot([0.14, 0, footZ], { heelLift, toeOut: 5, kneeOut: 3 })),
  };
}

export interface BodyLine {
  /** The pitch of the legs, from upright. */
  legPitch: number;
  /** The bend between legs and trunk. Positive lifts the hips and negative lets them sag. */
  hipBend: number;
}

/** Returns a prone trunk that turns about a support at `supportDistance` from the hips, along the thighs. */
export function createProneTrunk(
  { legPitch, hipBend }: BodyLine,
  supportDistance: number,
): Pick<Posture, 'pivotOffset' | 'pitch' | 'spineFlexion' | 'neckFlexion'> {
  // Raised hips bend at the hip joint. Sagging hips mostly arch the lower back.
  const hipFlexion = hipBend > 0 ? hipBend : 0.4 * hipBend;
  const radians = hipFlexion / DEGREES_PER_RADIAN;
  return {
    pivotOffset: [0, -supportDistance * Math.cos(radians), supportDistance * Math.sin(radians)],
    pitch: legPitch + hipFlexion,
    spineFlexion: Math.min(0, hipBend),
    neckFlexion: -10,
  };
}

export function createPlankFoot(footZ: number): FootTarget {
  return createFoot([0.1, 0, footZ], { heelLift: 74 });
}

/** Returns a prone body on straight legs, which turns about its ankles. The caller adds the arms. */
export function createPlank(line: BodyLine, footZ: number): Posture {
  const foot = createPlankFoot(footZ);
  const ankle = locateAnkle(foot);
  return {
    ...STANDING,
    ...createProneTrunk(line, STRAIGHT_LEG_LENGTH),
    pivot: [0, ankle.y, ankle.z],
    legs: createPair(foot),
  };
}
