import { measureDirection, measureDistance } from '../../src/domain/cameraSet/overlayGeometry';
import { calculateSum } from '../../src/domain/math';
import { interpolateVectors } from '../../src/domain/pose/geometry';
import { BODY_SIDES, LANDMARK_INDEX, type LandmarkName } from '../../src/domain/pose/landmarks';
import type { BodySide, Pose, Vector3 } from '../../src/domain/pose/types';
import { getCenterPoint } from '../../src/domain/tracking/bodyFrame';
import type { SceneLayout } from './SyntheticScene';

const NEAR_COLORS = { skin: '#C98F6B', shirt: '#E4584A', shorts: '#161C28', shoes: '#E9EDF2' };
const FAR_COLORS = { skin: '#9F6C4E', shirt: '#B8443A', shorts: '#0F131C', shoes: '#AEB6C2' };
const HAIR_COLOR = '#22160F';
const RIM_LIGHT = { color: '#FFD9AE', x: 1.3, y: -0.9 };
const SHADOW_COLOR = '#00000040';
/** A limb this many metres behind its opposite is shaded. */
const SHADING_DEPTH = 0.08;
const NOSE_INDEX = 0;
const FINGER_INDEX = { left: 19, right: 20 };

/** A tapered capsule. Points are in pixels, with `z` and the radii in metres. */
type Capsule = [color: string, start: Vector3, startRadius: number, end: Vector3, endRadius: number];

interface BodyPart {
  depth: number;
  capsules: Capsule[];
}

function createLimbs(points: Vector3[], side: BodySide): BodyPart[] {
  const getPoint = (name: LandmarkName): Vector3 => points[LANDMARK_INDEX[name][side]];
  const [shoulder, elbow, wrist] = [getPoint('shoulder'), getPoint('elbow'), getPoint('wrist')];
  const [hip, knee, ankle] = [getPoint('hip'), getPoint('knee'), getPoint('ankle')];
  const isFar = shoulder.z - getCenterPoint(points, 'shoulder').z > SHADING_DEPTH;
  const { skin, shorts, shoes } = isFar ? FAR_COLORS : NEAR_COLORS;
  const calf = interpolateVectors(knee, ankle, 0.3);
  const thigh = interpolateVectors(hip, knee, 0.35);
  const biceps = interpolateVectors(shoulder, elbow, 0.5);
  const forearm = interpolateVectors(elbow, wrist, 0.25);
  const leg: Capsule[] = [
    [skin, calf, 0.06, ankle, 0.032],
    [skin, knee, 0.054, calf, 0.06],
    [skin, thigh, 0.084, knee, 0.054],
    [shoes, getPoint('heel'), 0.04, getPoint('toe'), 0.038],
    [shoes, ankle, 0.042, getPoint('toe'), 0.038],
    [shorts, hip, 0.098, thigh, 0.09],
  ];
  const arm: Capsule[] = [
    [skin, shoulder, 0.06, biceps, 0.05],
    [skin, biceps, 0.05, elbow, 0.039],
    [skin, elbow, 0.039, forearm, 0.042],
    [skin, forearm, 0.042, wrist, 0.026],
    [skin, wrist, 0.026, points[FINGER_INDEX[side]], 0.034],
  ];
  return [
    { depth: isFar ? 2 : 1, capsules: leg },
    { depth: isFar ? 3 : -1, capsules: arm },
  ];
}

function createTrunk(points: Vector3[]): BodyPart {
  const { skin, shirt, shorts } = NEAR_COLORS;
  const [neck, pelvis, head] = (['shoulder', 'hip', 'ear'] as const).map((name) =>
    getCenterPoint(points, name),
  );
  const waist = interpolateVectors(pelvis, neck, 0.22);
  const flanks = BODY_SIDES.map((side): Capsule => {
    const shoulder = points[LANDMARK_INDEX.shoulder[side]];
    const hip = points[LANDMARK_INDEX.hip[side]];
    const chest = interpolateVectors(interpolateVectors(shoulder, neck, 0.5), pelvis, 0.1);
    return [shirt, chest, 0.105, interpolateVectors(hip, neck, 0.24), 0.078];
  });
  const crown = interpolateVectors(neck, head, 1.12);
  const face = interpolateVectors(head, points[NOSE_INDEX], 0.2);
  return {
    depth: 0,
    capsules: [
      [FAR_COLORS.skin, neck, 0.06, head, 0.048],
      [shorts, pelvis, 0.1, waist, 0.1],
      [shirt, interpolateVectors(neck, pelvis, 0.16), 0.115, waist, 0.105],
      ...flanks,
      [HAIR_COLOR, crown, 0.094, head, 0.09],
      [skin, face, 0.08, interpolateVectors(face, neck, 0.2), 0.066],
    ],
  };
}

function drawCapsule(context: CanvasRenderingContext2D, capsule: Capsule, pixelsPerMetre: number): void {
  const [color, start, startRadius, end, endRadius] = capsule;
  const normalRadians = measureDirection(start, end) + Math.PI / 2;
  context.fillStyle = color;
  context.beginPath();
  context.arc(start.x, start.y, startRadius * pixelsPerMetre, normalRadians, normalRadians + Math.PI);
  context.arc(end.x, end.y, endRadius * pixelsPerMetre, normalRadians + Math.PI, normalRadians);
  context.fill();
}

/** Draws a solid body around the landmarks of `pose`. */
export function drawAthlete(context: CanvasRenderingContext2D, pose: Pose, layout: SceneLayout): void {
  const { landmarks, worldLandmarks } = pose;
  const points = landmarks.map(({ x, y }, index) => ({
    x: x * layout.width,
    y: y * layout.height,
    z: worldLandmarks[index].z,
  }));
  const measureSpread = (bodyPoints: Vector3[]): number =>
    calculateSum(bodyPoints.map((point) => measureDistance(point, getCenterPoint(bodyPoints, 'hip'))));
  const pixelsPerMetre = measureSpread(points) / measureSpread(worldLandmarks);

  const parts = [createTrunk(points), ...BODY_SIDES.flatMap((side) => createLimbs(points, side))];
  const pointXs = points.map(({ x }) => x);
  const [left, right] = [Math.min(...pointXs), Math.max(...pointXs)];
  context.fillStyle = SHADOW_COLOR;
  context.beginPath();
  context.ellipse((left + right) / 2, layout.floorY - 4, (right - left) / 2 + 16, 13, 0, 0, 2 * Math.PI);
  context.fill();

  const capsules = parts.sort((a, b) => b.depth - a.depth).flatMap((part) => part.capsules);
  context.save();
  context.translate(RIM_LIGHT.x, RIM_LIGHT.y);
  for (const [, ...shape] of capsules) drawCapsule(context, [RIM_LIGHT.color, ...shape], pixelsPerMetre);
  context.restore();
  for (const capsule of capsules) drawCapsule(context, capsule, pixelsPerMetre);
}
