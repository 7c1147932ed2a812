import type { Vector3 } from '../../pose/types';

export const X_AXIS: Vector3 = { x: 1, y: 0, z: 0 };
export const Y_AXIS: Vector3 = { x: 0, y: 1, z: 0 };
export const Z_AXIS: Vector3 = { x: 0, y: 0, z: 1 };
export const DOWN: Vector3 = { x: 0, y: -1, z: 0 };
