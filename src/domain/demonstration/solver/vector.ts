import { calculateDotProduct, calculateLength, subtractVectors } from '../../pose/geometry';
import type { Vector3 } from '../../pose/types';
import type { Point3 } from '../skeleton';

export const X_AXIS: Vector3 = { x: 1, y: 0, z: 0 };
export const Y_AXIS: Vector3 = { x: 0, y: 1, z: 0 };
export const Z_AXIS: Vector3 = { x: 0, y: 0, z: 1 };
export const DOWN: Vector3 = { x: 0, y: -1, z: 0 };

export function createVector(point: Point3): Vector3 {
  return { x: point[0], y: point[1], z: point[2] };
}

/** Returns `a + b * scale`. */
export function addVectors(a: Vector3, b: Vector3, scale = 1): Vector3 {
  return { x: a.x + b.x * scale, y: a.y + b.y * scale, z: a.z + b.z * scale };
}

export function scaleVector({ x, y, z }: Vector3, scale: number): Vector3 {
  return { x: x * scale, y: y * scale, z: z * scale };
}

export function normalizeVector(vector: Vector3): Vector3 {
  return scaleVector(vector, 1 / calculateLength(vector));
}

export function calculateDirection(start: Vector3, end: Vector3): Vector3 {
  return normalizeVector(subtractVectors(end, start));
}

export function calculateCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function interpolateVectors(start: Vector3, end: Vector3, fraction: number): Vector3 {
  return addVectors(start, subtractVectors(end, start), fraction);
}

/** Removes from `vector` its component along the unit vector `normal`. */
export function projectOntoPlane(vector: Vector3, normal: Vector3): Vector3 {
  return addVectors(vector, normal, -calculateDotProduct(vector, normal));
}
