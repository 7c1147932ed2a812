import {
  calculateCrossProduct,
  calculateDotProduct,
  DEGREES_PER_RADIAN,
  normalizeVector,
} from '../../pose/geometry';
import type { Vector3 } from '../../pose/types';

export interface Quaternion extends Vector3 {
  w: number;
}

export const IDENTITY: Quaternion = { x: 0, y: 0, z: 0, w: 1 };

function createUnitQuaternion(x: number, y: number, z: number, w: number): Quaternion {
  const length = Math.sqrt(x * x + y * y + z * z + w * w);
  return { x: x / length, y: y / length, z: z / length, w: w / length };
}

/** Returns the right-handed rotation by `degrees` about the unit vector `axis`. */
export function createRotation(axis: Vector3, degrees: number): Quaternion {
  const halfAngle = degrees / DEGREES_PER_RADIAN / 2;
  const sine = Math.sin(halfAngle);
  return { x: axis.x * sine, y: axis.y * sine, z: axis.z * sine, w: Math.cos(halfAngle) };
}

/** Returns the rotation that applies `b` and then `a`. */
export function multiplyRotations(a: Quaternion, b: Quaternion): Quaternion {
  return {
    x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
    y: a.w * b.y + a.y * b.w + a.z * b.x - a.x * b.z,
    z: a.w * b.z + a.z * b.w + a.x * b.y - a.y * b.x,
    w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z,
  };
}

/** Turns `rotation` by `degrees` about its own `axis`. */
export function rotateLocally(rotation: Quaternion, axis: Vector3, degrees: number): Quaternion {
  return multiplyRotations(rotation, createRotation(axis, degrees));
}

function invertRotation({ x, y, z, w }: Quaternion): Quaternion {
  return { x: -x, y: -y, z: -z, w };
}

export function rotateVector(vector: Vector3, { x, y, z, w }: Quaternion): Vector3 {
  const crossX = 2 * (y * vector.z - z * vector.y);
  const crossY = 2 * (z * vector.x - x * vector.z);
  const crossZ = 2 * (x * vector.y - y * vector.x);
  return {
    x: vector.x + w * crossX + y * crossZ - z * crossY,
    y: vector.y + w * crossY + z * crossX - x * crossZ,
    z: vector.z + w * crossZ + x * crossY - y * crossX,
  };
}

/** Returns the shortest rotation between two unit vectors, which must not be opposite. */
export function createShortestArc(from: Vector3, to: Vector3): Quaternion {
  const { x, y, z } = calculateCrossProduct(from, to);
  return createUnitQuaternion(x, y, z, 1 + calculateDotProduct(from, to));
}

/** Normalized linear interpolation along the shorter arc. */
export function interpolateRotations(start: Quaternion, end: Quaternion, fraction: number): Quaternion {
  const startWeight = 1 - fraction;
  const endWeight = calculateDotProduct(start, end) + start.w * end.w < 0 ? -fraction : fraction;
  return createUnitQuaternion(
    start.x * startWeight + end.x * endWeight,
    start.y * startWeight + end.y * endWeight,
    start.z * startWeight + end.z * endWeight,
    start.w * startWeight + end.w * endWeight,
  );
}

/** Returns the rotation that points X along `primary` and Y as near to `secondary` as possible. */
function createBasisRotation(primary: Vector3, secondary: Vector3): Quaternion {
  const u = normalizeVector(primary);
  const w = normalizeVector(calculateCrossProduct(u, secondary));
  const v = calculateCrossProduct(w, u);
  // Shepperd's method: the branch on the largest component keeps the result well conditioned.
  if (u.x + v.y + w.z > 0) return createUnitQuaternion(v.z - w.y, w.x - u.z, u.y - v.x, 1 + u.x + v.y + w.z);
  if (u.x > v.y && u.x > w.z)
    return createUnitQuaternion(1 + u.x - v.y - w.z, v.x + u.y, w.x + u.z, v.z - w.y);
  if (v.y > w.z) return createUnitQuaternion(v.x + u.y, 1 + v.y - u.x - w.z, w.y + v.z, w.x - u.z);
  return createUnitQuaternion(w.x + u.z, w.y + v.z, 1 + w.z - u.x - v.y, u.y - v.x);
}

/** Returns a function that gives the rotation from two bind-pose directions to their posed directions. */
export function createAligner(
  bindPrimary: Vector3,
  bindSecondary: Vector3,
): (primary: Vector3, secondary: Vector3) => Quaternion {
  const inverseBind = invertRotation(createBasisRotation(bindPrimary, bindSecondary));
  return (primary, secondary) => multiplyRotations(createBasisRotation(primary, secondary), inverseBind);
}
