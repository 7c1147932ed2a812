import { addVectors, subtractVectors } from '../../pose/geometry';
import type { Vector3 } from '../../pose/types';
import { BONES, type CenterBoneName, createVector, type SideBoneName } from '../skeleton';
import { rotateVector, type Quaternion } from './quaternion';

/** The solver works on the centre line and the left side. The right side is solved as a mirror image. */
export type UnsidedBoneName = CenterBoneName | SideBoneName;

/** One bone's world-space transform. */
export interface Joint {
  name: UnsidedBoneName;
  position: Vector3;
  rotation: Quaternion;
}

export const BIND = Object.fromEntries(
  BONES.filter(({ name }) => !name.endsWith('R')).map(({ name, bindPosition }) => [
    name.replace(/L$/, ''),
    createVector(bindPosition),
  ]),
) as Record<UnsidedBoneName, Vector3>;

/** Returns where the bind-pose point `bindPoint` lies when it moves with `joint`. */
export function transformPoint(joint: Joint, bindPoint: Vector3): Vector3 {
  return addVectors(
    joint.position,
    rotateVector(subtractVectors(bindPoint, BIND[joint.name]), joint.rotation),
  );
}

export function createChildJoint(parent: Joint, name: UnsidedBoneName, rotation: Quaternion): Joint {
  return { name, position: transformPoint(parent, BIND[name]), rotation };
}
