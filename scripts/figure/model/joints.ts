/** The body is symmetric, so the generator describes its left side only. */
import { Vector3 } from 'three';

import {
  BIND_POSITIONS,
  getBoneName,
  type CenterBoneName,
  type SideBoneName,
} from '../../../src/domain/demonstration/skeleton';
import type { Frame } from './fields';

export type JointName = CenterBoneName | SideBoneName;

export function getJoint(name: JointName): Vector3 {
  return new Vector3(...BIND_POSITIONS[getBoneName(name, 'L')]);
}

export function mirrorToLeft(point: Vector3): Vector3 {
  return new Vector3(Math.abs(point.x), point.y, point.z);
}

export function getBoneAxis(start: JointName, end: JointName): Vector3 {
  return getJoint(end).sub(getJoint(start)).normalize();
}

function createArmFrame(start: JointName, end: JointName): Frame {
  const axial = getBoneAxis(start, end);
  const lateral = getBoneAxis('forearm', 'hand').cross(getBoneAxis('upperArm', 'forearm')).normalize();
  return { origin: getJoint(start), lateral, axial, anterior: axial.clone().cross(lateral) };
}

export const UPPER_ARM_FRAME = createArmFrame('upperArm', 'forearm');
export const FOREARM_FRAME = createArmFrame('forearm', 'hand');
