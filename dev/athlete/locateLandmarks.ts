import { LANDMARK_POINTS, locateBodyPoint, type BodyPoint } from '../../src/domain/demonstration/readPose';
import { BONE_SIDES, type BoneSide, type SkeletonPose } from '../../src/domain/demonstration/skeleton';
import type { Vector3 } from '../../src/domain/pose/types';

const NOSE: BodyPoint = { bone: 'head', position: [0, 1.655, 0.165] };
const EYE_POINTS: BodyPoint[] = [0.018, 0.032, 0.047].map((x) => ({
  bone: 'head',
  position: [x, 1.688, 0.135],
}));
const MOUTH: BodyPoint = { bone: 'head', position: [0.024, 1.62, 0.145] };
const HAND_POINTS: BodyPoint[] = [{ bone: 'finger5_1' }, { bone: 'finger2_1' }, { bone: 'finger1_3' }];
const { ear, shoulder, elbow, wrist, hip, knee, ankle, heel, toe } = LANDMARK_POINTS;

/** In BlazePose's order. */
const LANDMARKS: { point: BodyPoint; side: BoneSide }[] = [
  { point: NOSE, side: 'L' },
  ...BONE_SIDES.flatMap((side) => EYE_POINTS.map((point) => ({ point, side }))),
  ...[ear, MOUTH, shoulder, elbow, wrist, ...HAND_POINTS, hip, knee, ankle, heel, toe].flatMap((point) =>
    BONE_SIDES.map((side) => ({ point, side })),
  ),
];

/** For each landmark, the index of the same landmark on the other side. The nose maps to itself. */
export const OPPOSITE_INDICES = LANDMARKS.map(({ point, side }, index) =>
  point === NOSE ? index : LANDMARKS.findIndex((other) => other.point === point && other.side !== side),
);

/** Returns BlazePose's 33 landmarks in the skeleton's axes. */
export function locateLandmarks(pose: SkeletonPose): Vector3[] {
  return LANDMARKS.map(({ point, side }) => locateBodyPoint(pose, point, side));
}
