import { clampValue } from '../math';
import type { Vector3 } from './types';

export const DEGREES_PER_RADIAN = 180 / Math.PI;

export function subtractVectors(a: Vector3, b: Vector3): Vector3 {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function calculateMidpoint(a: Vector3, b: Vector3): Vector3 {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2, z: (a.z + b.z) / 2 };
}

export function calculateDotProduct(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function calculateLength(vector: Vector3): number {
  return Math.sqrt(calculateDotProduct(vector, vector));
}

export function normalizeVector(vector: Vector3): Vector3 {
  const length = calculateLength(vector);
  return { x: vector.x / length, y: vector.y / length, z: vector.z / length };
}

export function calculateCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

export function calculateDistance(a: Vector3, b: Vector3): number {
  return calculateLength(subtractVectors(a, b));
}

/** Returns the unsigned angle in degrees, or NaN when either vector has zero length. */
export function calculateAngleBetween(a: Vector3, b: Vector3): number {
  const cosine = calculateDotProduct(a, b) / (calculateLength(a) * calculateLength(b));
  return Math.acos(clampValue(cosine, -1, 1)) * DEGREES_PER_RADIAN;
}

/** Returns the angle at `vertex` in degrees. A straight joint is 180. */
export function calculateJointAngle(start: Vector3, vertex: Vector3, end: Vector3): number {
  return calculateAngleBetween(subtractVectors(start, vertex), subtractVectors(end, vertex));
}

/** Returns `a + b * scale`. */
export function addVectors(a: Vector3, b: Vector3, scale = 1): Vector3 {
  return { x: a.x + b.x * scale, y: a.y + b.y * scale, z: a.z + b.z * scale };
}

export function scaleVector({ x, y, z }: Vector3, scale: number): Vector3 {
  return { x: x * scale, y: y * scale, z: z * scale };
}

export function calculateDirection(start: Vector3, end: Vector3): Vector3 {
  return normalizeVector(subtractVectors(end, start));
}

export function interpolateVectors(start: Vector3, end: Vector3, fraction: number): Vector3 {
  return addVectors(start, subtractVectors(end, start), fraction);
}

/** Removes from `vector` its component along the unit vector `normal`. */
export function projectOntoPlane(vector: Vector3, normal: Vector3): Vector3 {
  return addVectors(vector, normal, -calculateDotProduct(vector, normal));
}
