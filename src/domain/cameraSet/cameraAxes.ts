import { DEGREES_PER_RADIAN } from '../pose/geometry';
import type { Vector3 } from '../pose/types';

/**
 * Converts `vector` from device axes (x right, y up, z out of the screen) to the axes of the upright,
 * unmirrored camera image (x right, y down, z away from the camera). `rotationDegrees` is how far the
 * device is turned counterclockwise from its natural orientation when the interface is upright.
 */
export function convertToCameraAxes(
  vector: Vector3,
  rotationDegrees: number,
  cameraPosition: 'front' | 'back',
): Vector3 {
  const cosine = Math.cos(rotationDegrees / DEGREES_PER_RADIAN);
  const sine = Math.sin(rotationDegrees / DEGREES_PER_RADIAN);
  const screenRight = vector.x * cosine - vector.y * sine;
  const screenUp = vector.x * sine + vector.y * cosine;
  return cameraPosition === 'back'
    ? { x: screenRight, y: -screenUp, z: -vector.z }
    : { x: -screenRight, y: -screenUp, z: vector.z };
}
