import type { BodySide } from './types';

export const LANDMARK_COUNT = 33;
export const BODY_SIDES: readonly BodySide[] = ['left', 'right'];

/** BlazePose landmark indices. Indices 0 to 10 are the face. */
export const LANDMARK_INDEX = {
  ear: { left: 7, right: 8 },
  shoulder: { left: 11, right: 12 },
  elbow: { left: 13, right: 14 },
  wrist: { left: 15, right: 16 },
  hip: { left: 23, right: 24 },
  knee: { left: 25, right: 26 },
  ankle: { left: 27, right: 28 },
  heel: { left: 29, right: 30 },
  toe: { left: 31, right: 32 },
} as const;

export type LandmarkName = keyof typeof LANDMARK_INDEX;

/** The three landmarks that form each joint's angle. The second is the vertex. */
export const JOINT_LANDMARKS = {
  elbow: ['shoulder', 'elbow', 'wrist'],
  shoulder: ['hip', 'shoulder', 'elbow'],
  hip: ['shoulder', 'hip', 'knee'],
  knee: ['hip', 'knee', 'ankle'],
} as const;

export type JointName = keyof typeof JOINT_LANDMARKS;

export function getOppositeSide(side: BodySide): BodySide {
  return side === 'left' ? 'right' : 'left';
}
