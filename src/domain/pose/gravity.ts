import type { Vector3 } from './types';

export const LEVEL_GRAVITY: Vector3 = { x: 0, y: 1, z: 0 };

/** Rotates `points` about the optical axis until the image component of `gravity` points down. */
export function removeCameraRoll(points: Vector3[], gravity: Vector3): Vector3[] {
  const rollRadians = Math.atan2(gravity.x, gravity.y);
  const cosine = Math.cos(rollRadians);
  const sine = Math.sin(rollRadians);
  return points.map(({ x, y, z }) => ({ x: x * cosine - y * sine, y: x * sine + y * cosine, z }));
}

/** Rotates `points` from camera axes to axes in which `gravity` is +y. */
export function alignWithGravity(points: Vector3[], gravity: Vector3): Vector3[] {
  const pitchRadians = Math.atan2(gravity.z, Math.hypot(gravity.x, gravity.y));
  const cosine = Math.cos(pitchRadians);
  const sine = Math.sin(pitchRadians);
  return removeCameraRoll(points, gravity).map(({ x, y, z }) => ({
    x,
    y: y * cosine + z * sine,
    z: z * cosine - y * sine,
  }));
}
