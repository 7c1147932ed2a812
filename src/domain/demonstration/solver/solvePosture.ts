import { mirrorPosture, type Posture } from '../posture';
import { BONE_INDEX, getBoneName, type BoneSide, type SkeletonPose } from '../skeleton';
import type { Joint } from './joint';
import { solveArm } from './solveArm';
import { solveLeg } from './solveLeg';
import { solveTrunk, type Trunk } from './solveTrunk';

function solveLeftLimbs(trunk: Trunk, posture: Posture): Joint[] {
  return solveArm(trunk, posture.arms.left).concat(solveLeg(trunk.pelvis, posture.legs.left));
}

/** Mirrors `joints` in X when `side` is the right. */
function writeJoints(joints: Joint[], side: BoneSide, { positions, rotations }: SkeletonPose): void {
  const sign = side === 'L' ? 1 : -1;
  for (const { name, position, rotation } of joints) {
    const index = BONE_INDEX[getBoneName(name, side)];
    positions[index * 3] = sign * position.x;
    positions[index * 3 + 1] = position.y;
    positions[index * 3 + 2] = position.z;
    rotations[index * 4] = rotation.x;
    rotations[index * 4 + 1] = sign * rotation.y;
    rotations[index * 4 + 2] = sign * rotation.z;
    rotations[index * 4 + 3] = rotation.w;
  }
}

/** Writes the bone transforms of `posture` to `output`. */
export function solvePosture(posture: Posture, output: SkeletonPose): void {
  const trunk = solveTrunk(posture);
  writeJoints(Object.values(trunk).concat(solveLeftLimbs(trunk, posture)), 'L', output);

  const mirroredPosture = mirrorPosture(posture);
  writeJoints(solveLeftLimbs(solveTrunk(mirroredPosture), mirroredPosture), 'R', output);
}
