import { addVectors, calculateJointAngle, subtractVectors } from '../pose/geometry';
import { JOINT_LANDMARKS, type JointName, type LandmarkName } from '../pose/landmarks';
import type { Vector3 } from '../pose/types';
import {
  BIND_POSITIONS,
  BONE_INDEX,
  type BoneSide,
  type CenterBoneName,
  createVector,
  getBoneName,
  type Point3,
  type SideBoneName,
  type SkeletonPose,
} from './skeleton';
import { rotateVector } from './solver/quaternion';

/** A point that moves with `bone`. */
export interface BodyPoint {
  bone: CenterBoneName | SideBoneName;
  /** Its bind-pose position on the left side. The default is the bone's joint. */
  position?: Point3;
}

export const LANDMARK_POINTS: Record<LandmarkName, BodyPoint> = {
  ear: { bone: 'head', position: [0.075, 1.672, 0.045] },
  shoulder: { bone: 'upperArm' },
  elbow: { bone: 'forearm' },
  wrist: { bone: 'hand' },
  hip: { bone: 'thigh' },
  knee: { bone: 'shin' },
  ankle: { bone: 'foot' },
  heel: { bone: 'foot', position: [0.205, 0.025, -0.04] },
  toe: { bone: 'toes', position: [0.197, 0.015, 0.205] },
};

/** Returns `bindVector`, which is written for the left side, turned with `bone` on `side`. */
export function rotateWithBone(
  pose: SkeletonPose,
  bone: BodyPoint['bone'],
  side: BoneSide,
  bindVector: Vector3,
): Vector3 {
  const { rotations } = pose;
  const offset = BONE_INDEX[getBoneName(bone, side)] * 4;
  return rotateVector(
    { x: side === 'L' ? bindVector.x : -bindVector.x, y: bindVector.y, z: bindVector.z },
    { x: rotations[offset], y: rotations[offset + 1], z: rotations[offset + 2], w: rotations[offset + 3] },
  );
}

export function locateBodyPoint(pose: SkeletonPose, { bone, position }: BodyPoint, side: BoneSide): Vector3 {
  const { positions } = pose;
  const offset = BONE_INDEX[getBoneName(bone, side)] * 3;
  const joint = { x: positions[offset], y: positions[offset + 1], z: positions[offset + 2] };
  if (!position) return joint;
  const bindOffset = subtractVectors(
    createVector(position),
    createVector(BIND_POSITIONS[getBoneName(bone, 'L')]),
  );
  return addVectors(joint, rotateWithBone(pose, bone, side, bindOffset));
}

/** Returns the angle at `joint` in degrees. A straight joint is 180. */
export function measureJointAngle(pose: SkeletonPose, joint: JointName, side: BoneSide): number {
  const [start, vertex, end] = JOINT_LANDMARKS[joint].map((name) =>
    locateBodyPoint(pose, LANDMARK_POINTS[name], side),
  );
  return calculateJointAngle(start, vertex, end);
}
