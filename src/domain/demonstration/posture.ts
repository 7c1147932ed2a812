/**
 * A posture is what a keyframe stores and the solver reads. Lengths are metres and angles are degrees, in the
 * axes of skeleton.ts. Both limbs of a pair are written as the left one: +X points away from the midline.
 */
import type { BodySide } from '../pose/types';
import type { Point3 } from './skeleton';

export type Pair<Limb> = Record<BodySide, Limb>;

/** A leg that reaches for a position in the world. */
export interface FootTarget {
  /** The sole under the ball of the foot. The foot is planted while y is 0. */
  ball: Point3;
  /** Positive pivots about the ball. Negative lifts the toes and pivots about the heel. */
  heelLift: number;
  toeOut: number;
  /** Swivels the knee outward about the line from hip to ankle. */
  kneeOut: number;
}

/** A leg that moves with the pelvis. */
export interface LegAngles {
  hipFlexion: number;
  hipAbduction: number;
  kneeFlexion: number;
  plantarFlexion: number;
}

export type Leg = FootTarget | LegAngles;

export interface HandTarget {
  /** With a bone's name, the values are bind-pose coordinates that move with that bone. */
  space: 'world' | 'pelvis' | 'chest' | 'head';
  wrist: Point3;
  elbowDirection: Point3;
  fingerDirection: Point3;
  palmDirection: Point3;
  /** Blends from the arm's angles (0) to this target (1, the default). */
  weight?: number;
}

/** At 0 for every angle, the arm hangs along the trunk with its palm toward the thigh. */
export interface Arm {
  /** With `abduction`, a rotation vector: the arm is raised by their hypotenuse. */
  flexion: number;
  abduction: number;
  externalRotation: number;
  elbowFlexion: number;
  supination: number;
  /** Slides the shoulder blade forward. */
  protraction: number;
  /** 0 is a flat hand and 1 is closed around a handle. */
  grip: number;
  target?: HandTarget;
}

export interface Posture {
  /** The world position of the point about which the body turns. */
  pivot: Point3;
  /** Where that point is from the hip midpoint, in the pelvis's axes: the ankles in a push-up, for example. */
  pivotOffset: Point3;
  /** Tips the pelvis forward: 90 is prone and -90 is supine. */
  pitch: number;
  /** Tips the pelvis toward the figure's right. */
  roll: number;
  spineFlexion: number;
  /** Bends the spine toward the figure's right. */
  spineSideBend: number;
  neckFlexion: number;
  /** 0 is exhaled and 1 is inhaled. */
  breath: number;
  arms: Pair<Arm>;
  legs: Pair<Leg>;
}

export function createPair<Limb>(limb: Limb): Pair<Limb> {
  return { left: limb, right: limb };
}

function mirrorPoint(point: Point3): Point3 {
  return [-point[0], point[1], point[2]];
}

/** Returns the same posture performed on the other side. */
export function mirrorPosture(posture: Posture): Posture {
  return {
    ...posture,
    pivot: mirrorPoint(posture.pivot),
    pivotOffset: mirrorPoint(posture.pivotOffset),
    roll: -posture.roll,
    spineSideBend: -posture.spineSideBend,
    arms: { left: posture.arms.right, right: posture.arms.left },
    legs: { left: posture.legs.right, right: posture.legs.left },
  };
}
