import { addVectors, calculateMidpoint, normalizeVector } from '../pose/geometry';
import { locateBodyPoint, rotateWithBone, type BodyPoint } from './readPose';
import { BONE_SIDES, type SkeletonPose } from './skeleton';
import { BIND_HANDLE_AXIS, BIND_HANDLE_CENTER, BIND_PALM_AXIS } from './solver/solveHand';
import type { Dumbbell, DumbbellGrip } from './types';

const HANDLE: BodyPoint = {
  bone: 'hand',
  position: [BIND_HANDLE_CENTER.x, BIND_HANDLE_CENTER.y, BIND_HANDLE_CENTER.z],
};
/** How far the middle of a dumbbell hangs below `HANDLE` when its upper plate rests on the palms. */
const SINGLE_GRIP_DROP = 0.078;

export function locateDumbbells(pose: SkeletonPose, grip: DumbbellGrip): Dumbbell[] {
  const [left, right] = BONE_SIDES.map((side) => ({
    position: locateBodyPoint(pose, HANDLE, side),
    axis: rotateWithBone(pose, 'hand', side, grip === 'pair' ? BIND_HANDLE_AXIS : BIND_PALM_AXIS),
  }));
  if (grip === 'pair') return [left, right];
  const axis = normalizeVector(addVectors(left.axis, right.axis));
  return [
    { position: addVectors(calculateMidpoint(left.position, right.position), axis, -SINGLE_GRIP_DROP), axis },
  ];
}
