import {
  addVectors,
  calculateCrossProduct,
  calculateDirection,
  calculateDistance,
  normalizeVector,
  projectOntoPlane,
} from '../../pose/geometry';
import type { Vector3 } from '../../pose/types';

/** Unit vectors along a limb's two bones, and along the axis of the joint between them. */
export interface LimbDirections {
  upper: Vector3;
  lower: Vector3;
  hinge: Vector3;
}

export interface LimbLengths {
  upper: number;
  lower: number;
}

/** As a fraction of the limb's length. It leaves a knee or an elbow about 4 degrees short of straight. */
const MAX_EXTENSION = 0.9995;

/**
 * Reaches from `root` to `target`, bending toward the direction `pole`, which must not be parallel to that
 * line. A limb that is too short points at `target`.
 */
export function solveTwoBone(
  root: Vector3,
  target: Vector3,
  pole: Vector3,
  lengths: LimbLengths,
): LimbDirections {
  const axis = calculateDirection(root, target);
  const bendDirection = normalizeVector(projectOntoPlane(pole, axis));
  const distance = Math.min(calculateDistance(root, target), (lengths.upper + lengths.lower) * MAX_EXTENSION);
  const axialOffset = (lengths.upper ** 2 - lengths.lower ** 2 + distance ** 2) / (2 * distance);
  const radialOffset = Math.sqrt(Math.max(0, lengths.upper ** 2 - axialOffset ** 2));
  const middle = addVectors(addVectors(root, axis, axialOffset), bendDirection, radialOffset);
  return {
    upper: calculateDirection(root, middle),
    lower: calculateDirection(middle, addVectors(root, axis, distance)),
    hinge: calculateCrossProduct(bendDirection, axis),
  };
}
