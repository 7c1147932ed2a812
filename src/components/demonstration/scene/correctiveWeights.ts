import {
  BONE_INDEX,
  type BoneName,
  type BoneSide,
  type SkeletonPose,
} from '../../../domain/demonstration/skeleton';
import { clampValue } from '../../../domain/math';
import { MathUtils, Quaternion, Vector3 } from './threeModule';

const limbStart = new Vector3();
const limbAxis = new Vector3();
const trunkDown = new Vector3();
const trunkRotation = new Quaternion();

/** Returns the degrees by which the limb from `start` to `end` is raised from hanging along `trunk`. */
function measureElevation(
  { positions, rotations }: SkeletonPose,
  trunk: BoneName,
  start: BoneName,
  end: BoneName,
): number {
  limbStart.fromArray(positions, BONE_INDEX[start] * 3);
  limbAxis.fromArray(positions, BONE_INDEX[end] * 3).sub(limbStart);
  trunkDown.set(0, -1, 0).applyQuaternion(trunkRotation.fromArray(rotations, BONE_INDEX[trunk] * 4));
  return MathUtils.radToDeg(limbAxis.angleTo(trunkDown));
}

/** Returns 0 for a hanging arm, rising to 1 overhead. */
export function calculateShoulderCorrectiveWeight(pose: SkeletonPose, side: BoneSide): number {
  const degrees = measureElevation(pose, 'chest', `upperArm${side}`, `forearm${side}`);
  return clampValue(MathUtils.inverseLerp(65, 160, degrees), 0, 1);
}

/** Returns 0 for a standing leg, rising to 1 in a deep squat. */
export function calculateHipCorrectiveWeight(pose: SkeletonPose, side: BoneSide): number {
  const degrees = measureElevation(pose, 'pelvis', `thigh${side}`, `shin${side}`);
  return clampValue(MathUtils.inverseLerp(25, 120, degrees), 0, 1);
}
