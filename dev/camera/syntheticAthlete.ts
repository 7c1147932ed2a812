import type { ExerciseId } from '../../src/domain/exercises/catalogue';
import { DEGREES_PER_RADIAN } from '../../src/domain/pose/geometry';
import { LANDMARK_COUNT } from '../../src/domain/pose/landmarks';
import type { PoseFrame, Vector2 } from '../../src/domain/pose/types';

/** `repCount` cycles to `depth` (0 to 1), or `seconds` spent still at `depth`. */
export type SyntheticStep = { repCount: number; depth?: number } | { seconds: number; depth?: number };

export const FRAME_INTERVAL_MS = 1000 / 30;
const FRAMES_PER_REP = 60;

/** Degrees from straight up of the shin, thigh, torso, upper arm and forearm, at depth 0 and depth 1. */
const SEGMENT_ANGLES: Partial<Record<ExerciseId, number[][]>> = {
  squat: [
    [2, -2, 2, 178, 172],
    [32, -78, 36, 100, 90],
  ],
  'push-up': [
    [68, 68, 68, 182, 178],
    [83, 83, 83, 278, 178],
  ],
  'biceps-curl': [
    [0, 0, 0, 180, 170],
    [0, 0, 0, 175, 40],
  ],
  plank: [
    [80, 80, 80, 180, 90],
    [90, 0, 10, 180, 170],
  ],
};

function extendSegment(origin: Vector2, degrees: number, length: number): Vector2 {
  return {
    x: origin.x + length * Math.sin(degrees / DEGREES_PER_RADIAN),
    y: origin.y - length * Math.cos(degrees / DEGREES_PER_RADIAN),
  };
}

export function createSyntheticFrame(exerciseId: ExerciseId, depth: number, timestampMs: number): PoseFrame {
  const frame = { timestampMs, imageWidth: 360, imageHeight: 640 };
  const keyframes = SEGMENT_ANGLES[exerciseId];
  if (!keyframes) return { ...frame, pose: null };
  const angles = keyframes[0].map((start, index) => start + (keyframes[1][index] - start) * depth);
  const ankle = { x: 0, y: 0 };
  const knee = extendSegment(ankle, angles[0], 0.42);
  const hip = extendSegment(knee, angles[1], 0.42);
  const shoulder = extendSegment(hip, angles[2], 0.5);
  const head = extendSegment(shoulder, angles[2], 0.2);
  const elbow = extendSegment(shoulder, angles[3], 0.28);
  const wrist = extendSegment(elbow, angles[4], 0.25);
  const pairedJoints = [shoulder, elbow, wrist, wrist, wrist, wrist, hip, knee, ankle, ankle, ankle];
  const points = Array.from(
    { length: LANDMARK_COUNT },
    (_, index) => pairedJoints[Math.floor((index - 11) / 2)] ?? head,
  );
  return {
    ...frame,
    pose: {
      landmarks: points.map(({ x, y }) => ({
        x: 0.5 + (x - hip.x) / 2,
        y: 0.75 + y / 3.56,
        visibility: 0.99,
      })),
      worldLandmarks: points.map(({ x, y }, index) => ({
        x: x - hip.x,
        y: y - hip.y,
        z: index % 2 ? 0.15 : -0.15,
      })),
    },
  };
}

/** Returns the depth at each frame of `steps`. */
export function expandSteps(steps: SyntheticStep[]): number[] {
  return steps.flatMap((step) =>
    'seconds' in step
      ? Array.from({ length: Math.round((step.seconds * 1000) / FRAME_INTERVAL_MS) }, () => step.depth ?? 0)
      : Array.from(
          { length: step.repCount * FRAMES_PER_REP },
          (_, index) => (step.depth ?? 1) * Math.sin((Math.PI * index) / FRAMES_PER_REP) ** 2,
        ),
  );
}
